package app

import (
	"context"

	"aplomb/server/internal/api"
)

func (a *App) newGeoHandler(ctx context.Context) (*api.GeoHandler, error) {
	return &api.GeoHandler{}, nil
}

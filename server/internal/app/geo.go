package app

import (
	"context"

	"aplomb/server/internal/api"
	"aplomb/server/internal/geocode"
	"aplomb/server/internal/routing"
)

func (a *App) newGeoHandler(context.Context) (*api.GeoHandler, error) {
	return &api.GeoHandler{Geocoding: geocode.NewService(a.DB), Routing: routing.NewService(a.DB)}, nil
}

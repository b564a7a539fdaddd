package app

import (
	"context"

	"aplomb/server/internal/api"
)

func (a *App) newRecordsHandler(ctx context.Context) (*api.RecordsHandler, error) {
	return &api.RecordsHandler{}, nil
}

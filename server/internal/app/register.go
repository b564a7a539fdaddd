package app

import (
	"context"

	"aplomb/server/internal/api"
)

func (a *App) newRegisterHandler(ctx context.Context) (*api.RegisterHandler, error) {
	return &api.RegisterHandler{}, nil
}

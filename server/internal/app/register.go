package app

import (
	"context"

	"aplomb/server/internal/api"
	"aplomb/server/internal/auditlog"
	"aplomb/server/internal/export"
	"aplomb/server/internal/importer"
	"aplomb/server/internal/overview"
)

func (a *App) newRegisterHandler(context.Context) (*api.RegisterHandler, error) {
	registerImporter := importer.Importer{DB: a.DB, Locate: a.Handler.Geocoding.Locate, Now: a.Now}
	return &api.RegisterHandler{
		Imports:  importer.NewService(registerImporter, a.Store, a.Jobs),
		Exports:  export.Service{DB: a.DB, Now: a.Now},
		Overview: overview.Service{DB: a.DB, Now: a.Now},
		AuditLog: auditlog.Service{DB: a.DB},
	}, nil
}

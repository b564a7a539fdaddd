// Package app assembles the server from its configuration. Each area wires its services in its own file.
package app

import (
	"context"
	"errors"
	"net/http"
	"time"

	"gorm.io/gorm"

	"aplomb/server/internal/api"
	"aplomb/server/internal/changefeed"
	"aplomb/server/internal/config"
	"aplomb/server/internal/database"
	"aplomb/server/internal/jobs"
	"aplomb/server/internal/objectstore"
	"aplomb/server/internal/restore"
)

// Options are the parts of the server that are code rather than configuration.
type Options struct {
	// Now is the clock that stamps records.
	Now func() time.Time
	// IsRedirectURIAllowed decides where a sign-in may return to.
	IsRedirectURIAllowed func(redirectURI string) bool
}

// App is an assembled server.
type App struct {
	Config config.Config
	// Now returns UTC at PostgreSQL's precision, so a stored time equals the one in the first response.
	Now   func() time.Time
	DB    *gorm.DB
	Store *objectstore.Store
	Jobs  *jobs.Queue
	Feed  *changefeed.Feed
	// Handler holds the services of each area.
	Handler api.Handler
	Router  http.Handler
}

// New connects to a migrated database and assembles the server. It contacts no other service.
func New(ctx context.Context, serverConfig config.Config, options Options) (*App, error) {
	db, err := database.Open(serverConfig.Database.URL, serverConfig.Database.PoolSize)
	if err != nil {
		return nil, err
	}
	a := &App{
		Config: serverConfig,
		Now:    func() time.Time { return options.Now().UTC().Truncate(time.Microsecond) },
		DB:     db,
		Feed:   changefeed.New(db),
	}
	if err := a.wireServices(ctx, options); err != nil {
		return nil, errors.Join(err, a.Close())
	}
	return a, nil
}

func (a *App) wireServices(ctx context.Context, options Options) (err error) {
	if err = database.RequireMigrated(ctx, a.DB); err != nil {
		return err
	}
	if err = restore.RequireMarked(ctx, a.DB); err != nil {
		return err
	}
	if a.Store, err = objectstore.New(ctx, a.Config.S3); err != nil {
		return err
	}
	if a.Jobs, err = jobs.New(a.Config.RedisURL); err != nil {
		return err
	}
	if a.Handler.CoreHandler, err = a.newCoreHandler(options); err != nil {
		return err
	}
	if a.Handler.RecordsHandler, err = a.newRecordsHandler(ctx); err != nil {
		return err
	}
	if a.Handler.GeoHandler, err = a.newGeoHandler(ctx); err != nil {
		return err
	}
	if a.Handler.RegisterHandler, err = a.newRegisterHandler(ctx); err != nil {
		return err
	}
	a.Router, err = api.NewRouter(a.Handler, a.Config.HTTP, a.Now)
	return err
}

// Close releases the database connections.
func (a *App) Close() error {
	return database.Close(a.DB)
}

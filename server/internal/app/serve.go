package app

import (
	"context"
	"net"
	"net/http"

	"golang.org/x/sync/errgroup"

	"aplomb/server/internal/httpserver"
)

// Serve runs handler on listener, with the background jobs and the hub, until ctx is cancelled. It then waits
// for the requests in progress. handler is a.Router, or a wrapper around it.
func (a *App) Serve(ctx context.Context, listener net.Listener, handler http.Handler) error {
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return a.Jobs.Run(ctx) })
	group.Go(func() error {
		a.Handler.Hub.Run(ctx)
		return nil
	})
	group.Go(func() error { return httpserver.Serve(ctx, listener, handler) })
	return group.Wait()
}

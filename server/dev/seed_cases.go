package main

import (
	"context"

	"aplomb/server/dev/democases"
	"aplomb/server/internal/app"
)

// seedCases follows seedTown, whose properties it needs.
func seedCases(ctx context.Context, application *app.App, options seedOptions) error {
	if !options.IncludeProperties {
		return nil
	}
	return democases.Seed(ctx, application, democases.Officers{
		Control:    options.Officers["control"].ToActor(),
		Sworn:      options.Officers["sworn"].ToActor(),
		Compliance: options.Officers["compliance"].ToActor(),
	})
}

package main

import (
	"cmp"
	"context"
	"errors"
	"io"
	"maps"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"aplomb/server/dev/demo"
	"aplomb/server/internal/app"
	"aplomb/server/internal/mapdata"
	"aplomb/server/internal/mapimport"
	"aplomb/server/internal/property"
)

// seedTown imports a map if there is none or options name one, and fills an empty register.
func seedTown(ctx context.Context, application *app.App, options seedOptions) error {
	db := application.DB.WithContext(ctx)
	if _, err := mapdata.GetCurrent(db); errors.Is(err, mapdata.ErrNotImported) || options.MapFile != "" {
		path := cmp.Or(options.MapFile, getProjectPath("dev", "town", "port-lumiere.osm"))
		if _, err := mapimport.Import(ctx, db, path, mapimport.Options{Force: true, Progress: io.Discard, Now: application.Now}); err != nil {
			return err
		}
	}

	var propertyCount int64
	if err := db.Model(&property.Property{}).Count(&propertyCount).Error; err != nil || propertyCount > 0 || !options.IncludeProperties {
		return err
	}
	var officerIDs []uuid.UUID
	for _, key := range slices.Sorted(maps.Keys(options.Officers)) {
		officerIDs = append(officerIDs, options.Officers[key].ID)
	}
	return db.Transaction(func(tx *gorm.DB) error { return demo.SeedRegister(tx, officerIDs, application.Now()) })
}

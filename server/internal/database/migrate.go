package database

import (
	"context"
	"errors"
	"fmt"

	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"
	"gorm.io/gorm"

	"aplomb/server/migrations"
)

// Migrate applies the pending migrations. Concurrent callers wait on an advisory lock.
func Migrate(ctx context.Context, db *gorm.DB) error {
	provider, err := newMigrationProvider(db)
	if err != nil {
		return err
	}
	if _, err := provider.Up(ctx); err != nil {
		return fmt.Errorf("apply migrations: %w", err)
	}
	return nil
}

// RequireMigrated returns an error if a migration is pending.
func RequireMigrated(ctx context.Context, db *gorm.DB) error {
	provider, err := newMigrationProvider(db)
	if err != nil {
		return err
	}
	hasPending, err := provider.HasPending(ctx)
	if err != nil {
		return fmt.Errorf("read migration status: %w", err)
	}
	if hasPending {
		return errors.New("the database at DATABASE_URL has pending migrations: run `aplomb migrate`")
	}
	return nil
}

func newMigrationProvider(db *gorm.DB) (*goose.Provider, error) {
	locker, err := lock.NewPostgresSessionLocker()
	if err != nil {
		return nil, err
	}
	return goose.NewProvider(goose.DialectPostgres, GetPool(db), migrations.Files, goose.WithSessionLocker(locker))
}

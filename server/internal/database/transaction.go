package database

import (
	"context"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// RunTransaction commits the work of run and returns its result, or rolls back and returns its error.
func RunTransaction[Result any](ctx context.Context, db *gorm.DB, run func(tx *gorm.DB) (Result, error)) (Result, error) {
	var result Result
	err := db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		result, err = run(tx)
		return err
	})
	return result, err
}

// LockForEdit makes the next query lock its rows without blocking the foreign keys that refer to them.
func LockForEdit(tx *gorm.DB) *gorm.DB {
	return tx.Clauses(clause.Locking{Strength: "NO KEY UPDATE"})
}

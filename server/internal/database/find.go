package database

import (
	"errors"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"aplomb/server/internal/problem"
)

// FindByID returns the row id of Row's table, or a 404 problem that calls it entityName.
func FindByID[Row any](tx *gorm.DB, entityName string, id uuid.UUID) (Row, error) {
	var row Row
	err := tx.Take(&row, "id = ?", id).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return row, problem.NotFound(entityName, id)
	}
	return row, err
}

// Package settings stores the revisions of the organisation settings.
package settings

import (
	"errors"
	_ "time/tzdata" // The binary must not depend on the host's time zone database.

	"github.com/google/uuid"
	"gorm.io/gorm"

	"aplomb/server/internal/openapi"
	"aplomb/server/internal/problem"
)

type settingsRevision struct {
	Revision int `gorm:"primaryKey;autoIncrement:false"`
	ID       uuid.UUID
	Content  openapi.Settings `gorm:"serializer:json"`
}

// FindLatest returns the current settings. The migrations create revision 1.
func FindLatest(tx *gorm.DB) (openapi.Settings, error) {
	var row settingsRevision
	err := tx.Order("revision DESC").Take(&row).Error
	return row.Content, err
}

// FindRevision returns one revision, or a 404 problem. A revision never changes, so callers may cache it.
func FindRevision(tx *gorm.DB, revision int) (openapi.Settings, error) {
	var row settingsRevision
	err := tx.Take(&row, "revision = ?::bigint", revision).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return row.Content, problem.NotFound("settings revision", revision)
	}
	return row.Content, err
}

// LoadChanges is the change feed's loader for settings revisions.
func LoadChanges(tx *gorm.DB, ids []uuid.UUID) ([]openapi.Change, error) {
	var rows []settingsRevision
	if err := tx.Order("revision").Find(&rows, "id IN ?", ids).Error; err != nil {
		return nil, err
	}
	changes := make([]openapi.Change, len(rows))
	for index := range rows {
		changes[index].Settings = &rows[index].Content
	}
	return changes, nil
}

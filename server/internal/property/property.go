// Package property maintains the register: properties, reported sites, permits and assignments.
package property

import (
	"errors"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"aplomb/server/internal/changefeed"
	"aplomb/server/internal/database"
	"aplomb/server/internal/openapi"
	"aplomb/server/internal/problem"
)

// Property is a row of the properties table. An edit must increment Revision and set UpdatedAt, which makes a
// trigger keep the old values, and every write must be recorded in the change feed.
type Property struct {
	ID                 uuid.UUID
	ParcelRef          *string
	Address            string
	Lat                *float64
	Lon                *float64
	Zone               *string
	SurfaceM2          *float64
	ProgressPct        *int
	ProgressObservedAt *time.Time
	OwnerName          *string
	OwnerPhone         *string
	DeveloperName      *string
	Description        *string
	Registration       openapi.Registration
	MergedIntoID       *uuid.UUID
	WorkStopped        bool
	CoverPhotoID       *uuid.UUID
	AssignedOfficerIDs database.UUIDs `gorm:"column:assigned_officer_ids;type:uuid[]"`
	RequestHash        []byte
	Revision           int
	// HistoryRevision excludes permit edits; the API's historyRevision adds the permits' revisions to it.
	HistoryRevision int64
	CreatedAt       time.Time
	UpdatedAt       time.Time `gorm:"autoUpdateTime:false"`
}

// FindRow returns the row with the given ID, or a 404 problem.
func FindRow(tx *gorm.DB, id uuid.UUID) (Property, error) {
	return database.FindByID[Property](tx, "property", id)
}

// ListCaseIDs returns the IDs whose records form the case history of the property id: first the property
// itself, or the one that it was merged into, then every site merged into that one. A merge repoints the
// sites of the merged site, so merges never chain. The result is empty if id does not exist.
func ListCaseIDs(tx *gorm.DB, id uuid.UUID) ([]uuid.UUID, error) {
	var ids []uuid.UUID
	err := tx.Raw(`
		SELECT members.id FROM properties AS requested
		JOIN properties AS members ON coalesce(requested.merged_into_id, requested.id) IN (members.id, members.merged_into_id)
		WHERE requested.id = ?
		ORDER BY members.merged_into_id IS NOT NULL, members.id`, id).Scan(&ids).Error
	return ids, err
}

// IncrementHistoryRevision tells the phones that the case history of each property in ids has changed.
func IncrementHistoryRevision(tx *gorm.DB, ids ...uuid.UUID) error {
	return changefeed.RecordUpdate(tx, changefeed.Property,
		gorm.Expr("UPDATE properties SET history_revision = history_revision + 1 WHERE id IN ? RETURNING id", ids))
}

// findReferencedRow is FindRow for an ID in the request body's field, so a missing row is a 422.
func findReferencedRow(tx *gorm.DB, field string, id uuid.UUID) (Property, error) {
	var row Property
	err := tx.Take(&row, "id = ?", id).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return row, problem.InvalidField(field, "not_found", "no property has this ID")
	}
	return row, err
}

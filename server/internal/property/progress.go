package property

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"aplomb/server/internal/database"
	"aplomb/server/internal/officer"
)

// Observation is the progress of works at one time.
type Observation struct {
	ProgressPct int
	ObservedAt  time.Time
}

// ApplyObservation sets the progress of each property in ids that has no later observation. A new figure is an
// edit, so a form that was opened before it is stale. The transaction tx holds the properties' chains.
func ApplyObservation(tx *gorm.DB, actor officer.Actor, observation Observation, now time.Time, ids ...uuid.UUID) error {
	var rows []Property
	err := database.LockForEdit(tx).Where("progress_observed_at IS NULL OR progress_observed_at <= ?", observation.ObservedAt).
		Order("id").Find(&rows, "id IN ?", ids).Error
	if err != nil {
		return err
	}
	for _, row := range rows {
		row.ProgressObservedAt = &observation.ObservedAt
		if row.ProgressPct != nil && *row.ProgressPct == observation.ProgressPct {
			err = updateRow(tx, &row)
		} else {
			row.ProgressPct = &observation.ProgressPct
			err = saveEdit(tx, actor, row, "updated", now)
		}
		if err != nil {
			return err
		}
	}
	return nil
}

package record

import (
	"errors"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"aplomb/server/internal/audit"
	"aplomb/server/internal/problem"
	"aplomb/server/internal/property"
)

// Case lists the properties that share one history: the registered one first, then the sites merged
// into it. It is empty when the property does not exist.
type Case []uuid.UUID

var errCaseNotLocked = errors.New("the case has a property whose chain is not locked")

// LockCase runs write in a transaction that holds the audit chain of every property in the case of
// propertyID. The records of one case are therefore written one at a time, and never during a merge.
func LockCase(db *gorm.DB, propertyID uuid.UUID, write func(tx *gorm.DB, propertyCase Case) error) error {
	// A case is stable only under its lock, and chains must be locked in one call. A merged case
	// therefore takes a second attempt.
	lockedIDs := []uuid.UUID{propertyID}
	for {
		err := db.Transaction(func(tx *gorm.DB) error {
			if err := audit.LockChains(tx, lockedIDs...); err != nil {
				return err
			}
			caseIDs, err := property.ListCaseIDs(tx, propertyID)
			if err != nil {
				return err
			}
			// A case only grows, so equal lengths mean equal members.
			if len(caseIDs) > len(lockedIDs) {
				lockedIDs = caseIDs
				return errCaseNotLocked
			}
			return write(tx, caseIDs)
		})
		if !errors.Is(err, errCaseNotLocked) {
			return err
		}
	}
}

// RequireProperty returns a 422 when the case's property does not exist.
func (c Case) RequireProperty() error {
	if len(c) == 0 {
		return problem.InvalidField("propertyId", "not_found", "propertyId is not the ID of a property")
	}
	return nil
}

// RequireMember returns a 422 for field unless propertyID, the property of the record that field
// names, is in the case.
func (c Case) RequireMember(field string, propertyID uuid.UUID) error {
	if !slices.Contains(c, propertyID) {
		return problem.InvalidField(field, "invalid", fmt.Sprintf("%s names a record of another property, %s", field, propertyID))
	}
	return nil
}

// MarkChanged tells the phones that the case history has changed.
func (c Case) MarkChanged(tx *gorm.DB) error {
	return property.IncrementHistoryRevision(tx, c...)
}

// UpdateProperties starts an update of every property in the case, so that a phone that still shows
// a merged site shows the same facts. The transaction must also call MarkChanged.
func (c Case) UpdateProperties(tx *gorm.DB) *gorm.DB {
	return tx.Model(&property.Property{}).Where("id IN ?", c)
}

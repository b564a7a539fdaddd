package document

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"aplomb/server/internal/officer"
	"aplomb/server/internal/property"
	"aplomb/server/internal/record"
)

// recoverCase recreates the missing property of content if a restore can have lost it, because the document
// may be on paper. Otherwise it returns the empty case.
func recoverCase(tx *gorm.DB, actor officer.Actor, content Content) (record.Case, error) {
	isRecovering, err := record.IsRecovering(tx, content.ReceivedAt)
	if err != nil || !isRecovering || content.PropertyID == uuid.Nil {
		return nil, err
	}
	return record.Case{content.PropertyID}, property.RecoverLost(tx, actor, content.PropertyID, content.Snapshot, content.ReceivedAt)
}

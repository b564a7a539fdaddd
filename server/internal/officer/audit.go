package officer

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"aplomb/server/internal/audit"
)

// NewAuditEntry returns an entry of the organisation's chain that names the actor and their device.
// The zero Actor stands for a command, which has neither.
func (a Actor) NewAuditEntry(entityType, entityID, action string, at time.Time) audit.Entry {
	entry := audit.Entry{ChainID: audit.OrganisationChainID, EntityType: entityType, EntityID: entityID, Action: action, At: at}
	if a.ID != uuid.Nil {
		entry.OfficerID = &a.ID
	}
	if a.DeviceID != uuid.Nil {
		entry.Device = &a.Device
	}
	return entry
}

// HashRequest returns the value of a request_hash column: it is equal only for the same input from the same officer.
func (a Actor) HashRequest(input any) ([]byte, error) {
	hash, err := audit.HashJSON([]any{a.ID, input})
	return []byte(hash), err
}

// AppendAuditEntry appends entry with the hash of record, which is the entity as the action left it.
func AppendAuditEntry(tx *gorm.DB, entry audit.Entry, record any) (err error) {
	if entry.ContentHash, err = audit.HashJSON(record); err != nil {
		return err
	}
	return audit.Append(tx, entry)
}

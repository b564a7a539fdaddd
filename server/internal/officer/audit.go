package officer

import (
	"time"

	"github.com/google/uuid"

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

// Package audit keeps the append-only log: one SHA-256 chain per property and one for the organisation.
package audit

import (
	"crypto/sha256"
	"encoding/hex"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"aplomb/server/internal/openapi"
)

// OrganisationChainID identifies the chain of the actions that concern no single property.
var OrganisationChainID = uuid.Nil

// Entry describes one action.
type Entry struct {
	// ChainID is a property's ID, or OrganisationChainID.
	ChainID    uuid.UUID `json:"chainId"`
	EntityType string    `json:"entityType"`
	EntityID   string    `json:"entityId"`
	Action     string    `json:"action"`
	// OfficerID is nil for a command, a job or a member of the public.
	OfficerID *uuid.UUID `json:"officerId,omitempty"`
	// At is the server's time.
	At       time.Time         `json:"at"`
	Device   *openapi.Device   `json:"device,omitempty"`
	Position *openapi.Position `json:"position,omitempty"`
	// ContentHash is the SHA-256 of the record as the action left it.
	ContentHash string `json:"contentHash,omitempty"`
	// RevisionHashes holds, by the name of an EditableTable, the SHA-256 of the rows that the action wrote.
	RevisionHashes map[string]string `json:"revisionHashes,omitempty"`
	Details        map[string]any    `json:"details,omitempty"`
}

// LinkedEntry is an Entry as stored in audit_entries.content.
type LinkedEntry struct {
	Entry
	Sequence     int64  `json:"sequence"`
	PreviousHash string `json:"previousHash"`
}

// WithContext returns the entry with the position and device that the phone recorded at the time
// of the action. An absent device leaves the entry's own.
func (entry Entry) WithContext(context *openapi.FieldContext) Entry {
	if context == nil {
		return entry
	}
	entry.Position = context.Position
	if context.Device != nil {
		entry.Device = context.Device
	}
	return entry
}

// LockChains locks the chains until tx ends: the organisation's first, then by ID. A transaction
// calls it once, with every chain that it appends to, before it locks any other row.
func LockChains(tx *gorm.DB, chainIDs ...uuid.UUID) error {
	// DO UPDATE locks an existing row even when its condition is false.
	err := tx.Exec(`
		INSERT INTO audit_chains (id)
		SELECT DISTINCT id::uuid FROM jsonb_array_elements_text(?) AS id ORDER BY 1
		ON CONFLICT (id) DO UPDATE SET entry_count = 0 WHERE false`,
		JSON(append([]uuid.UUID{}, chainIDs...))).Error
	if err != nil {
		return fmt.Errorf("lock audit chains %v: %w", chainIDs, err)
	}
	return nil
}

// Append adds entry to the end of its chain, in the transaction that makes the change.
func Append(tx *gorm.DB, entry Entry) error {
	if err := tx.Exec("SELECT append_audit_entry(?)", JSON(entry)).Error; err != nil {
		return fmt.Errorf("append audit entry %s for %s %s: %w", entry.Action, entry.EntityType, entry.EntityID, err)
	}
	return nil
}

// HashBytes returns the SHA-256 of data in lower-case hexadecimal.
func HashBytes(data []byte) string {
	sum := sha256.Sum256(data)
	return hex.EncodeToString(sum[:])
}

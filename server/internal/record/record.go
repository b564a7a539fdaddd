// Package record holds what the immutable records of a case share: their lock, replay detection and
// audited insertion.
package record

import (
	"database/sql"
	"encoding/json"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"aplomb/server/internal/audit"
	"aplomb/server/internal/database"
	"aplomb/server/internal/officer"
	"aplomb/server/internal/problem"
)

// Table is a table whose content column holds one immutable record per row.
type Table struct {
	Name string
	// EntityType names the table's records in the audit log.
	EntityType string
	// CreationAction is the action of the audit entry that covers a record. It is empty when the
	// action is the record's type.
	CreationAction string
}

// The tables of records.
var (
	Documents         = Table{Name: "documents", EntityType: "document", CreationAction: "issued"}
	Refusals          = Table{Name: "refusals", EntityType: "document", CreationAction: "refused"}
	SignatureRequests = Table{Name: "signature_requests", EntityType: "signatureRequest", CreationAction: "requested"}
	CaseEvents        = Table{Name: "case_events", EntityType: "caseEvent"}
	Photos            = Table{Name: "photos", EntityType: "photo", CreationAction: "uploaded"}
	Shares            = Table{Name: "shares", EntityType: "share", CreationAction: "created"}
	ReservedRanges    = Table{Name: "reserved_ranges", EntityType: "reservedRange", CreationAction: "reserved"}
)

// The audit actions that follow a record's creation.
const (
	ActionReviewed    = "reviewed"
	ActionPDFRendered = "pdfRendered"
	ActionRevoked     = "revoked"
	ActionOpened      = "opened"
)

// HashRequest returns Actor.HashRequest as the requestHash member of a record's content.
func HashRequest(actor officer.Actor, request any) (string, error) {
	hash, err := actor.HashRequest(request)
	return string(hash), err
}

// IsReplay reports whether the record id exists with requestHash. Any other record with that ID is a 409.
func (t Table) IsReplay(tx *gorm.DB, id uuid.UUID, requestHash string) (bool, error) {
	var storedHash string
	err := tx.Raw("SELECT content ->> 'requestHash' FROM "+t.Name+" WHERE id = ?", id).Row().Scan(&storedHash)
	switch {
	case errors.Is(err, sql.ErrNoRows):
		return false, nil
	case err != nil:
		return false, err
	case storedHash != requestHash:
		return false, problem.ErrIDConflict
	}
	return true, nil
}

// NewEntry returns the audit entry of actor's creation of the record id.
func (t Table) NewEntry(actor officer.Actor, chainID, id uuid.UUID, at time.Time) audit.Entry {
	entry := actor.NewAuditEntry(t.EntityType, id.String(), t.CreationAction, at)
	entry.ChainID = chainID
	return entry
}

// Insert stores content and appends entry with the hash of what was stored.
func (t Table) Insert(tx *gorm.DB, content any, entry audit.Entry) error {
	return t.ConvertInsertError(tx.Exec(`
		WITH inserted AS (INSERT INTO `+t.Name+` (content) VALUES (?) RETURNING content)
		SELECT append_audit_entry(?::jsonb || jsonb_build_object('contentHash', hash_content(content))) FROM inserted`,
		audit.JSON(content), audit.JSON(entry)).Error)
}

// ConvertInsertError returns a 409 for a duplicate ID. IsReplay misses one that is being inserted
// concurrently for another property, since that transaction holds another lock.
func (t Table) ConvertInsertError(err error) error {
	if database.IsUniqueViolation(err, t.Name+"_pkey") {
		return problem.ErrIDConflict
	}
	return err
}

// ListContents decodes the content of each row of table that query selects. The result is never nil.
func ListContents[Content any](query *gorm.DB, table Table) ([]Content, error) {
	var texts []string
	if err := query.Table(table.Name).Pluck("content", &texts).Error; err != nil {
		return nil, err
	}
	contents := make([]Content, len(texts))
	for index, text := range texts {
		if err := json.Unmarshal([]byte(text), &contents[index]); err != nil {
			return nil, fmt.Errorf("decode a row of %s: %w", table.Name, err)
		}
	}
	return contents, nil
}

// ReadSnapshot runs read in a transaction whose queries all see the same instant.
func ReadSnapshot(db *gorm.DB, read func(tx *gorm.DB) error) error {
	return db.Transaction(read, &sql.TxOptions{Isolation: sql.LevelRepeatableRead, ReadOnly: true})
}

// Package changefeed tracks which records changed and pages them to the phones.
package changefeed

import (
	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"aplomb/server/internal/database"
)

// EntityType is a member of openapi.Change: a SharedType or an OwnedType.
type EntityType interface {
	getName() string
	getAudienceID(officerID uuid.UUID) uuid.UUID
}

// SharedType is a type of entity that every officer downloads.
type SharedType string

// OwnedType is a type of entity that only the officers named in RecordOwned download.
type OwnedType string

const (
	Settings         SharedType = "settings"
	Property         SharedType = "property"
	SignatureRequest SharedType = "signatureRequest"

	Profile   OwnedType = "profile"
	Document  OwnedType = "document"
	CaseEvent OwnedType = "caseEvent"
	Photo     OwnedType = "photo"
)

func (t SharedType) getName() string                   { return string(t) }
func (t SharedType) getAudienceID(uuid.UUID) uuid.UUID { return uuid.Nil }

func (t OwnedType) getName() string                             { return string(t) }
func (t OwnedType) getAudienceID(officerID uuid.UUID) uuid.UUID { return officerID }

// Record marks the entities as changed by the transaction tx, for every officer.
func Record(tx *gorm.DB, entityType SharedType, entityIDs ...uuid.UUID) error {
	return upsertChanges(tx, entityType, uuid.Nil, selectIDs(entityIDs))
}

// RecordUpdate runs update, which must return the ID of each row, and records those entities in the same statement.
func RecordUpdate(tx *gorm.DB, entityType SharedType, update clause.Expr) error {
	return upsertChanges(tx, entityType, uuid.Nil, update)
}

// RecordOwned marks the entities as changed by the transaction tx, for the officer officerID.
func RecordOwned(tx *gorm.DB, entityType OwnedType, officerID uuid.UUID, entityIDs ...uuid.UUID) error {
	return upsertChanges(tx, entityType, officerID, selectIDs(entityIDs))
}

func selectIDs(ids database.UUIDs) clause.Expr {
	return gorm.Expr("SELECT DISTINCT unnest(?::uuid[])", ids)
}

func upsertChanges(tx *gorm.DB, entityType EntityType, audienceID uuid.UUID, entityIDs clause.Expr) error {
	// The sort gives concurrent transactions one lock order.
	return tx.Exec(`
		WITH entities (entity_id) AS (?)
		INSERT INTO changes (entity_type, audience_id, entity_id)
		SELECT ?, ?, entity_id FROM entities ORDER BY entity_id
		ON CONFLICT (entity_id, entity_type, audience_id) DO UPDATE SET transaction_id = excluded.transaction_id`,
		entityIDs, entityType.getName(), audienceID).Error
}

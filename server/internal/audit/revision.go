package audit

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"aplomb/server/internal/database"
)

// EditableTable is a table whose rows are edited in place. Each edit increments the row's revision, sets its
// updated_at to the time of the audit entry, and leaves the previous revision in edit_history.
type EditableTable struct {
	Name string
	// EntityType is that of an entry about one row, whose details give the revision. An entry of another type
	// covers the remaining revisions whose updated_at equals its time.
	EntityType string
	// auditedColumns must never change, or the existing entries no longer match. Adding 0 to a float
	// turns -0 into 0, as edit_history does.
	auditedColumns string
}

// The editable tables.
var (
	Properties = EditableTable{"properties", "property", `parcel_ref, address, lat + 0, lon + 0, zone, surface_m2 + 0, progress_pct,
		owner_name, owner_phone, developer_name, description, registration, merged_into_id, assigned_officer_ids`}
	Permits  = EditableTable{"permits", "permit", "property_id, permit_no, status, issued_on, expires_on, authorised_surface_m2 + 0"}
	Officers = EditableTable{"officers", "officer", "email, full_name, badge_no, role, active, signature_url, auth_issuer, auth_subject"}
)

// BuildHashAggregate returns the SQL aggregate that hashes a set of the table's revisions.
func (t EditableTable) BuildHashAggregate() string {
	rowHash := "sha256(convert_to(json_build_array(id, revision, " + t.auditedColumns + ")::text, 'UTF8'))"
	return "encode(sha256(string_agg(" + rowHash + ", '' ORDER BY id)), 'hex')"
}

// AddRevisionHash makes entry cover the rows ids of table as tx has left them.
func (entry *Entry) AddRevisionHash(tx *gorm.DB, table EditableTable, ids ...uuid.UUID) error {
	if len(ids) == 0 {
		return nil
	}
	// pgx truncates updated_at to microseconds, where PostgreSQL would round the time in the entry.
	entry.At = entry.At.Truncate(time.Microsecond)
	var hash string
	query := "SELECT " + table.BuildHashAggregate() + " FROM " + table.Name + " WHERE id IN (SELECT unnest(?::uuid[]))"
	if err := tx.Raw(query, database.UUIDs(ids)).Row().Scan(&hash); err != nil {
		return fmt.Errorf("hash %d rows of %s: %w", len(ids), table.Name, err)
	}
	if entry.RevisionHashes == nil {
		entry.RevisionHashes = map[string]string{}
	}
	entry.RevisionHashes[table.Name] = hash
	return nil
}

// AppendEdit is Append for an action that created or edited the rows ids of table.
func AppendEdit(tx *gorm.DB, entry Entry, table EditableTable, ids ...uuid.UUID) error {
	if err := entry.AddRevisionHash(tx, table, ids...); err != nil {
		return err
	}
	return Append(tx, entry)
}

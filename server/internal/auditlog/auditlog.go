// Package auditlog lets a supervisor browse the entries that package audit appends.
package auditlog

import (
	"context"
	"strconv"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"aplomb/server/internal/audit"
	"aplomb/server/internal/database"
	"aplomb/server/internal/officer"
	"aplomb/server/internal/openapi"
	"aplomb/server/internal/property"
	"aplomb/server/internal/settings"
)

// Service lists audit entries.
type Service struct {
	DB *gorm.DB
}

type position struct {
	At time.Time `json:"at"`
	ID int64     `json:"id"`
}

type entryRow struct {
	ID          int64
	At          time.Time
	Hash        string
	Content     audit.Entry `gorm:"serializer:json"`
	OfficerName *string
	Address     *string
	EntityLabel *string
}

// List returns one page of entries, newest first. params.Limit must be set.
func (service Service) List(ctx context.Context, actor officer.Actor, params openapi.ListAuditEntriesParams) (openapi.AuditEntryList, error) {
	page := openapi.AuditEntryList{Items: []openapi.AuditEntry{}}
	if err := actor.Require(openapi.PermissionSupervise); err != nil {
		return page, err
	}
	tx := service.DB.WithContext(ctx)
	entries, err := filterEntries(tx, params)
	if err != nil {
		return page, err
	}

	var rows []entryRow
	err = tx.Raw(`
		SELECT entries.id, entries.at, entries.hash, entries.content, officers.full_name AS officer_name, properties.address,
			coalesce(entries.content #>> '{details,number}', entries.content #>> '{details,fileName}', CASE entries.entity_type
				WHEN 'document' THEN (SELECT number FROM documents WHERE id = entries.entity_id::uuid)
				WHEN 'permit' THEN (SELECT permit_no FROM permits WHERE id = entries.entity_id::uuid)
				WHEN 'officer' THEN (SELECT full_name FROM officers WHERE id = entries.entity_id::uuid)
				WHEN 'assignment' THEN (SELECT full_name FROM officers WHERE id = entries.entity_id::uuid)
			END) AS entity_label
		FROM (?) AS entries
		LEFT JOIN officers ON officers.id = entries.officer_id
		LEFT JOIN properties ON properties.id = entries.chain_id
		ORDER BY entries.at DESC, entries.id DESC`, entries.Order("at DESC, id DESC").Limit(*params.Limit+1)).Scan(&rows).Error
	if err != nil {
		return page, err
	}

	if len(rows) > *params.Limit {
		rows = rows[:*params.Limit]
		last := rows[len(rows)-1]
		cursor, err := database.EncodeCursor(position{last.At, last.ID})
		if err != nil {
			return page, err
		}
		page.NextCursor = &cursor
	}
	for _, row := range rows {
		page.Items = append(page.Items, row.toAPI())
	}
	return page, nil
}

func filterEntries(tx *gorm.DB, params openapi.ListAuditEntriesParams) (*gorm.DB, error) {
	query := tx.Table("audit_entries")
	if params.PropertyID != nil {
		caseIDs, err := property.ListCaseIDs(tx, *params.PropertyID)
		if err != nil {
			return nil, err
		}
		query = query.Where("chain_id IN ?", append([]uuid.UUID{}, caseIDs...))
	}
	if params.OfficerID != nil {
		query = query.Where("officer_id = ?", *params.OfficerID)
	}
	if params.EntityType != nil {
		query = query.Where("entity_type = ?", *params.EntityType)
	}
	if params.Action != nil {
		query = query.Where("action = ?", *params.Action)
	}
	if params.Cursor != nil {
		after, err := database.DecodeCursor[position](*params.Cursor)
		if err != nil {
			return nil, err
		}
		query = query.Where("(at, id) < (?, ?)", after.At, after.ID)
	}

	latest, err := settings.FindLatest(tx)
	if err != nil {
		return nil, err
	}
	if params.From != nil {
		query = query.Where("at >= ?::date::timestamp AT TIME ZONE ?", params.From.String(), latest.TimeZone)
	}
	if params.To != nil {
		query = query.Where("at < (?::date + 1)::timestamp AT TIME ZONE ?", params.To.String(), latest.TimeZone)
	}
	return query, nil
}

func (row entryRow) toAPI() openapi.AuditEntry {
	entry := openapi.AuditEntry{
		ID: strconv.FormatInt(row.ID, 10), At: row.At, Hash: row.Hash,
		EntityType: row.Content.EntityType, EntityID: row.Content.EntityID, EntityLabel: row.EntityLabel, Action: row.Content.Action,
		OfficerID: row.Content.OfficerID, OfficerName: row.OfficerName, Device: row.Content.Device, Address: row.Address,
	}
	if row.Address != nil {
		entry.PropertyID = &row.Content.ChainID
	}
	if position := row.Content.Position; position != nil {
		entry.Lat, entry.Lon = &position.Lat, &position.Lon
	}
	return entry
}

package importer

import (
	"encoding/json"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"aplomb/server/internal/audit"
	"aplomb/server/internal/changefeed"
	"aplomb/server/internal/database"
	"aplomb/server/internal/openapi"
)

const saveBatchSize = 5000

const (
	propertyChanges = `json_to_recordset(@changes) AS change (
		id uuid, revision integer, "parcelRef" text, address text, lat float8, lon float8, zone text,
		"surfaceM2" float8, "progressPct" integer, "ownerName" text, "ownerPhone" text, "developerName" text)`

	insertProperties = `
		INSERT INTO properties (id, parcel_ref, address, lat, lon, zone, surface_m2, progress_pct,
			owner_name, owner_phone, developer_name, created_at, updated_at)
		SELECT id, "parcelRef", address, lat, lon, zone, "surfaceM2", "progressPct",
			"ownerName", "ownerPhone", "developerName", @now, @now
		FROM ` + propertyChanges

	updateProperties = `
		UPDATE properties SET
			address = coalesce(nullif(change.address, ''), properties.address),
			lat = coalesce(change.lat, properties.lat),
			lon = coalesce(change.lon, properties.lon),
			zone = coalesce(change.zone, properties.zone),
			surface_m2 = coalesce(change."surfaceM2", surface_m2),
			progress_pct = coalesce(change."progressPct", progress_pct),
			progress_observed_at = CASE WHEN coalesce(change."progressPct", progress_pct) IS DISTINCT FROM progress_pct
				THEN @now ELSE progress_observed_at END,
			owner_name = coalesce(change."ownerName", owner_name),
			owner_phone = coalesce(change."ownerPhone", owner_phone),
			developer_name = coalesce(change."developerName", developer_name),
			revision = properties.revision + 1,
			updated_at = @now
		FROM ` + propertyChanges + `
		WHERE properties.id = change.id AND properties.revision = change.revision`

	permitChanges = `json_to_recordset(@changes) AS change (
		id uuid, revision integer, "propertyId" uuid, "permitNo" text, status text,
		"issuedOn" date, "expiresOn" date, "authorisedSurfaceM2" float8)`

	insertPermits = `
		INSERT INTO permits (id, property_id, permit_no, status, issued_on, expires_on, authorised_surface_m2, created_at, updated_at)
		SELECT id, "propertyId", "permitNo", status, "issuedOn", "expiresOn", "authorisedSurfaceM2", @now, @now
		FROM ` + permitChanges

	updatePermits = `
		UPDATE permits SET
			status = change.status,
			issued_on = change."issuedOn",
			expires_on = change."expiresOn",
			authorised_surface_m2 = change."authorisedSurfaceM2",
			revision = permits.revision + 1,
			updated_at = @now
		FROM ` + permitChanges + `
		WHERE permits.id = change.id AND permits.revision = change.revision`
)

// propertyChange and permitChange carry the revision that the plan read, or 0 for a new record.
type propertyChange struct {
	ID       uuid.UUID `json:"id"`
	Revision int       `json:"revision,omitzero"`
	*openapi.PropertyFields
}

type permitChange struct {
	ID         uuid.UUID `json:"id"`
	Revision   int       `json:"revision,omitzero"`
	PropertyID uuid.UUID `json:"propertyId"`
	*openapi.PermitFields
}

// changeSet is the part of a plan that differs from the register.
type changeSet struct {
	newProperties, updatedProperties, newPermits, updatedPermits []any
	// propertyIDs lists the properties that phones have to download again.
	propertyIDs []uuid.UUID
	// savedPropertyIDs and savedPermitIDs list the rows that get a new revision.
	savedPropertyIDs, savedPermitIDs []uuid.UUID
}

func (plan *plan) listChanges() changeSet {
	var changes changeSet
	isChanged := make(map[uuid.UUID]bool, len(plan.properties))
	for _, planned := range plan.permits {
		if planned.stored == nil {
			changes.newPermits = append(changes.newPermits, permitChange{planned.id, 0, planned.propertyID, &planned.fields})
		} else if planned.isUpdated() {
			changes.updatedPermits = append(changes.updatedPermits, permitChange{planned.id, planned.stored.Revision, planned.propertyID, &planned.fields})
		} else {
			continue
		}
		isChanged[planned.propertyID] = true
		changes.savedPermitIDs = append(changes.savedPermitIDs, planned.id)
	}
	for _, planned := range plan.properties {
		if planned.stored == nil {
			changes.newProperties = append(changes.newProperties, propertyChange{planned.id, 0, &planned.fields})
		} else if planned.isUpdated() {
			changes.updatedProperties = append(changes.updatedProperties, propertyChange{planned.id, planned.stored.Revision, &planned.fields})
		}
		isSaved := planned.stored == nil || planned.isUpdated()
		if isSaved {
			changes.savedPropertyIDs = append(changes.savedPropertyIDs, planned.id)
		}
		if isSaved || isChanged[planned.id] {
			changes.propertyIDs = append(changes.propertyIDs, planned.id)
		}
	}
	return changes
}

// save writes the changes and appends entry with their hashes. It returns errRegisterChanged when a record
// has been created or edited since the plan read the register.
func (changes changeSet) save(tx *gorm.DB, entry audit.Entry, onProgress func(fraction float64)) error {
	savedCount := 0
	totalCount := len(changes.newProperties) + len(changes.updatedProperties) + len(changes.newPermits) + len(changes.updatedPermits)
	// Updates go last, since they lock rows that an officer's document may be waiting for.
	for _, step := range []struct {
		statement string
		changes   []any
	}{
		{insertProperties, changes.newProperties},
		{insertPermits, changes.newPermits},
		{updateProperties, changes.updatedProperties},
		{updatePermits, changes.updatedPermits},
	} {
		for batch := range slices.Chunk(step.changes, saveBatchSize) {
			if err := saveBatch(tx, step.statement, batch, entry.At); err != nil {
				return err
			}
			savedCount += len(batch)
			onProgress(float64(savedCount) / float64(totalCount))
		}
	}
	if err := entry.AddRevisionHash(tx, audit.Permits, changes.savedPermitIDs...); err != nil {
		return err
	}
	if err := audit.AppendEdit(tx, entry, audit.Properties, changes.savedPropertyIDs...); err != nil {
		return err
	}
	return changefeed.Record(tx, changefeed.Property, changes.propertyIDs...)
}

func saveBatch(tx *gorm.DB, statement string, batch []any, now time.Time) error {
	encoded, err := json.Marshal(batch)
	if err != nil {
		return err
	}
	result := tx.Exec(statement, map[string]any{"changes": string(encoded), "now": now})
	if database.IsUniqueViolation(result.Error, "properties_parcel_ref_unique") ||
		database.IsUniqueViolation(result.Error, "permits_permit_no_unique") ||
		result.Error == nil && result.RowsAffected != int64(len(batch)) {
		return errRegisterChanged
	}
	return result.Error
}

package property

import (
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"aplomb/server/internal/database"
	"aplomb/server/internal/openapi"
)

// binaryUUID is the type that pgx reads and writes without a conversion to text.
type binaryUUID = [16]byte

// LoadChanges is the change feed's loader for properties. A first download reads the whole register through it.
// A write that commits between its two queries also changes the feed row, so the next pass corrects the result.
func LoadChanges(db *gorm.DB, ids []uuid.UUID) ([]openapi.Change, error) {
	binaryIDs := make([]binaryUUID, len(ids))
	for index, id := range ids {
		binaryIDs[index] = id
	}
	var rows []Property
	var permits []Permit
	group, ctx := errgroup.WithContext(db.Statement.Context)
	group.Go(func() (err error) {
		rows, err = database.CollectRows(ctx, db, scanProperty, `
			SELECT id, parcel_ref, address, lat, lon, zone, surface_m2, progress_pct, owner_name, owner_phone,
				developer_name, description, registration, merged_into_id, work_stopped, cover_photo_id,
				assigned_officer_ids::text, revision, history_revision, created_at
			FROM properties WHERE id = ANY($1)`, binaryIDs)
		return err
	})
	group.Go(func() (err error) {
		permits, err = database.CollectRows(ctx, db, scanPermit, `
			SELECT id, property_id, permit_no, status, issued_on, expires_on, authorised_surface_m2, revision
			FROM permits WHERE property_id = ANY($1) ORDER BY property_id, permit_no`, binaryIDs)
		return err
	})
	if err := group.Wait(); err != nil {
		return nil, err
	}

	properties := combineRows(rows, permits)
	changes := make([]openapi.Change, len(properties))
	for index := range properties {
		changes[index].Property = &properties[index]
	}
	return changes, nil
}

func scanProperty(row pgx.CollectableRow) (Property, error) {
	var p Property
	err := row.Scan((*binaryUUID)(&p.ID), &p.ParcelRef, &p.Address, &p.Lat, &p.Lon, &p.Zone, &p.SurfaceM2, &p.ProgressPct,
		&p.OwnerName, &p.OwnerPhone, &p.DeveloperName, &p.Description, &p.Registration, &p.MergedIntoID, &p.WorkStopped,
		&p.CoverPhotoID, &p.AssignedOfficerIDs, &p.Revision, &p.HistoryRevision, &p.CreatedAt)
	return p, err
}

func scanPermit(row pgx.CollectableRow) (Permit, error) {
	var p Permit
	err := row.Scan((*binaryUUID)(&p.ID), (*binaryUUID)(&p.PropertyID), &p.PermitNo, &p.Status, &p.IssuedOn, &p.ExpiresOn,
		&p.AuthorisedSurfaceM2, &p.Revision)
	return p, err
}

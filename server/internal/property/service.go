package property

import (
	"bytes"
	"context"
	"net/http"
	"reflect"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"aplomb/server/internal/audit"
	"aplomb/server/internal/changefeed"
	"aplomb/server/internal/database"
	"aplomb/server/internal/officer"
	"aplomb/server/internal/openapi"
	"aplomb/server/internal/problem"
)

var errMerged = problem.New(http.StatusConflict, "property_merged", "the site has been merged into another property")

// Service holds the operations on the register.
type Service struct {
	db  *gorm.DB
	now func() time.Time
}

// NewService returns a service on db.
func NewService(db *gorm.DB, now func() time.Time) *Service {
	return &Service{db: db, now: now}
}

// GetProperty returns a property with its permits.
func (s *Service) GetProperty(ctx context.Context, id uuid.UUID) (openapi.Property, error) {
	return Find(s.db.WithContext(ctx), id)
}

// CreateProperty adds a property to the register.
func (s *Service) CreateProperty(ctx context.Context, actor officer.Actor, input openapi.PropertyInput) (openapi.Property, error) {
	requestHash, err := actor.HashRequest(input)
	if err != nil {
		return openapi.Property{}, err
	}
	return s.writeProperty(ctx, input.ID, func(tx *gorm.DB) error {
		if isReplay, err := detectReplay(tx, &Property{}, input.ID, requestHash); isReplay || err != nil {
			return err
		}
		if err := actor.Require(openapi.PermissionSupervise); err != nil {
			return err
		}
		now := s.now()
		row := Property{ID: input.ID, RequestHash: requestHash, Revision: 1, CreatedAt: now, UpdatedAt: now}
		err := applyFields(tx, &row, now, openapi.PropertyFields{
			ParcelRef: input.ParcelRef, Address: input.Address, Lat: input.Lat, Lon: input.Lon, Zone: input.Zone,
			SurfaceM2: input.SurfaceM2, ProgressPct: input.ProgressPct, OwnerName: input.OwnerName,
			OwnerPhone: input.OwnerPhone, DeveloperName: input.DeveloperName, AssignedOfficerIds: input.AssignedOfficerIds,
		})
		if err != nil {
			return err
		}
		if err := tx.Create(&row).Error; err != nil {
			return err
		}
		return recordChange(tx, row, newAuditEntry(actor, row, "created"))
	})
}

// UpdateProperty replaces a property's fields. On a reported site, it confirms the site.
func (s *Service) UpdateProperty(ctx context.Context, actor officer.Actor, id uuid.UUID, input openapi.PropertyUpdate) (openapi.Property, error) {
	if err := actor.Require(openapi.PermissionSupervise); err != nil {
		return openapi.Property{}, err
	}
	return s.writeProperty(ctx, id, func(tx *gorm.DB) error {
		stored, err := FindRow(database.LockForEdit(tx), id)
		if err != nil {
			return err
		}
		if stored.MergedIntoID != nil {
			return errMerged
		}
		now := s.now()
		edited := stored
		err = applyFields(tx, &edited, now, openapi.PropertyFields{
			ParcelRef: input.ParcelRef, Address: input.Address, Lat: input.Lat, Lon: input.Lon, Zone: input.Zone,
			SurfaceM2: input.SurfaceM2, ProgressPct: input.ProgressPct, OwnerName: input.OwnerName,
			OwnerPhone: input.OwnerPhone, DeveloperName: input.DeveloperName, AssignedOfficerIds: input.AssignedOfficerIds,
		})
		if err != nil || reflect.DeepEqual(edited, stored) {
			return err
		}
		if input.Revision != stored.Revision {
			return problem.ErrStaleRevision
		}

		if stored.Registration == openapi.RegistrationReported {
			return saveEdit(tx, actor, edited, "confirmed", now)
		}
		return saveEdit(tx, actor, edited, "updated", now)
	})
}

// writeProperty runs write under the chain lock of the property id, and returns the property as write left it.
func (s *Service) writeProperty(ctx context.Context, id uuid.UUID, write func(tx *gorm.DB) error) (openapi.Property, error) {
	result, err := database.RunTransaction(ctx, s.db, func(tx *gorm.DB) (openapi.Property, error) {
		if err := audit.LockChains(tx, id); err != nil {
			return openapi.Property{}, err
		}
		if err := write(tx); err != nil {
			return openapi.Property{}, err
		}
		return Find(tx, id)
	})
	if database.IsUniqueViolation(err, "properties_parcel_ref_unique") {
		err = problem.InvalidField("parcelRef", "duplicate", "another property has this parcel reference")
	}
	return result, err
}

// detectReplay reports whether the same request created the row id of model's table.
// It returns problem.ErrIDConflict if another request did.
func detectReplay(tx *gorm.DB, model any, id uuid.UUID, requestHash []byte) (bool, error) {
	var existing []struct{ RequestHash []byte }
	if err := tx.Model(model).Find(&existing, "id = ?", id).Error; err != nil || len(existing) == 0 {
		return false, err
	}
	if !bytes.Equal(existing[0].RequestHash, requestHash) {
		return false, problem.ErrIDConflict
	}
	return true, nil
}

func applyFields(tx *gorm.DB, row *Property, now time.Time, fields openapi.PropertyFields) error {
	row.Registration = openapi.RegistrationRegistered
	row.ParcelRef = trimOptionalText(&fields.ParcelRef)
	row.Address = strings.TrimSpace(fields.Address)
	row.Lat, row.Lon = fields.Lat, fields.Lon
	row.Zone = trimOptionalText(fields.Zone)
	row.SurfaceM2 = fields.SurfaceM2
	row.OwnerName = trimOptionalText(fields.OwnerName)
	row.OwnerPhone = trimOptionalText(fields.OwnerPhone)
	row.DeveloperName = trimOptionalText(fields.DeveloperName)
	if !reflect.DeepEqual(row.ProgressPct, fields.ProgressPct) {
		row.ProgressPct, row.ProgressObservedAt = fields.ProgressPct, &now
	}

	switch {
	case row.ParcelRef == nil:
		return problem.InvalidField("parcelRef", "required", "value must not be blank")
	case row.Address == "":
		return problem.InvalidField("address", "required", "value must not be blank")
	case row.Lat == nil && row.Lon != nil:
		return problem.InvalidField("lat", "required", "lat is required when lon is present")
	case row.Lon == nil && row.Lat != nil:
		return problem.InvalidField("lon", "required", "lon is required when lat is present")
	case fields.AssignedOfficerIds == nil:
		return nil
	}
	return replaceAssignments(tx, row, fields.AssignedOfficerIds)
}

// trimOptionalText returns nil for blank text.
func trimOptionalText(text *string) *string {
	if text == nil || strings.TrimSpace(*text) == "" {
		return nil
	}
	return new(strings.TrimSpace(*text))
}

// updateRow writes every column of row, including those that are now empty.
func updateRow(tx *gorm.DB, row any) error {
	return tx.Select("*").Omit("id").Updates(row).Error
}

// saveEdit stores row as its next revision.
func saveEdit(tx *gorm.DB, actor officer.Actor, row Property, action string, now time.Time) error {
	row.Revision++
	row.UpdatedAt = now
	if err := updateRow(tx, &row); err != nil {
		return err
	}
	return recordChange(tx, row, newAuditEntry(actor, row, action))
}

func newAuditEntry(actor officer.Actor, row Property, action string) audit.Entry {
	entry := actor.NewAuditEntry("property", row.ID.String(), action, row.UpdatedAt)
	entry.ChainID = row.ID
	entry.Details = map[string]any{"revision": row.Revision}
	return entry
}

func recordChange(tx *gorm.DB, row Property, entry audit.Entry) error {
	if err := changefeed.Record(tx, changefeed.Property, row.ID); err != nil {
		return err
	}
	return audit.AppendEdit(tx, entry, audit.Properties, row.ID)
}

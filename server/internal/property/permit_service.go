package property

import (
	"context"
	"net/http"
	"reflect"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"aplomb/server/internal/audit"
	"aplomb/server/internal/changefeed"
	"aplomb/server/internal/database"
	"aplomb/server/internal/officer"
	"aplomb/server/internal/openapi"
	"aplomb/server/internal/problem"
)

// CreatePermit adds a permit to a registered property.
func (s *Service) CreatePermit(ctx context.Context, actor officer.Actor, input openapi.PermitInput) (openapi.Permit, error) {
	requestHash, err := actor.HashRequest(input)
	if err != nil {
		return openapi.Permit{}, err
	}
	return s.writePermit(ctx, input.PropertyID, func(tx *gorm.DB) (Permit, error) {
		isReplay, err := detectReplay(tx, &Permit{}, input.ID, requestHash)
		if err != nil {
			return Permit{}, err
		}
		if isReplay {
			return findPermit(tx, input.ID)
		}
		if err := actor.Require(openapi.PermissionSupervise); err != nil {
			return Permit{}, err
		}
		if err := requireRegisteredProperty(tx, input.PropertyID); err != nil {
			return Permit{}, err
		}
		now := s.now()
		row := Permit{ID: input.ID, PropertyID: input.PropertyID, RequestHash: requestHash, Revision: 1, CreatedAt: now, UpdatedAt: now}
		err = applyPermitFields(&row, openapi.PermitFields{
			PermitNo: input.PermitNo, Status: input.Status, IssuedOn: input.IssuedOn, ExpiresOn: input.ExpiresOn,
			AuthorisedSurfaceM2: input.AuthorisedSurfaceM2,
		})
		if err != nil {
			return row, err
		}
		if err := tx.Create(&row).Error; err != nil {
			return row, err
		}
		return row, recordPermitChange(tx, actor, row, "created")
	})
}

// UpdatePermit replaces a permit's fields.
func (s *Service) UpdatePermit(ctx context.Context, actor officer.Actor, id uuid.UUID, input openapi.PermitUpdate) (openapi.Permit, error) {
	if err := actor.Require(openapi.PermissionSupervise); err != nil {
		return openapi.Permit{}, err
	}
	// A permit never moves, so its property, whose chain is locked first, can be read before the transaction.
	unlocked, err := findPermit(s.db.WithContext(ctx), id)
	if err != nil {
		return openapi.Permit{}, err
	}
	return s.writePermit(ctx, unlocked.PropertyID, func(tx *gorm.DB) (Permit, error) {
		stored, err := findPermit(database.LockForEdit(tx), id)
		if err != nil {
			return stored, err
		}
		edited := stored
		err = applyPermitFields(&edited, openapi.PermitFields{
			PermitNo: input.PermitNo, Status: input.Status, IssuedOn: input.IssuedOn, ExpiresOn: input.ExpiresOn,
			AuthorisedSurfaceM2: input.AuthorisedSurfaceM2,
		})
		if err != nil || reflect.DeepEqual(edited, stored) {
			return stored, err
		}
		if input.Revision != stored.Revision {
			return stored, problem.ErrStaleRevision
		}
		edited.Revision++
		edited.UpdatedAt = s.now()
		if err := updateRow(tx, &edited); err != nil {
			return stored, err
		}
		return edited, recordPermitChange(tx, actor, edited, "updated")
	})
}

// writePermit runs write under the chain lock of the property propertyID.
func (s *Service) writePermit(ctx context.Context, propertyID uuid.UUID, write func(tx *gorm.DB) (Permit, error)) (openapi.Permit, error) {
	row, err := database.RunTransaction(ctx, s.db, func(tx *gorm.DB) (Permit, error) {
		if err := audit.LockChains(tx, propertyID); err != nil {
			return Permit{}, err
		}
		return write(tx)
	})
	switch {
	case database.IsUniqueViolation(err, "permits_permit_no_unique"):
		err = problem.InvalidField("permitNo", "duplicate", "the property already has a permit with this number")
	case database.IsUniqueViolation(err, "permits_pkey"):
		// A concurrent request used the same ID under another property's lock.
		err = problem.ErrIDConflict
	}
	return row.ToAPI(), err
}

func findPermit(tx *gorm.DB, id uuid.UUID) (Permit, error) {
	return database.FindByID[Permit](tx, "permit", id)
}

func requireRegisteredProperty(tx *gorm.DB, propertyID uuid.UUID) error {
	row, err := findReferencedRow(tx, "propertyId", propertyID)
	if err == nil && row.Registration != openapi.RegistrationRegistered {
		return problem.New(http.StatusConflict, "property_not_registered", "a reported site must be confirmed before it gets a permit")
	}
	return err
}

func applyPermitFields(row *Permit, fields openapi.PermitFields) error {
	row.PermitNo = strings.TrimSpace(fields.PermitNo)
	row.Status = fields.Status
	row.IssuedOn = convertToTime(fields.IssuedOn)
	row.ExpiresOn = convertToTime(fields.ExpiresOn)
	row.AuthorisedSurfaceM2 = fields.AuthorisedSurfaceM2

	var errs []openapi.FieldError
	if row.PermitNo == "" {
		errs = append(errs, openapi.FieldError{Field: "permitNo", Code: "required", Message: "value must not be blank"})
	}
	isPending := row.Status == openapi.PermitStatusPending
	if row.IssuedOn == nil && !isPending {
		errs = append(errs, openapi.FieldError{Field: "issuedOn", Code: "required", Message: "value is required unless status is pending"})
	}
	if row.ExpiresOn == nil && !isPending {
		errs = append(errs, openapi.FieldError{Field: "expiresOn", Code: "required", Message: "value is required unless status is pending"})
	}
	if row.IssuedOn != nil && row.ExpiresOn != nil && row.ExpiresOn.Before(*row.IssuedOn) {
		errs = append(errs, openapi.FieldError{Field: "expiresOn", Code: "out_of_range", Message: "value must not be before issuedOn"})
	}
	if len(errs) > 0 {
		return problem.InvalidFields(errs)
	}
	return nil
}

func recordPermitChange(tx *gorm.DB, actor officer.Actor, row Permit, action string) error {
	if err := changefeed.Record(tx, changefeed.Property, row.PropertyID); err != nil {
		return err
	}
	entry := actor.NewAuditEntry("permit", row.ID.String(), action, row.UpdatedAt)
	entry.ChainID = row.PropertyID
	entry.Details = map[string]any{"permitNo": row.PermitNo, "status": row.Status, "revision": row.Revision}
	return audit.AppendEdit(tx, entry, audit.Permits, row.ID)
}

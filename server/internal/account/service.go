// Package account administers officers and their devices.
package account

import (
	"bytes"
	"context"
	"net/http"
	netmail "net/mail"
	"reflect"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"aplomb/server/internal/audit"
	"aplomb/server/internal/auth"
	"aplomb/server/internal/changefeed"
	"aplomb/server/internal/database"
	"aplomb/server/internal/officer"
	"aplomb/server/internal/openapi"
	"aplomb/server/internal/problem"
)

var errLastSupervisor = problem.New(http.StatusConflict, "last_supervisor", "another active supervisor must have signed in before this one is removed")

// Service holds the operations on officers. The organisation's audit chain lock serialises its writes.
type Service struct {
	db  *gorm.DB
	now func() time.Time
}

// NewService returns a service on db.
func NewService(db *gorm.DB, now func() time.Time) *Service {
	return &Service{db: db, now: now}
}

// InviteOfficer creates an officer and queues the invitation.
func (s *Service) InviteOfficer(ctx context.Context, actor officer.Actor, input openapi.OfficerInput) (openapi.Officer, error) {
	requestHash, err := actor.HashRequest(input)
	if err != nil {
		return openapi.Officer{}, err
	}
	return s.writeOfficer(ctx, input.ID, func(tx *gorm.DB) error {
		var existing officer.Officer
		if err := tx.Find(&existing, "id = ?", input.ID).Error; err != nil || bytes.Equal(existing.RequestHash, requestHash) {
			return err
		}
		if err := actor.Require(openapi.PermissionSupervise); err != nil {
			return err
		}
		if existing.Revision > 0 {
			return problem.ErrIDConflict
		}
		row, err := s.insertOfficer(tx, actor, input, requestHash)
		if err != nil {
			return err
		}
		return queueInvitation(tx, row, s.now())
	})
}

// CreateOfficer creates an officer on behalf of a command, which needs no role and sends no invitation.
func (s *Service) CreateOfficer(ctx context.Context, input openapi.OfficerInput) (openapi.Officer, error) {
	return s.writeOfficer(ctx, input.ID, func(tx *gorm.DB) error {
		_, err := s.insertOfficer(tx, officer.Actor{}, input, nil)
		return err
	})
}

// UpdateOfficer replaces an officer's fields.
func (s *Service) UpdateOfficer(ctx context.Context, actor officer.Actor, id uuid.UUID, input openapi.OfficerUpdate) (openapi.Officer, error) {
	if err := actor.Require(openapi.PermissionSupervise); err != nil {
		return openapi.Officer{}, err
	}
	return s.writeOfficer(ctx, id, func(tx *gorm.DB) error {
		stored, err := officer.Find(database.LockForEdit(tx), id)
		if err != nil {
			return err
		}
		edited := stored
		edited.Active = input.Active
		err = applyFields(&edited, openapi.OfficerFields{Email: input.Email, FullName: input.FullName, BadgeNo: input.BadgeNo, Role: input.Role})
		if err != nil || reflect.DeepEqual(edited, stored) {
			return err
		}
		if input.Revision != stored.Revision {
			return problem.ErrStaleRevision
		}
		return s.saveEdit(tx, actor, stored, edited)
	})
}

func (s *Service) saveEdit(tx *gorm.DB, actor officer.Actor, stored, edited officer.Officer) error {
	now := s.now()
	isEmailChanged := edited.Email != stored.Email
	if isEmailChanged {
		edited.AuthIssuer, edited.AuthSubject = nil, nil
	}
	if canSupervise(stored) && !canSupervise(edited) {
		if err := requireOtherSupervisor(tx, stored.ID); err != nil {
			return err
		}
	}
	if err := saveRevision(tx, actor, edited, getEditAction(stored, edited), now); err != nil {
		return err
	}
	if isEmailChanged || !edited.Active {
		if err := auth.EndOfficerSessions(tx, edited.ID, now); err != nil {
			return err
		}
	}
	if isEmailChanged && edited.Active {
		return queueInvitation(tx, edited, now)
	}
	return nil
}

// writeOfficer runs write under the organisation's chain lock and returns the officer id as write left it.
func (s *Service) writeOfficer(ctx context.Context, id uuid.UUID, write func(tx *gorm.DB) error) (openapi.Officer, error) {
	result, err := database.RunTransaction(ctx, s.db, func(tx *gorm.DB) (openapi.Officer, error) {
		if err := audit.LockChains(tx, audit.OrganisationChainID); err != nil {
			return openapi.Officer{}, err
		}
		if err := write(tx); err != nil {
			return openapi.Officer{}, err
		}
		return findOfficer(tx, id)
	})
	if database.IsUniqueViolation(err, "officers_email_unique") {
		err = problem.InvalidField("email", "duplicate", "another officer has this email address")
	}
	return result, err
}

func (s *Service) insertOfficer(tx *gorm.DB, actor officer.Actor, input openapi.OfficerInput, requestHash []byte) (officer.Officer, error) {
	now := s.now()
	row := officer.Officer{ID: input.ID, Active: true, RequestHash: requestHash, Revision: 1, CreatedAt: now, UpdatedAt: now}
	err := applyFields(&row, openapi.OfficerFields{Email: input.Email, FullName: input.FullName, BadgeNo: input.BadgeNo, Role: input.Role})
	if err != nil {
		return row, err
	}
	if err := tx.Create(&row).Error; err != nil {
		return row, err
	}
	return row, recordChange(tx, actor, row, "created")
}

func applyFields(row *officer.Officer, fields openapi.OfficerFields) error {
	row.Email = officer.NormalizeEmail(fields.Email)
	row.FullName = strings.TrimSpace(fields.FullName)
	row.BadgeNo = strings.TrimSpace(fields.BadgeNo)
	row.Role = fields.Role
	address, err := netmail.ParseAddress(row.Email)
	switch {
	case err != nil || address.Address != row.Email:
		return problem.InvalidField("email", "invalid", "value must be an email address without a display name")
	case row.FullName == "":
		return problem.InvalidField("fullName", "required", "value must not be blank")
	case row.BadgeNo == "":
		return problem.InvalidField("badgeNo", "required", "value must not be blank")
	}
	return nil
}

func saveRevision(tx *gorm.DB, actor officer.Actor, row officer.Officer, action string, now time.Time) error {
	row.Revision++
	row.UpdatedAt = now
	if err := tx.Select("*").Omit("id").Updates(&row).Error; err != nil {
		return err
	}
	return recordChange(tx, actor, row, action)
}

func recordChange(tx *gorm.DB, actor officer.Actor, row officer.Officer, action string) error {
	if err := changefeed.RecordOwned(tx, changefeed.Profile, row.ID, row.ID); err != nil {
		return err
	}
	entry := actor.NewAuditEntry("officer", row.ID.String(), action, row.UpdatedAt)
	entry.Details = map[string]any{"fullName": row.FullName, "role": row.Role, "revision": row.Revision}
	return audit.AppendEdit(tx, entry, audit.Officers, row.ID)
}

func getEditAction(stored, edited officer.Officer) string {
	switch {
	case stored.Active && !edited.Active:
		return "deactivated"
	case !stored.Active && edited.Active:
		return "reactivated"
	default:
		return "updated"
	}
}

// canSupervise excludes a pending invitation, whose address might be mistyped and never sign in.
func canSupervise(row officer.Officer) bool {
	return row.Active && row.Role == openapi.RoleSupervisor && row.AuthSubject != nil
}

func requireOtherSupervisor(tx *gorm.DB, excludedID uuid.UUID) error {
	var supervisors []officer.Officer
	if err := tx.Find(&supervisors, "role = ? AND id <> ?", openapi.RoleSupervisor, excludedID).Error; err != nil {
		return err
	}
	if !slices.ContainsFunc(supervisors, canSupervise) {
		return errLastSupervisor
	}
	return nil
}

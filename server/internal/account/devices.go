package account

import (
	"context"
	"net/http"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"aplomb/server/internal/audit"
	"aplomb/server/internal/auth"
	"aplomb/server/internal/database"
	"aplomb/server/internal/officer"
	"aplomb/server/internal/openapi"
	"aplomb/server/internal/problem"
)

var errCurrentDevice = problem.New(http.StatusConflict, "current_device", "the device that sends the request cannot be revoked")

// RevokeDevice ends the device's sessions, refuses its later sign-ins, and returns its officer.
func (s *Service) RevokeDevice(ctx context.Context, actor officer.Actor, deviceID uuid.UUID) (openapi.Officer, error) {
	return s.setRevocation(ctx, actor, deviceID, new(s.now()), "revoked")
}

// ReinstateDevice lets a revoked device sign in again, and returns its officer.
func (s *Service) ReinstateDevice(ctx context.Context, actor officer.Actor, deviceID uuid.UUID) (openapi.Officer, error) {
	return s.setRevocation(ctx, actor, deviceID, nil, "reinstated")
}

// RecordSync stores that the actor's device has reached the end of the change feed, with its clock skew.
func (s *Service) RecordSync(ctx context.Context, actor officer.Actor) error {
	changes := officer.Device{LastSyncAt: new(s.now())}
	if actor.ClockSkew != nil {
		changes.ClockSkewSeconds = new(int64(*actor.ClockSkew / time.Second))
	}
	return s.db.WithContext(ctx).Where("id = ?", actor.DeviceID).Updates(changes).Error
}

func (s *Service) setRevocation(ctx context.Context, actor officer.Actor, deviceID uuid.UUID, revokedAt *time.Time, action string) (openapi.Officer, error) {
	if err := actor.Require(openapi.PermissionSupervise); err != nil {
		return openapi.Officer{}, err
	}
	// The only supervisor would otherwise lose the means to undo it.
	if deviceID == actor.DeviceID {
		return openapi.Officer{}, errCurrentDevice
	}
	device, err := database.FindByID[officer.Device](s.db.WithContext(ctx), "device", deviceID)
	if err != nil {
		return openapi.Officer{}, err
	}
	return s.writeOfficer(ctx, device.OfficerID, func(tx *gorm.DB) error {
		result := tx.Model(&device).Where("(revoked_at IS NULL) = ?", revokedAt != nil).Update("revoked_at", revokedAt)
		if result.Error != nil || result.RowsAffected == 0 {
			return result.Error
		}
		if err := auth.EndDeviceSessions(tx, deviceID, s.now()); err != nil {
			return err
		}
		entry := actor.NewAuditEntry("device", deviceID.String(), action, s.now())
		entry.Details = map[string]any{"officerId": device.OfficerID, "model": device.Model}
		return audit.Append(tx, entry)
	})
}

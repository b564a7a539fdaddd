package account

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"aplomb/server/internal/officer"
	"aplomb/server/internal/openapi"
	"aplomb/server/internal/problem"
)

type officerSummary struct {
	officer.Officer
	AssignedPropertyCount int
}

// ListOfficers returns every officer, by name.
func (s *Service) ListOfficers(ctx context.Context, actor officer.Actor) ([]openapi.Officer, error) {
	if err := actor.Require(openapi.PermissionSupervise); err != nil {
		return nil, err
	}
	return loadOfficers(s.db.WithContext(ctx))
}

// GetOfficer returns one officer.
func (s *Service) GetOfficer(ctx context.Context, actor officer.Actor, id uuid.UUID) (openapi.Officer, error) {
	if err := actor.Require(openapi.PermissionSupervise); err != nil {
		return openapi.Officer{}, err
	}
	return findOfficer(s.db.WithContext(ctx), id)
}

func findOfficer(tx *gorm.DB, id uuid.UUID) (openapi.Officer, error) {
	officers, err := loadOfficers(tx, "id = ?", id)
	if err != nil {
		return openapi.Officer{}, err
	}
	if len(officers) == 0 {
		return openapi.Officer{}, problem.NotFound("officer", id)
	}
	return officers[0], nil
}

func loadOfficers(tx *gorm.DB, conditions ...any) ([]openapi.Officer, error) {
	var summaries []officerSummary
	err := tx.Table("officers").Select(`id, email, full_name, badge_no, role, active, auth_subject, revision, created_at, (
			SELECT count(*) FROM properties
			WHERE assigned_officer_ids <> '{}' AND assigned_officer_ids @> ARRAY[officers.id] AND merged_into_id IS NULL
		) AS assigned_property_count`).
		Order("normalize_search_text(full_name), id").Find(&summaries, conditions...).Error
	if err != nil {
		return nil, err
	}
	officerIDs := make([]uuid.UUID, len(summaries))
	for index, summary := range summaries {
		officerIDs[index] = summary.ID
	}
	var devices []officer.Device
	if err := tx.Order("signed_in_at DESC").Find(&devices, "officer_id IN ?", officerIDs).Error; err != nil {
		return nil, err
	}
	devicesByOfficerID := map[uuid.UUID][]officer.Device{}
	for _, device := range devices {
		devicesByOfficerID[device.OfficerID] = append(devicesByOfficerID[device.OfficerID], device)
	}

	officers := make([]openapi.Officer, len(summaries))
	for index, summary := range summaries {
		officers[index] = convertOfficer(summary, devicesByOfficerID[summary.ID])
	}
	return officers, nil
}

func convertOfficer(summary officerSummary, devices []officer.Device) openapi.Officer {
	result := openapi.Officer{
		ID: summary.ID, Email: summary.Email, FullName: summary.FullName, BadgeNo: summary.BadgeNo, Role: summary.Role,
		Active: summary.Active, HasSignedIn: summary.AuthSubject != nil, AssignedPropertyCount: summary.AssignedPropertyCount,
		Devices: []openapi.OfficerDevice{}, Revision: summary.Revision, CreatedAt: summary.CreatedAt,
	}
	for _, device := range devices {
		result.Devices = append(result.Devices, convertDevice(device))
		if device.LastSyncAt != nil && (result.LastSyncAt == nil || device.LastSyncAt.After(*result.LastSyncAt)) {
			result.LastSyncAt = device.LastSyncAt
		}
	}
	return result
}

func convertDevice(device officer.Device) openapi.OfficerDevice {
	result := openapi.OfficerDevice{
		ID: device.ID, Model: device.Model, SystemName: device.SystemName, SystemVersion: device.SystemVersion,
		AppVersion: device.AppVersion, SignedInAt: device.SignedInAt, LastSyncAt: device.LastSyncAt, RevokedAt: device.RevokedAt,
	}
	if seconds := device.ClockSkewSeconds; seconds != nil && (time.Duration(*seconds)*time.Second).Abs() > officer.MaxClockSkew {
		result.ClockSkewSeconds = seconds
	}
	return result
}

// Package auth signs officers in through OpenID Connect and authenticates their bearer tokens.
package auth

import (
	"context"
	"database/sql"
	"errors"
	"net/http"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"aplomb/server/internal/officer"
	"aplomb/server/internal/openapi"
	"aplomb/server/internal/problem"
	"aplomb/server/internal/signalr"
)

var (
	// ErrUnauthenticated is the response to a missing, invalid, expired or ended session.
	ErrUnauthenticated = problem.New(http.StatusUnauthorized, "unauthenticated", "the bearer token is missing, invalid or expired")

	errDeviceRevoked = problem.New(http.StatusForbidden, "device_revoked", "device.id has been revoked for this officer")
)

type session struct {
	ID        uuid.UUID
	OfficerID uuid.UUID
	DeviceID  uuid.UUID
	CreatedAt time.Time
	ExpiresAt time.Time
	EndedAt   *time.Time
}

// Sessions issues and verifies the JWTs that name session rows.
type Sessions struct {
	db         *gorm.DB
	signingKey []byte
	lifetime   time.Duration
	now        func() time.Time
}

// NewSessions returns a service whose sessions expire after lifetime.
func NewSessions(db *gorm.DB, signingKey []byte, lifetime time.Duration, now func() time.Time) *Sessions {
	return &Sessions{db: db, signingKey: signingKey, lifetime: lifetime, now: now}
}

// Start creates a session for an officer whose identity the caller has verified.
func (s *Sessions) Start(tx *gorm.DB, account officer.Officer, reportedDevice openapi.Device) (openapi.Session, error) {
	now := s.now()
	device := officer.Device{
		ID:            uuid.New(),
		OfficerID:     account.ID,
		ReportedID:    reportedDevice.ID,
		Model:         reportedDevice.Model,
		SystemName:    reportedDevice.SystemName,
		SystemVersion: reportedDevice.SystemVersion,
		AppVersion:    reportedDevice.AppVersion,
		SignedInAt:    now,
	}
	err := tx.Clauses(clause.OnConflict{
		Columns:   []clause.Column{{Name: "officer_id"}, {Name: "reported_id"}},
		DoUpdates: clause.AssignmentColumns([]string{"model", "system_name", "system_version", "app_version", "signed_in_at"}),
	}, clause.Returning{}).Create(&device).Error
	if err != nil {
		return openapi.Session{}, err
	}
	if device.RevokedAt != nil {
		return openapi.Session{}, errDeviceRevoked
	}

	row := session{ID: uuid.New(), OfficerID: account.ID, DeviceID: device.ID, CreatedAt: now, ExpiresAt: now.Add(s.lifetime)}
	if err := tx.Create(&row).Error; err != nil {
		return openapi.Session{}, err
	}
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, jwt.RegisteredClaims{
		ID:        row.ID.String(),
		Subject:   account.ID.String(),
		ExpiresAt: jwt.NewNumericDate(row.ExpiresAt),
	}).SignedString(s.signingKey)
	return openapi.Session{Token: token, ExpiresAt: row.ExpiresAt, Profile: account.ToProfile()}, err
}

// Authenticate returns the caller that token names, or ErrUnauthenticated. It reads the session, the device
// and the officer on every call, so a revocation or a role change applies to the next request.
func (s *Sessions) Authenticate(ctx context.Context, token string) (officer.Actor, error) {
	var claims jwt.RegisteredClaims
	if err := parseToken(token, &claims, s.signingKey, s.now); err != nil {
		return officer.Actor{}, ErrUnauthenticated
	}
	var actor officer.Actor
	device := &actor.Device
	err := s.db.WithContext(ctx).Raw(`
		SELECT sessions.id, officers.id, full_name, badge_no, role,
			devices.id, reported_id, model, system_name, system_version, app_version
		FROM sessions
		JOIN officers ON officers.id = sessions.officer_id
		JOIN devices ON devices.id = sessions.device_id
		WHERE sessions.id = ? AND ended_at IS NULL AND active AND revoked_at IS NULL`, claims.ID).Row().
		Scan(&actor.SessionID, &actor.ID, &actor.FullName, &actor.BadgeNo, &actor.Role,
			&actor.DeviceID, &device.ID, &device.Model, &device.SystemName, &device.SystemVersion, &device.AppVersion)
	if errors.Is(err, sql.ErrNoRows) {
		return officer.Actor{}, ErrUnauthenticated
	}
	return actor, err
}

// End ends the actor's session.
func (s *Sessions) End(ctx context.Context, actor officer.Actor) error {
	return endSessions(s.db.WithContext(ctx), s.now(), "id = ?", actor.SessionID)
}

// EndOfficerSessions ends every session of one officer.
func EndOfficerSessions(tx *gorm.DB, officerID uuid.UUID, now time.Time) error {
	return endSessions(tx, now, "officer_id = ?", officerID)
}

// EndDeviceSessions ends every session on one device.
func EndDeviceSessions(tx *gorm.DB, deviceID uuid.UUID, now time.Time) error {
	return endSessions(tx, now, "device_id = ?", deviceID)
}

// EndAllSessions ends every session of every officer.
func EndAllSessions(tx *gorm.DB, now time.Time) error {
	return endSessions(tx, now, "true")
}

func endSessions(tx *gorm.DB, now time.Time, condition string, arguments ...any) error {
	var ended []session
	err := tx.Model(&ended).Clauses(clause.Returning{}).Where("ended_at IS NULL").Where(condition, arguments...).Update("ended_at", now).Error
	if err != nil {
		return err
	}
	for _, row := range ended {
		if err := signalr.NotifySessionEnded(tx, row.OfficerID); err != nil {
			return err
		}
	}
	return nil
}

func parseToken(token string, claims jwt.Claims, signingKey []byte, now func() time.Time) error {
	_, err := jwt.ParseWithClaims(token, claims, func(*jwt.Token) (any, error) { return signingKey, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}), jwt.WithExpirationRequired(), jwt.WithTimeFunc(now))
	return err
}

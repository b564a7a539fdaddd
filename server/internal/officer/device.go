package officer

import (
	"time"

	"github.com/google/uuid"
)

// Device is a row of the devices table: one phone, as used by one officer.
type Device struct {
	ID               uuid.UUID
	OfficerID        uuid.UUID
	ReportedID       string
	Model            string
	SystemName       string
	SystemVersion    string
	AppVersion       string
	SignedInAt       time.Time
	LastSyncAt       *time.Time
	ClockSkewSeconds *int64
	RevokedAt        *time.Time
}

// MaxClockSkew is the difference between a phone's clock and the server's above which a supervisor is told.
const MaxClockSkew = 5 * time.Minute

// Package officer defines officers, their permissions and the authenticated caller of a request.
package officer

import (
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"aplomb/server/internal/database"
	"aplomb/server/internal/openapi"
)

// Officer is a row of the officers table.
type Officer struct {
	ID           uuid.UUID
	Email        string
	FullName     string
	BadgeNo      string
	Role         openapi.Role
	Active       bool
	SignatureURL *string
	AuthIssuer   *string
	AuthSubject  *string
	RequestHash  []byte
	Revision     int
	CreatedAt    time.Time
	UpdatedAt    time.Time `gorm:"autoUpdateTime:false"`
}

// Find returns the officer with the given ID, or a 404 problem.
func Find(tx *gorm.DB, id uuid.UUID) (Officer, error) {
	return database.FindByID[Officer](tx, "officer", id)
}

// NormalizeEmail returns the form in which addresses are stored and compared.
func NormalizeEmail(email string) string {
	return strings.ToLower(strings.TrimSpace(email))
}

// ToProfile returns the officer as they see themselves.
func (o Officer) ToProfile() openapi.Profile {
	return openapi.Profile{
		ID:           o.ID,
		FullName:     o.FullName,
		BadgeNo:      o.BadgeNo,
		Role:         o.Role,
		Active:       o.Active,
		SignatureURL: o.SignatureURL,
		Permissions:  permissionsByRole[o.Role],
	}
}

// ToActor returns the officer as the caller of a service method, without a session or a device.
func (o Officer) ToActor() Actor {
	return Actor{ID: o.ID, FullName: o.FullName, BadgeNo: o.BadgeNo, Role: o.Role}
}

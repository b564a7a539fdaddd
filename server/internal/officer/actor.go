package officer

import (
	"fmt"
	"net/http"
	"slices"
	"time"

	"github.com/google/uuid"

	"aplomb/server/internal/openapi"
	"aplomb/server/internal/problem"
)

var permissionsByRole = map[openapi.Role][]openapi.Permission{
	openapi.RoleControl: {openapi.PermissionIssueSummons, openapi.PermissionWriteReport},
	openapi.RoleSworn: {
		openapi.PermissionIssueSummons, openapi.PermissionIssueStoppage, openapi.PermissionWriteReport,
		openapi.PermissionSignReport, openapi.PermissionAmendSummons,
	},
	openapi.RoleCompliance: {openapi.PermissionWriteReport, openapi.PermissionSubmitCompliance},
	openapi.RoleSupervisor: {openapi.PermissionAmendSummons, openapi.PermissionSupervise},
}

// Actor is the authenticated caller, as read from the database for the current request.
type Actor struct {
	ID        uuid.UUID
	FullName  string
	BadgeNo   string
	Role      openapi.Role
	SessionID uuid.UUID
	// DeviceID is the row of the devices table, and Device what the phone reported at sign-in.
	DeviceID uuid.UUID
	Device   openapi.Device
	// ClockSkew is the X-Sent-At header minus the server's time, or nil without that header.
	ClockSkew *time.Duration
}

// HasPermission reports whether the actor's role grants permission.
func (a Actor) HasPermission(permission openapi.Permission) bool {
	return slices.Contains(permissionsByRole[a.Role], permission)
}

// Require returns a 403 problem unless the actor's role grants permission.
func (a Actor) Require(permission openapi.Permission) error {
	if a.HasPermission(permission) {
		return nil
	}
	return problem.New(http.StatusForbidden, "role_forbidden", fmt.Sprintf("role %s lacks permission %s", a.Role, permission))
}

// ToAuthor returns the actor as a record names them.
func (a Actor) ToAuthor() openapi.Author {
	return openapi.Author{ID: a.ID, FullName: a.FullName, BadgeNo: a.BadgeNo, Role: a.Role}
}

package account

import (
	"context"
	"fmt"
	"net/http"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"aplomb/server/internal/mail"
	"aplomb/server/internal/officer"
	"aplomb/server/internal/openapi"
	"aplomb/server/internal/problem"
)

const englishInvitationBody = `Hello %s,

You now have an account on Aplomb, the planning control app, with the role of %s and badge number %s.

Open Aplomb on your work phone and sign in with your organisation account: %s

If you do not have the app, ask your supervisor.`

const frenchInvitationBody = `Bonjour %s,

Vous avez désormais un compte sur Aplomb, l’application de contrôle d’urbanisme, avec le rôle « %s » et le matricule %s.

Ouvrez Aplomb sur votre téléphone professionnel et connectez-vous avec votre compte de l’organisation : %s

Si vous n’avez pas l’application, adressez-vous à votre superviseur.`

var roleNames = map[openapi.Role]struct{ english, french string }{
	openapi.RoleControl:    {"control officer", "agent de contrôle"},
	openapi.RoleSworn:      {"sworn officer", "agent assermenté"},
	openapi.RoleCompliance: {"compliance officer", "agent de conformité"},
	openapi.RoleSupervisor: {"supervisor", "superviseur"},
}

var errOfficerInactive = problem.New(http.StatusConflict, "officer_inactive", "a deactivated officer cannot be invited")

// ResendInvitation queues the invitation of an active officer again.
func (s *Service) ResendInvitation(ctx context.Context, actor officer.Actor, id uuid.UUID) error {
	if err := actor.Require(openapi.PermissionSupervise); err != nil {
		return err
	}
	tx := s.db.WithContext(ctx)
	row, err := officer.Find(tx, id)
	if err != nil {
		return err
	}
	if !row.Active {
		return errOfficerInactive
	}
	return queueInvitation(tx, row, s.now())
}

// queueInvitation sends at most one mail per officer, address and minute, which absorbs a repeated request.
func queueInvitation(tx *gorm.DB, row officer.Officer, now time.Time) error {
	roleName := roleNames[row.Role]
	return mail.Queue(tx, now, mail.Message{
		DeduplicationKey: fmt.Sprintf("invitation:%s:%d", row.ID, now.Truncate(time.Minute).Unix()),
		English: mail.Content{
			Subject: "Your invitation to Aplomb",
			Body:    fmt.Sprintf(englishInvitationBody, row.FullName, roleName.english, row.BadgeNo, row.Email),
		},
		French: mail.Content{
			Subject: "Votre invitation à Aplomb",
			Body:    fmt.Sprintf(frenchInvitationBody, row.FullName, roleName.french, row.BadgeNo, row.Email),
		},
	}, row.Email)
}

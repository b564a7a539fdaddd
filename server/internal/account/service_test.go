package account_test

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"aplomb/server/internal/api/apitest"
	"aplomb/server/internal/audit"
	"aplomb/server/internal/openapi"
)

func newOfficerInput() openapi.OfficerInput {
	return openapi.OfficerInput{ID: uuid.New(), Email: "awa@example.org", FullName: "Awa Diallo", BadgeNo: "S-0142", Role: openapi.RoleSworn}
}

func getOfficer(client *apitest.Client, id uuid.UUID) openapi.Officer {
	return apitest.Decode[openapi.Officer](client.Get("/officers/"+id.String()), http.StatusOK)
}

func newOfficerUpdate(current openapi.Officer) openapi.OfficerUpdate {
	return openapi.OfficerUpdate{
		Revision: current.Revision, Email: current.Email, FullName: current.FullName, BadgeNo: current.BadgeNo,
		Role: current.Role, Active: current.Active,
	}
}

func editOfficer(server *apitest.Server, id uuid.UUID, edit func(*openapi.OfficerUpdate)) apitest.Response {
	update := newOfficerUpdate(getOfficer(server.Supervisor, id))
	edit(&update)
	return server.Supervisor.Put("/officers/"+id.String(), update)
}

func deactivateOfficer(update *openapi.OfficerUpdate) { update.Active = false }

func TestInvitationMailsTheOfficerOnceDespiteAReplay(t *testing.T) {
	server := apitest.NewServer(t)
	input := newOfficerInput()

	server.Supervisor.Post("/officers", input).RequireStatus(http.StatusCreated)
	server.Clock.Advance(time.Hour)
	server.Supervisor.Post("/officers", input).RequireStatus(http.StatusCreated)
	server.RunJobs()

	actual := server.Mail.ListMessages()
	require.Len(t, actual, 1)
	assert.Equal(t, "awa@example.org", actual[0].To)
	assert.Contains(t, actual[0].Body, "with the role of sworn officer and badge number S-0142")
}

func TestInvitationCanBeSentAgain(t *testing.T) {
	server := apitest.NewServer(t)
	input := newOfficerInput()
	server.Supervisor.Post("/officers", input).RequireStatus(http.StatusCreated)
	server.Clock.Advance(time.Hour)

	server.Supervisor.Post("/officers/"+input.ID.String()+"/invitation", nil).RequireStatus(http.StatusNoContent)
	server.RunJobs()

	assert.Len(t, server.Mail.ListMessages(), 2)
}

func TestInvitationWithAKnownIDAndOtherContentIsAConflict(t *testing.T) {
	server := apitest.NewServer(t)
	input := newOfficerInput()
	server.Supervisor.Post("/officers", input).RequireStatus(http.StatusCreated)
	input.Role = openapi.RoleSupervisor

	server.Supervisor.Post("/officers", input).RequireProblem(http.StatusConflict, "id_conflict")
}

func TestInvitationRejectsAnUnusableEmail(t *testing.T) {
	server := apitest.NewServer(t)
	expectedByEmail := map[string]string{"awa": "invalid", "<awa@example.org>": "invalid", "a,b@example.org": "invalid", "CONTROL1@example.org": "duplicate"}

	for email, expected := range expectedByEmail {
		input := newOfficerInput()
		input.Email = email
		assert.Equal(t, map[string]string{"email": expected}, server.Supervisor.Post("/officers", input).GetFieldCodes(), email)
	}
}

func TestListSortsOfficersByNameIgnoringAccents(t *testing.T) {
	server := apitest.NewServer(t)
	input := newOfficerInput()
	input.FullName = "Élise Martin"
	server.Supervisor.Post("/officers", input).RequireStatus(http.StatusCreated)

	var actual []string
	for _, item := range apitest.Decode[openapi.OfficerList](server.Supervisor.Get("/officers"), http.StatusOK).Items {
		actual = append(actual, item.FullName)
	}

	assert.Equal(t, []string{"Élise Martin", "Officer 1", "Officer 2", "Officer 3", "Officer 4"}, actual)
}

func TestRoleChangeAppliesToTheNextRequest(t *testing.T) {
	server := apitest.NewServer(t)

	editOfficer(server, server.Control.Officer.ID, func(update *openapi.OfficerUpdate) { update.Role = openapi.RoleSupervisor }).RequireStatus(http.StatusOK)

	server.Control.Get("/officers").RequireStatus(http.StatusOK)
}

func TestRoleChangeReachesOnlyThatOfficersFeed(t *testing.T) {
	server := apitest.NewServer(t)
	_, cursor := server.Control.DownloadChanges("")

	editOfficer(server, server.Control.Officer.ID, func(update *openapi.OfficerUpdate) { update.Role = openapi.RoleSworn }).RequireStatus(http.StatusOK)

	ownChanges, _ := server.Control.DownloadChanges(cursor)
	otherChanges, _ := server.Compliance.DownloadChanges(cursor)
	require.Len(t, ownChanges, 1)
	assert.Contains(t, ownChanges[0].Profile.Permissions, openapi.PermissionIssueStoppage)
	assert.Empty(t, otherChanges)
}

func TestDeactivatedOfficersNextRequestIs401(t *testing.T) {
	server := apitest.NewServer(t)

	editOfficer(server, server.Control.Officer.ID, deactivateOfficer).RequireStatus(http.StatusOK)

	server.Control.Get("/me").RequireProblem(http.StatusUnauthorized, "unauthenticated")
}

func TestDeactivatedOfficersDocumentsRemain(t *testing.T) {
	server := apitest.NewServer(t)
	input := openapi.SummonsInput{
		ID: uuid.New(), PropertyID: server.AddProperty().ID, Type: openapi.SummonsTypeWarning, Reasons: []string{"no_permit"},
		DeadlineDays: 15, RecipientName: "Jean Kouassi", ProvisionalNumber: "PROV-7K3M-9QX2", IssuedAt: server.App.Now(),
		Snapshot: openapi.Snapshot{Address: "18 Acacia Avenue", PermitVerdict: openapi.PermitVerdictNone, SettingsRevision: 1},
	}
	expected := apitest.Decode[openapi.Document](server.Control.Post("/summonses", input), http.StatusCreated)

	editOfficer(server, server.Control.Officer.ID, deactivateOfficer).RequireStatus(http.StatusOK)

	actual := apitest.Decode[openapi.Document](server.Supervisor.Get("/documents/"+input.ID.String()), http.StatusOK)
	assert.Equal(t, expected, actual)
}

func TestReactivatedOfficerMustSignInAgain(t *testing.T) {
	server := apitest.NewServer(t)
	editOfficer(server, server.Control.Officer.ID, deactivateOfficer).RequireStatus(http.StatusOK)

	editOfficer(server, server.Control.Officer.ID, func(update *openapi.OfficerUpdate) { update.Active = true }).RequireStatus(http.StatusOK)

	server.Control.Get("/me").RequireStatus(http.StatusUnauthorized)
	server.SignIn(server.Control.Officer.Email, "phone").Get("/me").RequireStatus(http.StatusOK)
	assert.Equal(t, []string{"officer.deactivated", "officer.reactivated"}, server.ListAuditActions(audit.OrganisationChainID))
}

func TestNewEmailMovesTheAccountToAnotherIdentity(t *testing.T) {
	server := apitest.NewServer(t)

	editOfficer(server, server.Control.Officer.ID, func(update *openapi.OfficerUpdate) { update.Email = "new@example.org" }).RequireStatus(http.StatusOK)

	server.Control.Get("/me").RequireStatus(http.StatusUnauthorized)
	actual := apitest.Decode[openapi.Profile](server.SignIn("new@example.org", "phone").Get("/me"), http.StatusOK)
	assert.Equal(t, server.Control.Officer.ID, actual.ID)
}

func TestStaleOfficerUpdateIsAConflict(t *testing.T) {
	server := apitest.NewServer(t)
	id := server.Control.Officer.ID
	stale := newOfficerUpdate(getOfficer(server.Supervisor, id))
	editOfficer(server, id, deactivateOfficer).RequireStatus(http.StatusOK)

	server.Supervisor.Put("/officers/"+id.String(), stale).RequireProblem(http.StatusConflict, "stale_revision")
}

func TestLastSupervisorCannotBeRemoved(t *testing.T) {
	server := apitest.NewServer(t)
	edits := []func(*openapi.OfficerUpdate){
		deactivateOfficer,
		func(update *openapi.OfficerUpdate) { update.Role = openapi.RoleControl },
		func(update *openapi.OfficerUpdate) { update.Email = "mistyped@example.org" },
	}

	for _, edit := range edits {
		editOfficer(server, server.Supervisor.Officer.ID, edit).RequireProblem(http.StatusConflict, "last_supervisor")
	}
}

func TestPendingInvitationDoesNotReplaceTheLastSupervisor(t *testing.T) {
	server := apitest.NewServer(t)
	input := newOfficerInput()
	input.Role = openapi.RoleSupervisor
	server.Supervisor.Post("/officers", input).RequireStatus(http.StatusCreated)

	editOfficer(server, server.Supervisor.Officer.ID, deactivateOfficer).RequireProblem(http.StatusConflict, "last_supervisor")
}

func TestTwoSupervisorsLeavingAtOnceKeepOne(t *testing.T) {
	server := apitest.NewServer(t)
	supervisors := []*apitest.Client{server.Supervisor, server.AddOfficer(openapi.RoleSupervisor)}

	actual := make([]int, len(supervisors))
	var group sync.WaitGroup
	for index, client := range supervisors {
		update := newOfficerUpdate(getOfficer(client, client.Officer.ID))
		deactivateOfficer(&update)
		group.Go(func() { actual[index] = client.Put("/officers/"+client.Officer.ID.String(), update).Status })
	}
	group.Wait()

	assert.ElementsMatch(t, []int{http.StatusOK, http.StatusConflict}, actual)
}

package auth_test

import (
	"net/http"
	"net/url"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"aplomb/server/internal/api/apitest"
	"aplomb/server/internal/audit"
	"aplomb/server/internal/openapi"
)

const invitedEmail = "awa.diallo@example.org"

func inviteOfficer(server *apitest.Server) openapi.Officer {
	input := openapi.OfficerInput{ID: uuid.New(), Email: invitedEmail, FullName: "Awa Diallo", BadgeNo: "S-0142", Role: openapi.RoleSworn}
	return apitest.Decode[openapi.Officer](server.Supervisor.Post("/officers", input), http.StatusCreated)
}

func requestCode(server *apitest.Server) string {
	return server.Authorize(url.Values{"email": {server.Control.Officer.Email}}).Get("code")
}

func buildErrorQuery(code string) url.Values {
	return url.Values{"state": {apitest.AppState}, "error": {code}}
}

func TestInvitedOfficerSignsInByEmailInAnyLetterCase(t *testing.T) {
	server := apitest.NewServer(t)
	expected := inviteOfficer(server)

	client := server.SignIn("Awa.Diallo@Example.org", "phone")

	assert.Equal(t, expected.ID, apitest.Decode[openapi.Profile](client.Get("/me"), http.StatusOK).ID)
}

func TestOnlyTheFirstSignInAuditsTheBinding(t *testing.T) {
	server := apitest.NewServer(t)
	inviteOfficer(server)

	server.SignIn(invitedEmail, "phone")
	server.SignIn(invitedEmail, "phone")

	assert.Equal(t, []string{"officer.created", "officer.identityBound"}, server.ListAuditActions(audit.OrganisationChainID))
}

func TestUnknownAccountHasNoOfficerProfile(t *testing.T) {
	server := apitest.NewServer(t)

	actual := server.Authorize(url.Values{"email": {"stranger@example.org"}})

	assert.Equal(t, buildErrorQuery("no_officer_profile"), actual)
}

func TestUnverifiedEmailMatchesNoInvitation(t *testing.T) {
	server := apitest.NewServer(t)
	inviteOfficer(server)

	actual := server.Authorize(url.Values{"email": {invitedEmail}, "emailVerified": {"false"}})

	assert.Equal(t, buildErrorQuery("no_officer_profile"), actual)
}

func TestAbsentVerificationClaimDoesNotMatchByDefault(t *testing.T) {
	server := apitest.NewServer(t)
	inviteOfficer(server)

	actual := server.Authorize(url.Values{"email": {invitedEmail}, "emailVerified": {"absent"}})

	assert.Equal(t, buildErrorQuery("no_officer_profile"), actual)
}

func TestAssumedVerificationMatchesWithoutTheClaim(t *testing.T) {
	server := apitest.NewServerWith(t, map[string]string{"OIDC_ASSUME_EMAIL_VERIFIED": "true"})
	inviteOfficer(server)

	actual := server.Authorize(url.Values{"email": {invitedEmail}, "emailVerified": {"absent"}})

	assert.NotEmpty(t, actual.Get("code"))
}

func TestAssumedVerificationDoesNotOverrideAFalseClaim(t *testing.T) {
	server := apitest.NewServerWith(t, map[string]string{"OIDC_ASSUME_EMAIL_VERIFIED": "true"})
	inviteOfficer(server)

	actual := server.Authorize(url.Values{"email": {invitedEmail}, "emailVerified": {"false"}})

	assert.Equal(t, buildErrorQuery("no_officer_profile"), actual)
}

func TestReassignedEmailDoesNotMatchABoundOfficer(t *testing.T) {
	server := apitest.NewServer(t)

	actual := server.Authorize(url.Values{"email": {server.Control.Officer.Email}, "subject": {"another-person"}})

	assert.Equal(t, buildErrorQuery("no_officer_profile"), actual)
}

func TestBoundOfficerSignsInAfterTheProviderChangesTheirEmail(t *testing.T) {
	server := apitest.NewServer(t)

	actual := server.Authorize(url.Values{"email": {"renamed@example.org"}, "subject": {*server.Control.Officer.AuthSubject}})

	assert.NotEmpty(t, actual.Get("code"))
}

func TestOfficerBoundToAFormerIssuerIsMatchedByEmailAgain(t *testing.T) {
	server := apitest.NewServer(t)
	require.NoError(t, server.DB.Exec("UPDATE officers SET auth_issuer = 'https://former.example'").Error)

	assert.NotEmpty(t, requestCode(server))
}

func TestDeactivatedOfficerCannotSignIn(t *testing.T) {
	server := apitest.NewServer(t)
	require.NoError(t, server.DB.Exec("UPDATE officers SET active = false").Error)

	actual := server.Authorize(url.Values{"email": {server.Control.Officer.Email}})

	assert.Equal(t, buildErrorQuery("no_officer_profile"), actual)
}

func TestAuthorizationRejectsAnInvalidParameter(t *testing.T) {
	server := apitest.NewServer(t)
	invalidValues := map[string][]string{
		"redirectUri":   {"", "https://elsewhere.example/", "http://127.0.0.1:3000/", "aplomb://sign-in.example"},
		"codeChallenge": {"", "short"},
		"state":         {strings.Repeat("s", 201)},
	}

	for name, values := range invalidValues {
		for _, value := range values {
			query := apitest.BuildAuthorizationQuery()
			query.Set(name, value)
			assert.Contains(t, server.Anonymous.Get("/auth/authorize?"+query.Encode()).GetFieldCodes(), name, value)
		}
	}
}

func TestCallbackRejectsAStateThatTheServerDidNotSign(t *testing.T) {
	server := apitest.NewServer(t)

	server.Anonymous.Get("/auth/callback?code=x&state="+server.Control.Token).RequireProblem(http.StatusBadRequest, "sign_in_failed")
}

func TestCallbackRejectsTheCodeOfAnotherSignIn(t *testing.T) {
	server := apitest.NewServer(t)
	login := url.Values{"email": {server.Control.Officer.Email}}
	query := server.StartSignIn(login).Query()
	query.Set("code", server.StartSignIn(login).Query().Get("code"))

	actual := server.FollowRedirect("/auth/callback?" + query.Encode()).Query()

	assert.Equal(t, buildErrorQuery("sign_in_failed"), actual)
}

func TestProviderErrorReturnsToTheApp(t *testing.T) {
	server := apitest.NewServer(t)
	state := server.StartSignIn(url.Values{"email": {invitedEmail}}).Query().Get("state")

	actual := server.FollowRedirect("/auth/callback?error=access_denied&state=" + state).Query()

	assert.Equal(t, buildErrorQuery("sign_in_failed"), actual)
}

func TestExpiredSignInReturnsToTheApp(t *testing.T) {
	server := apitest.NewServer(t)
	callbackURL := server.StartSignIn(url.Values{"email": {server.Control.Officer.Email}})
	server.Clock.Advance(16 * time.Minute)

	actual := server.FollowRedirect(callbackURL.String()).Query()

	assert.Equal(t, buildErrorQuery("sign_in_failed"), actual)
}

func TestCodeWorksOnce(t *testing.T) {
	server := apitest.NewServer(t)
	input := apitest.NewSessionInput(requestCode(server), "phone")
	server.Anonymous.Post("/auth/session", input).RequireStatus(http.StatusCreated)

	server.Anonymous.Post("/auth/session", input).RequireProblem(http.StatusUnauthorized, "sign_in_failed")
}

func TestCodeNeedsItsVerifier(t *testing.T) {
	server := apitest.NewServer(t)
	input := apitest.NewSessionInput(requestCode(server), "phone")
	input.CodeVerifier = strings.Repeat("x", 43)

	server.Anonymous.Post("/auth/session", input).RequireProblem(http.StatusUnauthorized, "sign_in_failed")
}

func TestCodeExpires(t *testing.T) {
	server := apitest.NewServer(t)
	input := apitest.NewSessionInput(requestCode(server), "phone")
	server.Clock.Advance(6 * time.Minute)

	server.Anonymous.Post("/auth/session", input).RequireProblem(http.StatusUnauthorized, "sign_in_failed")
}

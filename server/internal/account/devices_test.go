package account_test

import (
	"net/http"
	"net/url"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"aplomb/server/internal/api/apitest"
	"aplomb/server/internal/audit"
)

// controlDeviceID is the ID that the phone of apitest.Server.Control reports.
const controlDeviceID = "device-1"

func getRevocationPath(server *apitest.Server, owner *apitest.Client) string {
	return "/devices/" + getOfficer(server.Supervisor, owner.Officer.ID).Devices[0].ID.String() + "/revocation"
}

func syncWithSkew(server *apitest.Server, skew time.Duration) {
	server.Control.WithHeader("X-Sent-At", server.Clock.Now().Add(skew).Format(time.RFC3339)).DownloadChanges("")
}

func TestSyncIsRecordedAtTheEndOfTheFeed(t *testing.T) {
	server := apitest.NewServer(t)
	server.AddProperty()
	server.Control.Get("/changes?limit=1").RequireStatus(http.StatusOK)
	require.Nil(t, getOfficer(server.Supervisor, server.Control.Officer.ID).LastSyncAt)

	server.Control.DownloadChanges("")

	assert.WithinDuration(t, server.Clock.Now(), *getOfficer(server.Supervisor, server.Control.Officer.ID).LastSyncAt, time.Minute)
}

func TestClockSkewOverFiveMinutesIsShown(t *testing.T) {
	server := apitest.NewServer(t)

	syncWithSkew(server, -72*time.Hour)

	actual := getOfficer(server.Supervisor, server.Control.Officer.ID).Devices[0].ClockSkewSeconds
	assert.InDelta(t, -72*3600, *actual, 60)
}

func TestCorrectedClockClearsTheSkew(t *testing.T) {
	server := apitest.NewServer(t)
	syncWithSkew(server, time.Hour)

	syncWithSkew(server, 0)

	assert.Nil(t, getOfficer(server.Supervisor, server.Control.Officer.ID).Devices[0].ClockSkewSeconds)
}

func TestSecondSignInOnAPhoneAddsNoDevice(t *testing.T) {
	server := apitest.NewServer(t)

	server.SignIn(server.Control.Officer.Email, controlDeviceID)

	assert.Len(t, getOfficer(server.Supervisor, server.Control.Officer.ID).Devices, 1)
}

func TestRevocationSignsOutOnlyThatDevice(t *testing.T) {
	server := apitest.NewServer(t)
	path := getRevocationPath(server, server.Control)
	secondPhone := server.SignIn(server.Control.Officer.Email, "second-phone")

	server.Supervisor.Put(path, nil).RequireStatus(http.StatusOK)

	server.Control.Get("/me").RequireStatus(http.StatusUnauthorized)
	secondPhone.Get("/me").RequireStatus(http.StatusOK)
}

func TestRevokedDeviceCannotSignIn(t *testing.T) {
	server := apitest.NewServer(t)
	server.Supervisor.Put(getRevocationPath(server, server.Control), nil).RequireStatus(http.StatusOK)
	code := server.Authorize(url.Values{"email": {server.Control.Officer.Email}}).Get("code")

	response := server.Anonymous.Post("/auth/session", apitest.NewSessionInput(code, controlDeviceID))

	response.RequireProblem(http.StatusForbidden, "device_revoked")
}

func TestReinstatedDeviceMustSignInAgain(t *testing.T) {
	server := apitest.NewServer(t)
	path := getRevocationPath(server, server.Control)
	server.Supervisor.Put(path, nil).RequireStatus(http.StatusOK)

	server.Supervisor.Delete(path).RequireStatus(http.StatusOK)

	server.Control.Get("/me").RequireStatus(http.StatusUnauthorized)
	server.SignIn(server.Control.Officer.Email, controlDeviceID).Get("/me").RequireStatus(http.StatusOK)
}

func TestRepeatedRevocationIsAuditedOnce(t *testing.T) {
	server := apitest.NewServer(t)
	path := getRevocationPath(server, server.Control)

	server.Supervisor.Put(path, nil).RequireStatus(http.StatusOK)
	server.Supervisor.Put(path, nil).RequireStatus(http.StatusOK)

	assert.Equal(t, []string{"device.revoked"}, server.ListAuditActions(audit.OrganisationChainID))
}

func TestSupervisorCannotRevokeTheDeviceInUse(t *testing.T) {
	server := apitest.NewServer(t)

	server.Supervisor.Put(getRevocationPath(server, server.Supervisor), nil).RequireProblem(http.StatusConflict, "current_device")
}

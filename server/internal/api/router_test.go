package api_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"aplomb/server/internal/api/apitest"
	"aplomb/server/internal/database"
)

func TestUnknownPathIsAProblem(t *testing.T) {
	server := apitest.NewServer(t)

	server.Control.Get("/unknown").RequireProblem(http.StatusNotFound, "not_found")
}

func TestRegisterHasNoDeleteMethod(t *testing.T) {
	server := apitest.NewServer(t)
	property := server.AddProperty()

	server.Supervisor.Delete("/properties/"+property.ID.String()).RequireProblem(http.StatusMethodNotAllowed, "method_not_allowed")
}

func TestOpenAPIDocumentIsPublic(t *testing.T) {
	server := apitest.NewServer(t)

	actual := apitest.Decode[map[string]any](server.Anonymous.Get("/openapi.json"), http.StatusOK)

	assert.Contains(t, actual["paths"], "/summonses")
}

func TestDateHeaderFollowsTheInjectedClock(t *testing.T) {
	server := apitest.NewServer(t)
	expected := time.Date(2031, time.March, 4, 10, 0, 0, 0, time.UTC)
	server.Clock.Set(expected)

	actual, err := http.ParseTime(server.Anonymous.Get("/readyz").Header.Get("Date"))

	require.NoError(t, err)
	assert.WithinDuration(t, expected, actual, time.Minute)
}

func TestReadinessFollowsTheDatabase(t *testing.T) {
	server := apitest.NewServer(t)
	server.Anonymous.Get("/readyz").RequireStatus(http.StatusOK)

	require.NoError(t, database.Close(server.DB))

	server.Anonymous.Get("/readyz").RequireProblem(http.StatusServiceUnavailable, "not_ready")
}

func TestDatabaseErrorIsA500WithoutItsText(t *testing.T) {
	server := apitest.NewServer(t)
	require.NoError(t, server.DB.Exec("ALTER TABLE settings_revisions RENAME TO renamed").Error)

	response := server.Control.Get("/settings")

	response.RequireProblem(http.StatusInternalServerError, "internal_error")
	assert.NotContains(t, string(response.Body), "settings_revisions")
}

func TestDatabaseOutageDoesNotSignAnyoneOut(t *testing.T) {
	server := apitest.NewServer(t)
	require.NoError(t, database.Close(server.DB))

	server.Control.Get("/me").RequireProblem(http.StatusInternalServerError, "internal_error")
}

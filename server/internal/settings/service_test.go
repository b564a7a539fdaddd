package settings_test

import (
	"bytes"
	"net/http"
	"os/exec"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"aplomb/server/internal/api/apitest"
	"aplomb/server/internal/audit"
	"aplomb/server/internal/openapi"
	"aplomb/server/internal/settings"
)

func getSettings(server *apitest.Server) openapi.Settings {
	return apitest.Decode[openapi.Settings](server.Control.Get("/settings"), http.StatusOK)
}

func renameOrganisation(server *apitest.Server, input openapi.Settings, name string) apitest.Response {
	input.Name = name
	return server.Supervisor.Put("/settings", input)
}

func TestDefaultSettingsAreValidAndSavingThemChangesNothing(t *testing.T) {
	server := apitest.NewServer(t)
	expected := getSettings(server)

	actual := apitest.Decode[openapi.Settings](server.Supervisor.Put("/settings", expected), http.StatusOK)

	assert.Equal(t, expected, actual)
}

func TestSaveKeepsTheEarlierRevision(t *testing.T) {
	server := apitest.NewServer(t)
	expected := getSettings(server)

	renameOrganisation(server, expected, "Port-Lumière").RequireStatus(http.StatusOK)

	actual, err := settings.FindRevision(server.DB, 1)
	require.NoError(t, err)
	assert.Equal(t, expected, actual)
	assert.Equal(t, 2, getSettings(server).Revision)
}

func TestRepeatedSaveCreatesOneRevision(t *testing.T) {
	server := apitest.NewServer(t)
	input := getSettings(server)

	renameOrganisation(server, input, "Port-Lumière").RequireStatus(http.StatusOK)
	renameOrganisation(server, input, "Port-Lumière").RequireStatus(http.StatusOK)

	assert.Equal(t, []string{"settings.updated"}, server.ListAuditActions(audit.OrganisationChainID))
}

func TestStaleSaveIsAConflict(t *testing.T) {
	server := apitest.NewServer(t)
	input := getSettings(server)
	renameOrganisation(server, input, "First").RequireStatus(http.StatusOK)

	renameOrganisation(server, input, "Second").RequireProblem(http.StatusConflict, "stale_revision")
}

func TestFeedCarriesEveryRevision(t *testing.T) {
	server := apitest.NewServer(t)
	renameOrganisation(server, getSettings(server), "Port-Lumière").RequireStatus(http.StatusOK)

	changes, _ := server.Control.DownloadChanges("")

	require.Len(t, changes, 2)
	assert.Equal(t, []int{1, 2}, []int{changes[0].Settings.Revision, changes[1].Settings.Revision})
}

func TestSaveNamesTheFieldAtFault(t *testing.T) {
	server := apitest.NewServer(t)
	cases := []struct {
		edit     func(*openapi.Settings)
		expected map[string]string
	}{
		{func(input *openapi.Settings) { input.TimeZone = "Europe/Atlantis" }, map[string]string{"timeZone": "invalid"}},
		{func(input *openapi.Settings) { input.TimeZone = "Local" }, map[string]string{"timeZone": "invalid"}},
		{func(input *openapi.Settings) { input.Reasons = input.Reasons[1:] }, map[string]string{"reasons": "required"}},
		{func(input *openapi.Settings) { input.Reasons[2].Code = "setback" }, map[string]string{"reasons.2.code": "duplicate"}},
		{func(input *openapi.Settings) { input.LogoURL = new("data:image/png;base64,!") }, map[string]string{"logoUrl": "invalid"}},
	}

	for _, testCase := range cases {
		input := getSettings(server)
		testCase.edit(&input)
		assert.Equal(t, testCase.expected, server.Supervisor.Put("/settings", input).GetFieldCodes())
	}
}

func TestSampleOfEachTypeShowsTheUnsavedSettings(t *testing.T) {
	server := apitest.NewServer(t)
	input := getSettings(server)
	input.Name = "Unsaved name"

	for _, documentType := range []string{"warning", "notice", "stoppage", "report", "compliance", "lifting"} {
		response := server.Supervisor.Post("/settings/sample?type="+documentType, input).RequireStatus(http.StatusOK)
		command := exec.Command("pdftotext", "-", "-")
		command.Stdin = bytes.NewReader(response.Body)
		text, err := command.Output()
		require.NoError(t, err)
		assert.Contains(t, string(text), "Unsaved name", documentType)
	}
	assert.Equal(t, 1, getSettings(server).Revision)
}

package property_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"aplomb/server/internal/api/apitest"
	"aplomb/server/internal/openapi"
	"aplomb/server/internal/property"
)

func newDate(year int) *types.Date {
	return &types.Date{Time: time.Date(year, time.March, 18, 0, 0, 0, 0, time.UTC)}
}

func newPermitInput(propertyID uuid.UUID) openapi.PermitInput {
	return openapi.PermitInput{
		ID: uuid.New(), PropertyID: propertyID, PermitNo: "PC-2026-0318", Status: openapi.PermitStatusGranted,
		IssuedOn: newDate(2026), ExpiresOn: newDate(2029), AuthorisedSurfaceM2: new(350.0),
	}
}

func createPermit(server *apitest.Server, input openapi.PermitInput) openapi.Permit {
	return apitest.Decode[openapi.Permit](server.Supervisor.Post("/permits", input), http.StatusCreated)
}

func updateStatus(server *apitest.Server, permit openapi.Permit, status openapi.PermitStatus) apitest.Response {
	permit.Status = status
	return server.Supervisor.Put("/permits/"+permit.ID.String(), permit)
}

func TestPermitIsListedWithItsProperty(t *testing.T) {
	server := apitest.NewServer(t)
	expected := createPermit(server, newPermitInput(server.AddProperty().ID))

	actual := apitest.Decode[openapi.PermitList](server.Control.Get("/permits?propertyId="+expected.PropertyID.String()), http.StatusOK)

	assert.Equal(t, []openapi.Permit{expected}, actual.Items)
}

func TestPermitWritesAreIdempotent(t *testing.T) {
	server := apitest.NewServer(t)
	input := newPermitInput(server.AddProperty().ID)

	createPermit(server, input)
	permit := createPermit(server, input)
	updateStatus(server, permit, openapi.PermitStatusRevoked).RequireStatus(http.StatusOK)
	updateStatus(server, permit, openapi.PermitStatusRevoked).RequireStatus(http.StatusOK)

	assert.Equal(t, []string{"permit.created", "permit.updated"}, server.ListAuditActions(input.PropertyID))
}

func TestPendingPermitNeedsNoDates(t *testing.T) {
	server := apitest.NewServer(t)

	actual := createPermit(server, openapi.PermitInput{ID: uuid.New(), PropertyID: server.AddProperty().ID, PermitNo: "PC-1", Status: openapi.PermitStatusPending})

	assert.Nil(t, actual.IssuedOn)
}

func TestOnePermitNumberCanCoverTwoProperties(t *testing.T) {
	server := apitest.NewServer(t)

	createPermit(server, newPermitInput(server.AddProperty().ID))
	createPermit(server, newPermitInput(server.AddProperty().ID))

	assert.Equal(t, 2, server.CountRows("permits"))
}

func TestPermitCreationNamesTheFieldAtFault(t *testing.T) {
	server := apitest.NewServer(t)
	existing := createPermit(server, newPermitInput(server.AddProperty().ID))
	cases := []struct {
		edit     func(*openapi.PermitInput)
		expected map[string]string
	}{
		{func(input *openapi.PermitInput) { input.IssuedOn, input.ExpiresOn = nil, nil }, map[string]string{"issuedOn": "required", "expiresOn": "required"}},
		{func(input *openapi.PermitInput) { input.ExpiresOn = newDate(2025) }, map[string]string{"expiresOn": "out_of_range"}},
		{func(input *openapi.PermitInput) { input.PropertyID = uuid.New() }, map[string]string{"propertyId": "not_found"}},
		{func(input *openapi.PermitInput) { input.PermitNo = existing.PermitNo }, map[string]string{"permitNo": "duplicate"}},
	}

	for _, testCase := range cases {
		input := newPermitInput(existing.PropertyID)
		testCase.edit(&input)
		assert.Equal(t, testCase.expected, server.Supervisor.Post("/permits", input).GetFieldCodes())
	}
}

func TestReportedSiteTakesNoPermit(t *testing.T) {
	server := apitest.NewServer(t)

	response := server.Supervisor.Post("/permits", newPermitInput(reportSite(server).ID))

	response.RequireProblem(http.StatusConflict, "property_not_registered")
}

func TestStalePermitUpdateIsAConflict(t *testing.T) {
	server := apitest.NewServer(t)
	permit := createPermit(server, newPermitInput(server.AddProperty().ID))
	updateStatus(server, permit, openapi.PermitStatusRevoked).RequireStatus(http.StatusOK)

	updateStatus(server, permit, openapi.PermitStatusSuspended).RequireProblem(http.StatusConflict, "stale_revision")
}

func TestPermitUpdateSendsThePropertyWithAHigherHistoryRevision(t *testing.T) {
	server := apitest.NewServer(t)
	permit := createPermit(server, newPermitInput(server.AddProperty().ID))
	before := server.Control.GetProperty(permit.PropertyID)
	_, cursor := server.Control.DownloadChanges("")

	updateStatus(server, permit, openapi.PermitStatusRevoked).RequireStatus(http.StatusOK)

	changes, _ := server.Control.DownloadChanges(cursor)
	require.Len(t, changes, 1)
	assert.Equal(t, openapi.PermitStatusRevoked, changes[0].Property.Permits[0].Status)
	assert.Greater(t, changes[0].Property.HistoryRevision, before.HistoryRevision)
}

func TestPermitChangesPairEachRevisionWithThePreviousOne(t *testing.T) {
	server := apitest.NewServer(t)
	granted := createPermit(server, newPermitInput(server.AddProperty().ID))
	revoked := apitest.Decode[openapi.Permit](updateStatus(server, granted, openapi.PermitStatusRevoked), http.StatusOK)

	actual, err := property.ListPermitChanges(server.DB, []uuid.UUID{granted.PropertyID})

	require.NoError(t, err)
	require.Len(t, actual, 2)
	expected := []openapi.PermitChange{
		{Permit: granted, ChangedAt: actual[0].ChangedAt},
		{Permit: revoked, Previous: &granted, ChangedAt: actual[1].ChangedAt},
	}
	assert.Equal(t, expected, actual)
}

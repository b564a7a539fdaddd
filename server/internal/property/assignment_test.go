package property_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"aplomb/server/internal/api/apitest"
	"aplomb/server/internal/audit"
	"aplomb/server/internal/openapi"
	"aplomb/server/internal/property"
)

func addPropertyInZone(server *apitest.Server, zone string, officerIDs ...uuid.UUID) uuid.UUID {
	return server.AddProperty(func(row *property.Property) { row.Zone, row.AssignedOfficerIDs = &zone, officerIDs }).ID
}

func newZoneAssignment(server *apitest.Server, zone string) openapi.AssignmentInput {
	return openapi.AssignmentInput{Action: openapi.AssignmentActionAssign, OfficerID: server.Control.Officer.ID, Zone: &zone}
}

func getChangedCount(response apitest.Response) int {
	return apitest.Decode[openapi.AssignmentResult](response, http.StatusOK).ChangedCount
}

func TestZoneAssignmentAddsTheOfficerToThatZoneOnly(t *testing.T) {
	server := apitest.NewServer(t)
	expected := []uuid.UUID{addPropertyInZone(server, "UA"), addPropertyInZone(server, "UA", server.Sworn.Officer.ID)}
	addPropertyInZone(server, "UB")

	changedCount := getChangedCount(server.Supervisor.Post("/assignments", newZoneAssignment(server, "UA")))

	assert.Equal(t, 2, changedCount)
	assert.ElementsMatch(t, expected, listPropertyIDs(server.Control, "assigned=me"))
	assert.Equal(t, expected[1:], listPropertyIDs(server.Sworn, "assigned=me"))
}

func TestRepeatedAssignmentChangesNothing(t *testing.T) {
	server := apitest.NewServer(t)
	addPropertyInZone(server, "UA")
	server.Supervisor.Post("/assignments", newZoneAssignment(server, "UA")).RequireStatus(http.StatusOK)

	changedCount := getChangedCount(server.Supervisor.Post("/assignments", newZoneAssignment(server, "UA")))

	assert.Zero(t, changedCount)
	assert.Equal(t, []string{"assignment.assigned"}, server.ListAuditActions(audit.OrganisationChainID))
}

func TestAssignmentReachesTheFeedAsANewRevision(t *testing.T) {
	server := apitest.NewServer(t)
	addPropertyInZone(server, "UA")
	_, cursor := server.Control.DownloadChanges("")

	server.Supervisor.Post("/assignments", newZoneAssignment(server, "UA")).RequireStatus(http.StatusOK)

	changes, _ := server.Control.DownloadChanges(cursor)
	require.Len(t, changes, 1)
	assert.Equal(t, 2, changes[0].Property.Revision)
}

func TestUnassignmentRemovesTheListedPropertiesOnly(t *testing.T) {
	server := apitest.NewServer(t)
	officerID := server.Control.Officer.ID
	removedID, keptID := addPropertyInZone(server, "UA", officerID), addPropertyInZone(server, "UA", officerID)
	input := openapi.AssignmentInput{Action: openapi.AssignmentActionUnassign, OfficerID: officerID, PropertyIds: []uuid.UUID{removedID}}

	server.Supervisor.Post("/assignments", input).RequireStatus(http.StatusOK)

	assert.Equal(t, []uuid.UUID{keptID}, listPropertyIDs(server.Control, "assigned=me"))
}

func TestAssignmentNamesTheFieldAtFault(t *testing.T) {
	server := apitest.NewServer(t)
	require.NoError(t, server.DB.Exec("UPDATE officers SET active = false WHERE role = 'sworn'").Error)
	cases := []struct {
		edit     func(*openapi.AssignmentInput)
		expected map[string]string
	}{
		{func(input *openapi.AssignmentInput) { input.Zone = nil }, map[string]string{"propertyIds": "invalid"}},
		{func(input *openapi.AssignmentInput) { input.OfficerID = server.Sworn.Officer.ID }, map[string]string{"officerId": "not_found"}},
		{func(input *openapi.AssignmentInput) { input.Zone, input.PropertyIds = nil, []uuid.UUID{uuid.New()} }, map[string]string{"propertyIds.0": "not_found"}},
	}

	for _, testCase := range cases {
		input := newZoneAssignment(server, "UA")
		testCase.edit(&input)
		assert.Equal(t, testCase.expected, server.Supervisor.Post("/assignments", input).GetFieldCodes())
	}
}

func TestTransferMovesEveryPropertyWithoutADuplicate(t *testing.T) {
	server := apitest.NewServer(t)
	fromID, toID := server.Control.Officer.ID, server.Sworn.Officer.ID
	propertyIDs := []uuid.UUID{addPropertyInZone(server, "UA", fromID), addPropertyInZone(server, "UB", toID, fromID)}

	server.Supervisor.Post("/assignment-transfers", openapi.AssignmentTransferInput{FromOfficerID: fromID, ToOfficerID: toID}).RequireStatus(http.StatusOK)

	for _, id := range propertyIDs {
		assert.Equal(t, []uuid.UUID{toID}, server.Control.GetProperty(id).AssignedOfficerIds)
	}
}

func TestOfficerShowsTheAssignedPropertyCount(t *testing.T) {
	server := apitest.NewServer(t)
	addPropertyInZone(server, "UA", server.Control.Officer.ID)
	addPropertyInZone(server, "UA", server.Sworn.Officer.ID)

	actual := apitest.Decode[openapi.Officer](server.Supervisor.Get("/officers/"+server.Control.Officer.ID.String()), http.StatusOK)

	assert.Equal(t, 1, actual.AssignedPropertyCount)
}

func TestZonesCountTheirProperties(t *testing.T) {
	server := apitest.NewServer(t)
	addPropertyInZone(server, "UB")
	addPropertyInZone(server, "UA")
	addPropertyInZone(server, "UA", server.Control.Officer.ID)
	reportSite(server)

	actual := apitest.Decode[openapi.ZoneList](server.Supervisor.Get("/zones"), http.StatusOK).Items

	expected := []openapi.Zone{
		{Name: "UA", PropertyCount: 2, UnassignedCount: 1, OfficerIds: []uuid.UUID{server.Control.Officer.ID}},
		{Name: "UB", PropertyCount: 1, UnassignedCount: 1, OfficerIds: []uuid.UUID{}},
	}
	assert.Equal(t, expected, actual)
}

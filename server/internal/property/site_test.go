package property_test

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"aplomb/server/internal/api/apitest"
	"aplomb/server/internal/openapi"
	"aplomb/server/internal/property"
)

func newSiteInput() openapi.SiteInput {
	return openapi.SiteInput{
		ID: uuid.New(), Address: "Behind 9 Quarry Close", Description: "Foundations poured.", Lat: 43.3, Lon: 5.37,
		OccurredAt: time.Date(2027, time.January, 11, 10, 14, 0, 0, time.UTC),
	}
}

func reportSite(server *apitest.Server) openapi.Property {
	return apitest.Decode[openapi.Property](server.Control.Post("/sites", newSiteInput()), http.StatusCreated)
}

func mergeSite(server *apitest.Server, siteID, targetID uuid.UUID) apitest.Response {
	return server.Supervisor.Post("/properties/"+siteID.String()+"/merge", openapi.MergeInput{MergedIntoID: targetID})
}

func TestEveryRoleReportsASite(t *testing.T) {
	server := apitest.NewServer(t)

	for _, role := range apitest.Roles {
		actual := apitest.Decode[openapi.Property](server.GetClient(role).Post("/sites", newSiteInput()), http.StatusCreated)
		assert.Equal(t, openapi.RegistrationReported, actual.Registration, role)
	}
}

func TestSiteReplayedByAnotherOfficerIsAConflict(t *testing.T) {
	server := apitest.NewServer(t)
	input := newSiteInput()
	server.Control.Post("/sites", input).RequireStatus(http.StatusCreated)

	server.Sworn.Post("/sites", input).RequireProblem(http.StatusConflict, "id_conflict")
}

func TestSiteReplayedAfterItsMergeSucceeds(t *testing.T) {
	server := apitest.NewServer(t)
	input := newSiteInput()
	server.Control.Post("/sites", input).RequireStatus(http.StatusCreated)
	mergeSite(server, input.ID, server.AddProperty().ID).RequireStatus(http.StatusOK)

	actual := apitest.Decode[openapi.Property](server.Control.Post("/sites", input), http.StatusCreated)

	assert.Equal(t, openapi.RegistrationMerged, actual.Registration)
}

func TestUpdateConfirmsASiteAndKeepsItsDescription(t *testing.T) {
	server := apitest.NewServer(t)
	site := reportSite(server)

	actual := apitest.Decode[openapi.Property](updateAddress(server, site.ID, site.Revision, "11 Quarry Close"), http.StatusOK)

	assert.Equal(t, openapi.RegistrationRegistered, actual.Registration)
	assert.Equal(t, site.Description, actual.Description)
	assert.Equal(t, []string{"property.reported", "property.confirmed"}, server.ListAuditActions(site.ID))
}

func TestRepeatedMergeAppendsOnceToBothChains(t *testing.T) {
	server := apitest.NewServer(t)
	site, target := reportSite(server), server.AddProperty()

	mergeSite(server, site.ID, target.ID).RequireStatus(http.StatusOK)
	mergeSite(server, site.ID, target.ID).RequireStatus(http.StatusOK)

	assert.Equal(t, []string{"property.reported", "property.merged"}, server.ListAuditActions(site.ID))
	assert.Equal(t, []string{"property.mergeReceived"}, server.ListAuditActions(target.ID))
}

func TestMergeSendsBothPropertiesWithAHigherHistoryRevision(t *testing.T) {
	server := apitest.NewServer(t)
	site, target := reportSite(server), server.AddProperty()
	_, cursor := server.Control.DownloadChanges("")

	mergeSite(server, site.ID, target.ID).RequireStatus(http.StatusOK)

	changes, _ := server.Control.DownloadChanges(cursor)
	actual := map[uuid.UUID]int64{}
	for _, change := range changes {
		actual[change.Property.ID] = change.Property.HistoryRevision
	}
	assert.Equal(t, map[uuid.UUID]int64{site.ID: 1, target.ID: 1}, actual)
}

func TestMergeTargetInheritsTheStoppageAndTheNewerProgress(t *testing.T) {
	server := apitest.NewServer(t)
	target := server.AddProperty(func(row *property.Property) {
		row.ProgressPct, row.ProgressObservedAt = new(10), new(row.CreatedAt.Add(-time.Hour))
	})
	site := server.AddProperty(func(row *property.Property) {
		row.Registration, row.ParcelRef = openapi.RegistrationReported, nil
		row.WorkStopped, row.ProgressPct, row.ProgressObservedAt = true, new(40), &row.CreatedAt
	})

	mergeSite(server, site.ID, target.ID).RequireStatus(http.StatusOK)

	actual := server.Control.GetProperty(target.ID)
	assert.Equal(t, new(true), actual.WorkStopped)
	assert.Equal(t, new(40), actual.ProgressPct)
}

func TestMergesOfMergedSitesFormOneCase(t *testing.T) {
	server := apitest.NewServer(t)
	first, second, target := reportSite(server), reportSite(server), server.AddProperty()

	mergeSite(server, first.ID, second.ID).RequireStatus(http.StatusOK)
	mergeSite(server, second.ID, target.ID).RequireStatus(http.StatusOK)

	actual, err := property.ListCaseIDs(server.DB, first.ID)
	require.NoError(t, err)
	assert.Equal(t, target.ID, actual[0])
	assert.ElementsMatch(t, []uuid.UUID{first.ID, second.ID}, actual[1:])
}

func TestOppositeConcurrentMergesFormNoCycle(t *testing.T) {
	server := apitest.NewServer(t)
	first, second := reportSite(server), reportSite(server)

	actual := make([]int, 2)
	var group sync.WaitGroup
	group.Go(func() { actual[0] = mergeSite(server, first.ID, second.ID).Status })
	group.Go(func() { actual[1] = mergeSite(server, second.ID, first.ID).Status })
	group.Wait()

	assert.ElementsMatch(t, []int{http.StatusOK, http.StatusConflict}, actual)
}

func TestRegisteredPropertyCannotBeMerged(t *testing.T) {
	server := apitest.NewServer(t)

	mergeSite(server, server.AddProperty().ID, server.AddProperty().ID).RequireProblem(http.StatusConflict, "property_registered")
}

func TestMergeNeedsAnotherExistingTarget(t *testing.T) {
	server := apitest.NewServer(t)
	site := reportSite(server)

	assert.Equal(t, map[string]string{"mergedIntoId": "invalid"}, mergeSite(server, site.ID, site.ID).GetFieldCodes())
	assert.Equal(t, map[string]string{"mergedIntoId": "not_found"}, mergeSite(server, site.ID, uuid.New()).GetFieldCodes())
}

func TestMergedSiteIsFinal(t *testing.T) {
	server := apitest.NewServer(t)
	site := reportSite(server)
	merged := apitest.Decode[openapi.Property](mergeSite(server, site.ID, server.AddProperty().ID), http.StatusOK)

	updateAddress(server, site.ID, merged.Revision, "Elsewhere").RequireProblem(http.StatusConflict, "property_merged")
	mergeSite(server, site.ID, server.AddProperty().ID).RequireProblem(http.StatusConflict, "property_merged")
}

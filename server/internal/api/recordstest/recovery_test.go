package recordstest

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"aplomb/server/internal/api/apitest"
	"aplomb/server/internal/openapi"
	"aplomb/server/internal/restore"
)

func TestDocumentOnALostPropertyRecreatesItAsAReportedSite(t *testing.T) {
	f := newFixture(t).forProperty(uuid.New())
	f.reserveRanges(10)

	actual := issue(f.Control, "/summonses?reclaimNumber=WRN-2031-00004", f.newSummons())

	assert.Equal(t, "WRN-2031-00004", actual.Number)
	site := f.getProperty()
	assert.Equal(t, []any{openapi.RegistrationReported, "18 Acacia Avenue"}, []any{site.Registration, site.Address})
	f.verifyIntegrity()
}

func TestRefusedDocumentRecreatesNoProperty(t *testing.T) {
	f := newFixture(t).forProperty(uuid.New())
	f.reserveRanges(10)

	f.Control.Post("/summonses", f.newSummons(fields{"type": "stoppage"})).RequireStatus(http.StatusForbidden)

	f.Supervisor.Get("/properties/" + f.propertyID.String()).RequireStatus(http.StatusNotFound)
}

func TestLostSiteIsCompletedByItsOwnReport(t *testing.T) {
	f := newFixture(t).forProperty(uuid.New())
	f.reserveRanges(10)
	f.issueStoppage()
	body := fields{"id": f.propertyID, "address": "18 Acacia Avenue", "description": "Foundations", "lat": 43.3, "lon": 5.3, "occurredAt": startTime}

	actual := apitest.Decode[openapi.Property](f.Control.Post("/sites", body), http.StatusCreated)

	assert.Equal(t, []any{"Foundations", 43.3, true}, []any{*actual.Description, *actual.Lat, *actual.WorkStopped})
	assert.Equal(t, actual, apitest.Decode[openapi.Property](f.Control.Post("/sites", body), http.StatusCreated))
}

func TestMarkRestoredRevokesEveryLink(t *testing.T) {
	f := newFixture(t)
	link := f.createShare(f.issueWarning().ID)

	_, err := restore.MarkRestored(t.Context(), f.DB, f.App.Now(), 10)

	require.NoError(t, err)
	f.openLink(link.URL).RequireStatus(http.StatusGone)
	f.verifyIntegrity()
}

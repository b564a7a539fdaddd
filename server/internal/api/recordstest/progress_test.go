package recordstest

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestFormOpenedBeforeAVisitCannotOverwriteItsProgress(t *testing.T) {
	f := newFixture(t)
	opened := f.getProperty()
	f.recordEvent("/visits", fields{"progressPct": 70})

	body := fields{"revision": opened.Revision, "parcelRef": opened.ParcelRef, "address": opened.Address, "progressPct": 20}
	response := f.Supervisor.Put("/properties/"+opened.ID.String(), body)

	response.RequireProblem(http.StatusConflict, "stale_revision")
}

func TestVisitThatConfirmsTheProgressKeepsTheRevision(t *testing.T) {
	f := newFixture(t)
	f.recordEvent("/visits", fields{"progressPct": 70})
	expected := f.getProperty().Revision

	f.recordEvent("/visits", fields{"progressPct": 70})

	assert.Equal(t, expected, f.getProperty().Revision)
}

func TestProgressFromAMergedSiteMakesAnOpenFormStale(t *testing.T) {
	f := newFixture(t)
	opened := f.getProperty()
	site := f.reportSite()
	site.recordEvent("/visits", fields{"progressPct": 70})

	site.mergeInto(f)

	assert.Greater(t, f.getProperty().Revision, opened.Revision)
}

func TestMergeUpdatesTheSitesThatWereMergedBefore(t *testing.T) {
	f := newFixture(t)
	earlier, later := f.reportSite(), f.reportSite()
	earlier.mergeInto(f)
	later.issueStoppage()
	previousRevision := earlier.getProperty().HistoryRevision

	later.mergeInto(f)

	assert.True(t, earlier.isWorkStopped())
	assert.Greater(t, earlier.getProperty().HistoryRevision, previousRevision)
}

func TestLateVisitDoesNotOverwriteNewerProgress(t *testing.T) {
	f := newFixture(t)

	f.recordEvent("/visits", fields{"progressPct": 70})
	f.recordEvent("/visits", fields{"progressPct": 40, "occurredAt": startTime.Add(-day)})

	assert.Equal(t, 70, *f.getProperty().ProgressPct)
}

func TestVisitDatedInTheFutureDoesNotMaskLaterOnes(t *testing.T) {
	f := newFixture(t)
	f.recordEvent("/visits", fields{"progressPct": 40, "occurredAt": startTime.Add(300 * day)})
	f.Clock.Advance(day)

	f.recordEvent("/visits", fields{"progressPct": 70})

	assert.Equal(t, 70, *f.getProperty().ProgressPct)
}

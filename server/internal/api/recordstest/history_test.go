package recordstest

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"aplomb/server/internal/api/apitest"
	"aplomb/server/internal/openapi"
)

func TestEmptyHistoryHasEmptyLists(t *testing.T) {
	f := newFixture(t)

	actual := f.Control.Get("/properties/" + f.propertyID.String() + "/history").Body

	assert.JSONEq(t, `{"propertyId": "`+f.propertyID.String()+`", "historyRevision": 0, "documents": [], "events": [], "photos": [], "permitChanges": []}`, string(actual))
}

func TestEachRecordChangesTheHistoryRevisionButNotThePropertyRevision(t *testing.T) {
	f := newFixture(t)
	report := issue(f.Compliance, "/compliance", f.newCompliance())
	writes := []func(){
		func() { f.issueStoppage() },
		func() { f.addPhoto(newPhoto(1)) },
		func() { f.recordEvent("/visits", fields{"note": "Roof frame in place."}) },
		func() { f.review(report.ID, "accepted") },
	}

	for _, write := range writes {
		before := f.getProperty()
		write()

		after := f.getProperty()
		assert.Greater(t, after.HistoryRevision, before.HistoryRevision)
		assert.Equal(t, after.HistoryRevision, f.getHistory().HistoryRevision)
		assert.Equal(t, before.Revision, after.Revision)
	}
}

func TestMergedHistoryHoldsADocumentThatSyncsAfterTheMerge(t *testing.T) {
	f := newFixture(t)
	firstSite, secondSite := f.reportSite(), f.reportSite()
	early := firstSite.issueWarning()
	secondSite.mergeInto(firstSite)
	firstSite.mergeInto(f)

	late := secondSite.issueStoppage()

	assert.Equal(t, []uuid.UUID{early.ID, late.ID}, listIDs(f.getHistory().Documents))
	assert.True(t, f.isWorkStopped())
}

func TestOrderOnAMergedSiteIsLiftedFromItsTarget(t *testing.T) {
	f := newFixture(t)
	site := f.reportSite()
	stoppage := site.issueStoppage()
	site.mergeInto(f)

	issue(f.Sworn, "/liftings", f.newLifting(stoppage.ID))

	assert.False(t, f.isWorkStopped())
}

func TestOrdersIssuedDuringMergesAllStopTheirTarget(t *testing.T) {
	f := newFixture(t)

	for range 8 {
		target, site := f.forProperty(f.AddProperty().ID), f.reportSite()
		actions := []func(){func() { site.issueStoppage() }, func() { site.mergeInto(target) }, func() { target.issueWarning() }}
		runConcurrently(len(actions), func(index int) any { actions[index](); return nil })

		assert.True(t, target.isWorkStopped())
	}
	f.verifyIntegrity()
}

func TestDocumentListFilters(t *testing.T) {
	f := newFixture(t)
	overdue := f.issueWarning(fields{"deadlineDays": 1, "provisionalNumber": "PROV-AAAA-0001"})
	complied := f.issueWarning(fields{"deadlineDays": 1, "issuedAt": startTime.Add(day)})
	f.recordFollowUp(complied.ID, "complied")
	open := f.forProperty(f.AddProperty().ID).issueStoppage()
	submitted := issue(f.Compliance, "/compliance", f.newCompliance())
	f.Clock.Advance(5 * day)
	expectedIDs := map[string][]uuid.UUID{
		"q=wrn-2031-00002":                       {complied.ID},
		"q=PROV-AAAA":                            {overdue.ID},
		"q=%25":                                  {},
		"q=PROV&type=stoppage":                   {open.ID},
		"state=submitted":                        {submitted.ID},
		"flagged=true":                           {complied.ID},
		"followUpStatus=open":                    {open.ID},
		"followUpStatus=overdue":                 {overdue.ID},
		"followUpStatus=complied":                {complied.ID},
		"propertyId=" + open.PropertyID.String(): {open.ID},
		"propertyId=" + uuid.NewString():         {},
	}

	for query, expected := range expectedIDs {
		actual := apitest.Decode[openapi.DocumentList](f.Control.Get("/documents?"+query), http.StatusOK)

		assert.Equal(t, expected, listIDs(actual.Items), query)
	}
}

func TestDocumentListPagesNewestFirst(t *testing.T) {
	f := newFixture(t)
	first, second, third := f.issueWarning(), f.issueWarning(), f.issueWarning()

	firstPage := apitest.Decode[openapi.DocumentList](f.Control.Get("/documents?limit=2"), http.StatusOK)
	lastPage := apitest.Decode[openapi.DocumentList](f.Control.Get("/documents?limit=2&cursor="+*firstPage.NextCursor), http.StatusOK)

	assert.Equal(t, []uuid.UUID{third.ID, second.ID, first.ID}, listIDs(append(firstPage.Items, lastPage.Items...)))
	assert.Nil(t, lastPage.NextCursor)
}

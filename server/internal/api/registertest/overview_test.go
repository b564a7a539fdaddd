package registertest

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"aplomb/server/internal/api/apitest"
	"aplomb/server/internal/openapi"
)

func (f fixture) getOverview(query string) openapi.Overview {
	return apitest.Decode[openapi.Overview](f.Supervisor.Get("/overview?"+query), http.StatusOK)
}

func (f fixture) recordFollowUp(summons openapi.Document, followUpType string) {
	f.Sworn.Post("/follow-ups", fields{
		"id": uuid.New(), "propertyId": summons.PropertyID, "documentId": summons.ID, "occurredAt": f.App.Now(), "type": followUpType, "note": "Reason",
	}).RequireStatus(http.StatusCreated)
}

func TestOverviewOfAnEmptyServerHasSixEmptyMonthsAndNoRate(t *testing.T) {
	actual := newFixture(t).getOverview("")

	assert.Len(t, actual.Months, 6)
	assert.Equal(t, openapi.OverviewMonth{Month: "2030-10", CountByType: map[string]int{}}, actual.Months[0])
	assert.Nil(t, actual.ComplianceRate)
}

func TestOverviewCountsMonthsInTheOrganisationsTimeZone(t *testing.T) {
	f := newFixture(t)
	f.setTimeZone("Europe/Paris")
	for _, issuedAt := range []string{"2031-01-31T22:30:00Z", "2031-01-31T23:30:00Z", "2031-02-28T23:30:00Z", "2031-04-02T10:00:00Z"} {
		f.issueSummons(f.Control, fields{"issuedAt": issuedAt})
	}

	assert.Equal(t, []openapi.OverviewMonth{
		{Month: "2031-02", CountByType: map[string]int{"warning": 1}},
		{Month: "2031-03", CountByType: map[string]int{"warning": 2}},
	}, f.getOverview("monthCount=2").Months)
}

func TestOverviewCountsByTypeReasonZoneAndOfficer(t *testing.T) {
	f := newFixture(t)
	f.issueSummons(f.Control, nil)
	f.issueSummons(f.Control, fields{"reasons": []string{"no_permit", "setback"}})
	f.issueSummons(f.Sworn, fields{"type": "stoppage", "snapshot": newSnapshot("")})

	actual := f.getOverview("")

	assert.Equal(t, []openapi.OverviewCount{{Key: "warning", Label: "warning", Count: 2}, {Key: "stoppage", Label: "stoppage", Count: 1}}, actual.ByType)
	assert.Equal(t, []openapi.OverviewCount{{Key: "UB", Label: "UB", Count: 2}, {Count: 1}}, actual.ByZone)
	assert.Equal(t, openapi.OverviewCount{Key: f.Control.Officer.ID.String(), Label: f.Control.Officer.FullName, Count: 2}, actual.ByOfficer[0])
	assert.Equal(t, []openapi.OverviewCount{
		{Key: "no_permit", Label: "Construction without a valid permit", Count: 3},
		{Key: "setback", Label: "Breach of setback distances", Count: 1},
	}, actual.ByReason)
}

func TestOverviewFiltersByZoneAndOfficer(t *testing.T) {
	f := newFixture(t)
	f.issueSummons(f.Control, nil)
	f.issueSummons(f.Control, fields{"snapshot": newSnapshot("N")})
	f.issueSummons(f.Sworn, fields{"snapshot": newSnapshot("N")})

	assert.Equal(t, 1, f.getOverview("zone=N&officerId="+f.Control.Officer.ID.String()).OpenCount)
}

func TestEmptyZoneSelectsDocumentsWithoutOne(t *testing.T) {
	f := newFixture(t)
	f.issueSummons(f.Control, nil)
	f.issueSummons(f.Control, fields{"snapshot": newSnapshot("")})

	assert.Equal(t, []openapi.OverviewCount{{Count: 1}}, f.getOverview("zone=").ByZone)
}

func TestSummonsIsOverdueFromTheDayAfterItsDeadline(t *testing.T) {
	f := newFixture(t)
	f.issueSummons(f.Control, fields{"deadlineDays": 15})
	f.issueSummons(f.Control, fields{"deadlineDays": 16})
	f.Clock.Advance(16 * day)

	actual := f.getOverview("")

	assert.Equal(t, []int{1, 1}, []int{actual.OpenCount, actual.OverdueCount})
	assert.Equal(t, "2031-03-25", actual.Attention.OverdueSummonses.OldestOn.String())
}

func TestOverdueCountIncludesSummonsesFromBeforeThePeriod(t *testing.T) {
	f := newFixture(t)
	f.issueSummons(f.Control, nil)
	f.Clock.Advance(400 * day)

	assert.Equal(t, 1, f.getOverview("").OverdueCount)
}

func TestComplianceRateLeavesOutOpenAndWithdrawnSummonses(t *testing.T) {
	f := newFixture(t)
	for _, outcome := range []string{"complied", "complied", "referred", "withdrawn"} {
		f.recordFollowUp(f.issueSummons(f.Control, nil), outcome)
	}
	f.issueSummons(f.Control, fields{"deadlineDays": 1})
	f.issueSummons(f.Control, fields{"deadlineDays": 90})
	f.Clock.Advance(5 * day)

	assert.Equal(t, 0.5, *f.getOverview("").ComplianceRate)
}

// addItemsNeedingAttention adds one of each item but an overdue summons.
func addItemsNeedingAttention(f fixture) {
	f.importLines("parcel,address", "A-10,9 Nowhere Lane")
	f.issueSummons(f.Control.WithHeader("X-Sent-At", startTime.Add(time.Hour).Format(time.RFC3339)), fields{"deadlineDays": 90})
	f.Control.Post("/sites", fields{"id": uuid.New(), "address": "Quarry", "description": "Foundations", "lat": 43.3, "lon": 5.3, "occurredAt": startTime}).
		RequireStatus(http.StatusCreated)
	report := fields{
		"id": uuid.New(), "propertyId": f.AddProperty().ID, "provisionalNumber": "PROV-4D8T-2HN6", "issuedAt": startTime, "snapshot": newSnapshot("UB"),
		"items": []fields{{"label": "The site is fenced", "pass": true, "note": ""}}, "verdict": "compliant",
		"signatureUrl": "data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==",
	}
	f.Compliance.Post("/compliance", report).RequireStatus(http.StatusCreated)
	report["id"] = uuid.New()
	f.Control.Post("/compliance", report).RequireStatus(http.StatusForbidden)
}

func listAttentionCounts(attention openapi.Attention) []int {
	return []int{attention.UnpinnedProperties.Count, attention.ReportedSites.Count, attention.ReportsToReview.Count, attention.FlaggedDocuments.Count, attention.Refusals.Count}
}

func TestAttentionCountsEachKindOfItem(t *testing.T) {
	f := newFixture(t)
	addItemsNeedingAttention(f)

	assert.Equal(t, []int{1, 1, 1, 1, 1}, listAttentionCounts(f.getOverview("").Attention))
}

func TestOnlyFlagsAndRefusalsStopNeedingAttentionWithAge(t *testing.T) {
	f := newFixture(t)
	addItemsNeedingAttention(f)
	f.Clock.Advance(31 * day)

	assert.Equal(t, []int{1, 1, 1, 0, 0}, listAttentionCounts(f.getOverview("").Attention))
}

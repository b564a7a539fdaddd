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

func (f fixture) getAuditPage(query string) openapi.AuditEntryList {
	return apitest.Decode[openapi.AuditEntryList](f.Supervisor.Get("/audit-entries?"+query), http.StatusOK)
}

func (f fixture) listAuditLabels(query string) []string {
	labels := []string{}
	for _, entry := range f.getAuditPage(query).Items {
		labels = append(labels, *entry.EntityLabel)
	}
	return labels
}

func TestAuditEntryNamesItsRecordOfficerPropertyAndPosition(t *testing.T) {
	f := newFixture(t)
	summons := f.issueSummons(f.Control, fields{"context": fields{"position": fields{"lat": 43.3, "lon": 5.37}}})

	actual := f.getAuditPage("").Items[0]

	assert.Equal(t, []any{"issued", summons.Number, f.Control.Officer.FullName, summons.PropertyID, "18 Acacia Avenue", 43.3, "Pixel 8"},
		[]any{actual.Action, *actual.EntityLabel, *actual.OfficerName, *actual.PropertyID, *actual.Address, *actual.Lat, actual.Device.Model})
}

func TestAssignmentEntryNamesTheAssignedOfficer(t *testing.T) {
	f := newFixture(t)
	f.importLines("parcel,address,zone", "A-10,52 Mill Street,UC")
	body := fields{"action": "assign", "officerId": f.Sworn.Officer.ID, "zone": "UC"}
	apitest.Decode[openapi.AssignmentResult](f.Supervisor.Post("/assignments", body), http.StatusOK)

	actual := f.listAuditLabels("action=assigned")

	assert.Equal(t, []string{f.Sworn.Officer.FullName}, actual)
}

func TestAuditLogFiltersByPropertyOfficerAndAction(t *testing.T) {
	f := newFixture(t)
	first, second := f.issueSummons(f.Control, nil), f.issueSummons(f.Sworn, nil)
	f.importLines("parcel,address", "A-10,52 Mill Street")

	for query, expected := range map[string][]string{
		"action=issued&propertyId=" + first.PropertyID.String(): {first.Number},
		"propertyId=" + uuid.NewString():                        {},
		"officerId=" + f.Sworn.Officer.ID.String():              {second.Number},
		"action=issued":     {second.Number, first.Number},
		"entityType=import": {"register.csv"},
	} {
		assert.Equal(t, expected, f.listAuditLabels(query), query)
	}
}

func TestAuditLogDatesAreWholeDaysOfTheOrganisation(t *testing.T) {
	f := newFixture(t)
	f.setTimeZone("Europe/Paris")
	var numbers []string
	for _, hourCount := range []time.Duration{12, 13, 36, 37} {
		f.Clock.Set(startTime.Add(hourCount*time.Hour + 30*time.Minute))
		numbers = append(numbers, f.issueSummons(f.Control, nil).Number)
	}

	assert.Equal(t, []string{numbers[2], numbers[1]}, f.listAuditLabels("from=2031-03-11&to=2031-03-11"))
}

func TestAuditLogPagesWithoutGapOrRepeat(t *testing.T) {
	f := newFixture(t)
	for range 3 {
		f.issueSummons(f.Control, nil)
	}

	firstPage := f.getAuditPage("limit=2")
	secondPage := f.getAuditPage("limit=2&cursor=" + *firstPage.NextCursor)

	assert.Equal(t, f.getAuditPage("").Items, append(firstPage.Items, secondPage.Items...))
	assert.Nil(t, secondPage.NextCursor)
}

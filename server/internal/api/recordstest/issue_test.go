package recordstest

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"aplomb/server/internal/api/apitest"
	"aplomb/server/internal/openapi"
	"aplomb/server/internal/record"
)

func TestEachTypeHasItsOwnSequence(t *testing.T) {
	f := newFixture(t)
	stoppage := f.issueStoppage()

	actual := []string{
		stoppage.Number,
		f.issueWarning().Number,
		f.issueWarning().Number,
		f.issueWarning(fields{"type": "notice"}).Number,
		issue(f.Sworn, "/reports", f.newReport()).Number,
		issue(f.Compliance, "/compliance", f.newCompliance()).Number,
		issue(f.Sworn, "/liftings", f.newLifting(stoppage.ID)).Number,
	}

	expected := []string{"WSO-2031-00001", "WRN-2031-00001", "WRN-2031-00002", "NTC-2031-00001", "RPT-2031-00001", "CMP-2031-00001", "LFT-2031-00001"}
	assert.Equal(t, expected, actual)
}

func TestIssuedDocumentKeepsEveryMemberOfItsRequest(t *testing.T) {
	f := newFixture(t)
	warning, stoppage := f.issueWarning(), f.issueStoppage()
	shared := listPhotos(newPhoto(1)).with(fields{"context": fields{"position": fields{"lat": 43.3012, "lon": 5.3745}}})
	requests := map[string]fields{
		"/summonses": f.newSummons(shared, fields{
			"reasonText": "É œ € ’ مرحبا <b>", "observations": "Line\nbreak", "dueOn": "2031-03-25",
			"escalatedSummonsId": warning.ID, "correctedDocumentId": warning.ID,
		}),
		"/reports":    f.newReport(shared, fields{"attendees": "Jean Kouassi", "summonsIds": []uuid.UUID{warning.ID}}),
		"/compliance": f.newCompliance(shared),
		"/liftings":   f.newLifting(stoppage.ID, shared),
	}

	for path, body := range requests {
		client := f.Sworn
		if path == "/compliance" {
			client = f.Compliance
		}
		actual := apitest.Decode[fields](f.Control.Get("/documents/"+issue(client, path, body).ID.String()), http.StatusOK)

		expected, err := record.Convert[fields](body)
		require.NoError(t, err)
		assert.Subset(t, actual, expected, path)
	}
}

func TestFiveHundredConcurrentIssuesGetConsecutiveNumbers(t *testing.T) {
	f := newFixture(t)
	properties := make([]fixture, 25)
	for index := range properties {
		properties[index] = f.forProperty(f.AddProperty().ID)
	}

	actual := runConcurrently(500, func(index int) string { return properties[index%len(properties)].issueWarning().Number })

	expected := make([]string, 500)
	for index := range expected {
		expected[index] = fmt.Sprintf("WRN-2031-%05d", index+1)
	}
	assert.ElementsMatch(t, expected, actual)
}

func TestNumberWidensPast99999(t *testing.T) {
	f := newFixture(t)
	require.NoError(t, f.DB.Exec("INSERT INTO document_counters VALUES ('WRN', 2031, 99999)").Error)

	assert.Equal(t, "WRN-2031-100000", f.issueWarning().Number)
}

func TestTenRetriesLeaveOneDocumentAndOneAuditEntry(t *testing.T) {
	f := newFixture(t)
	body := f.newSummons()
	expected := issue(f.Control, "/summonses", body)

	for range 10 {
		assert.Equal(t, expected, issue(f.Control, "/summonses", body))
	}

	assert.Equal(t, 1, f.CountRows("documents"))
	assert.Len(t, f.listAuditEntries("issued"), 1)
}

func TestTwentyIdenticalRequestsAtOnceSkipNoNumber(t *testing.T) {
	f := newFixture(t)
	body := f.newSummons()

	documents := runConcurrently(20, func(int) openapi.Document { return issue(f.Control, "/summonses", body) })

	for _, actual := range documents {
		assert.Equal(t, documents[0], actual)
	}
	assert.Equal(t, "WRN-2031-00002", f.issueWarning().Number)
}

func TestSameIDWithOtherContentOrAuthorConflicts(t *testing.T) {
	f := newFixture(t)
	body := f.newSummons()
	expected := issue(f.Control, "/summonses", body)

	f.Control.Post("/summonses", body.with(fields{"deadlineDays": 30})).RequireProblem(http.StatusConflict, "id_conflict")
	f.Sworn.Post("/summonses", body).RequireProblem(http.StatusConflict, "id_conflict")
	f.Sworn.Post("/reports", f.newReport(fields{"id": expected.ID})).RequireProblem(http.StatusConflict, "id_conflict")

	assert.Equal(t, expected, f.getDocument(expected.ID))
}

func TestSameIDAtOnceOnDifferentPropertiesIssuesOneDocument(t *testing.T) {
	f := newFixture(t)
	id := uuid.New()
	bodies := make([]fields, 6)
	for index := range bodies {
		bodies[index] = f.forProperty(f.AddProperty().ID).newSummons(fields{"id": id})
	}

	actual := runConcurrently(len(bodies), func(index int) int { return f.Control.Post("/summonses", bodies[index]).Status })

	assert.ElementsMatch(t, []int{201, 409, 409, 409, 409, 409}, actual)
	assert.Equal(t, "WRN-2031-00002", f.issueWarning().Number)
}

func TestReplaySucceedsAfterTheAuthorLosesTheRole(t *testing.T) {
	f := newFixture(t)
	body := f.newSummons(fields{"type": "stoppage"})
	expected := issue(f.Sworn, "/summonses", body)
	require.NoError(t, f.DB.Model(&f.Sworn.Officer).Update("role", "compliance").Error)

	assert.Equal(t, expected, issue(f.Sworn, "/summonses", body))
}

func TestAuthorComesFromTheTokenAlone(t *testing.T) {
	f := newFixture(t)

	actual := f.issueWarning(fields{"officerId": f.Sworn.Officer.ID, "officer": fields{"id": f.Sworn.Officer.ID}})

	assert.Equal(t, f.Control.Officer.ID, actual.OfficerID)
}

func TestAuditEntryNamesTheOfficerDeviceAndPosition(t *testing.T) {
	f := newFixture(t)
	expected := openapi.FieldContext{Position: &openapi.Position{Lat: 43.3012, Lon: 5.3745}, Device: &openapi.Device{ID: "phone-7", Model: "Pixel 9"}}

	issued := f.issueWarning(fields{"context": expected})

	actual := f.listAuditEntries("issued")[0]
	assert.Equal(t, f.Control.Officer.ID, *actual.OfficerID)
	assert.Equal(t, expected, openapi.FieldContext{Position: actual.Position, Device: actual.Device})
	assert.Equal(t, issued.Number, actual.Details["number"])
}

func TestYearIsThatOfReceiptInTheOrganisationTimeZone(t *testing.T) {
	f := newFixture(t)
	revision := f.updateSettings(func(settings *openapi.Settings) { settings.TimeZone = "Europe/Paris" })
	f.issueWarning()
	f.Clock.Set(time.Date(2031, time.December, 31, 23, 30, 0, 0, time.UTC))

	actual := f.issueWarning(fields{"issuedAt": "2031-12-31T15:00:00Z", "snapshot": newSnapshot(revision)})

	assert.Equal(t, "WRN-2032-00001", actual.Number)
	assert.Equal(t, "2032-01-15", actual.DueOn.String())
}

func TestDeadlineCountsCalendarDaysAcrossDaylightSaving(t *testing.T) {
	f := newFixture(t)
	revision := f.updateSettings(func(settings *openapi.Settings) { settings.TimeZone = "Europe/Paris" })

	actual := f.issueWarning(fields{"issuedAt": "2031-03-20T23:30:00+01:00", "snapshot": newSnapshot(revision)})

	assert.Equal(t, "2031-04-04", actual.DueOn.String())
}

func TestClockSkewOverFiveMinutesIsFlagged(t *testing.T) {
	f := newFixture(t)
	expectedFlags := map[time.Duration][]openapi.DocumentFlag{
		4 * time.Minute: {},
		7 * time.Minute: {openapi.DocumentFlagClockSkew},
		-3 * day:        {openapi.DocumentFlagClockSkew},
	}

	for skew, expected := range expectedFlags {
		client := f.Control.WithHeader("X-Sent-At", f.App.Now().Add(skew).Format(time.RFC3339))
		actual := issue(client, "/summonses", f.newSummons())

		assert.Equal(t, expected, actual.Flags, skew)
		assert.InDelta(t, skew.Seconds(), *actual.ClockSkewSeconds, 30)
	}
}

func TestIssueDateInTheFutureIsFlagged(t *testing.T) {
	f := newFixture(t)

	actual := f.issueWarning(fields{"issuedAt": startTime.Add(2 * day)})

	assert.Equal(t, []openapi.DocumentFlag{openapi.DocumentFlagClockSkew}, actual.Flags)
}

func TestReasonsAreCheckedAgainstTheSnapshotRevision(t *testing.T) {
	f := newFixture(t)
	revision := f.updateSettings(func(settings *openapi.Settings) { settings.Reasons = settings.Reasons[:1] })
	removedReason := fields{"reasons": []string{"setback"}}

	f.Control.Post("/summonses", f.newSummons(removedReason)).RequireStatus(http.StatusCreated)
	actual := f.Control.Post("/summonses", f.newSummons(removedReason, fields{"snapshot": newSnapshot(revision)})).GetFieldCodes()

	assert.Equal(t, map[string]string{"reasons.0": "not_found"}, actual)
}

func TestInvalidDocumentNamesItsFieldAndTakesNoNumber(t *testing.T) {
	f := newFixture(t)
	warning, report := f.issueWarning(), issue(f.Sworn, "/reports", f.newReport())
	foreign := f.forProperty(f.AddProperty().ID).issueWarning()
	photo, id := newPhoto(1), uuid.New()
	testCases := []struct {
		path, expectedField string
		body                fields
	}{
		{"/summonses", "deadlineDays", f.newSummons(fields{"deadlineDays": 91})},
		{"/summonses", "reasons", f.newSummons(fields{"reasons": []string{}})},
		{"/summonses", "recipientName", f.newSummons(fields{"recipientName": " "})},
		{"/summonses", "propertyId", f.newSummons(fields{"propertyId": uuid.New()})},
		{"/summonses", "snapshot.settingsRevision", f.newSummons(fields{"snapshot": newSnapshot(9)})},
		{"/summonses", "dueOn", f.newSummons(fields{"dueOn": "2031-06-01"})},
		{"/summonses", "photos.1.id", f.newSummons(listPhotos(photo, photo))},
		{"/summonses", "correctedDocumentId", f.newSummons(fields{"correctedDocumentId": uuid.New()})},
		{"/summonses", "correctedDocumentId", f.newSummons(fields{"correctedDocumentId": report.ID})},
		{"/summonses", "correctedDocumentId", f.newSummons(fields{"id": id, "correctedDocumentId": id})},
		{"/summonses", "escalatedSummonsId", f.newSummons(fields{"escalatedSummonsId": foreign.ID})},
		{"/reports", "summonsIds.1", f.newReport(fields{"summonsIds": []uuid.UUID{warning.ID, foreign.ID}})},
		{"/reports", "signatureUrl", f.newReport(fields{"signatureUrl": "data:image/png;base64,AAAA"})},
		{"/reports", "signatureRequestId", f.newReport(fields{"signatureRequestId": uuid.New()})},
		{"/liftings", "liftedSummonsId", f.newLifting(warning.ID)},
	}

	for _, testCase := range testCases {
		assert.Contains(t, f.Sworn.Post(testCase.path, testCase.body).GetFieldCodes(), testCase.expectedField)
	}

	assert.Equal(t, "WRN-2031-00003", f.issueWarning().Number)
}

func TestTimeOutsideTheDatabaseRangeTakesNoNumber(t *testing.T) {
	f := newFixture(t)

	for _, issuedAt := range []string{"0000-01-01T00:00:00Z", "2031-03-10T10:00:00+23:00", "9999-12-31T00:00:00Z"} {
		f.Control.Post("/summonses", f.newSummons(fields{"issuedAt": issuedAt})).RequireStatus(http.StatusUnprocessableEntity)
	}

	assert.Equal(t, "WRN-2031-00001", f.issueWarning().Number)
}

package recordstest

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"aplomb/server/internal/api/apitest"
	"aplomb/server/internal/openapi"
)

func TestSummonsBecomesOverdueAtMidnightInTheOrganisationTimeZone(t *testing.T) {
	f := newFixture(t)
	f.updateSettings(func(settings *openapi.Settings) { settings.TimeZone = "Europe/Paris" })
	warning := f.issueWarning()

	f.Clock.Set(time.Date(2031, time.March, 25, 22, 50, 0, 0, time.UTC))
	assert.Equal(t, openapi.FollowUpStatusOpen, f.getStatus(warning.ID))
	f.Clock.Set(time.Date(2031, time.March, 25, 23, 0, 0, 0, time.UTC))
	assert.Equal(t, openapi.FollowUpStatusOverdue, f.getStatus(warning.ID))
}

func TestExtensionMovesTheDeadlineButNotThePrintedOne(t *testing.T) {
	f := newFixture(t)
	warning := f.issueWarning()
	f.Clock.Advance(16 * day)

	f.recordFollowUp(warning.ID, "extended", fields{"dueOn": "2031-04-30"})

	actual := f.getDocument(warning.ID)
	assert.Equal(t, openapi.FollowUpStatusOpen, *actual.FollowUpStatus)
	assert.Equal(t, "2031-04-30", actual.CurrentDueOn.String())
	assert.Equal(t, "2031-03-25", actual.DueOn.String())
}

func TestOutcomeSetsTheStatus(t *testing.T) {
	f := newFixture(t)

	for _, outcome := range []string{"complied", "referred", "withdrawn"} {
		warning := f.issueWarning()

		f.recordFollowUp(warning.ID, outcome)

		assert.Equal(t, outcome, string(f.getStatus(warning.ID)))
	}
}

func TestEscalationAndLiftingChangeOnlyTheStatusOfTheOriginals(t *testing.T) {
	f := newFixture(t)
	warning := f.issueWarning()
	f.Clock.Advance(16 * day)

	stoppage := f.issueStoppage(fields{"escalatedSummonsId": warning.ID})
	issue(f.Sworn, "/liftings", f.newLifting(stoppage.ID))

	warning.FollowUpStatus, warning.Revision = new(openapi.FollowUpStatusEscalated), 2
	stoppage.FollowUpStatus, stoppage.Revision = new(openapi.FollowUpStatusLifted), 2
	assert.Equal(t, warning, f.getDocument(warning.ID))
	assert.Equal(t, stoppage, f.getDocument(stoppage.ID))
}

func TestOriginalNamesItsCorrection(t *testing.T) {
	f := newFixture(t)
	original := issue(f.Sworn, "/reports", f.newReport())

	correction := issue(f.Sworn, "/reports", f.newReport(fields{"correctedDocumentId": original.ID}))

	assert.Equal(t, correction.ID, *f.getDocument(original.ID).CorrectedByID)
}

func TestWorkStaysStoppedUntilEveryOrderHasEnded(t *testing.T) {
	f := newFixture(t)
	first, second := f.issueStoppage(), f.issueStoppage()

	issue(f.Sworn, "/liftings", f.newLifting(first.ID))
	assert.True(t, f.isWorkStopped())
	f.recordFollowUp(second.ID, "complied")
	assert.True(t, f.isWorkStopped())
	f.recordFollowUp(second.ID, "withdrawn")
	assert.False(t, f.isWorkStopped())
}

func TestCorrectedOrderIsReplacedByItsCorrection(t *testing.T) {
	f := newFixture(t)

	correction := f.issueStoppage(fields{"correctedDocumentId": f.issueStoppage().ID})
	assert.True(t, f.isWorkStopped())
	issue(f.Sworn, "/liftings", f.newLifting(correction.ID))
	assert.False(t, f.isWorkStopped())
}

func TestWhatChangedWhileOfflineIsFlaggedAndNotRefused(t *testing.T) {
	f := newFixture(t)
	corrected, complied, lifted, withdrawn := f.issueWarning(), f.issueWarning(), f.issueStoppage(), f.issueStoppage()
	f.issueWarning(fields{"correctedDocumentId": corrected.ID})
	f.recordFollowUp(complied.ID, "complied")
	issue(f.Sworn, "/liftings", f.newLifting(lifted.ID))
	f.recordFollowUp(withdrawn.ID, "withdrawn")
	site := f.reportSite()
	site.mergeInto(f)

	actual := [][]openapi.DocumentFlag{
		f.issueWarning(fields{"correctedDocumentId": corrected.ID}).Flags,
		f.issueWarning(fields{"escalatedSummonsId": complied.ID}).Flags,
		issue(f.Sworn, "/liftings", f.newLifting(lifted.ID)).Flags,
		issue(f.Sworn, "/liftings", f.newLifting(withdrawn.ID)).Flags,
		site.issueWarning().Flags,
	}

	assert.Equal(t, [][]openapi.DocumentFlag{{"alreadyCorrected"}, {"alreadyClosed"}, {"alreadyLifted"}, {"alreadyClosed"}, {"propertyMerged"}}, actual)
}

func TestCorrectionThatRepeatsALinkIsNotFlagged(t *testing.T) {
	f := newFixture(t)
	escalation := fields{"escalatedSummonsId": f.issueWarning().ID}
	stoppage := f.issueStoppage(escalation, fields{"correctedDocumentId": f.issueStoppage(escalation).ID})
	lifting := issue(f.Sworn, "/liftings", f.newLifting(stoppage.ID))

	correction := issue(f.Sworn, "/liftings", f.newLifting(stoppage.ID, fields{"correctedDocumentId": lifting.ID}))

	assert.Empty(t, stoppage.Flags)
	assert.Empty(t, correction.Flags)
}

func TestPrintingMarksASummonsPrintedAndIsAudited(t *testing.T) {
	f := newFixture(t)
	warning := f.issueWarning()

	f.recordEvent("/document-events", fields{"documentId": warning.ID, "type": "pdfShared"})
	assert.Equal(t, openapi.DocumentStateIssued, f.getDocument(warning.ID).State)
	f.recordEvent("/document-events", fields{"documentId": warning.ID, "type": "printed"})
	assert.Equal(t, openapi.DocumentStatePrinted, f.getDocument(warning.ID).State)
	assert.Len(t, f.listAuditEntries("printed"), 1)
}

func TestIdenticalEventsAtOnceAreStoredOnce(t *testing.T) {
	f := newFixture(t)
	body := f.newEvent(fields{"note": "Roof frame in place."})

	events := runConcurrently(10, func(int) openapi.CaseEvent {
		return apitest.Decode[openapi.CaseEvent](f.Control.Post("/visits", body), http.StatusCreated)
	})

	assert.Equal(t, events[:1], f.getHistory().Events)
}

func TestEventIDWithOtherContentConflicts(t *testing.T) {
	f := newFixture(t)
	body := f.newEvent()
	f.Control.Post("/visits", body).RequireStatus(http.StatusCreated)

	f.Control.Post("/visits", body.with(fields{"note": "Other"})).RequireProblem(http.StatusConflict, "id_conflict")
}

func TestInvalidEventNamesItsFields(t *testing.T) {
	f := newFixture(t)
	warning, report := f.issueWarning(), issue(f.Sworn, "/reports", f.newReport())
	foreign := f.forProperty(f.AddProperty().ID).issueWarning()
	type codes = map[string]string
	testCases := []struct {
		path     string
		body     fields
		expected codes
	}{
		{"/delivery-attempts", fields{"method": "handedOver"}, codes{"recipientName": "required", "signatureUrl": "required"}},
		{"/delivery-attempts", fields{"method": "postedOnSite"}, codes{"photos": "required"}},
		{"/delivery-attempts", fields{"method": "mailed", "trackingNumber": " "}, codes{"trackingNumber": "required"}},
		{"/delivery-attempts", fields{"method": "refused", "documentId": foreign.ID}, codes{"documentId": "invalid"}},
		{"/follow-ups", fields{"type": "extended"}, codes{"note": "required", "dueOn": "required"}},
		{"/follow-ups", fields{"type": "extended", "note": "Reason", "dueOn": "2031-03-25"}, codes{"dueOn": "out_of_range"}},
		{"/follow-ups", fields{"type": "withdrawn"}, codes{"note": "required"}},
		{"/follow-ups", fields{"type": "complied", "documentId": report.ID}, codes{"documentId": "invalid"}},
		{"/document-events", fields{"type": "printed", "documentId": uuid.New()}, codes{"documentId": "not_found"}},
		{"/photo-losses", fields{"documentId": report.ID, "photoId": uuid.New()}, codes{"photoId": "invalid"}},
		{"/signature-returns", fields{"signatureRequestId": f.requestSignature()}, codes{"note": "required"}},
		{"/visits", fields{"propertyId": uuid.New()}, codes{"propertyId": "not_found"}},
	}

	for _, testCase := range testCases {
		actual := f.Sworn.Post(testCase.path, f.newEvent(fields{"documentId": warning.ID}, testCase.body)).GetFieldCodes()

		assert.Equal(t, testCase.expected, actual, testCase.body)
	}
}

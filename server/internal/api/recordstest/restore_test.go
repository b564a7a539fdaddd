package recordstest

import (
	"math/rand/v2"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"aplomb/server/internal/document"
	"aplomb/server/internal/documentpdf"
	"aplomb/server/internal/openapi"
)

// reserveRanges is the records' part of marking a database as restored. A record that a restore
// lost is one that the test has not sent yet.
func (f fixture) reserveRanges(rangeSize int) (ranges []document.ReservedRange) {
	require.NoError(f.t, f.DB.Transaction(func(tx *gorm.DB) (err error) {
		ranges, err = document.ReserveRanges(tx, f.App.Now(), rangeSize)
		return err
	}))
	return ranges
}

func TestNewDocumentIsNumberedPastTheReservedRange(t *testing.T) {
	f := newFixture(t)
	f.issueWarning()

	f.reserveRanges(100)

	assert.Equal(t, "WRN-2031-00102", f.issueWarning().Number)
	assert.Equal(t, "WSO-2031-00101", f.issueStoppage().Number)
}

func TestLostDocumentReclaimsItsNumber(t *testing.T) {
	f := newFixture(t)
	f.reserveRanges(100)

	actual := issue(f.Control, "/summonses?reclaimNumber=WRN-2031-00007", f.newSummons())

	assert.Equal(t, "WRN-2031-00007", actual.Number)
	assert.Empty(t, actual.Flags)
	assert.Equal(t, "WRN-2031-00101", f.issueWarning().Number)
}

func TestDocumentThatSurvivedTheRestoreIsAReplay(t *testing.T) {
	f := newFixture(t)
	body := f.newSummons()
	expected := issue(f.Control, "/summonses", body)
	f.reserveRanges(100)

	assert.Equal(t, expected, issue(f.Control, "/summonses?reclaimNumber="+expected.Number, body))
}

func TestUnavailableNumberIsReplacedAndFlagged(t *testing.T) {
	f := newFixture(t)
	f.issueWarning()
	f.reserveRanges(10)
	issue(f.Control, "/summonses?reclaimNumber=WRN-2031-00002", f.newSummons())

	for index, number := range []string{"WRN-2031-00001", "WRN-2031-00002", "WRN-2031-00500", "WSO-2031-00003", "WRN-2031-3", "WRN-2031-00000", "x"} {
		actual := issue(f.Control, "/summonses?reclaimNumber="+number, f.newSummons())

		assert.Equal(t, document.Number{Prefix: "WRN", Year: 2031, Sequence: 12 + index}.String(), actual.Number, number)
		assert.Equal(t, []openapi.DocumentFlag{openapi.DocumentFlagNumberReplaced}, actual.Flags, number)
	}
}

func TestRestoreInJanuaryReservesThePreviousYearToo(t *testing.T) {
	f := newFixture(t)
	f.issueWarning()
	f.Clock.Set(time.Date(2032, time.January, 2, 10, 0, 0, 0, time.UTC))
	f.reserveRanges(10)

	actual := issue(f.Control, "/summonses?reclaimNumber=WRN-2031-00002", f.newSummons())

	assert.Equal(t, "WRN-2031-00002", actual.Number)
	assert.Equal(t, "WRN-2032-00011", f.issueWarning().Number)
}

func TestRecordsSentBeforeTheirLostDocumentApplyWhenItArrives(t *testing.T) {
	f := newFixture(t)
	f.reserveRanges(10)
	id, photo := uuid.New(), newPhoto(1)
	f.recordEvent("/document-events", fields{"documentId": id, "type": "printed"})
	f.recordFollowUp(id, "extended", fields{"dueOn": "2031-05-01"})
	f.addPhoto(photo, newOwner("summons", id))
	lifting := issue(f.Sworn, "/liftings?reclaimNumber=LFT-2031-00001", f.newLifting(id))

	actual := issue(f.Sworn, "/summonses?reclaimNumber=WSO-2031-00001", f.newSummons(fields{"id": id, "type": "stoppage"}, listPhotos(photo)))

	assert.Equal(t, []openapi.DocumentFlag{openapi.DocumentFlagReferenceMissing}, lifting.Flags)
	assert.Equal(t, openapi.DocumentStatePrinted, actual.State)
	assert.Equal(t, openapi.FollowUpStatusLifted, *actual.FollowUpStatus)
	assert.Equal(t, "2031-05-01", actual.CurrentDueOn.String())
	assert.True(t, actual.PhotosComplete)
	assert.False(t, f.isWorkStopped())
	f.verifyIntegrity()
}

func TestStateAfterARestoreDoesNotDependOnTheOrderOfArrival(t *testing.T) {
	f := newFixture(t)
	f.reserveRanges(10)
	random := rand.New(rand.NewPCG(1, 1))

	for range 8 {
		site, id, photo := f.forProperty(f.AddProperty().ID), uuid.New(), newPhoto(1)
		sends := []func(){
			func() { site.issueStoppage(fields{"id": id}, listPhotos(photo)) },
			func() { site.addPhoto(photo, newOwner("summons", id)) },
			func() { site.recordFollowUp(id, "referred") },
			func() { site.recordFollowUp(id, "extended", fields{"dueOn": "2031-05-01"}) },
			func() { site.recordFollowUp(id, "extended", fields{"dueOn": "2031-04-01"}) },
			func() { issue(f.Sworn, "/liftings", site.newLifting(id)) },
		}

		for _, index := range random.Perm(len(sends)) {
			sends[index]()
		}

		stoppage := f.getDocument(id)
		actual := []any{*stoppage.FollowUpStatus, stoppage.CurrentDueOn.String(), stoppage.PhotosComplete, site.isWorkStopped()}
		assert.Equal(t, []any{openapi.FollowUpStatusLifted, "2031-05-01", true, false}, actual)
	}
}

func TestDocumentOnALostSettingsRevisionIsFlaggedAndRendered(t *testing.T) {
	f := newFixture(t)
	f.reserveRanges(10)

	actual := f.issueWarning(fields{"snapshot": newSnapshot(5), "reasons": []string{"added_later"}})

	assert.Equal(t, []openapi.DocumentFlag{openapi.DocumentFlagReferenceMissing}, actual.Flags)
	assert.Contains(t, extractText(t, f.getPDF(actual.ID)), "added_later")
}

func TestReclaimedDocumentKeepsThePDFStoredBeforeTheRestore(t *testing.T) {
	f := newFixture(t)
	id, expected := uuid.New(), []byte("%PDF-1.7 rendered before the restore")
	f.replaceObject(documentpdf.GetObjectKey(id, "WRN-2031-00001"), expected)
	f.reserveRanges(10)

	issue(f.Control, "/summonses?reclaimNumber=WRN-2031-00001", f.newSummons(fields{"id": id}))

	assert.Equal(t, expected, f.getPDF(id))
}

func TestMissingReferenceIsRefusedAgainAfterTheRecoveryPeriod(t *testing.T) {
	f := newFixture(t)
	f.reserveRanges(10)
	f.Clock.Advance(91 * day)

	f.Control.Post("/document-events", f.newEvent(fields{"documentId": uuid.New(), "type": "printed"})).RequireStatus(http.StatusUnprocessableEntity)
}

package recordstest

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"aplomb/server/internal/api/apitest"
	"aplomb/server/internal/openapi"
)

func (f fixture) requestSignature(overrides ...fields) uuid.UUID {
	return apitest.Decode[openapi.SignatureRequest](f.Control.Post("/signature-requests", f.newSignatureRequest(overrides...)), http.StatusCreated).ID
}

func (f fixture) downloadSignatureRequest() openapi.SignatureRequest {
	changes, _ := f.Compliance.DownloadChanges("")
	return *filterChanges(changes, func(change openapi.Change) *openapi.SignatureRequest { return change.SignatureRequest })[0]
}

func TestSignedReportNamesBothOfficers(t *testing.T) {
	f := newFixture(t)

	actual := issue(f.Sworn, "/reports", f.newReport(fields{"signatureRequestId": f.requestSignature()}))

	assert.Equal(t, f.Sworn.Officer.ID, actual.Officer.ID)
	assert.Equal(t, f.Control.Officer.ID, actual.PreparedBy.ID)
}

func TestSigningMarksTheRequestSigned(t *testing.T) {
	f := newFixture(t)
	requestID := f.requestSignature()
	assert.Equal(t, openapi.SignatureRequestStatusPending, f.downloadSignatureRequest().Status)

	report := issue(f.Sworn, "/reports", f.newReport(fields{"signatureRequestId": requestID}))

	actual := f.downloadSignatureRequest()
	assert.Equal(t, openapi.SignatureRequestStatusSigned, actual.Status)
	assert.Equal(t, report.ID, *actual.DocumentID)
}

func TestReturnedRequestCarriesTheComment(t *testing.T) {
	f := newFixture(t)

	f.recordEvent("/signature-returns", fields{"signatureRequestId": f.requestSignature(), "note": "Add the height."})

	actual := f.downloadSignatureRequest()
	assert.Equal(t, openapi.SignatureRequestStatusReturned, actual.Status)
	assert.Equal(t, "Add the height.", *actual.ReturnComment)
	assert.Equal(t, f.Sworn.Officer.ID, actual.ReturnedBy.ID)
}

func TestTwoOfficersSigningAtOnceIssueOneReport(t *testing.T) {
	f := newFixture(t)
	signature := fields{"signatureRequestId": f.requestSignature()}
	clients := []*apitest.Client{f.Sworn, f.AddOfficer(openapi.RoleSworn)}

	actual := runConcurrently(2, func(index int) int { return clients[index].Post("/reports", f.newReport(signature)).Status })

	assert.ElementsMatch(t, []int{http.StatusCreated, http.StatusConflict}, actual)
	assert.Equal(t, "signature_request_signed", f.listRefusals()[0].Code)
}

func TestSigningARequestReturnedMeanwhileIsFlagged(t *testing.T) {
	f := newFixture(t)
	signature := fields{"signatureRequestId": f.requestSignature()}
	f.recordEvent("/signature-returns", signature, fields{"note": "Add the height."})

	actual := issue(f.Sworn, "/reports", f.newReport(signature))

	assert.Equal(t, []openapi.DocumentFlag{openapi.DocumentFlagAlreadyClosed}, actual.Flags)
}

func TestSignerCannotAlterWhatTheAuthorWrote(t *testing.T) {
	f := newFixture(t)
	signature := fields{"signatureRequestId": f.requestSignature()}
	changes := fields{"findings": "Other", "attendees": "Other", "occurredAt": startTime.Add(day), "summonsIds": []uuid.UUID{f.issueWarning().ID}}

	for field, value := range changes.with(listPhotos(newPhoto(1))) {
		actual := f.Sworn.Post("/reports", f.newReport(signature, fields{field: value})).GetFieldCodes()

		assert.Equal(t, map[string]string{field: "invalid"}, actual)
	}
}

func TestPhotoOfARequestCompletesTheReportSignedBeforeItsUpload(t *testing.T) {
	f := newFixture(t)
	photo := newPhoto(1)
	requestID := f.requestSignature(listPhotos(photo))
	report := issue(f.Sworn, "/reports", f.newReport(listPhotos(photo), fields{"signatureRequestId": requestID}))

	f.addPhoto(photo, newOwner("report", requestID))

	assert.False(t, report.PhotosComplete)
	assert.True(t, f.getDocument(report.ID).PhotosComplete)
}

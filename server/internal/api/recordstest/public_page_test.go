package recordstest

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"aplomb/server/internal/openapi"
)

func (f fixture) getVerificationPage(id uuid.UUID, expectedStatus int) string {
	return string(f.Anonymous.Get("/verify/" + id.String()).RequireStatus(expectedStatus).Body)
}

func TestVerificationShowsTheTypeNumberDateAndStatus(t *testing.T) {
	f := newFixture(t)

	actual := f.getVerificationPage(f.issueStoppage().ID, http.StatusOK)

	for _, expected := range []string{"Planning control", "Work Stoppage Order", "WSO-2031-00001", "PROV-7K3M-9QX2", "10 March 2031", "In force"} {
		assert.Contains(t, actual, expected)
	}
}

func TestVerificationShowsNoNameAddressOrReason(t *testing.T) {
	f := newFixture(t)

	actual := f.getVerificationPage(f.issueWarning().ID, http.StatusOK)

	for _, private := range []string{"Kouassi", "Acacia", "permit", f.Control.Officer.FullName} {
		assert.NotContains(t, actual, private)
	}
}

func TestVerificationShowsThatAnOrderWasLifted(t *testing.T) {
	f := newFixture(t)
	stoppage := f.issueStoppage()
	issue(f.Sworn, "/liftings", f.newLifting(stoppage.ID))

	actual := f.getVerificationPage(stoppage.ID, http.StatusOK)

	assert.Contains(t, actual, "This document no longer applies")
	assert.Contains(t, actual, "Lifted")
}

func TestVerificationNamesTheCorrection(t *testing.T) {
	f := newFixture(t)
	original := f.issueWarning()
	correction := f.issueWarning(fields{"correctedDocumentId": original.ID})

	assert.Contains(t, f.getVerificationPage(original.ID, http.StatusOK), correction.Number)
}

func TestVerificationOfAnUnsyncedDocumentSaysNotReceived(t *testing.T) {
	f := newFixture(t)

	assert.Contains(t, f.getVerificationPage(uuid.New(), http.StatusNotFound), "Not received yet")
}

func TestVerificationOfARefusedDocumentSaysSo(t *testing.T) {
	f := newFixture(t)
	id := uuid.New()
	f.Control.Post("/summonses", f.newSummons(fields{"id": id, "type": "stoppage"}))

	assert.Contains(t, f.getVerificationPage(id, http.StatusOK), "This document was refused")
}

func TestPageLanguageIsTheQueryThenTheBrowserThenTheOrganisation(t *testing.T) {
	f := newFixture(t)
	f.updateSettings(func(settings *openapi.Settings) { settings.DocumentLanguage = openapi.LanguageFr })
	testCases := []struct{ query, acceptLanguage, expected string }{
		{"", "", "fr"}, {"", "de-DE", "fr"}, {"", "de, en-GB;q=0.8", "en"}, {"?lang=fr", "en", "fr"}, {"?lang=%3C", "en", "en"},
	}

	for _, testCase := range testCases {
		actual := f.Anonymous.WithHeader("Accept-Language", testCase.acceptLanguage).Get("/verify/x" + testCase.query)

		assert.Contains(t, string(actual.Body), `<html lang="`+testCase.expected+`">`, testCase)
	}
}

func TestOrganisationNameStaysText(t *testing.T) {
	f := newFixture(t)
	f.updateSettings(func(settings *openapi.Settings) { settings.Name = "<b>Town & Country</b>" })

	assert.Contains(t, f.getVerificationPage(uuid.New(), http.StatusNotFound), "&lt;b&gt;Town &amp; Country&lt;/b&gt;")
}

func TestPublicResponsesAskNotToBeIndexed(t *testing.T) {
	f := newFixture(t)
	warning := f.issueWarning()

	for _, url := range []string{"/verify/" + warning.ID.String(), f.createShare(warning.ID).URL, "/shared/x"} {
		assert.Equal(t, "noindex, nofollow", f.openLink(url).Header.Get("X-Robots-Tag"), url)
	}
}

func TestPublicPagesAreRateLimitedButTheAPIIsNot(t *testing.T) {
	f := newFixture(t)
	for range 60 {
		f.Anonymous.Get("/verify/x").RequireStatus(http.StatusNotFound)
	}

	actual := f.Anonymous.Get("/shared/x").RequireStatus(http.StatusTooManyRequests)

	assert.Equal(t, "60", actual.Header.Get("Retry-After"))
	f.Control.Get("/documents").RequireStatus(http.StatusOK)
}

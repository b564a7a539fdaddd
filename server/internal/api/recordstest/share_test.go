package recordstest

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"aplomb/server/internal/api/apitest"
	"aplomb/server/internal/openapi"
)

func (f fixture) createShare(documentID uuid.UUID) openapi.Share {
	return apitest.Decode[openapi.Share](f.Control.Post("/documents/"+documentID.String()+"/share", fields{"id": uuid.New()}), http.StatusCreated)
}

func (f fixture) openLink(url string) apitest.Response {
	return f.Anonymous.Get(strings.TrimPrefix(url, f.URL))
}

func (f fixture) revokeShare(id uuid.UUID) openapi.Share {
	return apitest.Decode[openapi.Share](f.Control.Post("/shares/"+id.String()+"/revocation", nil), http.StatusOK)
}

func TestLinkServesThePDFWithoutSigningIn(t *testing.T) {
	f := newFixture(t)
	warning := f.issueWarning()

	actual := f.openLink(f.createShare(warning.ID).URL).RequireStatus(http.StatusOK)

	assert.Equal(t, f.getPDF(warning.ID), actual.Body)
	assert.Equal(t, `inline; filename="WRN-2031-00001.pdf"`, actual.Header.Get("Content-Disposition"))
}

func TestLinkOpensOnDay30AndNotOnDay31(t *testing.T) {
	f := newFixture(t)
	link := f.createShare(f.issueWarning().ID)

	f.Clock.Set(link.CreatedAt.Add(30*day - time.Minute))
	f.openLink(link.URL).RequireStatus(http.StatusOK)
	f.Clock.Set(link.CreatedAt.Add(30*day + time.Second))
	actual := f.openLink(link.URL).RequireStatus(http.StatusGone)

	assert.Contains(t, string(actual.Body), "This link has expired")
}

func TestRevokedLinkDoesNotOpen(t *testing.T) {
	f := newFixture(t)
	link := f.createShare(f.issueWarning().ID)
	f.revokeShare(link.ID)

	actual := f.openLink(link.URL).RequireStatus(http.StatusGone)

	assert.Contains(t, string(actual.Body), "This link has been revoked")
}

func TestSecondRevocationChangesNothing(t *testing.T) {
	f := newFixture(t)
	link := f.createShare(f.issueWarning().ID)
	expected := f.revokeShare(link.ID)

	assert.Equal(t, expected, f.revokeShare(link.ID))
	assert.Len(t, f.listAuditEntries("revoked"), 1)
}

func TestIncompleteLinkIsUnknown(t *testing.T) {
	f := newFixture(t)
	link := f.createShare(f.issueWarning().ID)

	for _, url := range []string{link.URL[:len(link.URL)-4], link.URL + "A", "/shared/x", "/shared/" + link.ID.String()} {
		actual := f.openLink(url).RequireStatus(http.StatusNotFound)

		assert.Contains(t, string(actual.Body), "We can’t find this link")
	}
}

func TestReplayedShareReturnsTheSameLink(t *testing.T) {
	f := newFixture(t)
	path := "/documents/" + f.issueWarning().ID.String() + "/share"
	body := fields{"id": uuid.New()}
	expected := apitest.Decode[openapi.Share](f.Control.Post(path, body), http.StatusCreated)

	actual := apitest.Decode[openapi.Share](f.Control.Post(path, body), http.StatusCreated)

	assert.Equal(t, expected, actual)
	assert.Equal(t, []openapi.Share{expected}, apitest.Decode[openapi.ShareList](f.Control.Get(path), http.StatusOK).Items)
}

func TestEachOpeningIsAudited(t *testing.T) {
	f := newFixture(t)
	link := f.createShare(f.issueWarning().ID)

	f.openLink(link.URL)
	f.openLink(link.URL)

	assert.Len(t, f.listAuditEntries("opened"), 2)
}

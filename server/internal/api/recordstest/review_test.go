package recordstest

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"aplomb/server/internal/api/apitest"
	"aplomb/server/internal/openapi"
)

func (f fixture) review(id uuid.UUID, outcome string) apitest.Response {
	return f.Supervisor.Post("/compliance/"+id.String()+"/review", fields{"outcome": outcome, "comment": "Complete and clear."})
}

func TestReviewMovesASubmittedReportToReviewed(t *testing.T) {
	f := newFixture(t)
	submitted := issue(f.Compliance, "/compliance", f.newCompliance())

	actual := apitest.Decode[openapi.Document](f.review(submitted.ID, "accepted"), http.StatusOK)

	assert.Equal(t, openapi.DocumentStateSubmitted, submitted.State)
	assert.Equal(t, openapi.DocumentStateReviewed, actual.State)
	assert.Equal(t, f.Supervisor.Officer.ID, actual.Review.Officer.ID)
	assert.Greater(t, actual.Revision, submitted.Revision)
}

func TestRepeatedReviewChangesNothing(t *testing.T) {
	f := newFixture(t)
	id := issue(f.Compliance, "/compliance", f.newCompliance()).ID
	expected := f.review(id, "accepted").Body

	assert.Equal(t, expected, f.review(id, "accepted").RequireStatus(http.StatusOK).Body)
}

func TestDifferentSecondReviewConflicts(t *testing.T) {
	f := newFixture(t)
	id := issue(f.Compliance, "/compliance", f.newCompliance()).ID
	f.review(id, "accepted")

	f.review(id, "correctionRequested").RequireProblem(http.StatusConflict, "already_reviewed")
}

func TestSummonsCannotBeReviewed(t *testing.T) {
	f := newFixture(t)

	f.review(f.issueWarning().ID, "accepted").RequireProblem(http.StatusNotFound, "not_found")
}

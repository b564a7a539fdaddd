package recordstest

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"aplomb/server/internal/api/apitest"
	"aplomb/server/internal/openapi"
)

func (f fixture) listRefusals() []openapi.Refusal {
	return apitest.Decode[openapi.RefusalList](f.Supervisor.Get("/refusals"), http.StatusOK).Items
}

func TestRefusalIsAuditedOnce(t *testing.T) {
	f := newFixture(t)
	body := f.newSummons(fields{"type": "stoppage"})

	runConcurrently(5, func(int) apitest.Response {
		return f.Control.Post("/summonses", body).RequireStatus(http.StatusForbidden)
	})

	assert.Len(t, f.listAuditEntries("refused"), 1)
}

func TestRefusalShowsTheSupervisorWhatWasSent(t *testing.T) {
	f := newFixture(t)
	f.Control.Post("/summonses", f.newSummons(fields{"type": "stoppage"}))

	actual := f.listRefusals()[0]

	assert.Equal(t, "role_forbidden", actual.Code)
	assert.Equal(t, f.Control.Officer.ID, actual.Officer.ID)
	assert.Equal(t, openapi.DocumentTypeStoppage, *actual.Type)
	assert.Equal(t, "PROV-7K3M-9QX2", *actual.ProvisionalNumber)
	assert.Equal(t, "18 Acacia Avenue", *actual.Address)
	assert.Equal(t, "Jean Kouassi", actual.Content["recipientName"])
}

func TestBodyThatFailsItsSchemaIsKeptAsSent(t *testing.T) {
	f := newFixture(t)

	f.Sworn.Post("/reports", f.newReport(fields{"findings": "a\x00b", "snapshot": 7})).RequireStatus(http.StatusUnprocessableEntity)

	actual := f.listRefusals()[0]
	assert.Equal(t, openapi.DocumentTypeReport, *actual.Type)
	assert.Equal(t, "a\x00b", actual.Content["findings"])
}

func TestRefusalOnAnUnknownPropertyJoinsTheOrganisationChain(t *testing.T) {
	f := newFixture(t)

	f.Control.Post("/summonses", f.newSummons(fields{"propertyId": uuid.New()})).RequireStatus(http.StatusUnprocessableEntity)

	assert.Equal(t, uuid.Nil, f.listAuditEntries("refused")[0].ChainID)
}

func TestBodyWithoutAnIDRecordsNoRefusal(t *testing.T) {
	f := newFixture(t)

	for _, body := range []any{fields{}, fields{"id": 7}, []int{1}, "text"} {
		f.Control.Post("/summonses", body).RequireStatus(http.StatusUnprocessableEntity)
	}

	assert.Empty(t, f.listRefusals())
}

func TestSuccessfulRetryLeavesTheRefusalList(t *testing.T) {
	f := newFixture(t)
	body := f.newSummons(fields{"type": "stoppage"})
	f.Control.Post("/summonses", body).RequireStatus(http.StatusForbidden)
	require.NoError(t, f.DB.Model(&f.Control.Officer).Update("role", "sworn").Error)

	f.Control.Post("/summonses", body).RequireStatus(http.StatusCreated)

	assert.Empty(t, f.listRefusals())
}

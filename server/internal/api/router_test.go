package api_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"aplomb/server/internal/api/apitest"
)

func TestValidationListsEveryFieldAtFault(t *testing.T) {
	server := apitest.NewServer(t)
	server.AddProperty()
	server.RunJobs()
	server.Anonymous.Get("/readyz").RequireStatus(http.StatusOK)

	actual := server.Supervisor.Post("/properties", map[string]any{"id": "x", "address": " ", "progressPct": 101, "assignedOfficerIds": []string{"y"}}).GetFieldCodes()

	expected := map[string]string{"id": "invalid", "address": "required", "parcelRef": "required", "progressPct": "out_of_range", "assignedOfficerIds.0": "invalid"}
	assert.Equal(t, expected, actual)
}

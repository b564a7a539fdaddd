package property_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"aplomb/server/internal/api/apitest"
	"aplomb/server/internal/openapi"
)

func newPropertyInput() openapi.PropertyInput {
	return openapi.PropertyInput{ID: uuid.New(), ParcelRef: "AB-0412", Address: "18 Acacia Avenue", OwnerName: new("Jean Kouassi")}
}

func createProperty(server *apitest.Server, input openapi.PropertyInput) openapi.Property {
	return apitest.Decode[openapi.Property](server.Supervisor.Post("/properties", input), http.StatusCreated)
}

func updateAddress(server *apitest.Server, id uuid.UUID, revision int, address string) apitest.Response {
	return server.Supervisor.Put("/properties/"+id.String(), openapi.PropertyUpdate{Revision: revision, ParcelRef: "AB-0412", Address: address})
}

func TestCreatedPropertyHasEveryField(t *testing.T) {
	server := apitest.NewServer(t)
	input := openapi.PropertyInput{
		ID: uuid.New(), ParcelRef: " AB-0412 ", Address: "18 rue de l’Étoile", Lat: new(43.3), Lon: new(0.0), Zone: new("UB"),
		SurfaceM2: new(412.5), ProgressPct: new(0), OwnerName: new("ليلى"), OwnerPhone: new("+33 1"), DeveloperName: new("Horizon"),
		AssignedOfficerIds: []uuid.UUID{server.Control.Officer.ID, server.Sworn.Officer.ID},
	}
	created := createProperty(server, input)

	actual := server.Control.GetProperty(input.ID)

	expected := openapi.Property{
		ID: input.ID, ParcelRef: new("AB-0412"), Address: input.Address, Lat: input.Lat, Lon: input.Lon, Zone: input.Zone,
		SurfaceM2: input.SurfaceM2, ProgressPct: input.ProgressPct, OwnerName: input.OwnerName, OwnerPhone: input.OwnerPhone,
		DeveloperName: input.DeveloperName, AssignedOfficerIds: input.AssignedOfficerIds, Permits: []openapi.Permit{},
		Registration: openapi.RegistrationRegistered, Revision: 1, CreatedAt: created.CreatedAt,
	}
	assert.Equal(t, expected, actual)
}

func TestConcurrentReplaysCreateOneProperty(t *testing.T) {
	server := apitest.NewServer(t)
	input := newPropertyInput()

	var group sync.WaitGroup
	for range 20 {
		group.Go(func() { assert.Equal(t, http.StatusCreated, server.Supervisor.Post("/properties", input).Status) })
	}
	group.Wait()

	assert.Equal(t, []string{"property.created"}, server.ListAuditActions(input.ID))
}

func TestReplayAfterAnEditKeepsTheEdit(t *testing.T) {
	server := apitest.NewServer(t)
	input := newPropertyInput()
	createProperty(server, input)
	updateAddress(server, input.ID, 1, "20 Acacia Avenue").RequireStatus(http.StatusOK)

	actual := createProperty(server, input)

	assert.Equal(t, "20 Acacia Avenue", actual.Address)
}

func TestKnownIDWithOtherContentIsAConflict(t *testing.T) {
	server := apitest.NewServer(t)
	input := newPropertyInput()
	createProperty(server, input)
	input.Address = "Elsewhere"

	server.Supervisor.Post("/properties", input).RequireProblem(http.StatusConflict, "id_conflict")
}

func TestCreationNamesTheFieldAtFault(t *testing.T) {
	server := apitest.NewServer(t)
	existing := server.AddProperty()
	cases := []struct {
		edit     func(*openapi.PropertyInput)
		expected map[string]string
	}{
		{func(input *openapi.PropertyInput) { input.ParcelRef = *existing.ParcelRef }, map[string]string{"parcelRef": "duplicate"}},
		{func(input *openapi.PropertyInput) { input.ParcelRef = "\u00a0" }, map[string]string{"parcelRef": "required"}},
		{func(input *openapi.PropertyInput) { input.Lat = new(43.3) }, map[string]string{"lon": "required"}},
		{func(input *openapi.PropertyInput) { input.ID = uuid.Nil }, map[string]string{"id": "invalid"}},
		{func(input *openapi.PropertyInput) { input.AssignedOfficerIds = []uuid.UUID{uuid.New()} }, map[string]string{"assignedOfficerIds.0": "not_found"}},
	}

	for _, testCase := range cases {
		input := newPropertyInput()
		testCase.edit(&input)
		assert.Equal(t, testCase.expected, server.Supervisor.Post("/properties", input).GetFieldCodes())
	}
}

func TestUpdateClearsAbsentFieldsButKeepsAssignments(t *testing.T) {
	server := apitest.NewServer(t)
	input := newPropertyInput()
	input.AssignedOfficerIds = []uuid.UUID{server.Control.Officer.ID}
	createProperty(server, input)

	actual := apitest.Decode[openapi.Property](updateAddress(server, input.ID, 1, input.Address), http.StatusOK)

	assert.Nil(t, actual.OwnerName)
	assert.Equal(t, input.AssignedOfficerIds, actual.AssignedOfficerIds)
}

func TestUpdateKeepsTheOldValuesInTheEditHistory(t *testing.T) {
	server := apitest.NewServer(t)
	created := createProperty(server, newPropertyInput())

	updateAddress(server, created.ID, 1, "20 Acacia Avenue").RequireStatus(http.StatusOK)

	var actual []string
	require.NoError(t, server.DB.Table("edit_history").Pluck("old_values ->> 'address'", &actual).Error)
	assert.Equal(t, []string{"18 Acacia Avenue"}, actual)
}

func TestStaleUpdateIsAConflict(t *testing.T) {
	server := apitest.NewServer(t)
	created := createProperty(server, newPropertyInput())
	updateAddress(server, created.ID, 1, "First").RequireStatus(http.StatusOK)

	updateAddress(server, created.ID, 1, "Second").RequireProblem(http.StatusConflict, "stale_revision")
}

func TestRepeatedUpdateCreatesOneRevision(t *testing.T) {
	server := apitest.NewServer(t)
	created := createProperty(server, newPropertyInput())
	updateAddress(server, created.ID, 1, "First").RequireStatus(http.StatusOK)

	actual := apitest.Decode[openapi.Property](updateAddress(server, created.ID, 1, "First"), http.StatusOK)

	assert.Equal(t, 2, actual.Revision)
}

func TestUnknownPropertyIsNotFound(t *testing.T) {
	server := apitest.NewServer(t)

	server.Control.Get("/properties/"+uuid.NewString()).RequireProblem(http.StatusNotFound, "not_found")
	updateAddress(server, uuid.New(), 1, "Anywhere").RequireProblem(http.StatusNotFound, "not_found")
}

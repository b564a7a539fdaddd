package api_test

import (
	"io"
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"aplomb/server/internal/api/apitest"
	"aplomb/server/internal/openapi"
)

func TestValidationListsEveryFieldAtFault(t *testing.T) {
	server := apitest.NewServer(t)
	body := map[string]any{"id": "x", "address": " ", "zone": strings.Repeat("z", 301), "progressPct": 101, "lat": "north", "assignedOfficerIds": []string{"y"}}

	actual := server.Supervisor.Post("/properties", body).GetFieldCodes()

	expected := map[string]string{
		"id": "invalid", "address": "required", "parcelRef": "required", "zone": "too_long",
		"progressPct": "out_of_range", "lat": "invalid", "assignedOfficerIds.0": "invalid",
	}
	assert.Equal(t, expected, actual)
}

func TestValidationNamesANestedFieldByItsPath(t *testing.T) {
	server := apitest.NewServer(t)
	settings := apitest.Decode[openapi.Settings](server.Supervisor.Get("/settings"), http.StatusOK)
	settings.Reasons[1].Label = ""

	actual := server.Supervisor.Put("/settings", settings).GetFieldCodes()

	assert.Equal(t, map[string]string{"reasons.1.label": "required"}, actual)
}

func TestValidationRejectsNULInABody(t *testing.T) {
	server := apitest.NewServer(t)

	actual := server.Supervisor.Post("/properties", openapi.PropertyInput{ID: uuid.New(), ParcelRef: "AB-1", Address: "a\x00b"}).GetFieldCodes()

	assert.Equal(t, map[string]string{"address": "invalid"}, actual)
}

func TestValidationNamesTheParameterAtFault(t *testing.T) {
	server := apitest.NewServer(t)
	expectedByPath := map[string]map[string]string{
		"/properties?q=a%00b":      {"q": "invalid"},
		"/properties?q=%FF":        {"q": "invalid"},
		"/properties?limit=0":      {"limit": "out_of_range"},
		"/properties?limit=many":   {"limit": "invalid"},
		"/properties?assigned=you": {"assigned": "invalid"},
		"/properties?cursor=%21":   {"cursor": "invalid"},
		"/properties/18":           {"id": "invalid"},
		"/permits":                 {"propertyId": "required"},
	}

	for path, expected := range expectedByPath {
		assert.Equal(t, expected, server.Control.Get(path).GetFieldCodes(), path)
	}
}

func TestEmptyOrRepeatedParameterIsNotAServerError(t *testing.T) {
	server := apitest.NewServer(t)

	for _, path := range []string{"/properties?limit=", "/properties?limit=1&limit=0", "/properties?cursor=", "/changes?limit=", "/changes?cursor="} {
		assert.Contains(t, []int{http.StatusOK, http.StatusUnprocessableEntity}, server.Control.Get(path).Status, path)
	}
}

func TestBodyThatIsNotAJSONObjectIsA422(t *testing.T) {
	server := apitest.NewServer(t)

	for _, body := range []string{"", "{", "null", "[]", "<html>"} {
		response := server.Supervisor.Send(http.MethodPost, "/properties", "application/json", strings.NewReader(body))
		assert.Equal(t, http.StatusUnprocessableEntity, response.Status, body)
	}
}

func TestBodyOfAnotherMediaTypeIsA415(t *testing.T) {
	server := apitest.NewServer(t)

	response := server.Supervisor.Send(http.MethodPost, "/properties", "text/plain", strings.NewReader("{}"))

	response.RequireProblem(http.StatusUnsupportedMediaType, "unsupported_media_type")
}

func TestOversizedBodyIsRefusedWithTheLimit(t *testing.T) {
	server := apitest.NewServer(t)
	body := strings.Repeat(" ", 1<<20+1)
	readers := map[string]io.Reader{"Content-Length": strings.NewReader(body), "chunked": io.MultiReader(strings.NewReader(body))}

	for name, reader := range readers {
		actual := server.Supervisor.Send(http.MethodPost, "/properties", "application/json", reader).
			RequireProblem(http.StatusRequestEntityTooLarge, "body_too_large")
		assert.Contains(t, *actual.Detail, "1048576 bytes", name)
	}
}

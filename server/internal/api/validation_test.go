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

func newSiteBody(name string, value any) map[string]any {
	body := map[string]any{"id": uuid.New(), "address": "9 Quarry Close", "description": "Foundations", "lat": 43.3, "lon": 5.3, "occurredAt": "2031-03-10T10:00:00Z"}
	body[name] = value
	return body
}

func TestValidationNamesATimeThatCannotBeStored(t *testing.T) {
	server := apitest.NewServer(t)
	times := []string{
		"0000-01-01T00:00:00Z", "0001-01-01T00:00:00Z", "9999-12-31T23:59:59-12:00",
		"2031-02-30T10:00:00Z", "2016-12-31T23:59:60Z", "2031-03-10T10:00:00+23:59", "2031-03-10T10:00:00",
	}

	for _, occurredAt := range times {
		actual := server.Control.Post("/sites", newSiteBody("occurredAt", occurredAt)).GetFieldCodes()
		assert.Equal(t, map[string]string{"occurredAt": "invalid"}, actual, occurredAt)
	}
}

func TestValidationStatesTheRangeOfADate(t *testing.T) {
	server := apitest.NewServer(t)
	body := map[string]any{"id": uuid.New(), "propertyId": server.AddProperty().ID, "permitNo": "PC-1", "status": "pending", "issuedOn": "0026-03-18"}

	actual := server.Supervisor.Post("/permits", body).RequireProblem(http.StatusUnprocessableEntity, "invalid_fields")

	assert.Equal(t, "issuedOn: value must be a date as YYYY-MM-DD, from the year 1800 to 9999", *actual.Detail)
}

func TestValidationRejectsTheNilUUIDInABody(t *testing.T) {
	server := apitest.NewServer(t)
	input := openapi.OfficerInput{ID: uuid.Nil, Email: "awa@example.org", FullName: "Awa Diallo", BadgeNo: "S-1", Role: openapi.RoleSworn}

	actual := server.Supervisor.Post("/officers", input).GetFieldCodes()

	assert.Equal(t, map[string]string{"id": "invalid"}, actual)
}

func TestValidationTreatsUnicodeSpacesAsBlank(t *testing.T) {
	server := apitest.NewServer(t)

	actual := server.Control.Post("/sites", newSiteBody("description", "\u00a0\u2003")).GetFieldCodes()

	assert.Equal(t, map[string]string{"description": "required"}, actual)
}

func TestValidationNamesAnIntegerThatDoesNotDecode(t *testing.T) {
	server := apitest.NewServer(t)
	body := map[string]any{"revision": 1e30, "parcelRef": "AB-1", "address": "18 Acacia Avenue"}

	actual := server.Supervisor.Put("/properties/"+server.AddProperty().ID.String(), body).GetFieldCodes()

	assert.Equal(t, map[string]string{"revision": "invalid"}, actual)
}

func TestBodyInAnotherEncodingIsRefused(t *testing.T) {
	server := apitest.NewServer(t)
	latin1Body := `{"id": "` + uuid.NewString() + `", "parcelRef": "AB-1", "address": "3 all` + "\xe9" + `e des Pins"}`

	response := server.Supervisor.Send(http.MethodPost, "/properties", "application/json", strings.NewReader(latin1Body))

	response.RequireProblem(http.StatusUnprocessableEntity, "malformed_request")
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

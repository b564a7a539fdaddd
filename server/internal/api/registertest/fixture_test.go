package registertest

import (
	"bytes"
	"maps"
	"mime/multipart"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"aplomb/server/internal/api/apitest"
	"aplomb/server/internal/openapi"
)

const day = 24 * time.Hour

var startTime = time.Date(2031, time.March, 10, 10, 0, 0, 0, time.UTC)

type fields = map[string]any

type fixture struct {
	*apitest.Server
	t testing.TB
}

func newFixture(t testing.TB) fixture {
	server := apitest.NewServer(t)
	server.Clock.Set(startTime)
	return fixture{server, t}
}

func joinLines(lines ...string) []byte {
	return []byte(strings.Join(lines, "\n"))
}

func (f fixture) sendFile(client *apitest.Client, id uuid.UUID, data []byte) apitest.Response {
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	require.NoError(f.t, form.WriteField("id", id.String()))
	file, err := form.CreateFormFile("file", "register.csv")
	require.NoError(f.t, err)
	_, err = file.Write(data)
	require.NoError(f.t, err)
	require.NoError(f.t, form.Close())
	return client.Send(http.MethodPost, "/imports", form.FormDataContentType(), &body)
}

// upload returns the path of the new import.
func (f fixture) upload(data []byte) string {
	id := uuid.New()
	f.sendFile(f.Supervisor, id, data).RequireStatus(http.StatusCreated)
	return "/imports/" + id.String()
}

func (f fixture) getImport(path string) openapi.Import {
	return apitest.Decode[openapi.Import](f.Supervisor.Get(path), http.StatusOK)
}

func (f fixture) runImport(data []byte, mapping fields) openapi.Import {
	path := f.upload(data)
	f.Supervisor.Post(path+"/start", mapping).RequireStatus(http.StatusAccepted)
	f.RunJobs()
	return f.getImport(path)
}

// importLines applies a CSV file with the suggested mapping.
func (f fixture) importLines(lines ...string) openapi.ImportReport {
	return f.importFile(joinLines(lines...))
}

func (f fixture) importFile(data []byte) openapi.ImportReport {
	finished := f.runImport(data, fields{})
	require.Equal(f.t, openapi.ImportStateDone, finished.State, "problem: %+v", finished.Problem)
	return *finished.Report
}

func (f fixture) listProperties(query string) []openapi.Property {
	return apitest.Decode[openapi.PropertyList](f.Supervisor.Get("/properties?"+query), http.StatusOK).Items
}

func (f fixture) getOnlyProperty() openapi.Property {
	properties := f.listProperties("")
	require.Len(f.t, properties, 1)
	return properties[0]
}

func (f fixture) download(path string) []byte {
	return f.Supervisor.Get(path).RequireStatus(http.StatusOK).Body
}

// issueSummons issues a 15-day Warning in zone UB on a new property, unless overrides say otherwise.
func (f fixture) issueSummons(client *apitest.Client, overrides fields) openapi.Document {
	body := fields{
		"id": uuid.New(), "propertyId": f.AddProperty().ID, "provisionalNumber": "PROV-7K3M-9QX2", "issuedAt": f.App.Now(),
		"snapshot": newSnapshot("UB"), "type": "warning", "reasons": []string{"no_permit"}, "deadlineDays": 15, "recipientName": "Jean Kouassi",
	}
	maps.Copy(body, overrides)
	return apitest.Decode[openapi.Document](client.Post("/summonses", body), http.StatusCreated)
}

func newSnapshot(zone string) fields {
	return fields{"address": "18 Acacia Avenue", "zone": zone, "permitVerdict": "none", "settingsRevision": 1}
}

func (f fixture) setTimeZone(timeZone string) {
	settings := apitest.Decode[openapi.Settings](f.Supervisor.Get("/settings"), http.StatusOK)
	settings.TimeZone = timeZone
	f.Supervisor.Put("/settings", settings).RequireStatus(http.StatusOK)
}

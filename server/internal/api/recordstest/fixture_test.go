package recordstest

import (
	"bytes"
	"fmt"
	"image"
	"image/jpeg"
	"io"
	"maps"
	"math/rand/v2"
	"mime/multipart"
	"net/http"
	"os/exec"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/johannesboyne/gofakes3"
	"github.com/stretchr/testify/require"

	"aplomb/server/dev/fake"
	"aplomb/server/internal/api/apitest"
	"aplomb/server/internal/audit"
	"aplomb/server/internal/openapi"
	"aplomb/server/internal/record"
)

const (
	day          = 24 * time.Hour
	signatureURL = "data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg=="
)

// startTime is far from midnight and from the end of the year, so numbers and dates are predictable.
var startTime = time.Date(2031, time.March, 10, 10, 0, 0, 0, time.UTC)

// fields is a JSON body, or the members that replace those of a default body. Nil removes a member.
type fields map[string]any

func (f fields) with(overrides ...fields) fields {
	result := maps.Clone(f)
	for _, override := range overrides {
		maps.Copy(result, override)
	}
	maps.DeleteFunc(result, func(_ string, value any) bool { return value == nil })
	return result
}

// fixture is a server with one property.
type fixture struct {
	*apitest.Server
	t          testing.TB
	propertyID uuid.UUID
}

func newFixture(t testing.TB) fixture {
	server := apitest.NewServer(t)
	server.Clock.Set(startTime)
	return fixture{Server: server, t: t, propertyID: server.AddProperty().ID}
}

// forProperty returns the same server with another default property.
func (f fixture) forProperty(id uuid.UUID) fixture {
	f.propertyID = id
	return f
}

func newSnapshot(settingsRevision int) fields {
	return fields{"address": "18 Acacia Avenue", "ownerName": "Jean Kouassi", "permitVerdict": "none", "settingsRevision": settingsRevision}
}

func (f fixture) newDocument(members fields, overrides []fields) fields {
	common := fields{"id": uuid.New(), "propertyId": f.propertyID, "provisionalNumber": "PROV-7K3M-9QX2", "issuedAt": f.App.Now(), "snapshot": newSnapshot(1)}
	return common.with(members).with(overrides...)
}

func (f fixture) newSummons(overrides ...fields) fields {
	return f.newDocument(fields{"type": "warning", "reasons": []string{"no_permit"}, "deadlineDays": 15, "recipientName": "Jean Kouassi"}, overrides)
}

func (f fixture) newReport(overrides ...fields) fields {
	return f.newDocument(fields{"occurredAt": startTime, "findings": "A third storey is under construction.", "signatureUrl": signatureURL}, overrides)
}

func (f fixture) newSignatureRequest(overrides ...fields) fields {
	return f.newReport(fields{"requestedAt": f.App.Now(), "signatureUrl": nil, "provisionalNumber": nil, "issuedAt": nil}).with(overrides...)
}

func (f fixture) newCompliance(overrides ...fields) fields {
	items := []fields{{"label": "The site is fenced", "pass": true, "note": ""}}
	return f.newDocument(fields{"items": items, "verdict": "compliant", "signatureUrl": signatureURL}, overrides)
}

func (f fixture) newLifting(stoppageID uuid.UUID, overrides ...fields) fields {
	return f.newDocument(fields{"liftedSummonsId": stoppageID, "reasonText": "A permit has been granted."}, overrides)
}

func (f fixture) newEvent(overrides ...fields) fields {
	return fields{"id": uuid.New(), "propertyId": f.propertyID, "occurredAt": f.App.Now()}.with(overrides...)
}

func issue(client *apitest.Client, path string, body fields) openapi.Document {
	return apitest.Decode[openapi.Document](client.Post(path, body), http.StatusCreated)
}

func (f fixture) issueWarning(overrides ...fields) openapi.Document {
	return issue(f.Control, "/summonses", f.newSummons(overrides...))
}

func (f fixture) issueStoppage(overrides ...fields) openapi.Document {
	return issue(f.Sworn, "/summonses", f.newSummons(fields{"type": "stoppage"}).with(overrides...))
}

func (f fixture) recordEvent(path string, overrides ...fields) {
	f.Sworn.Post(path, f.newEvent(overrides...)).RequireStatus(http.StatusCreated)
}

func (f fixture) recordFollowUp(documentID uuid.UUID, followUpType string, overrides ...fields) {
	f.recordEvent("/follow-ups", fields{"documentId": documentID, "type": followUpType, "note": "Reason"}.with(overrides...))
}

func (f fixture) getDocument(id uuid.UUID) openapi.Document {
	return apitest.Decode[openapi.Document](f.Supervisor.Get("/documents/"+id.String()), http.StatusOK)
}

func (f fixture) getStatus(id uuid.UUID) openapi.FollowUpStatus {
	return *f.getDocument(id).FollowUpStatus
}

func (f fixture) getPDF(id uuid.UUID) []byte {
	return f.Supervisor.Get("/documents/" + id.String() + "/pdf").RequireStatus(http.StatusOK).Body
}

func (f fixture) getProperty() openapi.Property {
	return f.Supervisor.GetProperty(f.propertyID)
}

func (f fixture) isWorkStopped() bool {
	return record.GetValue(f.getProperty().WorkStopped)
}

func (f fixture) getHistory() openapi.CaseHistory {
	return apitest.Decode[openapi.CaseHistory](f.Control.Get("/properties/"+f.propertyID.String()+"/history"), http.StatusOK)
}

// updateSettings saves a new revision and returns its number.
func (f fixture) updateSettings(edit func(*openapi.Settings)) int {
	settings := apitest.Decode[openapi.Settings](f.Supervisor.Get("/settings"), http.StatusOK)
	edit(&settings)
	return apitest.Decode[openapi.Settings](f.Supervisor.Put("/settings", settings), http.StatusOK).Revision
}

func (f fixture) reportSite() fixture {
	body := fields{"id": uuid.New(), "address": "Behind 9 Quarry Close", "description": "Foundations", "lat": 43.3, "lon": 5.3, "occurredAt": f.App.Now()}
	return f.forProperty(apitest.Decode[openapi.Property](f.Control.Post("/sites", body), http.StatusCreated).ID)
}

func (f fixture) mergeInto(target fixture) {
	f.Supervisor.Post("/properties/"+f.propertyID.String()+"/merge", fields{"mergedIntoId": target.propertyID}).RequireStatus(http.StatusOK)
}

func (f fixture) listAuditEntries(action string) []audit.LinkedEntry {
	entries, err := record.ListContents[audit.LinkedEntry](f.DB.Where("action = ?", action).Order("id"), record.Table{Name: "audit_entries"})
	require.NoError(f.t, err)
	return entries
}

func (f fixture) listObjectKeys() []string {
	objects, err := f.S3.Backend.ListBucket(fake.BucketName, nil, gofakes3.ListBucketPage{})
	require.NoError(f.t, err)
	keys := []string{}
	for _, object := range objects.Contents {
		keys = append(keys, object.Key)
	}
	return keys
}

// testPhoto is a JPEG with the ID under which it is listed and uploaded.
type testPhoto struct {
	id   uuid.UUID
	data []byte
}

// encodeNoise returns a JPEG that differs for each seed.
func encodeNoise(width, height int, seed byte) []byte {
	picture := image.NewGray(image.Rect(0, 0, width, height))
	_, _ = rand.NewChaCha8([32]byte{seed}).Read(picture.Pix)
	var output bytes.Buffer
	_ = jpeg.Encode(&output, picture, &jpeg.Options{Quality: 80})
	return output.Bytes()
}

func newPhoto(seed byte) testPhoto {
	return testPhoto{id: uuid.New(), data: encodeNoise(64, 48, seed)}
}

func listPhotos(photos ...testPhoto) fields {
	references := []fields{}
	for _, photo := range photos {
		references = append(references, fields{"id": photo.id, "sha256": audit.HashBytes(photo.data)})
	}
	return fields{"photos": references}
}

func newOwner(ownerType string, ownerID any) fields {
	return fields{"ownerType": ownerType, "ownerId": ownerID}
}

func (f fixture) uploadPhoto(client *apitest.Client, photo testPhoto, overrides ...fields) apitest.Response {
	values := fields{
		"id": photo.id, "propertyId": f.propertyID, "ownerType": "property", "source": "camera",
		"addedAt": startTime.Format(time.RFC3339), "sha256": audit.HashBytes(photo.data),
	}.with(overrides...)
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	for name, value := range values {
		require.NoError(f.t, form.WriteField(name, fmt.Sprint(value)))
	}
	file, err := form.CreateFormFile("file", "photo.jpg")
	require.NoError(f.t, err)
	_, err = io.Copy(file, bytes.NewReader(photo.data))
	require.NoError(f.t, err)
	require.NoError(f.t, form.Close())
	return client.Send(http.MethodPost, "/photos", form.FormDataContentType(), &body)
}

func (f fixture) addPhoto(photo testPhoto, overrides ...fields) openapi.Photo {
	return apitest.Decode[openapi.Photo](f.uploadPhoto(f.Control, photo, overrides...), http.StatusCreated)
}

func extractText(t *testing.T, pdf []byte) string {
	command := exec.Command("pdftotext", "-raw", "-", "-")
	command.Stdin = bytes.NewReader(pdf)
	output, err := command.Output()
	require.NoError(t, err, "pdftotext, from poppler-utils, must be installed")
	return strings.Join(strings.Fields(string(output)), " ")
}

func listIDs(documents []openapi.Document) []uuid.UUID {
	ids := []uuid.UUID{}
	for _, document := range documents {
		ids = append(ids, document.ID)
	}
	return ids
}

// runConcurrently returns the result of each of count simultaneous calls.
func runConcurrently[Result any](count int, run func(index int) Result) []Result {
	results := make([]Result, count)
	var group sync.WaitGroup
	for index := range results {
		group.Go(func() { results[index] = run(index) })
	}
	group.Wait()
	return results
}

package recordstest

import (
	"bytes"
	"encoding/json"
	"net/http"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"aplomb/server/internal/api/apitest"
	"aplomb/server/internal/openapi"
)

func filterChanges[Entity any](changes []openapi.Change, getEntity func(openapi.Change) *Entity) []*Entity {
	var entities []*Entity
	for _, change := range changes {
		if entity := getEntity(change); entity != nil {
			entities = append(entities, entity)
		}
	}
	return entities
}

func downloadDocuments(client *apitest.Client, cursor string) []*openapi.Document {
	changes, _ := client.DownloadChanges(cursor)
	return filterChanges(changes, func(change openapi.Change) *openapi.Document { return change.Document })
}

func TestFeedCarriesAnOfficersOwnRecordsOnly(t *testing.T) {
	f := newFixture(t)
	warning, photo := f.issueWarning(), f.addPhoto(newPhoto(1))
	visit := apitest.Decode[openapi.CaseEvent](f.Control.Post("/visits", f.newEvent()), http.StatusCreated)
	expected := []openapi.Change{{Document: &warning}, {Photo: &photo}, {CaseEvent: &visit}}

	authorChanges, _ := f.Control.DownloadChanges("")
	otherChanges, _ := f.Sworn.DownloadChanges("")

	for _, change := range expected {
		assert.Contains(t, authorChanges, change)
		assert.NotContains(t, otherChanges, change)
	}
}

func TestFeedCarriesAStatusChangedByAnotherOfficer(t *testing.T) {
	f := newFixture(t)
	warning := f.issueWarning()
	_, cursor := f.Control.DownloadChanges("")

	f.recordFollowUp(warning.ID, "withdrawn")

	assert.Equal(t, openapi.FollowUpStatusWithdrawn, *downloadDocuments(f.Control, cursor)[0].FollowUpStatus)
}

func TestFeedCarriesASignedReportToTheOfficerWhoWroteIt(t *testing.T) {
	f := newFixture(t)

	expected := issue(f.Sworn, "/reports", f.newReport(fields{"signatureRequestId": f.requestSignature()}))

	assert.Equal(t, []*openapi.Document{&expected}, downloadDocuments(f.Control, ""))
}

func TestHubPushesTheNumberThenTheReview(t *testing.T) {
	f := newFixture(t)
	readNotification := f.connectToHub(f.Compliance)

	report := issue(f.Compliance, "/compliance", f.newCompliance())
	f.review(report.ID, "accepted")

	expected := openapi.DocumentNotification{DocumentID: report.ID, Number: "CMP-2031-00001", State: openapi.DocumentStateSubmitted}
	assert.Equal(t, expected, readNotification())
	expected.State = openapi.DocumentStateReviewed
	assert.Equal(t, expected, readNotification())
}

// connectToHub returns a function that waits for the next notification.
func (f fixture) connectToHub(client *apitest.Client) func() openapi.DocumentNotification {
	const recordSeparator = "\x1e"
	var hub sync.WaitGroup
	hub.Go(func() { f.App.Handler.Hub.Run(f.t.Context()) })
	f.t.Cleanup(hub.Wait)

	var connection *websocket.Conn
	require.Eventually(f.t, func() bool {
		var err error
		connection, _, err = websocket.DefaultDialer.Dial("ws"+strings.TrimPrefix(f.URL, "http")+"/hub", client.Header) //nolint:bodyclose // Dial buffers the body.
		return err == nil
	}, time.Minute, 20*time.Millisecond)
	f.t.Cleanup(func() { connection.Close() })
	require.NoError(f.t, connection.SetReadDeadline(time.Now().Add(time.Minute)))
	require.NoError(f.t, connection.WriteMessage(websocket.TextMessage, []byte(`{"protocol":"json","version":1}`+recordSeparator)))
	_, _, err := connection.ReadMessage()
	require.NoError(f.t, err)

	return func() openapi.DocumentNotification {
		var invocation struct {
			Arguments []openapi.DocumentNotification
		}
		for len(invocation.Arguments) == 0 {
			_, message, err := connection.ReadMessage()
			require.NoError(f.t, err)
			require.NoError(f.t, json.Unmarshal(bytes.TrimSuffix(message, []byte(recordSeparator)), &invocation))
		}
		return invocation.Arguments[0]
	}
}

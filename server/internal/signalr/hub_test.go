package signalr_test

import (
	"context"
	"errors"
	"net/http"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"aplomb/server/internal/api/apitest"
	"aplomb/server/internal/app"
	"aplomb/server/internal/openapi"
	"aplomb/server/internal/signalr"
)

const (
	timeout       = 10 * time.Second
	jsonHandshake = `{"protocol":"json","version":1}`
)

// runHub returns a function that stops the hub, which also happens when the test ends.
func runHub(t *testing.T, application *app.App) context.CancelFunc {
	ctx, cancel := context.WithCancel(t.Context())
	var group sync.WaitGroup
	group.Go(func() { application.Handler.Hub.Run(ctx) })
	t.Cleanup(group.Wait)
	return cancel
}

func startServer(t *testing.T) *apitest.Server {
	server := apitest.NewServer(t)
	runHub(t, server.App)
	return server
}

// dialHub retries until the hub is listening.
func dialHub(t *testing.T, hubURL string, header http.Header) *websocket.Conn {
	var socket *websocket.Conn
	require.Eventually(t, func() bool {
		var err error
		socket, _, err = websocket.DefaultDialer.Dial(strings.Replace(hubURL, "http", "ws", 1), header) //nolint:bodyclose // Dial buffers the body.
		return err == nil
	}, timeout, 20*time.Millisecond)
	t.Cleanup(func() { socket.Close() })
	return socket
}

func exchangeHandshake(t *testing.T, socket *websocket.Conn, request string) string {
	require.NoError(t, socket.WriteMessage(websocket.TextMessage, []byte(request+"\x1e")))
	return readMessage(t, socket)
}

func connectClient(t *testing.T, serverURL string, client *apitest.Client) *websocket.Conn {
	socket := dialHub(t, serverURL+"/hub", client.Header)
	require.Equal(t, "{}", exchangeHandshake(t, socket, jsonHandshake))
	return socket
}

func readMessage(t *testing.T, socket *websocket.Conn) string {
	require.NoError(t, socket.SetReadDeadline(time.Now().Add(timeout)))
	_, frame, err := socket.ReadMessage()
	require.NoError(t, err)
	text, isTerminated := strings.CutSuffix(string(frame), "\x1e")
	require.True(t, isTerminated)
	return text
}

func notifyNumber(t *testing.T, tx *gorm.DB, client *apitest.Client, number string) {
	document := openapi.DocumentNotification{DocumentID: uuid.Max, Number: number, State: openapi.DocumentStateIssued}
	require.NoError(t, signalr.NotifyDocumentChanged(tx, client.Officer.ID, document))
}

func TestNotificationReachesAPhoneOnAnotherReplica(t *testing.T) {
	server := apitest.NewServer(t)
	replica, replicaURL := server.StartReplica()
	runHub(t, replica)
	socket := connectClient(t, replicaURL, server.Control)

	notifyNumber(t, server.DB, server.Control, "WRN-2027-00001")

	expected := `{"type":1,"target":"documentChanged","arguments":[
		{"documentId":"ffffffff-ffff-ffff-ffff-ffffffffffff","number":"WRN-2027-00001","state":"issued"}]}`
	assert.JSONEq(t, expected, readMessage(t, socket))
}

func TestNotificationSkipsOtherOfficers(t *testing.T) {
	server := startServer(t)
	socket := connectClient(t, server.URL, server.Control)

	notifyNumber(t, server.DB, server.Sworn, "other")
	notifyNumber(t, server.DB, server.Control, "own")

	assert.Contains(t, readMessage(t, socket), `"number":"own"`)
}

func TestRolledBackNotificationIsNotSent(t *testing.T) {
	server := startServer(t)
	socket := connectClient(t, server.URL, server.Control)

	require.Error(t, server.DB.Transaction(func(tx *gorm.DB) error {
		notifyNumber(t, tx, server.Control, "rolled back")
		return errors.New("roll back")
	}))
	notifyNumber(t, server.DB, server.Control, "committed")

	assert.Contains(t, readMessage(t, socket), `"number":"committed"`)
}

func TestHubAcceptsATokenInTheQuery(t *testing.T) {
	server := startServer(t)

	socket := dialHub(t, server.URL+"/hub?access_token="+server.Control.Token, nil)

	assert.Equal(t, "{}", exchangeHandshake(t, socket, jsonHandshake))
}

func TestHubNeedsAToken(t *testing.T) {
	server := startServer(t)

	server.Anonymous.Get("/hub").RequireProblem(http.StatusUnauthorized, "unauthenticated")
}

func TestHandshakeRejectsAnotherProtocol(t *testing.T) {
	server := startServer(t)
	socket := dialHub(t, server.URL+"/hub", server.Control.Header)

	actual := exchangeHandshake(t, socket, `{"protocol":"messagepack","version":1}`)

	assert.Contains(t, actual, `"error":"expected protocol json version 1`)
}

func TestSignOutClosesTheConnectionWithoutReconnection(t *testing.T) {
	server := startServer(t)
	socket := connectClient(t, server.URL, server.Control)

	server.Control.Delete("/auth/session").RequireStatus(http.StatusNoContent)

	assert.JSONEq(t, `{"type":7,"error":"the session has ended"}`, readMessage(t, socket))
}

func TestShutdownAsksThePhoneToReconnect(t *testing.T) {
	server := apitest.NewServer(t)
	stopHub := runHub(t, server.App)
	socket := connectClient(t, server.URL, server.Control)

	stopHub()

	assert.JSONEq(t, `{"type":7,"allowReconnect":true}`, readMessage(t, socket))
}

func TestHubRecoversFromALostDatabaseConnection(t *testing.T) {
	server := startServer(t)
	socket := connectClient(t, server.URL, server.Control)

	require.NoError(t, server.DB.Exec(`
		SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND query LIKE 'listen %'`).Error)
	require.JSONEq(t, `{"type":7,"allowReconnect":true}`, readMessage(t, socket))
	socket = connectClient(t, server.URL, server.Control)
	notifyNumber(t, server.DB, server.Control, "after recovery")

	assert.Contains(t, readMessage(t, socket), `"number":"after recovery"`)
}

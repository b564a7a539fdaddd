package api

import (
	"fmt"
	"io"
	"net"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const (
	shortTimeout = 20 * time.Millisecond
	// slowWorkDuration outlasts the context and the socket deadlines of a request that has shortTimeout.
	slowWorkDuration = shortTimeout + socketTimeoutMargin + 100*time.Millisecond
)

// startTimedServer serves handler at the path template, with shortTimeout as the default timeout.
func startTimedServer(t *testing.T, path string, handler gin.HandlerFunc) *httptest.Server {
	t.Parallel()
	router := gin.New()
	router.Use(limitDuration(shortTimeout, time.Hour))
	router.Any(path, handler)
	server := httptest.NewServer(router)
	t.Cleanup(server.Close)
	return server
}

func TestExpiredRequestGetsAStatusThatPhonesRetry(t *testing.T) {
	server := startTimedServer(t, "/photos", func(c *gin.Context) {
		<-c.Request.Context().Done()
		writeError(c, errMalformedRequest)
	})

	response, err := http.Get(server.URL + "/photos")

	require.NoError(t, err)
	defer response.Body.Close()
	assert.Equal(t, http.StatusServiceUnavailable, response.StatusCode)
}

func TestStalledUploadIsDisconnected(t *testing.T) {
	server := startTimedServer(t, "/photos", func(c *gin.Context) {
		_, err := io.ReadAll(c.Request.Body)
		writeError(c, err)
	})
	connection, err := net.Dial("tcp", server.Listener.Addr().String())
	require.NoError(t, err)
	defer connection.Close()
	require.NoError(t, connection.SetDeadline(time.Now().Add(time.Minute)))

	_, err = fmt.Fprint(connection, "POST /photos HTTP/1.1\r\nHost: aplomb\r\nContent-Length: 100\r\n\r\npartial")

	require.NoError(t, err)
	_, err = io.ReadAll(connection)
	assert.NoError(t, err)
}

func TestBulkRequestOutlastsTheDefaultTimeout(t *testing.T) {
	operations, err := loadOperations()
	require.NoError(t, err)
	for _, route := range []string{"POST /imports", "POST /imports/:id/dry-run", "GET /exports/register", "GET /properties/:id/case-file"} {
		require.Contains(t, operations, route)
		_, path, _ := strings.Cut(route, " ")
		t.Run(route, func(t *testing.T) {
			server := startTimedServer(t, path, func(c *gin.Context) {
				time.Sleep(slowWorkDuration)
				assert.NoError(t, c.Request.Context().Err())
			})

			response, err := http.Get(server.URL + path)

			require.NoError(t, err)
			defer response.Body.Close()
			assert.Equal(t, http.StatusOK, response.StatusCode)
		})
	}
}

func TestHubConnectionOutlastsTheDefaultTimeout(t *testing.T) {
	server := startTimedServer(t, hubPath, func(c *gin.Context) {
		socket, err := new(websocket.Upgrader).Upgrade(c.Writer, c.Request, nil)
		if assert.NoError(t, err) {
			defer socket.Close()
			time.Sleep(slowWorkDuration)
			assert.NoError(t, socket.WriteJSON(c.Request.Context().Err() == nil))
		}
	})
	socket, _, err := websocket.DefaultDialer.Dial("ws://"+server.Listener.Addr().String()+hubPath, nil) //nolint:bodyclose // Dial buffers the body.
	require.NoError(t, err)
	defer socket.Close()

	var isContextActive bool
	require.NoError(t, socket.ReadJSON(&isContextActive))

	assert.True(t, isContextActive)
}

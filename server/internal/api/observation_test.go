package api_test

import (
	"bytes"
	"encoding/json"
	"log"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"os"
	"strings"
	"testing"
	"time"

	"github.com/prometheus/client_golang/prometheus/promhttp"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"aplomb/server/internal/api/apitest"
	"aplomb/server/internal/logging"
)

type logRecord struct {
	Msg       string
	Route     string
	Status    int
	RequestID string
}

// channelWriter sends each write, which is one log record, to a channel.
type channelWriter chan []byte

func (w channelWriter) Write(data []byte) (int, error) {
	w <- bytes.Clone(data)
	return len(data), nil
}

// captureLog returns a function that waits for the next line of the log.
func captureLog(t *testing.T) func() []byte {
	lines, previousLogger := make(channelWriter, 100), slog.Default()
	slog.SetDefault(logging.New(lines, slog.LevelInfo))
	t.Cleanup(func() {
		slog.SetDefault(previousLogger)
		log.SetOutput(os.Stderr)
	})
	return func() []byte {
		select {
		case line := <-lines:
			return line
		case <-time.After(time.Minute):
			require.FailNow(t, "no line was logged")
			return nil
		}
	}
}

func decodeLogRecord(t *testing.T, line []byte) (record logRecord) {
	require.NoError(t, json.Unmarshal(line, &record))
	return record
}

func TestFailureAndItsRequestAreLoggedUnderTheResponsesID(t *testing.T) {
	server := apitest.NewServer(t)
	require.NoError(t, server.DB.Exec("ALTER TABLE settings_revisions RENAME TO renamed").Error)
	readLine := captureLog(t)

	requestID := server.Control.Get("/settings").Header.Get("X-Request-Id")

	require.NotEmpty(t, requestID)
	assert.Equal(t, logRecord{Msg: "request failed", Route: "GET /settings", RequestID: requestID}, decodeLogRecord(t, readLine()))
	assert.Equal(t, logRecord{Msg: "request", Route: "GET /settings", Status: 500, RequestID: requestID}, decodeLogRecord(t, readLine()))
}

func TestLogHoldsNothingFromAURLOrAHeader(t *testing.T) {
	server := apitest.NewServer(t)
	readLine := captureLog(t)

	for _, path := range []string{"/shared/SECRET", "/hub?access_token=SECRET", "/auth/callback?code=SECRET&state=SECRET", "/properties?q=SECRET", "/SECRET"} {
		server.Control.WithHeader("User-Agent", "SECRET").Get(path)

		for isLastLine := false; !isLastLine; {
			line := readLine()
			for _, value := range []string{"SECRET", server.Control.Token, "127.0.0.1"} {
				assert.NotContains(t, string(line), value)
			}
			isLastLine = decodeLogRecord(t, line).Msg == "request"
		}
	}
}

func TestMetricsNameRoutesAndNotURLs(t *testing.T) {
	server := apitest.NewServer(t)
	server.Anonymous.Get("/shared/SECRET").RequireStatus(http.StatusNotFound)
	readMetrics := func() string {
		recorder := httptest.NewRecorder()
		promhttp.Handler().ServeHTTP(recorder, httptest.NewRequest(http.MethodGet, "/metrics", nil))
		return recorder.Body.String()
	}

	require.Eventually(t, func() bool {
		return strings.Contains(readMetrics(), `aplomb_http_requests_total{route="GET /shared/:token",status="404"}`)
	}, time.Minute, 10*time.Millisecond)
	assert.NotContains(t, readMetrics(), "SECRET")
}

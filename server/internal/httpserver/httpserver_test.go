package httpserver_test

import (
	"context"
	"net"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"aplomb/server/internal/httpserver"
)

func TestShutdownWaitsForTheRequestInProgress(t *testing.T) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	ctx, requestShutdown := context.WithCancel(t.Context())
	defer requestShutdown()
	serveResult := make(chan error, 1)
	handler := http.HandlerFunc(func(writer http.ResponseWriter, _ *http.Request) {
		requestShutdown()
		assert.Never(t, func() bool { return len(serveResult) > 0 }, 200*time.Millisecond, 10*time.Millisecond)
		writer.WriteHeader(http.StatusCreated)
	})
	go func() { serveResult <- httpserver.Serve(ctx, listener, handler) }()

	response, err := http.Get("http://" + listener.Addr().String())

	require.NoError(t, err)
	defer response.Body.Close()
	assert.Equal(t, http.StatusCreated, response.StatusCode)
	assert.NoError(t, <-serveResult)
}

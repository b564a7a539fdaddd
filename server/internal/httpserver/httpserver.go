// Package httpserver runs an HTTP server with connection timeouts and a graceful shutdown.
package httpserver

import (
	"context"
	"errors"
	"log/slog"
	"net"
	"net/http"
	"time"
)

const (
	readHeaderTimeout = 15 * time.Second
	idleTimeout       = 2 * time.Minute
	maxHeaderBytes    = 64 << 10
	// shutdownTimeout is within the 30 seconds that Kubernetes allows by default before it kills a process.
	shutdownTimeout = 20 * time.Second
)

// Serve runs handler on listener until ctx is cancelled, then waits up to shutdownTimeout for the requests
// in progress.
func Serve(ctx context.Context, listener net.Listener, handler http.Handler) error {
	server := &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: readHeaderTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
		// Most of these records are failed TLS handshakes, and name the client's address.
		ErrorLog: slog.NewLogLogger(slog.Default().Handler(), slog.LevelDebug),
	}
	serveResult := make(chan error, 1)
	go func() { serveResult <- server.Serve(listener) }()
	select {
	case err := <-serveResult:
		return err
	case <-ctx.Done():
	}

	shutdownContext, cancel := context.WithTimeout(context.Background(), shutdownTimeout)
	defer cancel()
	err := server.Shutdown(shutdownContext)
	if errors.Is(err, context.DeadlineExceeded) {
		slog.Warn("closing the connections whose requests outlast the shutdown timeout", "timeout", shutdownTimeout.String())
		return server.Close()
	}
	return err
}

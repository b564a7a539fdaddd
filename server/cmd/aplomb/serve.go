package main

import (
	"context"
	"crypto/tls"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"os"
	"time"

	"github.com/caarlos0/env/v11"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promhttp"
	"github.com/spf13/cobra"
	"golang.org/x/sync/errgroup"

	"aplomb/server/internal/app"
	"aplomb/server/internal/auth"
	"aplomb/server/internal/config"
	"aplomb/server/internal/database"
	"aplomb/server/internal/httpserver"
	"aplomb/server/internal/logging"
)

func init() {
	rootCommand.AddCommand(&cobra.Command{
		Use:   "serve",
		Short: "Run the API, the hub and the background jobs",
		Args:  cobra.NoArgs,
		RunE:  runServe,
	})
}

func runServe(command *cobra.Command, _ []string) error {
	serverConfig, err := config.ParseProduction(env.ToMap(os.Environ()))
	if err != nil {
		return fmt.Errorf("invalid configuration:\n%w", err)
	}
	slog.SetDefault(logging.New(command.OutOrStdout(), serverConfig.LogLevel))
	application, err := app.New(command.Context(), serverConfig, app.Options{Now: time.Now, IsRedirectURIAllowed: auth.IsAppRedirectURI})
	if err != nil {
		return err
	}
	defer application.Close()

	listener, err := openAPIListener(serverConfig.HTTP)
	if err != nil {
		return err
	}
	slog.Info("listening", "address", listener.Addr().String())
	defer slog.Info("stopped")

	group, ctx := errgroup.WithContext(command.Context())
	group.Go(func() error { return application.Serve(ctx, listener, application.Router) })
	if serverConfig.HTTP.MetricsAddress != "" {
		group.Go(func() error { return serveMetrics(ctx, application) })
	}
	return group.Wait()
}

func openAPIListener(httpConfig config.HTTP) (net.Listener, error) {
	listener, err := net.Listen("tcp", httpConfig.ListenAddress)
	if err != nil {
		return nil, fmt.Errorf("listen on LISTEN_ADDRESS: %w", err)
	}
	if httpConfig.TLSCertificateFile == "" {
		return listener, nil
	}
	certificate, err := tls.LoadX509KeyPair(httpConfig.TLSCertificateFile, httpConfig.TLSKeyFile)
	if err != nil {
		return nil, fmt.Errorf("load TLS_CERTIFICATE_FILE and TLS_KEY_FILE: %w", err)
	}
	return tls.NewListener(listener, &tls.Config{Certificates: []tls.Certificate{certificate}, MinVersion: tls.VersionTLS12}), nil
}

func serveMetrics(ctx context.Context, application *app.App) error {
	if err := prometheus.Register(collectors.NewDBStatsCollector(database.GetPool(application.DB), "aplomb")); err != nil {
		return err
	}
	listener, err := net.Listen("tcp", application.Config.HTTP.MetricsAddress)
	if err != nil {
		return fmt.Errorf("listen on METRICS_ADDRESS: %w", err)
	}
	mux := http.NewServeMux()
	mux.Handle("GET /metrics", promhttp.Handler())
	return httpserver.Serve(ctx, listener, mux)
}

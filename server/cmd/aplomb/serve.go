package main

import (
	"fmt"
	"log/slog"
	"net"
	"os"
	"time"

	"github.com/caarlos0/env/v11"
	"github.com/spf13/cobra"

	"aplomb/server/internal/app"
	"aplomb/server/internal/auth"
	"aplomb/server/internal/config"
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
	serverConfig, err := config.Parse(env.ToMap(os.Environ()))
	if err != nil {
		return err
	}
	application, err := app.New(command.Context(), serverConfig, app.Options{Now: time.Now, IsRedirectURIAllowed: auth.IsAppRedirectURI})
	if err != nil {
		return err
	}
	defer application.Close()

	listener, err := net.Listen("tcp", serverConfig.ListenAddress)
	if err != nil {
		return fmt.Errorf("listen on LISTEN_ADDRESS: %w", err)
	}
	slog.Info("listening", "address", listener.Addr().String())
	return application.Serve(command.Context(), listener, application.Router)
}

// Command dev runs the server for development and end-to-end tests: the production application with fake
// services, test logins and a demo town. docs/configuration.md lists its variables.
package main

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"os"
	"os/signal"
	"strconv"
	"syscall"

	"github.com/caarlos0/env/v11"

	"aplomb/server/dev/fake"
	"aplomb/server/internal/app"
	"aplomb/server/internal/config"
)

type devConfig struct {
	Host          string   `env:"HOST" envDefault:"127.0.0.1"`
	Port          int      `env:"PORT" envDefault:"8080"`
	DatabaseURL   string   `env:"DATABASE_URL" envDefault:"postgres:///aplomb_dev"`
	DataDirectory string   `env:"DATA_DIRECTORY"`
	MapFile       string   `env:"MAP_FILE"`
	Seed          seedMode `env:"SEED" envDefault:"town"`
}

func main() {
	// At the info level, every request is logged.
	slog.SetLogLoggerLevel(slog.LevelWarn)
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := runServer(ctx, env.ToMap(os.Environ()))
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, "dev server:", err)
		os.Exit(1)
	}
}

func runServer(ctx context.Context, environment map[string]string) error {
	settings, err := env.ParseAsWithOptions[devConfig](env.Options{Environment: environment})
	if err != nil {
		return err
	}
	logins, err := readTestLogins()
	if err != nil {
		return err
	}
	listener, err := net.Listen("tcp", net.JoinHostPort(settings.Host, strconv.Itoa(settings.Port)))
	if err != nil {
		return fmt.Errorf("listen on PORT %d: %w", settings.Port, err)
	}
	defer listener.Close()
	if err := prepareDatabase(ctx, settings.DatabaseURL); err != nil {
		return err
	}

	fakes, err := startFakeServices(settings, listener.Addr().String(), logins)
	if err != nil {
		return err
	}
	defer fakes.stopAll()
	serverConfig, err := config.Parse(fakes.completeEnvironment(environment))
	if err != nil {
		return err
	}
	clock := &fake.Clock{}
	application, err := app.New(ctx, serverConfig, app.Options{Now: clock.Now, IsRedirectURIAllowed: isRedirectURIAllowed})
	if err != nil {
		return err
	}
	defer application.Close()
	if err := seedDatabase(ctx, application, settings, logins); err != nil {
		return fmt.Errorf("seed the database: %w", err)
	}

	mux := http.NewServeMux()
	mux.Handle("/", application.Router)
	mux.Handle(fake.IdentityPathPrefix, fakes.identityProvider)
	registerControls(mux, application, clock, fakes.mailServer)
	fmt.Println("Dev server listening on", serverConfig.PublicURL)
	return application.Serve(ctx, listener, allowLoopbackOrigins(mux))
}

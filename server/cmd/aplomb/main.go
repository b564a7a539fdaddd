// Command aplomb runs and administers the Aplomb server. Each subcommand registers itself from its own file.
package main

import (
	"context"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"
	"github.com/spf13/cobra"
	"gorm.io/gorm"

	"aplomb/server/internal/config"
	"aplomb/server/internal/database"
)

var rootCommand = &cobra.Command{
	Use:          "aplomb",
	Short:        "The server of the Aplomb planning control app",
	SilenceUsage: true,
}

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := rootCommand.ExecuteContext(ctx)
	stop()
	if err != nil {
		os.Exit(1)
	}
}

// openDatabase connects to the migrated database at DATABASE_URL. The caller closes it with database.Close.
func openDatabase(ctx context.Context) (*gorm.DB, error) {
	db, err := connectToDatabase()
	if err != nil {
		return nil, err
	}
	if err := database.RequireMigrated(ctx, db); err != nil {
		database.Close(db)
		return nil, err
	}
	return db, nil
}

func connectToDatabase() (*gorm.DB, error) {
	databaseConfig, err := env.ParseAs[config.Database]()
	if err != nil {
		return nil, err
	}
	return database.Open(databaseConfig.URL, databaseConfig.PoolSize)
}

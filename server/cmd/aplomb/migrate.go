package main

import (
	"github.com/spf13/cobra"

	"aplomb/server/internal/database"
)

func init() {
	rootCommand.AddCommand(&cobra.Command{
		Use:   "migrate",
		Short: "Apply the pending migrations to the database at DATABASE_URL",
		Args:  cobra.NoArgs,
		RunE:  runMigrate,
	})
}

func runMigrate(command *cobra.Command, _ []string) error {
	db, err := connectToDatabase()
	if err != nil {
		return err
	}
	defer database.Close(db)
	if err := database.Migrate(command.Context(), db); err != nil {
		return err
	}
	command.Println("The database is up to date.")
	return nil
}

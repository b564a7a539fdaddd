package main

import (
	"errors"
	"fmt"
	"time"

	"github.com/spf13/cobra"

	"aplomb/server/internal/database"
	"aplomb/server/internal/mapimport"
)

func init() {
	var force bool
	command := &cobra.Command{
		Use:   "import-map FILE",
		Short: "Replace the map with an OpenStreetMap extract (PBF or XML, gzipped or not)",
		Args:  cobra.ExactArgs(1),
		RunE: func(command *cobra.Command, arguments []string) error {
			return runImportMap(command, arguments[0], force)
		},
	}
	command.Flags().BoolVar(&force, "force", false, "accept an extract under half the size of the current map")
	rootCommand.AddCommand(command)
}

func runImportMap(command *cobra.Command, path string, force bool) error {
	db, err := openDatabase(command.Context())
	if err != nil {
		return err
	}
	defer database.Close(db)

	options := mapimport.Options{Force: force, Progress: command.ErrOrStderr(), Now: time.Now}
	imported, err := mapimport.Import(command.Context(), db, path, options)
	if errors.Is(err, mapimport.ErrMuchSmaller) {
		return fmt.Errorf("%w; pass --force to import it anyway", err)
	} else if err != nil {
		return err
	}
	command.Printf("Imported %d road segments and %d addresses. Running servers use them from their next request.\n",
		imported.SegmentCount, imported.AddressCount)
	return nil
}

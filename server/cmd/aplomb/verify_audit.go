package main

import (
	"fmt"

	"github.com/caarlos0/env/v11"
	"github.com/spf13/cobra"

	"aplomb/server/internal/config"
	"aplomb/server/internal/database"
	"aplomb/server/internal/integrity"
	"aplomb/server/internal/objectstore"
)

func init() {
	var skipFiles bool
	command := &cobra.Command{
		Use:   "verify-audit",
		Short: "Check the audit chains, the records, the number sequences and the stored files",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			return runVerifyAudit(command, skipFiles)
		},
	}
	command.Flags().BoolVar(&skipFiles, "skip-files", false, "do not read the photos and PDFs, so that only DATABASE_URL is needed")
	rootCommand.AddCommand(command)
}

func runVerifyAudit(command *cobra.Command, skipFiles bool) error {
	ctx := command.Context()
	var store *objectstore.Store
	if !skipFiles {
		s3Config, err := env.ParseAs[config.S3]()
		if err != nil {
			return fmt.Errorf("%w; pass --skip-files to check the database only", err)
		}
		if store, err = objectstore.New(ctx, s3Config); err != nil {
			return err
		}
	}
	db, err := openDatabase(ctx)
	if err != nil {
		return err
	}
	defer database.Close(db)

	report, err := integrity.Verify(ctx, db, store)
	if err != nil {
		return err
	}
	files := fmt.Sprintf("files: %d", report.FileCount)
	if skipFiles {
		files = "files: skipped"
	}
	_, err = fmt.Fprintf(command.OutOrStdout(), "Every check passed. Chains: %d, audit entries: %d, records: %d, %s.\n",
		report.ChainCount, report.EntryCount, report.RecordCount, files)
	return err
}

package main

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io/fs"
	"os"

	"github.com/caarlos0/env/v11"
	"github.com/spf13/cobra"
	"gorm.io/gorm"

	"aplomb/server/internal/config"
	"aplomb/server/internal/database"
	"aplomb/server/internal/integrity"
	"aplomb/server/internal/objectstore"
)

func init() {
	var skipFiles bool
	var checkpointPath string
	command := &cobra.Command{
		Use:   "verify-audit",
		Short: "Check the audit chains, the records, the number sequences and the stored files",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			return runVerifyAudit(command, skipFiles, checkpointPath)
		},
	}
	command.Flags().BoolVar(&skipFiles, "skip-files", false, "do not read the photos and PDFs, so that only DATABASE_URL is needed")
	command.Flags().StringVar(&checkpointPath, "checkpoint", "", "require the chain heads in this `file`, if it exists, then save the current ones to it")
	rootCommand.AddCommand(command)
}

func runVerifyAudit(command *cobra.Command, skipFiles bool, checkpointPath string) error {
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

	// The heads are read first, so that the verification covers every entry of the new checkpoint.
	checkpoint, err := integrity.CreateCheckpoint(ctx, db)
	if err != nil {
		return err
	}
	report, err := integrity.Verify(ctx, db, store)
	if err != nil {
		return err
	}
	if checkpointPath != "" {
		if err := advanceCheckpoint(ctx, db, checkpointPath, checkpoint); err != nil {
			return err
		}
	}
	files := fmt.Sprintf("files: %d", report.FileCount)
	if skipFiles {
		files = "files: skipped"
	}
	_, err = fmt.Fprintf(command.OutOrStdout(), "Every check passed. Chains: %d, audit entries: %d, records: %d, %s.\n",
		report.ChainCount, report.EntryCount, report.RecordCount, files)
	return err
}

// advanceCheckpoint replaces the checkpoint at path with next, unless the database contradicts it.
func advanceCheckpoint(ctx context.Context, db *gorm.DB, path string, next integrity.Checkpoint) error {
	var previous integrity.Checkpoint
	data, err := os.ReadFile(path)
	if err == nil {
		err = json.Unmarshal(data, &previous)
	}
	if err != nil && !errors.Is(err, fs.ErrNotExist) {
		return fmt.Errorf("read checkpoint %s: %w", path, err)
	}
	if err := previous.Verify(ctx, db); err != nil {
		return err
	}
	if data, err = json.Marshal(next); err != nil {
		return err
	}
	temporaryPath := path + ".new"
	if err := os.WriteFile(temporaryPath, data, 0o600); err != nil {
		return err
	}
	return os.Rename(temporaryPath, path)
}

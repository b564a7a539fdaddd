package main

import (
	"time"

	"github.com/spf13/cobra"

	"aplomb/server/internal/database"
	"aplomb/server/internal/document"
	"aplomb/server/internal/restore"
)

func init() {
	var rangeSize int
	command := &cobra.Command{
		Use:   "mark-restored",
		Short: "Prepare a database restored from a backup; run it once, while every server is stopped",
		Long: `Prepare a database restored from a backup. Run it once, while every server is stopped.

It reserves a range of each number sequence for the documents issued since the backup, and ends every
session and share link. As officers sign in, their phones send those documents again, and each reclaims
its number.`,
		Example: "  aplomb mark-restored --range-size 1000",
		Args:    cobra.NoArgs,
		RunE:    func(command *cobra.Command, _ []string) error { return runMarkRestored(command, rangeSize) },
	}
	command.Flags().IntVar(&rangeSize, "range-size", 0,
		"numbers to reserve per document type: more than any one sequence can have advanced since the backup")
	cobra.CheckErr(command.MarkFlagRequired("range-size"))
	rootCommand.AddCommand(command)
}

func runMarkRestored(command *cobra.Command, rangeSize int) error {
	db, err := openDatabase(command.Context())
	if err != nil {
		return err
	}
	defer database.Close(db)

	ranges, err := restore.MarkRestored(command.Context(), db, time.Now().UTC().Truncate(time.Microsecond), rangeSize)
	if err != nil {
		return err
	}
	for _, reserved := range ranges {
		firstNumber := document.Number{Prefix: reserved.Prefix, Year: reserved.Year, Sequence: reserved.FirstSequence}
		lastNumber := document.Number{Prefix: reserved.Prefix, Year: reserved.Year, Sequence: reserved.LastSequence}
		command.Printf("Reserved %s to %s.\n", firstNumber, lastNumber)
	}
	command.Println("Every session and share link has ended. Start the server, and ask every officer to sign in again on each of their phones.")
	return nil
}

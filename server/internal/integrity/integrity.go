// Package integrity checks that the records, their audit chains and their files still agree.
// It hashes without the migrations' functions, so that a replaced one cannot hide altered data.
package integrity

import (
	"context"
	"fmt"

	"gorm.io/gorm"

	"aplomb/server/internal/objectstore"
	"aplomb/server/internal/record"
)

// Report counts what Verify checked.
type Report struct {
	ChainCount  int
	EntryCount  int
	RecordCount int
	FileCount   int
}

// Violation names the first record that failed a check.
type Violation struct {
	Subject string
	Cause   string
}

func (v *Violation) Error() string {
	return v.Subject + ": " + v.Cause
}

func newViolation(subject, format string, arguments ...any) error {
	return &Violation{Subject: subject, Cause: fmt.Sprintf(format, arguments...)}
}

type verifier struct {
	tx     *gorm.DB
	report Report
}

// Verify returns a *Violation for the first record that fails, or another error if it could not
// finish. A nil store skips the files. It is safe on a running server.
func Verify(ctx context.Context, db *gorm.DB, store *objectstore.Store) (Report, error) {
	var v verifier
	err := record.ReadSnapshot(db.WithContext(ctx), func(tx *gorm.DB) error {
		v.tx = tx
		checks := []func() error{
			v.verifyChains, v.verifyRecords, v.verifySettings, v.verifyRevisions, v.verifyNumbers, v.verifyDerivedStates, v.verifyWorkStopped,
		}
		for _, check := range checks {
			if err := check(); err != nil {
				return err
			}
		}
		if store == nil {
			return nil
		}
		return v.verifyFiles(ctx, store)
	})
	return v.report, err
}

// forEachRow streams the result of query, so that memory does not grow with the database.
func forEachRow[Row any](query *gorm.DB, visit func(Row) error) error {
	rows, err := query.Rows()
	if err != nil {
		return err
	}
	defer rows.Close()
	for rows.Next() {
		var row Row
		if err := query.ScanRows(rows, &row); err != nil {
			return err
		}
		if err := visit(row); err != nil {
			return err
		}
	}
	return rows.Err()
}

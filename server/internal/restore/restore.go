// Package restore makes a database that was restored from a backup safe to serve.
package restore

import (
	"context"
	"errors"
	"fmt"
	"time"

	"gorm.io/gorm"

	"aplomb/server/internal/auth"
	"aplomb/server/internal/changefeed"
	"aplomb/server/internal/database"
	"aplomb/server/internal/document"
	"aplomb/server/internal/share"
)

// ErrNotMarked means that serving the database could give a printed number to a second document.
var ErrNotMarked = errors.New("the database at DATABASE_URL was restored from a dump: run `aplomb mark-restored`")

// MarkRestored reserves rangeSize numbers of each sequence for the documents that the restore lost, expires
// every change feed cursor, so that phones send their records again, and ends every session and share link.
func MarkRestored(ctx context.Context, db *gorm.DB, now time.Time, rangeSize int) ([]document.ReservedRange, error) {
	return database.RunTransaction(ctx, db, func(tx *gorm.DB) ([]document.ReservedRange, error) {
		ranges, err := document.ReserveRanges(tx, now, rangeSize)
		if err != nil {
			return nil, err
		}
		if err := changefeed.ResetEpoch(tx); err != nil {
			return nil, err
		}
		if err := auth.EndAllSessions(tx, now); err != nil {
			return nil, err
		}
		if err := share.RevokeAll(tx, now); err != nil {
			return nil, err
		}
		return ranges, tx.Exec("UPDATE restore_marker SET transaction_id = DEFAULT").Error
	})
}

// RequireMarked returns ErrNotMarked if the database was loaded from a dump since the last MarkRestored.
// It cannot detect a physical restore, which keeps transaction IDs.
func RequireMarked(ctx context.Context, db *gorm.DB) error {
	var isMarked bool
	if err := db.WithContext(ctx).Raw("SELECT transaction_id::xid = xmin FROM restore_marker").Row().Scan(&isMarked); err != nil {
		return fmt.Errorf("read restore_marker: %w", err)
	}
	if !isMarked {
		return ErrNotMarked
	}
	return nil
}

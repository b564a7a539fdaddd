package changefeed

import (
	"net/http"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"aplomb/server/internal/database"
	"aplomb/server/internal/problem"
)

// emptySnapshot is a pg_snapshot in which no transaction is visible.
const emptySnapshot = "1:1:"

var errCursorExpired = problem.New(http.StatusGone, "cursor_expired", "cursor belongs to another epoch: download again without a cursor")

// cursor is a position in a pass. A pass returns the changes that are visible in TargetSnapshot and not in
// PreviousSnapshot. A sequence value or a timestamp would skip a transaction that commits after a later one.
type cursor struct {
	Epoch            uuid.UUID `json:"epoch"`
	PreviousSnapshot string    `json:"previous"`
	// TargetSnapshot is empty between passes.
	TargetSnapshot string `json:"target,omitzero"`
	// TypeIndex is an index into downloadOrder, and After the last change returned for that type.
	TypeIndex int       `json:"typeIndex,omitzero"`
	After     changeKey `json:"after,omitzero"`
}

type changeKey struct {
	TransactionID uint64    `json:"transactionId"`
	EntityID      uuid.UUID `json:"entityId"`
}

// resolveCursor returns the position that encodedCursor names, and starts a pass unless that position is inside one.
// Nil names the start of the feed.
func resolveCursor(tx *gorm.DB, encodedCursor *string) (position cursor, isPassResumed bool, err error) {
	var epoch uuid.UUID
	var currentSnapshot string
	err = tx.Raw("SELECT epoch, pg_current_snapshot()::text FROM change_feed_epoch").Row().Scan(&epoch, &currentSnapshot)
	if err != nil {
		return position, false, err
	}

	position = cursor{Epoch: epoch, PreviousSnapshot: emptySnapshot}
	if encodedCursor != nil {
		if position, err = decodeCursor(*encodedCursor); err != nil {
			return position, false, err
		}
	}
	if position.Epoch != epoch {
		return position, false, errCursorExpired
	}
	if position.TargetSnapshot != "" {
		return position, true, nil
	}
	position.TargetSnapshot = currentSnapshot
	return position, false, nil
}

func decodeCursor(encodedCursor string) (cursor, error) {
	position, err := database.DecodeCursor[cursor](encodedCursor)
	if err != nil || position.PreviousSnapshot == "" || position.TypeIndex < 0 || position.TypeIndex >= len(downloadOrder) {
		return cursor{}, database.ErrInvalidCursor
	}
	return position, nil
}

// ResetEpoch expires every cursor and assigns every change to the transaction tx. It must run after a restore,
// because the transaction IDs in a backup have no meaning in the restored cluster.
func ResetEpoch(tx *gorm.DB) error {
	if err := tx.Exec("UPDATE change_feed_epoch SET epoch = DEFAULT").Error; err != nil {
		return err
	}
	return tx.Exec("UPDATE changes SET transaction_id = DEFAULT").Error
}

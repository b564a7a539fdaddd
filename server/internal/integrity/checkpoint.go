package integrity

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"aplomb/server/internal/audit"
)

// ChainHead is the last entry of a chain at one time.
type ChainHead struct {
	ChainID  uuid.UUID `json:"chainId"`
	Sequence int64     `json:"sequence"`
	Hash     string    `json:"hash"`
}

// Checkpoint holds the head of every chain. Kept outside the database, it reveals a chain that was later cut or
// rebuilt together with its records, which no check inside the database can.
type Checkpoint []ChainHead

// CreateCheckpoint returns the current heads.
func CreateCheckpoint(ctx context.Context, db *gorm.DB) (Checkpoint, error) {
	checkpoint := Checkpoint{}
	err := db.WithContext(ctx).
		Raw("SELECT id AS chain_id, entry_count AS sequence, head_hash AS hash FROM audit_chains WHERE entry_count > 0 ORDER BY id").
		Scan(&checkpoint).Error
	return checkpoint, err
}

// Verify returns a *Violation unless each head is still an entry of its chain. The package's Verify must pass too,
// since it is what ties an entry's hash to the entries before it.
func (c Checkpoint) Verify(ctx context.Context, db *gorm.DB) error {
	query := db.WithContext(ctx).Raw(`
		SELECT "chainId" AS chain_id, sequence
		FROM json_to_recordset(?) AS head ("chainId" uuid, sequence bigint, hash text)
		WHERE NOT EXISTS (SELECT FROM audit_entries WHERE (chain_id, sequence, hash) = (head."chainId", head.sequence, head.hash))`,
		audit.JSON(append(Checkpoint{}, c...)))
	return forEachRow(query, func(head ChainHead) error {
		return newViolation(describeEntry(head.ChainID.String(), head.Sequence), "the entry is in the checkpoint, but has been removed or rewritten")
	})
}

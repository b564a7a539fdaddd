package integrity

import (
	"fmt"
	"strings"

	"aplomb/server/internal/audit"
)

var initialHash = strings.Repeat("0", 64)

// link is an audit entry with the head of its chain. A chain without entries has one link, with Sequence 0.
type link struct {
	ChainID      string
	Sequence     int64
	Content      string
	Hash         string
	PreviousHash string
	IsLast       bool
	EntryCount   int64
	HeadHash     string
}

func (v *verifier) verifyChains() error {
	query := v.tx.Raw(`
		SELECT chain_id, sequence, content::text, hash, content ->> 'previousHash' AS previous_hash, entry_count, head_hash,
			lead(sequence) OVER (PARTITION BY chain_id ORDER BY sequence) IS NULL AS is_last
		FROM audit_entries FULL JOIN (SELECT id AS chain_id, entry_count, head_hash FROM audit_chains WHERE entry_count > 0) AS heads USING (chain_id)
		ORDER BY chain_id, sequence`)

	var previous link
	return forEachRow(query, func(current link) error {
		if current.ChainID != previous.ChainID {
			previous = link{Hash: initialHash}
			v.report.ChainCount++
		}
		err := verifyLink(previous, current)
		previous = current
		v.report.EntryCount++
		return err
	})
}

func describeEntry(chainID string, sequence int64) string {
	return fmt.Sprintf("audit entry %d of chain %s", sequence, chainID)
}

func verifyLink(previous, current link) error {
	switch {
	case current.Sequence != previous.Sequence+1:
		return newViolation(describeEntry(current.ChainID, previous.Sequence+1), "the entry is missing")
	case audit.HashBytes([]byte(current.Content)) != current.Hash:
		return newViolation(describeEntry(current.ChainID, current.Sequence), "the content does not match the entry's hash")
	case current.PreviousHash != previous.Hash:
		return newViolation(describeEntry(current.ChainID, current.Sequence), "previousHash is %s, but the previous entry has hash %s", current.PreviousHash, previous.Hash)
	case current.IsLast && current.Sequence < current.EntryCount:
		return newViolation(describeEntry(current.ChainID, current.Sequence+1), "the entry is missing")
	case current.IsLast && current.Hash != current.HeadHash:
		return newViolation(describeEntry(current.ChainID, current.Sequence), "the entry is the last, but the chain's head has hash %q", current.HeadHash)
	}
	return nil
}

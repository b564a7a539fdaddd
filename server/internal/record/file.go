package record

import (
	"context"
	"fmt"

	"aplomb/server/internal/audit"
	"aplomb/server/internal/objectstore"
)

// ReadFile returns the object at key, or an error if its SHA-256 is not expectedHash.
func ReadFile(ctx context.Context, store *objectstore.Store, key, expectedHash string) ([]byte, error) {
	data, err := store.Get(ctx, key)
	if err != nil {
		return nil, err
	}
	if actualHash := audit.HashBytes(data); actualHash != expectedHash {
		return nil, fmt.Errorf("object %s has SHA-256 %s, expected %s", key, actualHash, expectedHash)
	}
	return data, nil
}

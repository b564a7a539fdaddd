package record

import (
	"context"
	"errors"
	"fmt"

	"aplomb/server/internal/audit"
	"aplomb/server/internal/objectstore"
)

// ErrFileAltered means that an object no longer has the hash that its record holds.
var ErrFileAltered = errors.New("object does not match its recorded hash")

// ReadFile returns the object at key, or ErrFileAltered if its SHA-256 is not expectedHash.
func ReadFile(ctx context.Context, store *objectstore.Store, key, expectedHash string) ([]byte, error) {
	data, err := store.Get(ctx, key)
	if err != nil {
		return nil, err
	}
	if actualHash := audit.HashBytes(data); actualHash != expectedHash {
		return nil, fmt.Errorf("%w: %s has SHA-256 %s, expected %s", ErrFileAltered, key, actualHash, expectedHash)
	}
	return data, nil
}

package objectstore_test

import (
	"testing"

	"github.com/caarlos0/env/v11"
	"github.com/johannesboyne/gofakes3/backend/s3mem"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"aplomb/server/dev/fake"
	"aplomb/server/internal/config"
	"aplomb/server/internal/objectstore"
)

func newStore(t *testing.T) *objectstore.Store {
	server, err := fake.StartS3(s3mem.New())
	require.NoError(t, err)
	t.Cleanup(server.Close)
	s3Config, err := env.ParseAsWithOptions[config.S3](env.Options{Environment: server.GetEnvironment()})
	require.NoError(t, err)
	store, err := objectstore.New(t.Context(), s3Config)
	require.NoError(t, err)
	return store
}

func TestSecondPutLeavesTheFirstObject(t *testing.T) {
	store := newStore(t)
	require.NoError(t, store.Put(t.Context(), "key", "text/plain", []byte("first")))

	require.ErrorIs(t, store.Put(t.Context(), "key", "text/plain", []byte("second")), objectstore.ErrExists)

	actual, err := store.Get(t.Context(), "key")
	require.NoError(t, err)
	assert.Equal(t, "first", string(actual))
}

func TestSecondPutOfALargeObjectIsErrExists(t *testing.T) {
	t.Setenv("AWS_MAX_ATTEMPTS", "1")
	store, data := newStore(t), make([]byte, 14<<20)
	require.NoError(t, store.Put(t.Context(), "key", "text/csv", data))

	// The connection is reset before the 412 arrives in only some of the attempts.
	for range 8 {
		require.ErrorIs(t, store.Put(t.Context(), "key", "text/csv", data), objectstore.ErrExists)
	}
}

func TestMissingObjectIsErrNotFound(t *testing.T) {
	_, err := newStore(t).Get(t.Context(), "missing")

	assert.ErrorIs(t, err, objectstore.ErrNotFound)
}

package main

import (
	"io"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"aplomb/server/internal/database/databasetest"
)

func executeVerifyAudit(checkpointPath string) error {
	rootCommand.SetOut(io.Discard)
	rootCommand.SetErr(io.Discard)
	rootCommand.SetArgs([]string{"verify-audit", "--skip-files", "--checkpoint", checkpointPath})
	return rootCommand.Execute()
}

// createCheckpoint returns the path of a checkpoint of a new database with one audit entry.
func createCheckpoint(t *testing.T) string {
	t.Setenv("DATABASE_URL", databasetest.CreateDatabase(t))
	require.NoError(t, executeCreateSupervisor("nadia@example.org"))
	path := filepath.Join(t.TempDir(), "checkpoint.json")
	require.NoError(t, executeVerifyAudit(path))
	return path
}

func TestCheckpointAcceptsLaterEntries(t *testing.T) {
	path := createCheckpoint(t)
	require.NoError(t, executeCreateSupervisor("omar@example.org"))

	assert.NoError(t, executeVerifyAudit(path))
}

func TestCheckpointRevealsARebuiltChain(t *testing.T) {
	path := createCheckpoint(t)
	t.Setenv("DATABASE_URL", databasetest.CreateDatabase(t))
	require.NoError(t, executeCreateSupervisor("omar@example.org"))

	assert.ErrorContains(t, executeVerifyAudit(path), "audit entry 1 of chain 00000000-0000-0000-0000-000000000000: the entry is in the checkpoint")
}

func TestFailedVerificationKeepsTheCheckpoint(t *testing.T) {
	path := createCheckpoint(t)
	expected, err := os.ReadFile(path)
	require.NoError(t, err)
	t.Setenv("DATABASE_URL", databasetest.CreateDatabase(t))

	require.Error(t, executeVerifyAudit(path))

	actual, err := os.ReadFile(path)
	require.NoError(t, err)
	assert.Equal(t, expected, actual)
}

package restore_test

import (
	"net/http"
	"net/url"
	"os/exec"
	"path/filepath"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"aplomb/server/internal/api/apitest"
	"aplomb/server/internal/database/databasetest"
	"aplomb/server/internal/restore"
)

func runCommand(t *testing.T, name string, arguments ...string) {
	output, err := exec.Command(name, arguments...).CombinedOutput()
	require.NoError(t, err, "%s", output)
}

// restoreCopy returns a new database loaded from a dump of the one at databaseURL.
func restoreCopy(t *testing.T, databaseURL string) *gorm.DB {
	dumpPath, restoredURL := filepath.Join(t.TempDir(), "aplomb.dump"), databasetest.CreateEmptyDatabase(t)
	runCommand(t, "pg_dump", "--format=custom", "--file", dumpPath, databaseURL)
	runCommand(t, "pg_restore", "--single-transaction", "--no-owner", "--dbname", restoredURL, dumpPath)
	return databasetest.Open(t, restoredURL)
}

func markRestored(t *testing.T, db *gorm.DB) {
	_, err := restore.MarkRestored(t.Context(), db, time.Now(), 100)
	require.NoError(t, err)
}

func TestRestoredDumpIsRefusedUntilItIsMarked(t *testing.T) {
	db := restoreCopy(t, databasetest.CreateDatabase(t))
	require.ErrorIs(t, restore.RequireMarked(t.Context(), db), restore.ErrNotMarked)

	markRestored(t, db)

	assert.NoError(t, restore.RequireMarked(t.Context(), db))
}

func TestTableRewriteIsNotMistakenForARestore(t *testing.T) {
	db := databasetest.New(t)

	require.NoError(t, db.Exec("VACUUM (FULL, FREEZE) restore_marker").Error)

	assert.NoError(t, restore.RequireMarked(t.Context(), db))
}

func TestMarkRestoredEndsEverySession(t *testing.T) {
	server := apitest.NewServer(t)

	markRestored(t, server.DB)

	for _, role := range apitest.Roles {
		server.GetClient(role).Get("/me").RequireProblem(http.StatusUnauthorized, "unauthenticated")
	}
}

func TestMarkRestoredExpiresEveryCursor(t *testing.T) {
	server := apitest.NewServer(t)
	_, cursor := server.Control.DownloadChanges("")

	markRestored(t, server.DB)

	client := server.SignIn(server.Control.Officer.Email, "phone")
	client.Get("/changes?cursor="+url.QueryEscape(cursor)).RequireProblem(http.StatusGone, "cursor_expired")
}

func TestInvalidRangeSizeChangesNothing(t *testing.T) {
	server := apitest.NewServer(t)

	_, err := restore.MarkRestored(t.Context(), server.DB, time.Now(), 0)

	require.ErrorContains(t, err, "rangeSize must be between")
	server.Control.Get("/me").RequireStatus(http.StatusOK)
}

package database_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"aplomb/server/internal/database"
	"aplomb/server/internal/database/databasetest"
)

func TestEmptyDatabaseNeedsMigrating(t *testing.T) {
	db := databasetest.Open(t, databasetest.CreateEmptyDatabase(t))
	require.ErrorContains(t, database.RequireMigrated(t.Context(), db), "aplomb migrate")

	require.NoError(t, database.Migrate(t.Context(), db))

	assert.NoError(t, database.RequireMigrated(t.Context(), db))
}

func TestRegisterTablesRefuseDeletion(t *testing.T) {
	db := databasetest.New(t)

	for _, table := range []string{"officers", "devices", "properties", "permits", "settings_revisions", "edit_history"} {
		require.ErrorContains(t, db.Exec("DELETE FROM "+table).Error, "recorded data is immutable", table)
		require.ErrorContains(t, db.Exec("TRUNCATE "+table+" CASCADE").Error, "recorded data is immutable", table)
	}
}

func TestHistoryTablesRefuseUpdates(t *testing.T) {
	db := databasetest.New(t)

	for _, table := range []string{"settings_revisions", "edit_history"} {
		assert.ErrorContains(t, db.Exec("UPDATE "+table+" SET revision = 0").Error, "recorded data is immutable", table)
	}
}

package main

import (
	"io"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"aplomb/server/internal/database/databasetest"
)

func executeCreateSupervisor(email string) error {
	rootCommand.SetOut(io.Discard)
	rootCommand.SetErr(io.Discard)
	rootCommand.SetArgs([]string{"create-supervisor", "--email", email, "--name", "Nadia Haddad", "--badge", "SUP-01"})
	return rootCommand.Execute()
}

func TestCreateSupervisorAddsAnActiveSupervisor(t *testing.T) {
	databaseURL := databasetest.CreateDatabase(t)
	t.Setenv("DATABASE_URL", databaseURL)

	require.NoError(t, executeCreateSupervisor("Nadia@Example.org"))

	var actual []string
	require.NoError(t, databasetest.Open(t, databaseURL).Table("officers").Where("active AND role = 'supervisor'").Pluck("email", &actual).Error)
	assert.Equal(t, []string{"nadia@example.org"}, actual)
}

func TestCreateSupervisorRejectsAKnownEmail(t *testing.T) {
	t.Setenv("DATABASE_URL", databasetest.CreateDatabase(t))
	require.NoError(t, executeCreateSupervisor("nadia@example.org"))

	assert.ErrorContains(t, executeCreateSupervisor("nadia@example.org"), "another officer has this email address")
}

func TestCreateSupervisorNeedsAMigratedDatabase(t *testing.T) {
	t.Setenv("DATABASE_URL", databasetest.CreateEmptyDatabase(t))

	assert.ErrorContains(t, executeCreateSupervisor("nadia@example.org"), "aplomb migrate")
}

package main

import (
	"os/exec"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestProductionBinaryLinksNoFake(t *testing.T) {
	packages, err := exec.Command("go", "list", "-deps", ".").Output()
	require.NoError(t, err)

	for _, name := range []string{"aplomb/server/dev", "apitest", "databasetest", "mockoidc", "miniredis", "gofakes3", "go-smtp", "gin-contrib/cors"} {
		assert.NotContains(t, string(packages), name)
	}
}

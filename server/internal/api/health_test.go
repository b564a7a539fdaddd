package api_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"aplomb/server/internal/api/apitest"
	"aplomb/server/internal/database"
)

func TestLivenessIgnoresTheDatabase(t *testing.T) {
	server := apitest.NewServer(t)

	require.NoError(t, database.Close(server.DB))

	server.Anonymous.Get("/livez").RequireStatus(http.StatusOK)
}

func TestReadinessIgnoresRedisS3AndSMTP(t *testing.T) {
	server := apitest.NewServer(t)

	server.Redis.Close()
	server.S3.Close()
	server.Mail.Close()

	server.Anonymous.Get("/readyz").RequireStatus(http.StatusOK)
}

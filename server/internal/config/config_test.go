package config

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestParseNamesEveryMissingVariable(t *testing.T) {
	_, err := Parse(map[string]string{})

	for _, name := range []string{
		"DATABASE_URL", "PUBLIC_URL", "SECRET_KEY", "REDIS_URL", "S3_BUCKET", "SMTP_HOST", "SMTP_FROM",
		"OIDC_ISSUER_URL", "OIDC_CLIENT_ID", "OIDC_CLIENT_SECRET",
	} {
		assert.ErrorContains(t, err, name)
	}
}

func TestParseNamesEveryInvalidVariable(t *testing.T) {
	environment := map[string]string{
		"SECRET_KEY": "short", "PUBLIC_URL": "planning.example", "SESSION_LIFETIME": "-1h", "DATABASE_POOL_SIZE": "1", "SMTP_SECURITY": "ssl",
	}

	_, err := Parse(environment)

	require.Error(t, err)
	for name := range environment {
		assert.Contains(t, err.Error(), name+" must")
	}
}

func TestDerivedKeyDependsOnThePurposeAndTheSecret(t *testing.T) {
	key := Config{SecretKey: "first"}.DeriveKey("session")

	assert.NotEqual(t, key, Config{SecretKey: "first"}.DeriveKey("share"))
	assert.NotEqual(t, key, Config{SecretKey: "second"}.DeriveKey("session"))
}

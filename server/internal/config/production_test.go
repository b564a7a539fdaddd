package config

import (
	"maps"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func parseProductionWith(overrides map[string]string) error {
	environment := map[string]string{
		"DATABASE_URL": "postgres:///aplomb", "REDIS_URL": "redis://redis.example.org", "SECRET_KEY": "a-secret-key-that-only-tests-use",
		"PUBLIC_URL": "https://aplomb.example.org", "TRUSTED_PROXIES": "10.0.0.1,10.1.0.0/16",
		"S3_BUCKET": "aplomb", "S3_ACCESS_KEY_ID": "id", "S3_SECRET_ACCESS_KEY": "secret",
		"SMTP_HOST": "smtp.example.org", "SMTP_FROM": "aplomb@example.org",
		"OIDC_ISSUER_URL": "https://login.example.org", "OIDC_CLIENT_ID": "id", "OIDC_CLIENT_SECRET": "secret",
	}
	maps.Copy(environment, overrides)
	_, err := ParseProduction(environment)
	return err
}

func TestProductionAcceptsNamedProxiesInPlaceOfACertificate(t *testing.T) {
	assert.NoError(t, parseProductionWith(nil))
}

func TestProductionNamesTheVariableAtFault(t *testing.T) {
	for _, testCase := range []struct{ name, value string }{
		{"PUBLIC_URL", "http://aplomb.example.org"},
		{"PUBLIC_URL", "HTTP://127.0.0.1"},
		{"PUBLIC_URL", "https://aplomb.example.org?town=1"},
		{"OIDC_ISSUER_URL", "http://login.example.org"},
		{"TRUSTED_PROXIES", ""},
		{"TRUSTED_PROXIES", "0.0.0.0/0"},
		{"TRUSTED_PROXIES", "proxy.example.org"},
		{"TLS_CERTIFICATE_FILE", "missing.pem"},
		{"TLS_KEY_FILE", "missing.pem"},
		{"DATABASE_URL", "mysql://database"},
		{"REDIS_URL", "redis.example.org:6379"},
		{"S3_ACCESS_KEY_ID", ""},
		{"S3_USE_AWS_CREDENTIAL_CHAIN", "true"},
		{"S3_ENDPOINT", "s3.example.org"},
		{"SMTP_FROM", "Aplomb"},
		{"SMTP_USERNAME", "aplomb"},
		{"LISTEN_ADDRESS", "8080"},
		{"METRICS_ADDRESS", "9464"},
		{"BULK_REQUEST_TIMEOUT", "1s"},
		{"OFFICER_REQUESTS_PER_MINUTE", "0"},
		{"OIDC_ASSUME_EMAIL_VERIFIED", "yes"},
		{"LOG_LEVEL", "verbose"},
	} {
		err := parseProductionWith(map[string]string{testCase.name: testCase.value})

		assert.ErrorContains(t, err, testCase.name, testCase.value)
	}
}

func TestProductionReportsEveryKindOfProblemAtOnce(t *testing.T) {
	overrides := map[string]string{"SECRET_KEY": "", "LOG_LEVEL": "verbose", "SMTP_FROM": "Aplomb", "PUBLIC_URL": "http://aplomb.example.org"}

	err := parseProductionWith(overrides)

	for name := range overrides {
		assert.ErrorContains(t, err, name)
	}
}

func TestErrorQuotesNoPassword(t *testing.T) {
	err := parseProductionWith(map[string]string{
		"DATABASE_URL": "postgres://aplomb:hunter2@database:port/aplomb",
		"REDIS_URL":    "redis://:hunter2@redis:port",
		"S3_ENDPOINT":  "https://aplomb:hunter2@s3.example.org",
		"SECRET_KEY":   "hunter2",
	})

	require.Error(t, err)
	assert.NotContains(t, err.Error(), "hunter2")
}

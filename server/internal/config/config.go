// Package config reads the server's configuration from the environment. docs/configuration.md lists the variables.
package config

import (
	"crypto/hmac"
	"crypto/sha256"
	"errors"
	"log/slog"
	"strings"
	"time"

	"github.com/caarlos0/env/v11"
)

// Config is everything that `aplomb serve` needs.
type Config struct {
	Database Database
	S3       S3
	SMTP     SMTP
	OIDC     OIDC
	HTTP     HTTP

	LogLevel slog.Level `env:"LOG_LEVEL" envDefault:"info"`
	// PublicURL is the server's address as phones reach it, without a trailing slash.
	PublicURL       string        `env:"PUBLIC_URL,notEmpty"`
	SecretKey       string        `env:"SECRET_KEY,notEmpty"`
	SessionLifetime time.Duration `env:"SESSION_LIFETIME" envDefault:"720h"`
	RedisURL        string        `env:"REDIS_URL,notEmpty"`
}

// HTTP configures the listeners and the limits on requests.
type HTTP struct {
	ListenAddress string `env:"LISTEN_ADDRESS" envDefault:"127.0.0.1:8080"`
	// MetricsAddress is empty when no metrics are served.
	MetricsAddress     string `env:"METRICS_ADDRESS"`
	TLSCertificateFile string `env:"TLS_CERTIFICATE_FILE"`
	TLSKeyFile         string `env:"TLS_KEY_FILE"`
	// TrustedProxies are the addresses and CIDR ranges whose X-Forwarded-For names the client.
	TrustedProxies []string `env:"TRUSTED_PROXIES"`

	RequestTimeout time.Duration `env:"REQUEST_TIMEOUT" envDefault:"3m"`
	// BulkRequestTimeout applies to imports, exports and case files.
	BulkRequestTimeout time.Duration `env:"BULK_REQUEST_TIMEOUT" envDefault:"1h"`
	// SignInRequestsPerMinute applies per client address. A sign-in takes three requests.
	SignInRequestsPerMinute  uint64 `env:"SIGN_IN_REQUESTS_PER_MINUTE" envDefault:"1200"`
	OfficerRequestsPerMinute uint64 `env:"OFFICER_REQUESTS_PER_MINUTE" envDefault:"300000"`
}

// Database is the part of the configuration that every command needs.
type Database struct {
	URL      string `env:"DATABASE_URL,notEmpty"`
	PoolSize int    `env:"DATABASE_POOL_SIZE" envDefault:"20"`
}

// S3 locates the bucket for photos and PDFs.
type S3 struct {
	Bucket          string `env:"S3_BUCKET,notEmpty"`
	Region          string `env:"S3_REGION" envDefault:"us-east-1"`
	Endpoint        string `env:"S3_ENDPOINT"`
	AccessKeyID     string `env:"S3_ACCESS_KEY_ID"`
	SecretAccessKey string `env:"S3_SECRET_ACCESS_KEY"`
	// UseAWSCredentialChain is opt-in, because the chain queries the instance metadata address.
	UseAWSCredentialChain bool `env:"S3_USE_AWS_CREDENTIAL_CHAIN"`
}

// SMTPSecurity selects how the connection to the SMTP server is encrypted.
type SMTPSecurity string

const (
	SMTPSecurityStartTLS SMTPSecurity = "starttls"
	SMTPSecurityTLS      SMTPSecurity = "tls"
	SMTPSecurityNone     SMTPSecurity = "none"
)

// SMTP locates the organisation's mail server.
type SMTP struct {
	Host     string       `env:"SMTP_HOST,notEmpty"`
	Port     int          `env:"SMTP_PORT" envDefault:"587"`
	Security SMTPSecurity `env:"SMTP_SECURITY" envDefault:"starttls"`
	Username string       `env:"SMTP_USERNAME"`
	Password string       `env:"SMTP_PASSWORD"`
	From     string       `env:"SMTP_FROM,notEmpty"`
}

// OIDC locates the organisation's identity provider.
type OIDC struct {
	IssuerURL    string `env:"OIDC_ISSUER_URL,notEmpty"`
	ClientID     string `env:"OIDC_CLIENT_ID,notEmpty"`
	ClientSecret string `env:"OIDC_CLIENT_SECRET,notEmpty"`
	// AssumeEmailVerified applies to an ID token without an email_verified claim.
	AssumeEmailVerified bool `env:"OIDC_ASSUME_EMAIL_VERIFIED"`
}

// Parse reads the configuration from environment and reports every invalid variable in one error.
func Parse(environment map[string]string) (Config, error) {
	var config Config
	parseError := env.ParseWithOptions(&config, env.Options{Environment: environment})
	config.PublicURL = strings.TrimSuffix(config.PublicURL, "/")
	return config, errors.Join(nameParseErrors(parseError), config.validate())
}

// DeriveKey returns an independent 256-bit key for each purpose, so a value signed for one is invalid for another.
func (c Config) DeriveKey(purpose string) []byte {
	mac := hmac.New(sha256.New, []byte(c.SecretKey))
	mac.Write([]byte(purpose))
	return mac.Sum(nil)
}

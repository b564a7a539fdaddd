// Package config reads the server's configuration from the environment. docs/configuration.md lists the variables.
package config

import (
	"crypto/hmac"
	"crypto/sha256"
	"errors"
	"fmt"
	"net/url"
	"strings"
	"time"

	"github.com/caarlos0/env/v11"
)

const minSecretKeyLength = 32

// Config is everything that `aplomb serve` needs.
type Config struct {
	Database Database
	S3       S3
	SMTP     SMTP
	OIDC     OIDC

	ListenAddress string `env:"LISTEN_ADDRESS" envDefault:"127.0.0.1:8080"`
	// PublicURL is the server's address as phones reach it, without a trailing slash.
	PublicURL       string        `env:"PUBLIC_URL,notEmpty"`
	SecretKey       string        `env:"SECRET_KEY,notEmpty"`
	SessionLifetime time.Duration `env:"SESSION_LIFETIME" envDefault:"720h"`
	RedisURL        string        `env:"REDIS_URL,notEmpty"`
}

// Database is the part of the configuration that every command needs.
type Database struct {
	URL      string `env:"DATABASE_URL,notEmpty"`
	PoolSize int    `env:"DATABASE_POOL_SIZE" envDefault:"20"`
}

// S3 locates the bucket for photos and PDFs. Without an access key, the AWS SDK's credential chain applies.
type S3 struct {
	Bucket          string `env:"S3_BUCKET,notEmpty"`
	Region          string `env:"S3_REGION" envDefault:"us-east-1"`
	Endpoint        string `env:"S3_ENDPOINT"`
	AccessKeyID     string `env:"S3_ACCESS_KEY_ID"`
	SecretAccessKey string `env:"S3_SECRET_ACCESS_KEY"`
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
	return config, errors.Join(parseError, config.validate())
}

// validate skips empty required values, which the parser has already reported.
func (c Config) validate() error {
	var errs []error
	if c.SecretKey != "" && len(c.SecretKey) < minSecretKeyLength {
		errs = append(errs, fmt.Errorf("SECRET_KEY must have at least %d characters, got %d", minSecretKeyLength, len(c.SecretKey)))
	}
	if c.PublicURL != "" && !isHTTPURL(c.PublicURL) {
		errs = append(errs, fmt.Errorf("PUBLIC_URL must be an absolute HTTP or HTTPS URL, got %q", c.PublicURL))
	}
	if c.SessionLifetime <= 0 {
		errs = append(errs, fmt.Errorf("SESSION_LIFETIME must be positive, got %s", c.SessionLifetime))
	}
	if c.Database.PoolSize < 2 {
		errs = append(errs, fmt.Errorf("DATABASE_POOL_SIZE must be at least 2, got %d", c.Database.PoolSize))
	}
	switch c.SMTP.Security {
	case SMTPSecurityStartTLS, SMTPSecurityTLS, SMTPSecurityNone:
	default:
		errs = append(errs, fmt.Errorf("SMTP_SECURITY must be starttls, tls or none, got %q", c.SMTP.Security))
	}
	return errors.Join(errs...)
}

func isHTTPURL(value string) bool {
	parsed, err := url.Parse(value)
	return err == nil && parsed.Host != "" && (parsed.Scheme == "http" || parsed.Scheme == "https")
}

// DeriveKey returns an independent 256-bit key for each purpose, so a value signed for one is invalid for another.
func (c Config) DeriveKey(purpose string) []byte {
	mac := hmac.New(sha256.New, []byte(c.SecretKey))
	mac.Write([]byte(purpose))
	return mac.Sum(nil)
}

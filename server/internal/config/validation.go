package config

import (
	"errors"
	"fmt"
	"net"
	"net/mail"
	"net/netip"
	"net/url"
	"reflect"
	"strings"
	"time"

	"github.com/caarlos0/env/v11"
	"github.com/hibiken/asynq"
	"github.com/jackc/pgx/v5/pgconn"
)

const (
	minSecretKeyLength = 32
	maxPort            = 65535
)

// violations collects one error for each rule that fails. A message never quotes a value that can hold a secret.
type violations []error

func (v *violations) require(isValid bool, format string, arguments ...any) {
	if !isValid {
		*v = append(*v, fmt.Errorf(format, arguments...))
	}
}

// validate skips empty required values, which the parser has already reported.
func (c Config) validate() error {
	v := violations{c.S3.Validate(), c.SMTP.validate(), c.HTTP.validate()}
	_, databaseError := pgconn.ParseConfig(c.Database.URL)
	_, redisError := asynq.ParseRedisURI(c.RedisURL)
	v.require(c.Database.URL == "" || databaseError == nil, "DATABASE_URL must be a PostgreSQL connection string whose files are readable")
	v.require(c.Database.PoolSize >= 2, "DATABASE_POOL_SIZE must be at least 2, got %d", c.Database.PoolSize)
	v.require(c.RedisURL == "" || redisError == nil, "REDIS_URL must be a redis://, rediss://, redis-socket:// or redis-sentinel:// URL")
	v.require(c.SecretKey == "" || len(c.SecretKey) >= minSecretKeyLength,
		"SECRET_KEY must have at least %d characters, got %d", minSecretKeyLength, len(c.SecretKey))
	v.require(c.SessionLifetime > 0, "SESSION_LIFETIME must be positive, got %s", c.SessionLifetime)
	v.requireBaseURL("PUBLIC_URL", c.PublicURL)
	v.requireBaseURL("OIDC_ISSUER_URL", c.OIDC.IssuerURL)
	return errors.Join(v...)
}

// Validate reports every invalid variable in one error.
func (s S3) Validate() error {
	var v violations
	v.requireBaseURL("S3_ENDPOINT", s.Endpoint)
	if s.UseAWSCredentialChain {
		v.require(s.AccessKeyID == "" && s.SecretAccessKey == "",
			"S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY must be unset when S3_USE_AWS_CREDENTIAL_CHAIN is true")
	} else {
		v.require(s.AccessKeyID != "" && s.SecretAccessKey != "",
			"S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY must be set, unless S3_USE_AWS_CREDENTIAL_CHAIN is true")
	}
	return errors.Join(v...)
}

func (s SMTP) validate() error {
	var v violations
	_, addressError := mail.ParseAddress(s.From)
	v.require(s.From == "" || addressError == nil, "SMTP_FROM must be an email address, got %q", s.From)
	v.require(s.Port >= 1 && s.Port <= maxPort, "SMTP_PORT must be between 1 and %d, got %d", maxPort, s.Port)
	v.require(s.Security == SMTPSecurityStartTLS || s.Security == SMTPSecurityTLS || s.Security == SMTPSecurityNone,
		"SMTP_SECURITY must be starttls, tls or none, got %q", s.Security)
	v.require((s.Username == "") == (s.Password == ""), "SMTP_USERNAME and SMTP_PASSWORD must be set together")
	return errors.Join(v...)
}

func (h HTTP) validate() error {
	var v violations
	v.requireListenAddress("LISTEN_ADDRESS", h.ListenAddress)
	v.requireListenAddress("METRICS_ADDRESS", h.MetricsAddress)
	v.require(h.RequestTimeout >= time.Millisecond, "REQUEST_TIMEOUT must be at least 1ms, got %s", h.RequestTimeout)
	v.require(h.BulkRequestTimeout >= h.RequestTimeout, "BULK_REQUEST_TIMEOUT must be at least REQUEST_TIMEOUT, got %s", h.BulkRequestTimeout)
	v.require(h.SignInRequestsPerMinute > 0, "SIGN_IN_REQUESTS_PER_MINUTE must be positive")
	v.require(h.OfficerRequestsPerMinute > 0, "OFFICER_REQUESTS_PER_MINUTE must be positive")
	for _, proxy := range h.TrustedProxies {
		v.require(isProxyAddress(proxy), "TRUSTED_PROXIES must list IP addresses or CIDR ranges narrower than /0, got %q", proxy)
	}
	return errors.Join(v...)
}

func (v *violations) requireBaseURL(name, value string) {
	parsed, err := url.Parse(value)
	isValid := err == nil && (parsed.Scheme == "http" || parsed.Scheme == "https") && parsed.Hostname() != "" &&
		parsed.User == nil && !strings.ContainsAny(value, "?#")
	v.require(value == "" || isValid, "%s must be an absolute URL without credentials, query or fragment", name)
}

func (v *violations) requireListenAddress(name, value string) {
	_, _, err := net.SplitHostPort(value)
	v.require(value == "" || err == nil, "%s must be host:port, got %q", name, value)
}

func isProxyAddress(value string) bool {
	if prefix, err := netip.ParsePrefix(value); err == nil {
		return prefix.Bits() > 0
	}
	return net.ParseIP(value) != nil
}

// nameParseErrors rewrites the errors of the env package, which name a field of Config, to name its variable.
func nameParseErrors(err error) error {
	aggregate, ok := errors.AsType[env.AggregateError](err)
	if !ok {
		return err
	}
	var errs []error
	for _, cause := range aggregate.Errors {
		if parseError, ok := errors.AsType[env.ParseError](cause); ok {
			cause = fmt.Errorf("%s must be a valid %s: %w", findVariableName(reflect.TypeFor[Config](), parseError.Name), parseError.Type, parseError.Err)
		}
		errs = append(errs, cause)
	}
	return errors.Join(errs...)
}

func findVariableName(structType reflect.Type, fieldName string) string {
	for field := range structType.Fields() {
		name, _, _ := strings.Cut(field.Tag.Get("env"), ",")
		if field.Name == fieldName {
			return name
		}
		if field.Type.Kind() == reflect.Struct {
			if name := findVariableName(field.Type, fieldName); name != "" {
				return name
			}
		}
	}
	return ""
}

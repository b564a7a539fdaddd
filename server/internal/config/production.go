package config

import (
	"crypto/tls"
	"errors"
	"net"
	"net/url"
)

// ParseProduction is Parse with the rules that keep tokens and records encrypted in transit.
// The dev server and the tests use plain HTTP, so they call Parse.
func ParseProduction(environment map[string]string) (Config, error) {
	config, err := Parse(environment)
	v := violations{err}

	if publicURL, err := url.Parse(config.PublicURL); err == nil {
		v.require(publicURL.Scheme != "http", "PUBLIC_URL must start with https://")
	}
	if issuerURL, err := url.Parse(config.OIDC.IssuerURL); err == nil {
		v.require(issuerURL.Scheme != "http" || net.ParseIP(issuerURL.Hostname()).IsLoopback(),
			"OIDC_ISSUER_URL must start with https://, unless its host is a loopback IP address")
	}

	certificateFile, keyFile := config.HTTP.TLSCertificateFile, config.HTTP.TLSKeyFile
	if certificateFile == "" && keyFile == "" {
		v.require(len(config.HTTP.TrustedProxies) > 0,
			"either TLS_CERTIFICATE_FILE and TLS_KEY_FILE must be set, or TRUSTED_PROXIES must name the proxies that terminate TLS")
	} else {
		_, err := tls.LoadX509KeyPair(certificateFile, keyFile)
		v.require(err == nil, "TLS_CERTIFICATE_FILE and TLS_KEY_FILE must name a PEM certificate and its key: %v", err)
	}
	return config, errors.Join(v...)
}

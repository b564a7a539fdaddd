package auth

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"sync/atomic"
	"time"

	"github.com/coreos/go-oidc/v3/oidc"
	"golang.org/x/oauth2"

	"aplomb/server/internal/config"
)

var providerHTTPClient = &http.Client{Timeout: 15 * time.Second}

// identity is what the identity provider asserts about the person who signed in.
type identity struct {
	issuer          string
	subject         string
	email           string
	isEmailVerified bool
}

// provider is the organisation's OpenID Connect provider. Discovery happens at the first sign-in, so the server
// starts, and existing sessions work, while the provider is unreachable.
type provider struct {
	config      config.OIDC
	callbackURL string
	discovered  atomic.Pointer[oidc.Provider]
}

func (p *provider) buildAuthorizationURL(ctx context.Context, state, nonce, codeVerifier string) (string, error) {
	discovered, err := p.discoverEndpoints(ctx)
	if err != nil {
		return "", err
	}
	// Phones are shared, so the provider must not reuse the previous officer's browser session.
	forceLogin := oauth2.SetAuthURLParam("prompt", "login")
	return p.newClient(discovered).AuthCodeURL(state, oidc.Nonce(nonce), oauth2.S256ChallengeOption(codeVerifier), forceLogin), nil
}

func (p *provider) exchangeCode(ctx context.Context, code, nonce, codeVerifier string) (identity, error) {
	discovered, err := p.discoverEndpoints(ctx)
	if err != nil {
		return identity{}, err
	}
	ctx = oidc.ClientContext(ctx, providerHTTPClient)
	token, err := p.newClient(discovered).Exchange(ctx, code, oauth2.VerifierOption(codeVerifier))
	if err != nil {
		return identity{}, fmt.Errorf("exchange authorization code: %w", err)
	}
	rawIDToken, _ := token.Extra("id_token").(string)
	idToken, err := discovered.Verifier(&oidc.Config{ClientID: p.config.ClientID}).Verify(ctx, rawIDToken)
	if err != nil {
		return identity{}, fmt.Errorf("verify ID token: %w", err)
	}
	if idToken.Nonce != nonce {
		return identity{}, errors.New("verify ID token: nonce does not match the state")
	}

	claims := struct {
		Email         string `json:"email"`
		EmailVerified bool   `json:"email_verified"`
	}{EmailVerified: p.config.AssumeEmailVerified}
	if err := idToken.Claims(&claims); err != nil {
		return identity{}, fmt.Errorf("decode ID token claims: %w", err)
	}
	return identity{issuer: idToken.Issuer, subject: idToken.Subject, email: claims.Email, isEmailVerified: claims.EmailVerified}, nil
}

func (p *provider) discoverEndpoints(ctx context.Context) (*oidc.Provider, error) {
	if discovered := p.discovered.Load(); discovered != nil {
		return discovered, nil
	}
	discovered, err := oidc.NewProvider(oidc.ClientContext(ctx, providerHTTPClient), p.config.IssuerURL)
	if err != nil {
		return nil, fmt.Errorf("discover OIDC_ISSUER_URL %s: %w", p.config.IssuerURL, err)
	}
	p.discovered.Store(discovered)
	return discovered, nil
}

func (p *provider) newClient(discovered *oidc.Provider) *oauth2.Config {
	return &oauth2.Config{
		ClientID:     p.config.ClientID,
		ClientSecret: p.config.ClientSecret,
		Endpoint:     discovered.Endpoint(),
		RedirectURL:  p.callbackURL,
		Scopes:       []string{oidc.ScopeOpenID, "email"},
	}
}

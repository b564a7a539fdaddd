package auth

import (
	"context"
	"crypto/hmac"
	"crypto/rand"
	"crypto/sha256"
	"encoding/base64"
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"net/url"
	"regexp"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"gorm.io/gorm"

	"aplomb/server/internal/config"
	"aplomb/server/internal/problem"
)

const (
	// AppRedirectURI is where a sign-in returns to the phone app.
	AppRedirectURI = "aplomb://sign-in"
	// CallbackPath is the path to register with the identity provider, after PUBLIC_URL.
	CallbackPath = "/auth/callback"

	signInTimeout     = 15 * time.Minute
	maxAppStateLength = 200
)

var (
	codeChallengePattern = regexp.MustCompile(`^[A-Za-z0-9_-]{43}$`)

	errInvalidState = problem.New(http.StatusBadRequest, "sign_in_failed", "state is invalid: start the sign-in again from the app")
)

// AuthorizationRequest is what the app sends to start a sign-in.
type AuthorizationRequest struct {
	RedirectURI   string `json:"redirectUri"`
	CodeChallenge string `json:"codeChallenge"`
	State         string `json:"state"`
}

// stateClaims is the signed `state` that passes through the provider, so any replica can serve the callback.
// Its ID is the nonce. No cookie is needed: the resulting code is useless without the app's PKCE verifier.
type stateClaims struct {
	jwt.RegisteredClaims
	AuthorizationRequest
}

// SignIn runs the OpenID Connect flow on behalf of the app.
type SignIn struct {
	db                   *gorm.DB
	sessions             *Sessions
	provider             *provider
	stateKey             []byte
	codeVerifierKey      []byte
	isRedirectURIAllowed func(redirectURI string) bool
	now                  func() time.Time
}

// NewSignIn returns the flow for the configured identity provider.
func NewSignIn(db *gorm.DB, sessions *Sessions, serverConfig config.Config, isRedirectURIAllowed func(string) bool, now func() time.Time) *SignIn {
	return &SignIn{
		db:                   db,
		sessions:             sessions,
		provider:             &provider{config: serverConfig.OIDC, callbackURL: serverConfig.PublicURL + CallbackPath},
		stateKey:             serverConfig.DeriveKey("sign-in state"),
		codeVerifierKey:      serverConfig.DeriveKey("sign-in code verifier"),
		isRedirectURIAllowed: isRedirectURIAllowed,
		now:                  now,
	}
}

// IsAppRedirectURI is the redirect allow-list of a production server.
func IsAppRedirectURI(redirectURI string) bool {
	return redirectURI == AppRedirectURI
}

// StartAuthorization returns the URL to send the browser to: the provider's, or the app's with an error.
func (s *SignIn) StartAuthorization(ctx context.Context, request AuthorizationRequest) (string, error) {
	switch {
	case !s.isRedirectURIAllowed(request.RedirectURI):
		return "", problem.InvalidField("redirectUri", "invalid", "value is not an allowed redirect URI")
	case !codeChallengePattern.MatchString(request.CodeChallenge):
		return "", problem.InvalidField("codeChallenge", "invalid", "value must be a SHA-256 digest in unpadded base64url")
	case len(request.State) > maxAppStateLength:
		return "", problem.InvalidField("state", "too_long", fmt.Sprintf("maximum length is %d", maxAppStateLength))
	}
	nonce := rand.Text()
	state, err := jwt.NewWithClaims(jwt.SigningMethodHS256, stateClaims{
		RegisteredClaims:     jwt.RegisteredClaims{ID: nonce, ExpiresAt: jwt.NewNumericDate(s.now().Add(signInTimeout))},
		AuthorizationRequest: request,
	}).SignedString(s.stateKey)
	if err != nil {
		return "", err
	}
	authorizationURL, err := s.provider.buildAuthorizationURL(ctx, state, nonce, s.deriveCodeVerifier(nonce))
	if err != nil {
		return request.buildErrorRedirect(ctx, err)
	}
	return authorizationURL, nil
}

// CompleteAuthorization handles the query of the provider's callback. It returns the app's URL with a
// one-time code or an error.
func (s *SignIn) CompleteAuthorization(ctx context.Context, query url.Values) (string, error) {
	var claims stateClaims
	err := parseToken(query.Get("state"), &claims, s.stateKey, s.now)
	// The signature is verified before the expiry, so an expired state still holds a trusted redirect URI.
	if errors.Is(err, jwt.ErrTokenExpired) {
		return claims.buildErrorRedirect(ctx, err)
	}
	if err != nil {
		return "", errInvalidState
	}
	if query.Has("error") {
		return claims.buildErrorRedirect(ctx, fmt.Errorf("the identity provider returned error %.100q", query.Get("error")))
	}

	person, err := s.provider.exchangeCode(ctx, query.Get("code"), claims.ID, s.deriveCodeVerifier(claims.ID))
	if err != nil {
		return claims.buildErrorRedirect(ctx, err)
	}
	code, err := s.issueCode(ctx, person, claims.CodeChallenge)
	if err != nil {
		return claims.buildErrorRedirect(ctx, err)
	}
	return claims.buildRedirect("code", code)
}

// deriveCodeVerifier returns the PKCE verifier for the provider, which must not appear in the state.
func (s *SignIn) deriveCodeVerifier(nonce string) string {
	mac := hmac.New(sha256.New, s.codeVerifierKey)
	mac.Write([]byte(nonce))
	return base64.RawURLEncoding.EncodeToString(mac.Sum(nil))
}

func (r AuthorizationRequest) buildErrorRedirect(ctx context.Context, cause error) (string, error) {
	if errors.Is(cause, errNoOfficerProfile) {
		return r.buildRedirect("error", errNoOfficerProfile.Code)
	}
	slog.WarnContext(ctx, "sign-in failed", "error", cause)
	return r.buildRedirect("error", "sign_in_failed")
}

func (r AuthorizationRequest) buildRedirect(name, value string) (string, error) {
	redirectURL, err := url.Parse(r.RedirectURI)
	if err != nil {
		return "", err
	}
	query := redirectURL.Query()
	query.Set("state", r.State)
	query.Set(name, value)
	redirectURL.RawQuery = query.Encode()
	return redirectURL.String(), nil
}

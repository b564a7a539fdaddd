package apitest

import (
	"net/http"
	"net/url"
	"strings"

	"github.com/stretchr/testify/require"
	"golang.org/x/oauth2"

	"aplomb/server/internal/auth"
	"aplomb/server/internal/openapi"
)

// AppState is the `state` with which StartSignIn starts the flow.
const AppState = "app-state"

// codeVerifier is the example of RFC 7636.
const codeVerifier = "dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk"

// BuildAuthorizationQuery returns a valid query for /auth/authorize.
func BuildAuthorizationQuery() url.Values {
	return url.Values{
		"redirectUri":   {auth.AppRedirectURI},
		"codeChallenge": {oauth2.S256ChallengeFromVerifier(codeVerifier)},
		"state":         {AppState},
	}
}

// NewSessionInput returns the body that exchanges code on the phone deviceID.
func NewSessionInput(code, deviceID string) openapi.SessionInput {
	device := openapi.Device{ID: deviceID, Model: "Pixel 8", SystemName: "Android", SystemVersion: "15", AppVersion: "1.0.0"}
	return openapi.SessionInput{Code: code, CodeVerifier: codeVerifier, Device: device}
}

// StartSignIn logs in at the identity provider and returns the callback URL that it redirects to.
// login holds the query parameters of fake.IdentityProvider.
func (s *Server) StartSignIn(login url.Values) *url.URL {
	s.t.Helper()
	providerURL := s.FollowRedirect("/auth/authorize?" + BuildAuthorizationQuery().Encode())
	return s.FollowRedirect(providerURL.String() + "&" + login.Encode())
}

// Authorize runs the browser's part of a sign-in and returns the query that the app receives.
func (s *Server) Authorize(login url.Values) url.Values {
	s.t.Helper()
	return s.FollowRedirect(s.StartSignIn(login).String()).Query()
}

// SignIn runs the whole flow as email on the phone deviceID, and returns the signed-in client.
func (s *Server) SignIn(email, deviceID string) *Client {
	s.t.Helper()
	code := s.Authorize(url.Values{"email": {email}}).Get("code")
	session := Decode[openapi.Session](s.Anonymous.Post("/auth/session", NewSessionInput(code, deviceID)), http.StatusCreated)
	return s.Anonymous.WithToken(session.Token)
}

// FollowRedirect requests a path or a URL on this server and returns the Location of its 302.
func (s *Server) FollowRedirect(target string) *url.URL {
	s.t.Helper()
	response := s.Anonymous.Get(strings.TrimPrefix(target, s.URL)).RequireStatus(http.StatusFound)
	location, err := url.Parse(response.Header.Get("Location"))
	require.NoError(s.t, err)
	return location
}

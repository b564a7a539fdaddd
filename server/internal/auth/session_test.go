package auth_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/require"

	"aplomb/server/internal/api/apitest"
	"aplomb/server/internal/auth"
)

func TestSignOutEndsOnlyThatSession(t *testing.T) {
	server := apitest.NewServer(t)
	secondPhone := server.SignIn(server.Control.Officer.Email, "second-phone")

	server.Control.Delete("/auth/session").RequireStatus(http.StatusNoContent)

	server.Control.Get("/me").RequireProblem(http.StatusUnauthorized, "unauthenticated")
	secondPhone.Get("/me").RequireStatus(http.StatusOK)
}

func TestSessionExpires(t *testing.T) {
	server := apitest.NewServer(t)

	server.Clock.Advance(server.App.Config.SessionLifetime + time.Second)

	server.Control.Get("/me").RequireProblem(http.StatusUnauthorized, "unauthenticated")
}

func TestTokenSignedWithAnotherKeyIsRejected(t *testing.T) {
	server := apitest.NewServer(t)
	var claims jwt.RegisteredClaims
	_, _, err := jwt.NewParser().ParseUnverified(server.Control.Token, &claims)
	require.NoError(t, err)
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString([]byte("another key"))
	require.NoError(t, err)

	server.Anonymous.WithToken(token).Get("/me").RequireProblem(http.StatusUnauthorized, "unauthenticated")
}

func TestEndAllSessionsSignsEveryoneOut(t *testing.T) {
	server := apitest.NewServer(t)

	require.NoError(t, auth.EndAllSessions(server.DB, server.App.Now()))

	for _, role := range apitest.Roles {
		server.GetClient(role).Get("/me").RequireProblem(http.StatusUnauthorized, "unauthenticated")
	}
}

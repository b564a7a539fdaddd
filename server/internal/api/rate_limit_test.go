package api_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"aplomb/server/internal/api/apitest"
)

func startAuthorization(server *apitest.Server, forwardedFor string) apitest.Response {
	return server.Anonymous.WithHeader("X-Forwarded-For", forwardedFor).Get("/auth/authorize?" + apitest.BuildAuthorizationQuery().Encode())
}

func TestRateLimitNamesItselfAndTheTimeToRetry(t *testing.T) {
	server := apitest.NewServerWith(t, map[string]string{"OFFICER_REQUESTS_PER_MINUTE": "2"})
	server.Control.Get("/me").RequireStatus(http.StatusOK)
	server.Control.Get("/me").RequireStatus(http.StatusOK)

	response := server.Control.Get("/me")

	response.RequireProblem(http.StatusTooManyRequests, "rate_limited")
	assert.Contains(t, string(response.Body), "2 requests per minute")
	assert.Regexp(t, `^[1-6]?\d$`, response.Header.Get("Retry-After"))
}

func TestOfficersBehindOneAddressHaveALimitEach(t *testing.T) {
	server := apitest.NewServerWith(t, map[string]string{"OFFICER_REQUESTS_PER_MINUTE": "1", "SIGN_IN_REQUESTS_PER_MINUTE": "1"})

	for _, role := range apitest.Roles {
		server.GetClient(role).Get("/me").RequireStatus(http.StatusOK)
	}
}

func TestTheThreeSignInRequestsShareOneLimit(t *testing.T) {
	server := apitest.NewServerWith(t, map[string]string{"SIGN_IN_REQUESTS_PER_MINUTE": "3"})

	server.SignIn(server.Control.Officer.Email, "phone")

	startAuthorization(server, "").RequireProblem(http.StatusTooManyRequests, "rate_limited")
}

func TestForwardedAddressFromAnUnnamedProxyIsIgnored(t *testing.T) {
	server := apitest.NewServerWith(t, map[string]string{"SIGN_IN_REQUESTS_PER_MINUTE": "1", "TRUSTED_PROXIES": "10.0.0.1"})
	startAuthorization(server, "203.0.113.1").RequireStatus(http.StatusFound)

	startAuthorization(server, "203.0.113.2").RequireStatus(http.StatusTooManyRequests)
}

func TestNamedProxyGivesEachClientAddressItsOwnLimit(t *testing.T) {
	server := apitest.NewServerWith(t, map[string]string{"SIGN_IN_REQUESTS_PER_MINUTE": "1", "TRUSTED_PROXIES": "127.0.0.1"})
	startAuthorization(server, "203.0.113.1").RequireStatus(http.StatusFound)

	startAuthorization(server, "203.0.113.2").RequireStatus(http.StatusFound)
}

func TestClientCannotChooseItsAddressThroughANamedProxy(t *testing.T) {
	server := apitest.NewServerWith(t, map[string]string{"SIGN_IN_REQUESTS_PER_MINUTE": "1", "TRUSTED_PROXIES": "127.0.0.1"})
	startAuthorization(server, "203.0.113.1").RequireStatus(http.StatusFound)

	startAuthorization(server, "203.0.113.2, 203.0.113.1").RequireStatus(http.StatusTooManyRequests)
}

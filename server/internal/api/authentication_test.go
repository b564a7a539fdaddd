package api_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"aplomb/server/internal/api/apitest"
	"aplomb/server/internal/openapi"
)

func TestEveryOperationButSignInNeedsAToken(t *testing.T) {
	server := apitest.NewServer(t)
	spec, err := openapi.GetSpec()
	require.NoError(t, err)

	var actual []string
	for path, pathItem := range spec.Paths.Map() {
		for method := range pathItem.Operations() {
			response := server.Anonymous.SendJSON(method, strings.ReplaceAll(path, "{id}", uuid.NewString()), nil)
			if response.Status != http.StatusUnauthorized {
				actual = append(actual, method+" "+path)
			}
		}
	}

	assert.Equal(t, []string{"POST /auth/session"}, actual)
}

func TestAPIDoesNotAcceptATokenInTheQuery(t *testing.T) {
	server := apitest.NewServer(t)

	server.Anonymous.Get("/me?access_token="+server.Control.Token).RequireProblem(http.StatusUnauthorized, "unauthenticated")
}

func TestAdministrationNeedsTheSupervisorRole(t *testing.T) {
	server := apitest.NewServer(t)
	spec, err := openapi.GetSpec()
	require.NoError(t, err)
	routes := []string{
		"POST /properties", "PUT /properties/{id}", "POST /properties/{id}/merge", "POST /permits", "PUT /permits/{id}",
		"PUT /settings", "POST /settings/sample", "GET /officers", "POST /officers", "GET /officers/{id}", "PUT /officers/{id}",
		"POST /officers/{id}/invitation", "PUT /devices/{id}/revocation", "DELETE /devices/{id}/revocation",
		"POST /assignments", "POST /assignment-transfers",
	}

	for _, route := range routes {
		method, path, _ := strings.Cut(route, " ")
		var example any
		if body := spec.Paths.Value(path).GetOperation(method).RequestBody; body != nil {
			example = body.Value.Content["application/json"].Example
		}
		for _, client := range []*apitest.Client{server.Control, server.Sworn, server.Compliance} {
			response := client.SendJSON(method, strings.ReplaceAll(path, "{id}", uuid.NewString()), example)
			assert.Equal(t, http.StatusForbidden, response.Status, "%s as %s", route, client.Officer.Role)
		}
	}
}

func TestEveryRoleReadsTheRegister(t *testing.T) {
	server := apitest.NewServer(t)
	propertyID := server.AddProperty().ID.String()
	paths := []string{"/me", "/properties", "/properties/" + propertyID, "/permits?propertyId=" + propertyID, "/settings", "/zones", "/changes"}

	for _, path := range paths {
		for _, role := range apitest.Roles {
			assert.Equal(t, http.StatusOK, server.GetClient(role).Get(path).Status, "%s as %s", path, role)
		}
	}
}

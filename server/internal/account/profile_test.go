package account_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"aplomb/server/internal/api/apitest"
	"aplomb/server/internal/openapi"
)

const signatureURL = "data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg=="

func TestProfileListsThePermissionsOfTheRole(t *testing.T) {
	server := apitest.NewServer(t)
	expectedByRole := map[openapi.Role][]openapi.Permission{
		openapi.RoleControl:    {"issueSummons", "writeReport"},
		openapi.RoleSworn:      {"issueSummons", "issueStoppage", "writeReport", "signReport", "amendSummons"},
		openapi.RoleCompliance: {"writeReport", "submitCompliance"},
		openapi.RoleSupervisor: {"amendSummons", "supervise"},
	}

	for role, expected := range expectedByRole {
		actual := apitest.Decode[openapi.Profile](server.GetClient(role).Get("/me"), http.StatusOK).Permissions
		assert.ElementsMatch(t, expected, actual, role)
	}
}

func TestEveryRoleSavesASignature(t *testing.T) {
	server := apitest.NewServer(t)

	for _, role := range apitest.Roles {
		response := server.GetClient(role).Put("/me/signature", openapi.SignatureInput{SignatureURL: signatureURL})
		assert.Equal(t, new(signatureURL), apitest.Decode[openapi.Profile](response, http.StatusOK).SignatureURL, role)
	}
}

func TestSignatureMustBeAPNG(t *testing.T) {
	server := apitest.NewServer(t)

	actual := server.Sworn.Put("/me/signature", openapi.SignatureInput{SignatureURL: "data:image/png;base64,AAAA"}).GetFieldCodes()

	assert.Equal(t, map[string]string{"signatureUrl": "invalid"}, actual)
}

package api

import (
	"bytes"
	"context"
	"encoding/json"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/gin-gonic/gin"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"aplomb/server/internal/problem"
)

func TestEveryRequestExamplePassesValidation(t *testing.T) {
	operations, err := loadOperations()
	require.NoError(t, err)
	ignoreInvalidRequest := func(context.Context, string, []byte, *problem.Error) error { return nil }
	gin.SetMode(gin.ReleaseMode)

	for route, operation := range operations {
		if operation.jsonBody == nil {
			continue
		}
		t.Run(route, func(t *testing.T) {
			example := operation.jsonBody.Content[gin.MIMEJSON].Example
			require.NotNil(t, example, "the request body has no example")
			body, err := json.Marshal(example)
			require.NoError(t, err)
			method, path, _ := strings.Cut(route, " ")
			router := gin.New()
			router.Handle(method, path, validateRequest(operations, ignoreInvalidRequest))
			request := httptest.NewRequest(method, strings.ReplaceAll(path, ":id", uuid.NewString()), bytes.NewReader(body))
			request.Header.Set("Content-Type", gin.MIMEJSON)
			response := httptest.NewRecorder()

			router.ServeHTTP(response, request)

			assert.Equal(t, http.StatusOK, response.Code, response.Body.String())
		})
	}
}

func TestOpenAPIDocumentIsValid(t *testing.T) {
	spec, err := openapi3.NewLoader().LoadFromFile("../../openapi.yaml")
	require.NoError(t, err)

	assert.NoError(t, spec.Validate(t.Context(), openapi3.SetRegexCompiler(compilePattern)))
}

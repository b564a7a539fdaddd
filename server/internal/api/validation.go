package api

import (
	"bytes"
	"context"
	"errors"
	"io"
	"net/http"
	"unicode/utf8"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/gin-gonic/gin"

	"aplomb/server/internal/openapi"
	"aplomb/server/internal/problem"
)

var (
	errUnsupportedMediaType = problem.New(http.StatusUnsupportedMediaType, "unsupported_media_type", "Content-Type must be application/json")
	errBodyNotUTF8          = problem.New(errMalformedRequest.Status, errMalformedRequest.Code, "the request body must be UTF-8")
)

var (
	parameterOptions = &openapi3filter.Options{MultiError: true, SchemaValidationOptions: parameterSchemaOptions}
	bodyOptions      = &openapi3filter.Options{MultiError: true, KeepValidatedValue: true, SchemaValidationOptions: bodySchemaOptions}
)

// invalidRequestHook observes a JSON body that failed validation. route is a key of operationIndex.
// An error from the hook replaces the 422.
type invalidRequestHook func(ctx context.Context, route string, body []byte, cause *problem.Error) error

// validateRequest enforces the operation's body limit, and checks its parameters and JSON body against openapi.yaml.
// It sets the default of each absent parameter that has one, so handlers can dereference those.
func validateRequest(operations operationIndex, onInvalidRequest invalidRequestHook) gin.HandlerFunc {
	return func(c *gin.Context) {
		operation := operations.getOperation(c)
		if c.Request.ContentLength > operation.maxBodyBytes {
			writeError(c, newBodyTooLargeProblem(operation.maxBodyBytes))
			return
		}
		c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, operation.maxBodyBytes)

		input := &openapi3filter.RequestValidationInput{
			Request:    c.Request,
			PathParams: map[string]string{},
			Route:      operation.route,
			Options:    parameterOptions,
		}
		for _, parameter := range c.Params {
			input.PathParams[parameter.Key] = parameter.Value
		}
		err := validateParameters(c.Request.Context(), input, operation.parameters)
		if err == nil && operation.jsonBody != nil {
			err = validateJSONBody(c, input, operation.jsonBody, onInvalidRequest)
		}
		if err != nil {
			writeError(c, err)
		}
	}
}

func validateParameters(ctx context.Context, input *openapi3filter.RequestValidationInput, parameters openapi3.Parameters) error {
	var fields []openapi.FieldError
	for _, parameter := range parameters {
		name := parameter.Value.Name
		fields = append(fields, collectFieldErrors(openapi3filter.ValidateParameter(ctx, input, parameter.Value), []string{name})...)
		fields = append(fields, findUnstorableText(input.GetQueryParams().Get(name), []string{name})...)
	}
	if len(fields) > 0 {
		return newFieldsProblem(fields)
	}
	return nil
}

func validateJSONBody(c *gin.Context, input *openapi3filter.RequestValidationInput, definition *openapi3.RequestBody, onInvalidRequest invalidRequestHook) error {
	body, err := io.ReadAll(c.Request.Body)
	if err != nil {
		return err
	}
	if len(body) > 0 && c.ContentType() != gin.MIMEJSON {
		return errUnsupportedMediaType
	}
	// The JSON decoder would replace each invalid byte, which alters the text without a trace.
	if !utf8.Valid(body) {
		return errBodyNotUTF8
	}
	c.Request.Body = io.NopCloser(bytes.NewReader(body))
	input.Options = bodyOptions

	err = openapi3filter.ValidateRequestBody(c.Request.Context(), input, definition)
	if _, isSchemaError := errors.AsType[*openapi3.SchemaError](err); err != nil && !isSchemaError {
		return errMalformedRequest
	}
	fields := collectFieldErrors(err, nil)
	if validatedBody, ok := c.Request.Body.(interface{ ValidatedValue() any }); ok {
		fields = append(fields, findUnstorableText(validatedBody.ValidatedValue(), nil)...)
	}
	if len(fields) == 0 {
		return nil
	}
	cause := newFieldsProblem(fields)
	if err := onInvalidRequest(c.Request.Context(), c.Request.Method+" "+c.FullPath(), body, cause); err != nil {
		return err
	}
	return cause
}

// validateSchema checks decoded JSON values against a schema of openapi.yaml, for bodies that the middleware
// does not read, such as the fields of a multipart form. It returns a 422 problem.
func validateSchema(schemaName string, value map[string]any) error {
	spec, err := loadSpec()
	if err != nil {
		return err
	}
	schemaError := spec.Components.Schemas[schemaName].Value.VisitJSON(value, bodySchemaOptions...)
	if fields := append(collectFieldErrors(schemaError, nil), findUnstorableText(value, nil)...); len(fields) > 0 {
		return newFieldsProblem(fields)
	}
	return nil
}

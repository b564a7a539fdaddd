package api

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"io"
	"maps"
	"net/http"
	"slices"
	"strconv"
	"strings"
	"unicode/utf8"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"aplomb/server/internal/openapi"
	"aplomb/server/internal/problem"
)

const maxFieldErrorCount = 100

var errUnsupportedMediaType = problem.New(http.StatusUnsupportedMediaType, "unsupported_media_type", "Content-Type must be application/json")

// kin-openapi accepts any string as a uuid unless a validator is given.
var uuidValidation = openapi3.WithStringFormatValidator("uuid", openapi3.NewCallbackValidator(uuid.Validate))

var validationOptions = &openapi3filter.Options{
	MultiError:              true,
	KeepValidatedValue:      true,
	SchemaValidationOptions: []openapi3.SchemaValidationOption{uuidValidation},
}

var fieldErrorCodesByKeyword = map[string]string{
	"required":    "required",
	"minLength":   "required",
	"minItems":    "required",
	"maxLength":   "too_long",
	"maxItems":    "too_long",
	"minimum":     "out_of_range",
	"maximum":     "out_of_range",
	"uniqueItems": "duplicate",
}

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
			Options:    validationOptions,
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
	c.Request.Body = io.NopCloser(bytes.NewReader(body))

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
	schemaError := spec.Components.Schemas[schemaName].Value.VisitJSON(value, openapi3.MultiErrors(), uuidValidation)
	if fields := append(collectFieldErrors(schemaError, nil), findUnstorableText(value, nil)...); len(fields) > 0 {
		return newFieldsProblem(fields)
	}
	return nil
}

// newFieldsProblem keeps the first error of each field.
func newFieldsProblem(fields []openapi.FieldError) *problem.Error {
	slices.SortStableFunc(fields, func(left, right openapi.FieldError) int { return strings.Compare(left.Field, right.Field) })
	fields = slices.CompactFunc(fields, func(left, right openapi.FieldError) bool { return left.Field == right.Field })
	return problem.InvalidFields(fields[:min(len(fields), maxFieldErrorCount)])
}

// collectFieldErrors flattens kin-openapi's error tree. It uses each Reason, because Error() quotes the value.
func collectFieldErrors(err error, path []string) []openapi.FieldError {
	switch cause := err.(type) { //nolint:errorlint // Each level of the tree is visited in turn.
	case nil:
		return nil
	case openapi3.MultiError:
		var fields []openapi.FieldError
		for _, member := range cause {
			fields = append(fields, collectFieldErrors(member, path)...)
		}
		return fields
	case *openapi3.SchemaError:
		if cause.SchemaField == "allOf" {
			return collectFieldErrors(cause.Origin, slices.Concat(path, cause.JSONPointer()))
		}
		return []openapi.FieldError{convertSchemaError(cause, slices.Concat(path, cause.JSONPointer()))}
	}
	if wrapped := errors.Unwrap(err); wrapped != nil {
		return collectFieldErrors(wrapped, path)
	}
	if errors.Is(err, openapi3filter.ErrInvalidRequired) {
		return []openapi.FieldError{newFieldError(path, "required", "value is required")}
	}
	return []openapi.FieldError{newFieldError(path, "invalid", "value cannot be parsed")}
}

func convertSchemaError(cause *openapi3.SchemaError, path []string) openapi.FieldError {
	if cause.SchemaField == "pattern" && cause.Schema.Pattern == `\S` {
		return newFieldError(path, "required", "value must not be blank")
	}
	if cause.SchemaField == "format" {
		return newFieldError(path, "invalid", fmt.Sprintf("value must have format %s", cause.Schema.Format))
	}
	code, ok := fieldErrorCodesByKeyword[cause.SchemaField]
	if !ok {
		code = "invalid"
	}
	return newFieldError(path, code, cause.Reason)
}

// findUnstorableText reports the strings in a decoded JSON value that PostgreSQL rejects.
func findUnstorableText(value any, path []string) []openapi.FieldError {
	var fields []openapi.FieldError
	switch value := value.(type) {
	case string:
		if strings.ContainsRune(value, 0) || !utf8.ValidString(value) {
			fields = append(fields, newFieldError(path, "invalid", "value must be UTF-8 without the NUL character"))
		}
	case []any:
		for index, element := range value {
			fields = append(fields, findUnstorableText(element, append(path, strconv.Itoa(index)))...)
		}
	case map[string]any:
		for _, key := range slices.Sorted(maps.Keys(value)) {
			fields = append(fields, findUnstorableText(value[key], append(path, key))...)
		}
	}
	return fields
}

func newFieldError(path []string, code, message string) openapi.FieldError {
	return openapi.FieldError{Field: strings.Join(path, "."), Code: code, Message: message}
}

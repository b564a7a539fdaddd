package api

import (
	"errors"
	"maps"
	"slices"
	"strconv"
	"strings"
	"unicode/utf8"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"

	"aplomb/server/internal/openapi"
	"aplomb/server/internal/problem"
)

const maxFieldErrorCount = 100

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
		return newFieldError(path, "invalid", describeFormatError(cause))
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

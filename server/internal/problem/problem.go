// Package problem defines the errors that the API returns as RFC 9457 problems.
// Each package declares its own codes with New; the codes shared between packages are here.
package problem

import (
	"errors"
	"fmt"
	"net/http"
	"strings"

	"aplomb/server/internal/openapi"
)

// Error is a failure that the client caused or can act on. Any other error becomes a 500 without detail.
type Error struct {
	Status int
	// Code is stable: the app selects its message by it.
	Code   string
	Detail string
	Fields []openapi.FieldError
}

var (
	// ErrIDConflict is the response to a known ID with different content or a different author.
	ErrIDConflict = New(http.StatusConflict, "id_conflict", "id is already used by a record with different content or author")
	// ErrStaleRevision is the response to an update of a revision that has been replaced.
	ErrStaleRevision = New(http.StatusConflict, "stale_revision", "revision is not the current revision of the record")
)

// New returns a problem with a stable code.
func New(status int, code, detail string) *Error {
	return &Error{Status: status, Code: code, Detail: detail}
}

// NotFound returns the 404 for a missing record, such as NotFound("property", id).
func NotFound(entityName string, id any) *Error {
	return New(http.StatusNotFound, "not_found", fmt.Sprintf("%s %v does not exist", entityName, id))
}

// InvalidField returns a 422 for one field, named by its dotted path.
func InvalidField(field, code, message string) *Error {
	return InvalidFields([]openapi.FieldError{{Field: field, Code: code, Message: message}})
}

// InvalidFields returns a 422 that lists the fields at fault.
func InvalidFields(fields []openapi.FieldError) *Error {
	descriptions := make([]string, len(fields))
	for index, field := range fields {
		descriptions[index] = field.Field + ": " + field.Message
	}
	return &Error{
		Status: http.StatusUnprocessableEntity,
		Code:   "invalid_fields",
		Detail: strings.Join(descriptions, "; "),
		Fields: fields,
	}
}

// As returns the problem in err's chain, if there is one.
func As(err error) (*Error, bool) {
	return errors.AsType[*Error](err)
}

func (e *Error) Error() string {
	return e.Code + ": " + e.Detail
}

// Is matches problems by code, so errors.Is ignores the detail.
func (e *Error) Is(target error) bool {
	other, ok := target.(*Error)
	return ok && other.Code == e.Code
}

// ToAPI returns the response body.
func (e *Error) ToAPI() openapi.Problem {
	return openapi.Problem{Status: e.Status, Code: e.Code, Title: http.StatusText(e.Status), Detail: &e.Detail, Fields: e.Fields}
}

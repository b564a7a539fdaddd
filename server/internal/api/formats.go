package api

import (
	"errors"
	"regexp"
	"strings"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
)

const (
	minYear = 1800
	// maxTimeYear leaves room for a time zone and a deadline below 10000, which RFC 3339 cannot express.
	maxTimeYear = 9998
	// maxZoneOffset is that of the easternmost time zone. PostgreSQL rejects an offset of 16 hours.
	maxZoneOffset = 14 * time.Hour
)

// formatError is the cause of a failed format check. It does not quote the value.
type formatError string

func (e formatError) Error() string { return string(e) }

const (
	errInvalidUUID = formatError("value must be a UUID")
	errNilUUID     = formatError("value must not be the nil UUID")
	errInvalidDate = formatError("value must be a date as YYYY-MM-DD, from the year 1800 to 9999")
	errInvalidTime = formatError("value must be an RFC 3339 date and time, from the year 1800 to 9998")
)

// By default kin-openapi accepts any string as a uuid, and dates that Go or PostgreSQL then rejects.
var (
	parameterSchemaOptions = newSchemaOptions(validateUUID)
	bodySchemaOptions      = newSchemaOptions(validateRecordID)
)

func newSchemaOptions(validateID func(string) error) []openapi3.SchemaValidationOption {
	return []openapi3.SchemaValidationOption{
		openapi3.MultiErrors(),
		openapi3.SetSchemaRegexCompiler(compilePattern),
		openapi3.WithStringFormatValidator("uuid", openapi3.NewCallbackValidator(validateID)),
		openapi3.WithStringFormatValidator("date", openapi3.NewCallbackValidator(validateDate)),
		openapi3.WithStringFormatValidator("date-time", openapi3.NewCallbackValidator(validateTime)),
	}
}

// compilePattern gives \S the meaning that it has in OpenAPI and in the app. In Go it matches a no-break space.
func compilePattern(pattern string) (openapi3.RegexMatcher, error) {
	return regexp.Compile(strings.ReplaceAll(pattern, `\S`, `[^\s\v\p{Z}\x{FEFF}]`))
}

func validateUUID(text string) error {
	if uuid.Validate(text) != nil {
		return errInvalidUUID
	}
	return nil
}

// validateRecordID refuses the nil UUID, which GORM reads as an absent key and the audit log as the organisation.
func validateRecordID(text string) error {
	if id, err := uuid.Parse(text); err == nil && id == uuid.Nil {
		return errNilUUID
	}
	return validateUUID(text)
}

func validateDate(text string) error {
	if date, err := time.Parse(time.DateOnly, text); err != nil || date.Year() < minYear {
		return errInvalidDate
	}
	return nil
}

func validateTime(text string) error {
	var instant time.Time
	err := instant.UnmarshalText([]byte(text))
	_, offsetSeconds := instant.Zone()
	offset := time.Duration(offsetSeconds) * time.Second
	if err != nil || instant.Year() < minYear || instant.Year() > maxTimeYear || offset.Abs() > maxZoneOffset {
		return errInvalidTime
	}
	return nil
}

// describeFormatError returns the message for a value that fails its schema's format.
func describeFormatError(cause *openapi3.SchemaError) string {
	if message, ok := errors.AsType[formatError](cause); ok {
		return message.Error()
	}
	return "value must have format " + cause.Schema.Format
}

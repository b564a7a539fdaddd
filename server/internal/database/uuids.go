package database

import (
	"database/sql/driver"
	"fmt"
	"strings"

	"github.com/google/uuid"
)

// UUIDs is a uuid[] column or query argument. GORM expands a plain slice into one parameter per element.
type UUIDs []uuid.UUID

// Value returns the array literal.
func (ids UUIDs) Value() (driver.Value, error) {
	return "{" + strings.Join(uuid.UUIDs(ids).Strings(), ",") + "}", nil
}

// Scan parses an array literal. The result is never nil.
func (ids *UUIDs) Scan(source any) error {
	literal, ok := source.(string)
	if !ok {
		return fmt.Errorf("scan uuid[]: expected string, got %T", source)
	}
	*ids = UUIDs{}
	for element := range strings.FieldsFuncSeq(literal, isArrayDelimiter) {
		id, err := uuid.Parse(element)
		if err != nil {
			return fmt.Errorf("scan uuid[]: %w", err)
		}
		*ids = append(*ids, id)
	}
	return nil
}

func isArrayDelimiter(character rune) bool {
	return character == '{' || character == ',' || character == '}'
}

package officer

import (
	"encoding/json"

	"aplomb/server/internal/audit"
)

// HashRequest returns the value that tells a replay from another use of a record's ID. It is equal only for the
// same input from the same officer.
func (a Actor) HashRequest(input any) ([]byte, error) {
	encoded, err := json.Marshal([]any{a.ID, input})
	return []byte(audit.HashBytes(encoded)), err
}

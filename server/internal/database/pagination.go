package database

import (
	"encoding/base64"
	"encoding/json"

	"aplomb/server/internal/problem"
)

// ErrInvalidCursor is the response to a cursor that this server did not produce.
var ErrInvalidCursor = problem.InvalidField("cursor", "invalid", "cursor must be the nextCursor of a previous page")

// EncodeCursor serialises a keyset position as an opaque cursor.
func EncodeCursor(position any) (string, error) {
	data, err := json.Marshal(position)
	return base64.RawURLEncoding.EncodeToString(data), err
}

// DecodeCursor parses the result of EncodeCursor, or returns ErrInvalidCursor.
func DecodeCursor[Position any](cursor string) (Position, error) {
	var position Position
	data, err := base64.RawURLEncoding.DecodeString(cursor)
	if err != nil || json.Unmarshal(data, &position) != nil {
		return position, ErrInvalidCursor
	}
	return position, nil
}

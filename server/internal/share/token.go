package share

import (
	"crypto/hmac"
	"crypto/sha256"
	"encoding/base64"

	"github.com/google/uuid"
)

// macLength makes a token 36 bytes, which is 48 characters.
const macLength = 20

// formatToken returns id followed by its HMAC, so that no token is stored.
func formatToken(key []byte, id uuid.UUID) string {
	mac := hmac.New(sha256.New, key)
	mac.Write(id[:])
	return base64.RawURLEncoding.EncodeToString(append(id[:], mac.Sum(nil)[:macLength]...))
}

func parseToken(key []byte, token string) (uuid.UUID, bool) {
	decoded, err := base64.RawURLEncoding.DecodeString(token)
	if err != nil || len(decoded) < len(uuid.UUID{}) {
		return uuid.Nil, false
	}
	id := uuid.UUID(decoded)
	return id, hmac.Equal([]byte(token), []byte(formatToken(key, id)))
}

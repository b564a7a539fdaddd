package auth

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"net/http"
	"time"

	"github.com/google/uuid"
	"golang.org/x/oauth2"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"aplomb/server/internal/database"
	"aplomb/server/internal/officer"
	"aplomb/server/internal/openapi"
	"aplomb/server/internal/problem"
)

const codeLifetime = 5 * time.Minute

var (
	errNoOfficerProfile = problem.New(http.StatusForbidden, "no_officer_profile", "no active officer matches the identity")
	errInvalidCode      = problem.New(http.StatusUnauthorized, "sign_in_failed", "code is unknown, used or expired, or does not match codeVerifier")
)

type signInCode struct {
	CodeHash      []byte
	CodeChallenge string
	OfficerID     uuid.UUID
	ExpiresAt     time.Time
}

// issueCode returns a one-time code for the officer that person is.
func (s *SignIn) issueCode(ctx context.Context, person identity, codeChallenge string) (string, error) {
	return database.RunTransaction(ctx, s.db, func(tx *gorm.DB) (string, error) {
		now := s.now()
		account, err := resolveOfficer(tx, person, now)
		if err != nil {
			return "", err
		}
		if err := tx.Delete(&signInCode{}, "expires_at <= ?", now).Error; err != nil {
			return "", err
		}
		code := rand.Text()
		row := signInCode{CodeHash: hashCode(code), CodeChallenge: codeChallenge, OfficerID: account.ID, ExpiresAt: now.Add(codeLifetime)}
		return code, tx.Create(&row).Error
	})
}

// CreateSession exchanges a one-time code and its PKCE verifier for a session.
func (s *SignIn) CreateSession(ctx context.Context, input openapi.SessionInput) (openapi.Session, error) {
	return database.RunTransaction(ctx, s.db, func(tx *gorm.DB) (openapi.Session, error) {
		var codes []signInCode
		err := tx.Clauses(clause.Returning{}).Delete(&codes, "code_hash = ? AND code_challenge = ? AND expires_at > ?",
			hashCode(input.Code), oauth2.S256ChallengeFromVerifier(input.CodeVerifier), s.now()).Error
		if err != nil {
			return openapi.Session{}, err
		}
		if len(codes) == 0 {
			return openapi.Session{}, errInvalidCode
		}
		// The lock orders this sign-in against a concurrent deactivation, which ends the officer's sessions.
		account, err := officer.Find(database.LockForEdit(tx), codes[0].OfficerID)
		if err != nil {
			return openapi.Session{}, err
		}
		if !account.Active || account.AuthSubject == nil {
			return openapi.Session{}, errNoOfficerProfile
		}
		return s.sessions.Start(tx, account, input.Device)
	})
}

func hashCode(code string) []byte {
	hash := sha256.Sum256([]byte(code))
	return hash[:]
}

package auth

import (
	"errors"
	"time"

	"gorm.io/gorm"

	"aplomb/server/internal/audit"
	"aplomb/server/internal/officer"
)

// resolveOfficer returns the active officer that person is. An officer who is not yet bound to this issuer is
// matched by verified email and then bound, after which only the subject identifies them.
func resolveOfficer(tx *gorm.DB, person identity, now time.Time) (officer.Officer, error) {
	account, err := findBoundOfficer(tx, person)
	if errors.Is(err, gorm.ErrRecordNotFound) && person.isEmailVerified {
		account, err = bindOfficer(tx, person, now)
	}
	if errors.Is(err, gorm.ErrRecordNotFound) || (err == nil && !account.Active) {
		return account, errNoOfficerProfile
	}
	return account, err
}

func findBoundOfficer(tx *gorm.DB, person identity) (officer.Officer, error) {
	var account officer.Officer
	err := tx.Take(&account, "auth_issuer = ? AND auth_subject = ?", person.issuer, person.subject).Error
	return account, err
}

func bindOfficer(tx *gorm.DB, person identity, now time.Time) (officer.Officer, error) {
	if err := audit.LockChains(tx, audit.OrganisationChainID); err != nil {
		return officer.Officer{}, err
	}
	result := tx.Model(&officer.Officer{}).
		Where("email = ? AND active AND auth_issuer IS DISTINCT FROM ?", officer.NormalizeEmail(person.email), person.issuer).
		Updates(map[string]any{"auth_issuer": person.issuer, "auth_subject": person.subject, "revision": gorm.Expr("revision + 1"), "updated_at": now})
	if result.Error != nil {
		return officer.Officer{}, result.Error
	}
	// No row is updated if a concurrent sign-in has already bound this identity.
	account, err := findBoundOfficer(tx, person)
	if err != nil || result.RowsAffected == 0 {
		return account, err
	}
	entry := account.ToActor().NewAuditEntry("officer", account.ID.String(), "identityBound", now)
	entry.Details = map[string]any{"issuer": person.issuer, "subject": person.subject, "revision": account.Revision}
	return account, audit.AppendEdit(tx, entry, audit.Officers, account.ID)
}

package record

import (
	"net/http"
	"time"

	"gorm.io/gorm"

	"aplomb/server/internal/problem"
)

// recoveryPeriod is how long after a restore phones may still be sending the records that it lost.
const recoveryPeriod = 90 * 24 * time.Hour

// IsRecovering reports whether the database was restored from a backup within the recovery period.
func IsRecovering(tx *gorm.DB, now time.Time) (bool, error) {
	var isRecovering bool
	err := tx.Raw("SELECT EXISTS (SELECT FROM reserved_ranges WHERE reserved_at > ?)", now.Add(-recoveryPeriod)).Row().Scan(&isRecovering)
	return isRecovering, err
}

// RejectMissingReference returns a 422 for field, which names something that does not exist, or nil
// after a restore: the phone that holds the missing record may send it later, or never.
func RejectMissingReference(tx *gorm.DB, now time.Time, field string) error {
	isRecovering, err := IsRecovering(tx, now)
	if err != nil || isRecovering {
		return err
	}
	return problem.InvalidField(field, "not_found", field+" names a record that does not exist")
}

// IsNotFound reports whether err is a 404 problem.
func IsNotFound(err error) bool {
	cause, ok := problem.As(err)
	return ok && cause.Status == http.StatusNotFound
}

// IgnoreNotFound ends a task whose record does not exist: Redis can outlive a restore that lost it.
func IgnoreNotFound(err error) error {
	if IsNotFound(err) {
		return nil
	}
	return err
}

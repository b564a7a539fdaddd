// Package followup derives the status of a summons from the records appended to it.
package followup

import (
	"slices"
	"time"

	"aplomb/server/internal/openapi"
)

// precedence lists the outcomes, strongest first. A fixed order, unlike "the latest wins", gives the
// same status whatever the phones' clocks and the order in which they sync.
var precedence = []openapi.FollowUpStatus{
	openapi.FollowUpStatusCorrected,
	openapi.FollowUpStatusWithdrawn,
	openapi.FollowUpStatusLifted,
	openapi.FollowUpStatusReferred,
	openapi.FollowUpStatusEscalated,
	openapi.FollowUpStatusComplied,
}

// EndingStatuses are those that take a summons out of force. A Work Stoppage Order with any other
// status still stops the work.
var EndingStatuses = []openapi.FollowUpStatus{
	openapi.FollowUpStatusCorrected,
	openapi.FollowUpStatusWithdrawn,
	openapi.FollowUpStatusLifted,
}

// DeriveStatus returns the strongest of outcomes, or open when there is none.
func DeriveStatus(outcomes []openapi.FollowUpStatus) openapi.FollowUpStatus {
	for _, status := range precedence {
		if slices.Contains(outcomes, status) {
			return status
		}
	}
	return openapi.FollowUpStatusOpen
}

// DeriveDueOn returns the latest of the printed deadline and its extensions.
func DeriveDueOn(printedDueOn time.Time, extensions []time.Time) time.Time {
	return slices.MaxFunc(append([]time.Time{printedDueOn}, extensions...), time.Time.Compare)
}

// ApplyDeadline returns overdue for an open summons whose whole dueOn day has passed.
// Both dates are midnight UTC.
func ApplyDeadline(status openapi.FollowUpStatus, dueOn, today time.Time) openapi.FollowUpStatus {
	if status == openapi.FollowUpStatusOpen && dueOn.Before(today) {
		return openapi.FollowUpStatusOverdue
	}
	return status
}

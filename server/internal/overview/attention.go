package overview

import (
	"time"

	openapitypes "github.com/oapi-codegen/runtime/types"
	"gorm.io/gorm"

	"aplomb/server/internal/openapi"
)

// A refusal or a flag has no resolution to record, so it stops needing attention with age.
const attentionDayCount = 30

// findAttention ignores the filter, because each item leads to a list of the whole organisation.
func findAttention(tx *gorm.DB, calendar Calendar, _ Filter, overview *openapi.Overview) error {
	arguments := map[string]any{
		"today": calendar.GetToday(),
		"since": calendar.Now.AddDate(0, 0, -attentionDayCount),
		"zone":  calendar.Settings.TimeZone,
	}
	attention := &overview.Attention
	// Each query gives a count and the date of the oldest item.
	for item, query := range map[*openapi.AttentionItem]string{
		&attention.OverdueSummonses: `
			SELECT count(*), min(current_due_on) FROM documents WHERE follow_up_status = 'open' AND current_due_on < CAST(@today AS date)`,
		&attention.ReportsToReview: `
			SELECT count(*), date(timezone(@zone, min(received_at))) FROM documents WHERE state = 'submitted'`,
		&attention.FlaggedDocuments: `
			SELECT count(*), date(timezone(@zone, min(received_at))) FROM documents WHERE is_flagged AND received_at >= @since`,
		&attention.Refusals: `
			SELECT count(*), date(timezone(@zone, min(refused_at))) FROM refusals
			WHERE refused_at >= @since AND NOT EXISTS (SELECT FROM documents WHERE documents.id = refusals.id)`,
		&attention.ReportedSites: `
			SELECT count(*), date(timezone(@zone, min(created_at))) FROM properties WHERE registration = 'reported'`,
		&attention.UnpinnedProperties: `
			SELECT count(*), date(timezone(@zone, min(created_at))) FROM properties WHERE lat IS NULL`,
	} {
		var oldestOn *time.Time
		if err := tx.Raw(query, arguments).Row().Scan(&item.Count, &oldestOn); err != nil {
			return err
		}
		if oldestOn != nil {
			item.OldestOn = &openapitypes.Date{Time: *oldestOn}
		}
	}
	return nil
}

package share

import (
	"time"

	"gorm.io/gorm"

	"aplomb/server/internal/audit"
	"aplomb/server/internal/document"
	"aplomb/server/internal/record"
)

// RevokeAll ends every link that still opens. It runs after a restore, which forgets the revocations made since the backup.
func RevokeAll(tx *gorm.DB, now time.Time) error {
	var rows []shareRow
	if err := tx.Find(&rows, "revoked_at IS NULL AND created_at >= ?", now.Add(-lifetime)).Error; err != nil {
		return err
	}
	for _, row := range rows {
		entry := audit.Entry{EntityType: record.Shares.EntityType, EntityID: row.Content.ID.String(), Action: record.ActionRevoked, At: now}
		if err := revokeShare(tx, row.Content, entry); err != nil {
			return err
		}
	}
	return nil
}

// revokeShare ends the link unless it has ended. It completes entry with the chain and the document.
func revokeShare(db *gorm.DB, link shareContent, entry audit.Entry) error {
	return document.LockDocument(db, link.DocumentID, func(tx *gorm.DB, _ record.Case, shared document.Row) error {
		result := tx.Model(&shareRow{}).Where("id = ? AND revoked_at IS NULL", link.ID).Update("revoked_at", entry.At)
		if result.Error != nil || result.RowsAffected == 0 {
			return result.Error
		}
		entry.ChainID, entry.Details = shared.Content.PropertyID, shared.GetAuditDetails()
		return audit.Append(tx, entry)
	})
}

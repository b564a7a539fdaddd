package property

import (
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"aplomb/server/internal/database"
	"aplomb/server/internal/officer"
	"aplomb/server/internal/openapi"
)

// recoveredRequestHash marks a row that RecoverLost created. No request has this hash.
var recoveredRequestHash = []byte("recovered")

// RecoverLost recreates the property id, which a restore lost, as a reported site with what a document's snapshot
// says of it. A supervisor then confirms or merges it. The transaction tx holds the property's chain.
func RecoverLost(tx *gorm.DB, actor officer.Actor, id uuid.UUID, snapshot openapi.Snapshot, now time.Time) error {
	row := Property{
		ID: id, Address: strings.TrimSpace(snapshot.Address), Zone: trimOptionalText(snapshot.Zone), OwnerName: trimOptionalText(snapshot.OwnerName),
		Registration: openapi.RegistrationReported, RequestHash: recoveredRequestHash, Revision: 1, CreatedAt: now, UpdatedAt: now,
	}
	if err := tx.Create(&row).Error; err != nil {
		return err
	}
	entry := newAuditEntry(actor, row, "reported")
	entry.Details["recoveredAfterRestore"] = true
	return recordChange(tx, row, entry)
}

// completeRecoveredSite applies a site's own report when it arrives after RecoverLost has recreated the site.
// It reports false if the site is not such a row.
func completeRecoveredSite(tx *gorm.DB, actor officer.Actor, input openapi.SiteInput, requestHash []byte, now time.Time) (bool, error) {
	var row Property
	result := database.LockForEdit(tx).Where("request_hash = ?", recoveredRequestHash).Find(&row, "id = ?", input.ID)
	if result.Error != nil || result.RowsAffected == 0 {
		return false, result.Error
	}
	row.RequestHash, row.Description = requestHash, &input.Description
	if row.Lat == nil {
		row.Lat, row.Lon = &input.Lat, &input.Lon
	}
	row.Revision++
	row.UpdatedAt = now
	if err := updateRow(tx, &row); err != nil {
		return false, err
	}
	return true, recordReport(tx, actor, row, input)
}

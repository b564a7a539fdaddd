package property

import (
	"time"

	"github.com/google/uuid"
	openapitypes "github.com/oapi-codegen/runtime/types"
	"gorm.io/gorm"

	"aplomb/server/internal/openapi"
)

// Permit is a row of the permits table. The rules for editing a Property apply; the change feed row is the property's.
type Permit struct {
	ID                  uuid.UUID
	PropertyID          uuid.UUID
	PermitNo            string
	Status              openapi.PermitStatus
	IssuedOn            *time.Time `gorm:"type:date"`
	ExpiresOn           *time.Time `gorm:"type:date"`
	AuthorisedSurfaceM2 *float64
	RequestHash         []byte
	Revision            int
	CreatedAt           time.Time
	UpdatedAt           time.Time `gorm:"autoUpdateTime:false"`
}

// ToAPI returns the permit as the API represents it.
func (p Permit) ToAPI() openapi.Permit {
	return openapi.Permit{
		ID:                  p.ID,
		PropertyID:          p.PropertyID,
		PermitNo:            p.PermitNo,
		Status:              p.Status,
		IssuedOn:            convertToDate(p.IssuedOn),
		ExpiresOn:           convertToDate(p.ExpiresOn),
		AuthorisedSurfaceM2: p.AuthorisedSurfaceM2,
		Revision:            p.Revision,
	}
}

// ListPermitChanges returns every revision of the permits of the given properties, grouped by permit and oldest first.
func ListPermitChanges(tx *gorm.DB, propertyIDs []uuid.UUID) ([]openapi.PermitChange, error) {
	var revisions []Permit
	err := tx.Raw(`
		SELECT * FROM permits WHERE property_id IN @ids
		UNION ALL
		SELECT old_permit.* FROM permits
		JOIN edit_history ON edit_history.entity_id = permits.id AND edit_history.table_name = 'permits'
		CROSS JOIN jsonb_populate_record(NULL::permits, edit_history.old_values) AS old_permit
		WHERE permits.property_id IN @ids
		ORDER BY created_at, id, revision`, map[string]any{"ids": propertyIDs}).Scan(&revisions).Error
	if err != nil {
		return nil, err
	}
	changes := make([]openapi.PermitChange, len(revisions))
	for index, revision := range revisions {
		changes[index] = openapi.PermitChange{Permit: revision.ToAPI(), ChangedAt: revision.UpdatedAt.UTC()}
		if index > 0 && revisions[index-1].ID == revision.ID {
			changes[index].Previous = &changes[index-1].Permit
		}
	}
	return changes, nil
}

func convertToDate(value *time.Time) *openapitypes.Date {
	if value == nil {
		return nil
	}
	return &openapitypes.Date{Time: *value}
}

func convertToTime(date *openapitypes.Date) *time.Time {
	if date == nil {
		return nil
	}
	return &date.Time
}

package account

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"aplomb/server/internal/database"
	"aplomb/server/internal/officer"
	"aplomb/server/internal/openapi"
	"aplomb/server/internal/pngimage"
)

// GetProfile returns the actor's own profile.
func (s *Service) GetProfile(ctx context.Context, actor officer.Actor) (openapi.Profile, error) {
	row, err := officer.Find(s.db.WithContext(ctx), actor.ID)
	return row.ToProfile(), err
}

// UpdateSignature replaces the actor's signature image. Issued documents keep their own copy.
func (s *Service) UpdateSignature(ctx context.Context, actor officer.Actor, signatureURL string) (openapi.Profile, error) {
	if err := pngimage.ValidateDataURL("signatureUrl", signatureURL); err != nil {
		return openapi.Profile{}, err
	}
	_, err := s.writeOfficer(ctx, actor.ID, func(tx *gorm.DB) error {
		row, err := officer.Find(database.LockForEdit(tx), actor.ID)
		if err != nil || (row.SignatureURL != nil && *row.SignatureURL == signatureURL) {
			return err
		}
		row.SignatureURL = &signatureURL
		return saveRevision(tx, actor, row, "signatureUpdated", s.now())
	})
	if err != nil {
		return openapi.Profile{}, err
	}
	return s.GetProfile(ctx, actor)
}

// LoadProfileChanges is the change feed's loader for profiles.
func LoadProfileChanges(tx *gorm.DB, ids []uuid.UUID) ([]openapi.Change, error) {
	var rows []officer.Officer
	if err := tx.Find(&rows, "id IN ?", ids).Error; err != nil {
		return nil, err
	}
	changes := make([]openapi.Change, len(rows))
	for index, row := range rows {
		changes[index].Profile = new(row.ToProfile())
	}
	return changes, nil
}

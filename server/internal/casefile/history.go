// Package casefile reads everything recorded about a property, as a history or as an archive.
package casefile

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"aplomb/server/internal/caseevent"
	"aplomb/server/internal/document"
	"aplomb/server/internal/documentpdf"
	"aplomb/server/internal/openapi"
	"aplomb/server/internal/photo"
	"aplomb/server/internal/property"
	"aplomb/server/internal/record"
)

// Service reads case histories and exports case files.
type Service struct {
	DB        *gorm.DB
	Now       func() time.Time
	Documents *document.Service
	Photos    *photo.Service
	PDFs      *documentpdf.Service
}

// FindHistory returns the history of the property propertyID and of the sites merged with it, or a 404 problem.
func (s *Service) FindHistory(ctx context.Context, propertyID uuid.UUID) (history openapi.CaseHistory, err error) {
	err = record.ReadSnapshot(s.DB.WithContext(ctx), func(tx *gorm.DB) error {
		requested, err := property.Find(tx, propertyID)
		if err != nil {
			return err
		}
		caseIDs, err := property.ListCaseIDs(tx, propertyID)
		if err != nil {
			return err
		}
		history, err = s.loadHistory(tx, requested, caseIDs)
		return err
	})
	return history, err
}

func (s *Service) loadHistory(tx *gorm.DB, requested openapi.Property, caseIDs []uuid.UUID) (history openapi.CaseHistory, err error) {
	history.PropertyID, history.HistoryRevision = requested.ID, requested.HistoryRevision
	if history.Documents, err = s.Documents.ListForCase(tx, caseIDs); err != nil {
		return history, err
	}
	if history.Events, err = caseevent.ListForCase(tx, caseIDs); err != nil {
		return history, err
	}
	if history.Photos, err = photo.ListForCase(tx, caseIDs); err != nil {
		return history, err
	}
	history.PermitChanges, err = property.ListPermitChanges(tx, caseIDs)
	return history, err
}

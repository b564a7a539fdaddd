// Package documentpdf serves the PDF of each document, and stores the final one once.
package documentpdf

import (
	"context"
	"errors"
	"fmt"
	"sync"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"aplomb/server/internal/audit"
	"aplomb/server/internal/document"
	"aplomb/server/internal/jobs"
	"aplomb/server/internal/objectstore"
	"aplomb/server/internal/photo"
	"aplomb/server/internal/record"
	"aplomb/server/internal/settingscache"
)

// Service renders and stores PDFs.
type Service struct {
	DB       *gorm.DB
	Store    *objectstore.Store
	Now      func() time.Time
	Settings *settingscache.Cache
	Photos   *photo.Service
	// PublicURL is the origin of the address in the QR code.
	PublicURL string
}

// GetObjectKey includes the number, which a document can lose in a restore.
func GetObjectKey(id uuid.UUID, number string) string {
	return fmt.Sprintf("documents/%s/%s.pdf", id, number)
}

// FilterPending selects the documents whose final PDF is due and not yet stored.
func FilterPending(tx *gorm.DB) *gorm.DB {
	return tx.Model(&document.Row{}).Where("photos_complete AND pdf_sha256 IS NULL").Order("received_at")
}

// NewJob returns the job that stores the final PDF of each document whose photos are complete.
func (s *Service) NewJob() jobs.Job {
	// A batch per poll paces the work, so that a burst of documents does not compete with its own PDFs.
	const batchSize, pollInterval = 100, 5 * time.Second
	// A render leaves 7 MB of garbage, so the job makes one at a time to keep the peak of the heap low.
	var renderMutex sync.Mutex
	return jobs.Job{
		Type:         "document:pdf",
		PollInterval: pollInterval,
		ListPending: func(ctx context.Context) (ids []string, err error) {
			err = FilterPending(s.DB.WithContext(ctx)).Limit(batchSize).Pluck("id", &ids).Error
			return ids, err
		},
		Handle: func(ctx context.Context, id string) error {
			renderMutex.Lock()
			defer renderMutex.Unlock()
			_, err := s.Read(ctx, uuid.MustParse(id))
			return record.IgnoreNotFound(err)
		},
	}
}

// Read returns the PDF of the document id, or a 404 problem. Once the photos are complete it always
// returns the same bytes: a request that precedes the job does the job's work.
func (s *Service) Read(ctx context.Context, id uuid.UUID) ([]byte, error) {
	row, err := document.FindRow(s.DB.WithContext(ctx), id)
	if err != nil {
		return nil, err
	}
	key := GetObjectKey(id, row.Content.Number)
	if row.PDFSHA256 != nil {
		return record.ReadFile(ctx, s.Store, key, *row.PDFSHA256)
	}
	data, err := s.renderIssued(ctx, row)
	if err != nil || !row.DerivedState.PhotosComplete {
		return data, err
	}

	// The first write wins, whether it came from a concurrent render or from before a restore.
	if err = s.Store.Put(ctx, key, "application/pdf", data); errors.Is(err, objectstore.ErrExists) {
		data, err = s.Store.Get(ctx, key)
	}
	if err != nil {
		return nil, err
	}
	return data, s.recordHash(ctx, row.Content, audit.HashBytes(data))
}

func (s *Service) recordHash(ctx context.Context, content document.Content, hash string) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := audit.LockChains(tx, content.PropertyID); err != nil {
			return err
		}
		result := tx.Model(&document.Row{}).Where("id = ? AND pdf_sha256 IS NULL", content.ID).Update("pdf_sha256", hash)
		if result.Error != nil || result.RowsAffected == 0 {
			return result.Error
		}
		return audit.Append(tx, audit.Entry{
			ChainID:     content.PropertyID,
			EntityType:  record.Documents.EntityType,
			EntityID:    content.ID.String(),
			Action:      record.ActionPDFRendered,
			At:          s.Now(),
			ContentHash: hash,
			Details:     map[string]any{"number": content.Number},
		})
	})
}

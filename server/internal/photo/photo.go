// Package photo stores photos and their thumbnails.
package photo

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"aplomb/server/internal/database"
	"aplomb/server/internal/objectstore"
	"aplomb/server/internal/openapi"
	"aplomb/server/internal/record"
)

const contentType = "image/jpeg"

// Service implements the operations on photos.
type Service struct {
	DB    *gorm.DB
	Store *objectstore.Store
	Now   func() time.Time
}

type photoRow struct {
	Content        openapi.Photo `gorm:"serializer:json"`
	ThumbnailState thumbnailState
}

func (photoRow) TableName() string { return "photos" }

func findRow(tx *gorm.DB, id uuid.UUID) (photoRow, error) {
	return database.FindByID[photoRow](tx, "photo", id)
}

// GetObjectKey includes the hash, so that other bytes sent under the same ID cannot take the key.
func GetObjectKey(id uuid.UUID, sha256 string) string {
	return fmt.Sprintf("photos/%s/%s.jpg", id, sha256)
}

// ReadImage returns the bytes of the photo id as they were uploaded, or a 404 problem.
func (s *Service) ReadImage(ctx context.Context, id uuid.UUID) ([]byte, error) {
	row, err := findRow(s.DB.WithContext(ctx), id)
	if err != nil {
		return nil, err
	}
	return s.ReadFile(ctx, row.Content)
}

// ReadFile returns the bytes of photo, checked against its hash.
func (s *Service) ReadFile(ctx context.Context, photo openapi.Photo) ([]byte, error) {
	return record.ReadFile(ctx, s.Store, GetObjectKey(photo.ID, photo.Sha256), photo.Sha256)
}

// ListForCase returns every photo of propertyCase, oldest first.
func ListForCase(tx *gorm.DB, propertyCase record.Case) ([]openapi.Photo, error) {
	return record.ListContents[openapi.Photo](tx.Where("property_id IN ?", propertyCase).Order("added_at, id"), record.Photos)
}

// ListByID returns those of the photos ids that have arrived, in any order.
func ListByID(tx *gorm.DB, ids database.UUIDs) ([]openapi.Photo, error) {
	return record.ListContents[openapi.Photo](tx.Where("id = ANY(?::uuid[])", ids), record.Photos)
}

// LoadChanges is the change feed's loader for photos.
func LoadChanges(tx *gorm.DB, ids []uuid.UUID) ([]openapi.Change, error) {
	photos, err := ListByID(tx, ids)
	changes := make([]openapi.Change, len(photos))
	for index := range photos {
		changes[index].Photo = &photos[index]
	}
	return changes, err
}

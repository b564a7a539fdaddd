package photo

import (
	"context"
	"errors"

	"gorm.io/gorm"

	"aplomb/server/internal/audit"
	"aplomb/server/internal/changefeed"
	"aplomb/server/internal/document"
	"aplomb/server/internal/objectstore"
	"aplomb/server/internal/officer"
	"aplomb/server/internal/openapi"
	"aplomb/server/internal/property"
	"aplomb/server/internal/record"
)

type photoContent struct {
	openapi.Photo
	RequestHash string `json:"requestHash"`
}

// Upload stores the JPEG data, or returns the stored photo when it is a replay. Every check precedes
// the write to S3, which precedes the row: a refusal stores nothing, and a row always has its file.
func (s *Service) Upload(ctx context.Context, actor officer.Actor, fields openapi.PhotoFields, data []byte) (openapi.Photo, error) {
	db := s.DB.WithContext(ctx)
	actualHash := audit.HashBytes(data)
	requestHash, err := record.HashRequest(actor, []any{fields, actualHash})
	if err != nil {
		return openapi.Photo{}, err
	}
	isReplay, err := record.Photos.IsReplay(db, fields.ID, requestHash)
	if err == nil && !isReplay {
		err = s.storePhoto(ctx, actor, fields, data, actualHash, requestHash)
	}
	if err != nil {
		return openapi.Photo{}, err
	}
	row, err := findRow(db, fields.ID)
	return row.Content, err
}

func (s *Service) storePhoto(ctx context.Context, actor officer.Actor, fields openapi.PhotoFields, data []byte, actualHash, requestHash string) error {
	db := s.DB.WithContext(ctx)
	photo, err := record.Convert[openapi.Photo](fields)
	if err != nil {
		return err
	}
	photo.URL, photo.ByteCount = "/photos/"+photo.ID.String()+"/image", len(data)
	photo.Officer, photo.ReceivedAt = actor.ToAuthor(), s.Now()
	if photo.Width, photo.Height, err = validateFile(data, actualHash, fields.Sha256); err != nil {
		return err
	}
	// A case only grows and an owner never changes, so these checks need no lock.
	caseIDs, err := property.ListCaseIDs(db, photo.PropertyID)
	if err != nil {
		return err
	}
	if err := validateFields(db, caseIDs, photo); err != nil {
		return err
	}
	if err := s.Store.Put(ctx, GetObjectKey(photo.ID, photo.Sha256), contentType, data); err != nil && !errors.Is(err, objectstore.ErrExists) {
		return err
	}

	return record.LockCase(db, photo.PropertyID, func(tx *gorm.DB, propertyCase record.Case) error {
		if isReplay, err := record.Photos.IsReplay(tx, photo.ID, requestHash); isReplay || err != nil {
			return err
		}
		return insertPhoto(tx, actor, propertyCase, photoContent{Photo: photo, RequestHash: requestHash})
	})
}

func insertPhoto(tx *gorm.DB, actor officer.Actor, propertyCase record.Case, photo photoContent) error {
	entry := record.Photos.NewEntry(actor, photo.PropertyID, photo.ID, photo.ReceivedAt)
	// A gallery photo's position is not where the officer was.
	if photo.Lat != nil && photo.Source == openapi.PhotoSourceCamera {
		entry.Position = &openapi.Position{Lat: *photo.Lat, Lon: *photo.Lon}
	}
	if err := record.Photos.Insert(tx, photo, entry); err != nil {
		return err
	}
	if err := propertyCase.MarkChanged(tx); err != nil {
		return err
	}
	if err := changefeed.RecordOwned(tx, changefeed.Photo, actor.ID, photo.ID); err != nil {
		return err
	}
	if err := updateCover(tx, propertyCase, photo.Photo); err != nil {
		return err
	}
	return document.RefreshAwaitingPhoto(tx, propertyCase, photo.ID)
}

// updateCover shows the last photo of the property itself, or else the first photo of the works.
func updateCover(tx *gorm.DB, propertyCase record.Case, photo openapi.Photo) error {
	if record.GetValue(photo.SignedPaper) {
		return nil
	}
	properties := propertyCase.UpdateProperties(tx)
	if photo.OwnerType != openapi.PhotoOwnerTypeProperty {
		properties = properties.Where("cover_photo_id IS NULL")
	}
	return properties.Update("cover_photo_id", photo.ID).Error
}

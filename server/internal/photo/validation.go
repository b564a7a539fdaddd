package photo

import (
	"errors"
	"fmt"
	"net/http"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"aplomb/server/internal/document"
	"aplomb/server/internal/jpegimage"
	"aplomb/server/internal/openapi"
	"aplomb/server/internal/pdf"
	"aplomb/server/internal/problem"
	"aplomb/server/internal/record"
)

const (
	// MaxByteCount is the size limit of a photo.
	MaxByteCount  = 10 << 20
	maxPixelCount = 25_000_000
	// maxEdgePixels is the largest edge that the PDF library embeds.
	maxEdgePixels = 16_384
)

func newFileProblem(status int, code, message string) error {
	result := problem.InvalidField("file", "invalid", message)
	result.Status, result.Code = status, code
	return result
}

// validateFile returns the upright size of the JPEG data.
func validateFile(data []byte, actualHash, expectedHash string) (width, height int, err error) {
	const unprocessable = http.StatusUnprocessableEntity
	width, height, inspectError := jpegimage.Inspect(data)
	switch {
	case len(data) == 0:
		err = newFileProblem(unprocessable, "photo_empty", "file is empty")
	case len(data) > MaxByteCount:
		err = newFileProblem(http.StatusRequestEntityTooLarge, "photo_too_large", fmt.Sprintf("file exceeds the limit of 10 MB (%d bytes)", MaxByteCount))
	case errors.Is(inspectError, jpegimage.ErrTruncated):
		err = newFileProblem(unprocessable, "photo_truncated", inspectError.Error())
	case inspectError != nil:
		err = newFileProblem(unprocessable, "photo_not_jpeg", inspectError.Error())
	case width*height > maxPixelCount || max(width, height) > maxEdgePixels:
		err = newFileProblem(unprocessable, "photo_too_many_pixels",
			fmt.Sprintf("image is %d x %d pixels; the limits are 25 megapixels and %d pixels an edge", width, height, maxEdgePixels))
	case pdf.ValidateJPEG(data) != nil:
		err = newFileProblem(unprocessable, "photo_not_jpeg", "the JPEG's header segments cannot be embedded in a PDF")
	case actualHash != expectedHash:
		err = newFileProblem(unprocessable, "photo_hash_mismatch", fmt.Sprintf("file has SHA-256 %s, but sha256 is %s", actualHash, expectedHash))
	}
	return width, height, err
}

func validateFields(tx *gorm.DB, propertyCase record.Case, photo openapi.Photo) error {
	if err := propertyCase.RequireProperty(); err != nil {
		return err
	}
	switch {
	case photo.Lat != nil && photo.Lon == nil:
		return problem.InvalidField("lon", "required", "lon is required with lat")
	case photo.Lat == nil && photo.Lon != nil:
		return problem.InvalidField("lat", "required", "lat is required with lon")
	case photo.OwnerType == openapi.PhotoOwnerTypeProperty && photo.OwnerID == nil:
		return nil
	case photo.OwnerType == openapi.PhotoOwnerTypeProperty:
		return propertyCase.RequireMember("ownerId", *photo.OwnerID)
	case photo.OwnerID == nil:
		return problem.InvalidField("ownerId", "required", fmt.Sprintf("ownerId is required with ownerType %s", photo.OwnerType))
	}
	return validateOwner(tx, propertyCase, photo)
}

// owner is the document, signature request or case event that a photo belongs to.
type owner struct {
	PropertyID uuid.UUID
	// DocumentType is empty for a case event.
	DocumentType openapi.DocumentType
	Photos       openapi.PhotoReferences `gorm:"serializer:json"`
}

// validateOwner accepts a photo that its owner lists, or that of a signed paper: nothing else joins an issued record.
func validateOwner(tx *gorm.DB, propertyCase record.Case, photo openapi.Photo) error {
	var owners []owner
	err := tx.Raw(`
		SELECT property_id, type AS document_type, content -> 'photos' AS photos FROM documents WHERE id = @id
		UNION ALL SELECT property_id, 'report', content -> 'photos' FROM signature_requests WHERE id = @id
		UNION ALL SELECT property_id, '', content -> 'photos' FROM case_events WHERE id = @id`,
		map[string]any{"id": photo.OwnerID}).Scan(&owners).Error
	if err != nil {
		return err
	}
	if len(owners) == 0 {
		return record.RejectMissingReference(tx, photo.ReceivedAt, "ownerId")
	}

	found := owners[0]
	expectedOwnerType := openapi.PhotoOwnerTypeCaseEvent
	if found.DocumentType != "" {
		expectedOwnerType = document.GetFamily(found.DocumentType)
	}
	index := record.FindPhotoReference(found.Photos, photo.ID)
	switch {
	case photo.OwnerType != expectedOwnerType:
		return problem.InvalidField("ownerType", "invalid", fmt.Sprintf("ownerType must be %s for owner %s", expectedOwnerType, photo.OwnerID))
	case index < 0 && !record.GetValue(photo.SignedPaper):
		return problem.InvalidField("id", "invalid", fmt.Sprintf("owner %s does not list this photo, and signedPaper is not true", photo.OwnerID))
	case index >= 0 && found.Photos[index].Sha256 != photo.Sha256:
		return newFileProblem(http.StatusUnprocessableEntity, "photo_hash_mismatch",
			fmt.Sprintf("file has SHA-256 %s, but its owner lists %s", photo.Sha256, found.Photos[index].Sha256))
	}
	return propertyCase.RequireMember("ownerId", found.PropertyID)
}

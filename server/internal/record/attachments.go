package record

import (
	"fmt"
	"slices"

	"aplomb/server/internal/openapi"
	"aplomb/server/internal/pngimage"
	"aplomb/server/internal/problem"
)

// FindPhotoReference returns the index of the photo photoID in references, or -1.
func FindPhotoReference(references openapi.PhotoReferences, photoID openapi.ID) int {
	return slices.IndexFunc(references, func(reference openapi.PhotoReference) bool { return reference.ID == photoID })
}

// ValidateAttachments returns a 422 when a photo is listed twice or the signature is not an image.
func ValidateAttachments(photos *openapi.PhotoReferences, signatureURL *string) error {
	references := GetValue(photos)
	for index, reference := range references {
		if FindPhotoReference(references, reference.ID) != index {
			return problem.InvalidField(fmt.Sprintf("photos.%d.id", index), "duplicate", fmt.Sprintf("photo %s is listed twice", reference.ID))
		}
	}
	if signatureURL == nil {
		return nil
	}
	return pngimage.ValidateDataURL("signatureUrl", *signatureURL)
}

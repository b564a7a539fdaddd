package document

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"aplomb/server/internal/database"
	"aplomb/server/internal/openapi"
)

// PhotoIndex tells which listed photos have arrived or been declared lost. It ignores their owner,
// because a correction or a signed report lists the photos of an earlier record again.
type PhotoIndex struct {
	hashes  map[uuid.UUID]string
	lostIDs map[uuid.UUID]bool
}

// LoadPhotoIndex returns the index of the photos ids.
func LoadPhotoIndex(tx *gorm.DB, ids database.UUIDs) (PhotoIndex, error) {
	index := PhotoIndex{hashes: map[uuid.UUID]string{}, lostIDs: map[uuid.UUID]bool{}}
	if len(ids) == 0 {
		return index, nil
	}
	var rows []struct {
		ID     uuid.UUID
		Sha256 *string
	}
	err := tx.Raw(`
		SELECT id, sha256 FROM photos WHERE id = ANY(@ids)
		UNION ALL SELECT photo_id, NULL FROM case_events WHERE photo_id = ANY(@ids)`, map[string]any{"ids": ids}).Scan(&rows).Error
	for _, row := range rows {
		if row.Sha256 == nil {
			index.lostIDs[row.ID] = true
		} else {
			index.hashes[row.ID] = *row.Sha256
		}
	}
	return index, err
}

// IsReceived reports whether the photo has arrived with the listed hash.
func (index PhotoIndex) IsReceived(reference openapi.PhotoReference) bool {
	return index.hashes[reference.ID] == reference.Sha256
}

// IsLost reports whether the photo has been declared lost.
func (index PhotoIndex) IsLost(reference openapi.PhotoReference) bool {
	return index.lostIDs[reference.ID]
}

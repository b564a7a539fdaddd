package property

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"aplomb/server/internal/database"
	"aplomb/server/internal/openapi"
)

// Find returns the property with its permits, or a 404 problem.
func Find(tx *gorm.DB, id uuid.UUID) (openapi.Property, error) {
	row, err := FindRow(tx, id)
	if err != nil {
		return openapi.Property{}, err
	}
	properties, err := attachPermits(tx, []Property{row})
	if err != nil {
		return openapi.Property{}, err
	}
	return properties[0], nil
}

func attachPermits(tx *gorm.DB, rows []Property) ([]openapi.Property, error) {
	ids := make(database.UUIDs, len(rows))
	for index, row := range rows {
		ids[index] = row.ID
	}
	var permits []Permit
	if err := tx.Order("permit_no").Find(&permits, "property_id = ANY(?::uuid[])", ids).Error; err != nil {
		return nil, err
	}
	return combineRows(rows, permits), nil
}

func combineRows(rows []Property, permits []Permit) []openapi.Property {
	permitsByPropertyID := make(map[uuid.UUID][]Permit, len(rows))
	for _, permit := range permits {
		permitsByPropertyID[permit.PropertyID] = append(permitsByPropertyID[permit.PropertyID], permit)
	}
	properties := make([]openapi.Property, len(rows))
	for index, row := range rows {
		properties[index] = row.toAPI(permitsByPropertyID[row.ID])
	}
	return properties
}

func (p Property) toAPI(permits []Permit) openapi.Property {
	result := openapi.Property{
		ID: p.ID, ParcelRef: p.ParcelRef, Address: p.Address, Lat: p.Lat, Lon: p.Lon, Zone: p.Zone,
		SurfaceM2: p.SurfaceM2, ProgressPct: p.ProgressPct, OwnerName: p.OwnerName, OwnerPhone: p.OwnerPhone,
		DeveloperName: p.DeveloperName, Description: p.Description, Registration: p.Registration,
		MergedIntoID: p.MergedIntoID, CoverPhotoID: p.CoverPhotoID, AssignedOfficerIds: p.AssignedOfficerIDs,
		Permits: []openapi.Permit{}, Revision: p.Revision, HistoryRevision: p.HistoryRevision, CreatedAt: p.CreatedAt,
	}
	if p.WorkStopped {
		result.WorkStopped = new(true)
	}
	for _, permit := range permits {
		result.Permits = append(result.Permits, permit.ToAPI())
		result.HistoryRevision += int64(permit.Revision)
	}
	return result
}

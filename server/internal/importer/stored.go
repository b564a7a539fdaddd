package importer

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"aplomb/server/internal/audit"
	"aplomb/server/internal/database"
	"aplomb/server/internal/property"
	"aplomb/server/internal/table"
)

type permitKey struct {
	propertyID uuid.UUID
	permitNo   string
}

// storedRecords holds the properties and permits of the register that a file may name.
type storedRecords struct {
	properties map[string]*property.Property
	permits    map[permitKey]*property.Permit
}

// loadStoredRecords indexes records by their identifier as a cell gives it, so that one typed with
// stray white space still matches. An exact match takes precedence.
func loadStoredRecords(tx *gorm.DB, records []record) (storedRecords, error) {
	parcelRefs := make([]string, len(records))
	for index, record := range records {
		parcelRefs[index] = record.property.ParcelRef
	}
	var properties []property.Property
	err := tx.Select("id", "revision", "parcel_ref", "address", "lat", "lon", "zone", "surface_m2", "progress_pct", "owner_name", "owner_phone", "developer_name").
		Where(`id IN (
			SELECT id FROM properties JOIN json_array_elements_text(?) AS file_ref ON parcel_ref = file_ref
			UNION ALL
			SELECT id FROM properties WHERE parcel_ref ~ '^ | $|  |[^ -~]')`, audit.JSON(parcelRefs)).
		Find(&properties).Error
	if err != nil {
		return storedRecords{}, err
	}

	stored := storedRecords{make(map[string]*property.Property, len(properties)), map[permitKey]*property.Permit{}}
	propertyIDs := make(database.UUIDs, len(properties))
	for index, row := range properties {
		propertyIDs[index] = row.ID
		if key := table.CleanText(*row.ParcelRef); key == *row.ParcelRef || stored.properties[key] == nil {
			stored.properties[key] = &properties[index]
		}
	}

	var permits []property.Permit
	err = tx.Omit("request_hash", "created_at", "updated_at").Find(&permits, "property_id IN (SELECT unnest(?::uuid[]))", propertyIDs).Error
	for index, row := range permits {
		if key := (permitKey{row.PropertyID, table.CleanText(row.PermitNo)}); key.permitNo == row.PermitNo || stored.permits[key] == nil {
			stored.permits[key] = &permits[index]
		}
	}
	return stored, err
}

package geocode

import (
	"gorm.io/gorm"
)

// insertBatchSize keeps a statement under PostgreSQL's limit of 65,535 parameters.
const insertBatchSize = 5000

// ReplaceStreets stores streets and their addresses in place of the previous ones.
func ReplaceStreets(tx *gorm.DB, streets []Street) error {
	// TRUNCATE would hide the old rows from a server that is loading them.
	for _, model := range []any{&Address{}, &Street{}} {
		if err := tx.Where("true").Delete(model).Error; err != nil {
			return err
		}
	}
	var addresses []Address
	for _, street := range streets {
		addresses = append(addresses, street.Addresses...)
	}
	if err := tx.CreateInBatches(streets, insertBatchSize).Error; err != nil {
		return err
	}
	return tx.CreateInBatches(addresses, insertBatchSize).Error
}

// LoadStreets returns the imported streets with their addresses.
func LoadStreets(tx *gorm.DB) ([]Street, error) {
	var streets []Street
	if err := tx.Order("id").Find(&streets).Error; err != nil {
		return nil, err
	}
	var addresses []Address
	if err := tx.Order("street_id, house_number").Find(&addresses).Error; err != nil {
		return nil, err
	}
	addressesByStreet := map[int][]Address{}
	for _, address := range addresses {
		addressesByStreet[address.StreetID] = append(addressesByStreet[address.StreetID], address)
	}
	for index := range streets {
		streets[index].Addresses = addressesByStreet[streets[index].ID]
	}
	return streets, nil
}

package property

import (
	"context"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"aplomb/server/internal/database"
	"aplomb/server/internal/officer"
	"aplomb/server/internal/openapi"
)

type listPosition struct {
	Address string    `json:"address"`
	ID      uuid.UUID `json:"id"`
}

// ListProperties returns one page of the properties that match params, by address. params.Limit must be set.
func (s *Service) ListProperties(ctx context.Context, actor officer.Actor, params openapi.ListPropertiesParams) (openapi.PropertyList, error) {
	tx := s.db.WithContext(ctx)
	query := applyFilters(tx.Model(&Property{}), actor, params)
	if params.Q != nil && strings.TrimSpace(*params.Q) != "" {
		// OFFSET 0 makes PostgreSQL find the matches before it sorts. Otherwise it may test each property in
		// address order, and reads nearly all of them before it reaches a house number that starts with 9.
		query = tx.Table("(? OFFSET 0) AS matches", query.Where("search_vector @@ build_search_query(?)", *params.Q))
	}
	if params.Cursor != nil {
		position, err := database.DecodeCursor[listPosition](*params.Cursor)
		if err != nil {
			return openapi.PropertyList{}, err
		}
		query = query.Where("(address, id) > (?, ?)", position.Address, position.ID)
	}
	limit := *params.Limit
	var rows []Property
	if err := query.Order("address, id").Limit(limit + 1).Find(&rows).Error; err != nil {
		return openapi.PropertyList{}, err
	}

	var page openapi.PropertyList
	if len(rows) > limit {
		rows = rows[:limit]
		cursor, err := database.EncodeCursor(listPosition{Address: rows[limit-1].Address, ID: rows[limit-1].ID})
		if err != nil {
			return page, err
		}
		page.NextCursor = &cursor
	}
	var err error
	page.Items, err = attachPermits(tx, rows)
	return page, err
}

func applyFilters(query *gorm.DB, actor officer.Actor, params openapi.ListPropertiesParams) *gorm.DB {
	if params.Registration != nil {
		query = query.Where("registration = ?", *params.Registration)
	} else {
		query = query.Where("merged_into_id IS NULL")
	}
	if params.Assigned != nil {
		query = query.Where(isAssignedCondition, database.UUIDs{actor.ID})
	}
	if params.OfficerID != nil {
		query = query.Where(isAssignedCondition, database.UUIDs{*params.OfficerID})
	}
	if params.Zone != nil {
		query = query.Where("zone = ?", *params.Zone)
	}
	if params.Unpinned != nil && *params.Unpinned {
		query = query.Where("lat IS NULL")
	}
	return query
}

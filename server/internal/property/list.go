package property

import (
	"context"
	"regexp"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"aplomb/server/internal/database"
	"aplomb/server/internal/officer"
	"aplomb/server/internal/openapi"
)

var singleLetterPattern = regexp.MustCompile(`^\s*\pL\s*$`)

type listPosition struct {
	Address string    `json:"address"`
	ID      uuid.UUID `json:"id"`
}

// ListProperties returns one page of the properties that match params, by address. params.Limit must be set.
func (s *Service) ListProperties(ctx context.Context, actor officer.Actor, params openapi.ListPropertiesParams) (openapi.PropertyList, error) {
	tx := s.db.WithContext(ctx)
	query := applyFilters(tx.Model(&Property{}), actor, params)
	if params.Cursor != nil {
		position, err := database.DecodeCursor[listPosition](*params.Cursor)
		if err != nil {
			return openapi.PropertyList{}, err
		}
		query = query.Where("(address, id) > (?, ?)", position.Address, position.ID)
	}
	limit := *params.Limit
	if params.Q != nil && strings.TrimSpace(*params.Q) != "" {
		query = applySearch(tx, query, *params.Q, limit+1)
	}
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

// applySearch narrows query to the matches of text, of which the caller reads the first rowCount by address.
func applySearch(tx, query *gorm.DB, text string, rowCount int) *gorm.DB {
	if singleLetterPattern.MatchString(text) {
		// One letter can match half of the register, and a scan in address order then fills the page at once.
		return query.Where("search_vector @@ build_search_query(?)", text)
	}
	// Such a scan would read nearly every property before it reached a house number that starts with 9. The
	// subquery for the text and OFFSET 0 make PostgreSQL take the matches from the search index and sort them.
	matches := query.Select("id", "address").Where("search_vector @@ (SELECT build_search_query(?))", text)
	return tx.Where("id IN (SELECT id FROM (? OFFSET 0) AS matches ORDER BY address, id LIMIT ?)", matches, rowCount)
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

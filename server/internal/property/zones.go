package property

import (
	"context"

	"aplomb/server/internal/database"
	"aplomb/server/internal/openapi"
)

// A merged site cannot be assigned, so it does not count.
const listZonesSQL = `
	WITH counts AS (
		SELECT zone, count(*) AS property_count, count(*) FILTER (WHERE assigned_officer_ids = '{}') AS unassigned_count
		FROM properties WHERE zone IS NOT NULL AND merged_into_id IS NULL GROUP BY zone
	), assignments AS (
		SELECT DISTINCT zone, unnest(assigned_officer_ids) AS officer_id
		FROM properties WHERE assigned_officer_ids <> '{}' AND merged_into_id IS NULL
	)
	SELECT counts.*, ARRAY(SELECT officer_id FROM assignments WHERE zone = counts.zone ORDER BY officer_id) AS officer_ids
	FROM counts ORDER BY zone`

type zoneRow struct {
	Zone            string
	PropertyCount   int
	UnassignedCount int
	OfficerIDs      database.UUIDs `gorm:"column:officer_ids;type:uuid[]"`
}

// ListZones returns each zone with its property counts and its officers, by name.
func (s *Service) ListZones(ctx context.Context) ([]openapi.Zone, error) {
	var rows []zoneRow
	if err := s.db.WithContext(ctx).Raw(listZonesSQL).Scan(&rows).Error; err != nil {
		return nil, err
	}
	zones := make([]openapi.Zone, len(rows))
	for index, row := range rows {
		zones[index] = openapi.Zone{
			Name: row.Zone, PropertyCount: row.PropertyCount, UnassignedCount: row.UnassignedCount, OfficerIds: row.OfficerIDs,
		}
	}
	return zones, nil
}

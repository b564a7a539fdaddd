package overview

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"aplomb/server/internal/openapi"
	"aplomb/server/internal/settings"
)

// Filter selects documents by the month of their issue, the zone of their snapshot and their author.
type Filter struct {
	// MonthCount counts calendar months back from the current one. Nil selects every month.
	MonthCount *int
	Zone       *string
	OfficerID  *uuid.UUID
}

// Calendar is the present in the organisation's time zone.
type Calendar struct {
	Settings openapi.Settings
	Now      time.Time
}

// LoadCalendar reads the organisation's time zone.
func LoadCalendar(tx *gorm.DB, now time.Time) (Calendar, error) {
	latest, err := settings.FindLatest(tx)
	if err != nil {
		return Calendar{}, err
	}
	location, err := time.LoadLocation(latest.TimeZone)
	if err != nil {
		return Calendar{}, err
	}
	return Calendar{latest, now.In(location)}, nil
}

// GetToday returns the local date as YYYY-MM-DD.
func (calendar Calendar) GetToday() string {
	return calendar.Now.Format(time.DateOnly)
}

// listMonthStarts returns the first instant of each of the last monthCount months, oldest first.
func (calendar Calendar) listMonthStarts(monthCount int) []time.Time {
	starts := make([]time.Time, monthCount)
	for index := range starts {
		month := calendar.Now.Month() - time.Month(monthCount-1-index)
		starts[index] = time.Date(calendar.Now.Year(), month, 1, 0, 0, 0, 0, calendar.Now.Location())
	}
	return starts
}

// SelectDocuments starts a query on the documents that filter selects.
func SelectDocuments(tx *gorm.DB, calendar Calendar, filter Filter) *gorm.DB {
	query := tx.Table("documents")
	if filter.MonthCount != nil {
		query = query.Where("documents.issued_at >= ?", calendar.listMonthStarts(*filter.MonthCount)[0])
	}
	if filter.Zone != nil {
		query = query.Where("documents.zone = ?", *filter.Zone)
	}
	if filter.OfficerID != nil {
		query = query.Where("documents.officer_id = ?", *filter.OfficerID)
	}
	return query
}

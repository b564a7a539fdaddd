// Package overview computes the supervisor's figures.
package overview

import (
	"cmp"
	"context"
	"slices"
	"strings"
	"time"

	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"aplomb/server/internal/officer"
	"aplomb/server/internal/openapi"
)

const defaultMonthCount = 6

// Service computes overviews.
type Service struct {
	DB  *gorm.DB
	Now func() time.Time
}

// Get returns the figures of the documents that filter selects, and what needs attention.
func (service Service) Get(ctx context.Context, actor officer.Actor, filter Filter) (openapi.Overview, error) {
	var overview openapi.Overview
	if err := actor.Require(openapi.PermissionSupervise); err != nil {
		return overview, err
	}
	group, ctx := errgroup.WithContext(ctx)
	tx := service.DB.WithContext(ctx)
	calendar, err := LoadCalendar(tx, service.Now())
	if err != nil {
		return overview, err
	}
	filter.MonthCount = cmp.Or(filter.MonthCount, new(defaultMonthCount))

	// Each query fills its own members. Grouping by everything at once would give as many groups as documents.
	group.SetLimit(3)
	for _, count := range []func(*gorm.DB, Calendar, Filter, *openapi.Overview) error{
		countByMonth, countByReason, countByZoneAndOfficer, countOpenSummonses, findAttention,
	} {
		group.Go(func() error { return count(tx, calendar, filter, &overview) })
	}
	err = group.Wait()
	return overview, err
}

// countByMonth also gives the counts by type and the compliance rate. A document dated in the
// future, by a phone whose clock is wrong, counts in the current month.
func countByMonth(tx *gorm.DB, calendar Calendar, filter Filter, overview *openapi.Overview) error {
	monthStarts := calendar.listMonthStarts(*filter.MonthCount)
	thresholds := make([]string, len(monthStarts))
	for index, start := range monthStarts {
		thresholds[index] = start.Format(time.RFC3339)
		overview.Months = append(overview.Months, openapi.OverviewMonth{Month: start.Format("2006-01"), CountByType: map[string]int{}})
	}
	var groups []struct {
		MonthNumber                            int
		Type                                   string
		Count, CompliedCount, NotCompliedCount int
	}
	err := SelectDocuments(tx, calendar, filter).Select(`
		width_bucket(issued_at, ?::timestamptz[]) AS month_number, type, count(*),
		count(*) FILTER (WHERE follow_up_status IN ('complied', 'lifted')) AS complied_count,
		count(*) FILTER (WHERE follow_up_status IN ('escalated', 'referred')
			OR follow_up_status = 'open' AND current_due_on < ?::date) AS not_complied_count`,
		"{"+strings.Join(thresholds, ",")+"}", calendar.GetToday()).Group("month_number, type").Scan(&groups).Error

	byType := map[string]int{}
	compliedCount, decidedCount := 0, 0
	for _, group := range groups {
		overview.Months[group.MonthNumber-1].CountByType[group.Type] = group.Count
		byType[group.Type] += group.Count
		compliedCount += group.CompliedCount
		decidedCount += group.CompliedCount + group.NotCompliedCount
	}
	overview.ByType = listCounts(byType, nil)
	if decidedCount > 0 {
		overview.ComplianceRate = new(float64(compliedCount) / float64(decidedCount))
	}
	return err
}

func countByReason(tx *gorm.DB, calendar Calendar, filter Filter, overview *openapi.Overview) error {
	var groups []struct {
		Reasons []string `gorm:"serializer:json"`
		Count   int
	}
	err := SelectDocuments(tx, calendar, filter).Select("reasons, count(*)").Where("reasons IS NOT NULL").Group("reasons").Scan(&groups).Error
	if err != nil {
		return err
	}
	byReason := map[string]int{}
	for _, group := range groups {
		for _, code := range group.Reasons {
			byReason[code] += group.Count
		}
	}
	// A reason that the settings no longer list keeps its last label.
	labels, err := loadLabels(tx.Raw(`
		SELECT reason ->> 'code' AS key, reason ->> 'label' AS label
		FROM settings_revisions, jsonb_array_elements(content -> 'reasons') AS reason ORDER BY revision`))
	overview.ByReason = listCounts(byReason, labels)
	return err
}

func countByZoneAndOfficer(tx *gorm.DB, calendar Calendar, filter Filter, overview *openapi.Overview) error {
	var groups []struct {
		Zone, OfficerID string
		Count           int
	}
	if err := SelectDocuments(tx, calendar, filter).Select("zone, officer_id, count(*)").Group("zone, officer_id").Scan(&groups).Error; err != nil {
		return err
	}
	byZone, byOfficer := map[string]int{}, map[string]int{}
	for _, group := range groups {
		byZone[group.Zone] += group.Count
		byOfficer[group.OfficerID] += group.Count
	}
	names, err := loadLabels(tx.Raw("SELECT id AS key, full_name AS label FROM officers"))
	overview.ByZone, overview.ByOfficer = listCounts(byZone, nil), listCounts(byOfficer, names)
	return err
}

// countOpenSummonses ignores the period: an old summons that is still overdue matters most.
func countOpenSummonses(tx *gorm.DB, calendar Calendar, filter Filter, overview *openapi.Overview) error {
	filter.MonthCount = nil
	today := calendar.GetToday()
	return SelectDocuments(tx, calendar, filter).
		Select("count(*) FILTER (WHERE current_due_on >= ?::date), count(*) FILTER (WHERE current_due_on < ?::date)", today, today).
		Where("follow_up_status = 'open'").Row().Scan(&overview.OpenCount, &overview.OverdueCount)
}

// loadLabels reads the columns key and label. The last row of a key wins.
func loadLabels(query *gorm.DB) (map[string]string, error) {
	var rows []struct{ Key, Label string }
	err := query.Scan(&rows).Error
	labels := map[string]string{}
	for _, row := range rows {
		labels[row.Key] = row.Label
	}
	return labels, err
}

// listCounts puts the largest count first. A key without a label is its own label.
func listCounts(counts map[string]int, labels map[string]string) []openapi.OverviewCount {
	list := []openapi.OverviewCount{}
	for key, count := range counts {
		list = append(list, openapi.OverviewCount{Key: key, Label: cmp.Or(labels[key], key), Count: count})
	}
	slices.SortFunc(list, func(a, b openapi.OverviewCount) int {
		return cmp.Or(b.Count-a.Count, strings.Compare(a.Label, b.Label), strings.Compare(a.Key, b.Key))
	})
	return list
}

package importer

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func newDate(year int, month time.Month, day int) time.Time {
	return time.Date(year, month, day, 0, 0, 0, 0, time.UTC)
}

func TestReadDateNeedsNoOrderForAnUnambiguousSpelling(t *testing.T) {
	for _, text := range []string{
		"2026-02-01", "2026/2/1", "2026.02.01", "20260201", "2026-02-01T23:30:00+01:00", "2026-02-01 00:00:00",
		"1 Feb 2026", "01-FEB-26", "February 1st, 2026", "Sunday, 1 February 2026 at 9:30 AM",
		"1er février 2026", "1 févr. 2026", "dimanche 1 février 2026 à 9h30", "46054", "46054.75",
	} {
		assert.Equal(t, inEveryOrder(newDate(2026, time.February, 1)), readDate(text, false), "text %q", text)
	}
}

func TestReadDateGivesEachOrderItsOwnDate(t *testing.T) {
	for text, expected := range map[string]dateReadings{
		"3/4/2014 00:00": {newDate(2014, time.April, 3), newDate(2014, time.March, 4)},
		"18.03.2026":     {newDate(2026, time.March, 18)},
		"03/18/98":       {1: newDate(1998, time.March, 18)},
		"26-03-18":       {newDate(2018, time.March, 26), {}, newDate(2026, time.March, 18)},
	} {
		assert.Equal(t, expected, readDate(text, false), "text %q", text)
	}
}

func TestReadDateCountsSerialsFrom1904WhereTheWorkbookDoes(t *testing.T) {
	assert.Equal(t, inEveryOrder(newDate(2026, time.February, 1)), readDate("44592", true))
}

func TestReadDateRefusesWhatIsNotAWholeDate(t *testing.T) {
	for _, text := range []string{"", "2026", "2026-03", "March 2026", "31/02/2026", "0000-00-00", "0001-01-01", "before 1 May 2026", "1/2/026"} {
		assert.Equal(t, dateReadings{}, readDate(text, false), "text %q", text)
	}
}

func TestAddMonthsStopsAtTheEndOfAShorterMonth(t *testing.T) {
	assert.Equal(t, newDate(2027, time.February, 28), addMonths(newDate(2024, time.February, 29), 36))
}

func FuzzReadDateReadsEachLayout(f *testing.F) {
	f.Add(uint16(0))
	f.Add(uint16(19782))
	f.Fuzz(func(t *testing.T, dayCount uint16) {
		expected := newDate(1970, time.January, 1).AddDate(0, 0, int(dayCount))
		for layout, orderIndex := range map[string]int{
			"2006-01-02": 0, "2/1/2006": 0, "02.01.2006 15:04": 0, "Mon, 2 Jan 2006": 0, "1/2/2006 3:04 PM": 1, "January 2, 2006": 1,
		} {
			require.Equal(t, expected, readDate(expected.Format(layout), false)[orderIndex], "layout %q", layout)
		}
	})
}

func FuzzReadDateGivesOnlyStorableDates(f *testing.F) {
	for _, seed := range []string{"9999-12-31", "99999", "1e4", "٣/٤/٢٠٢٦", "1 1 1", "t1:11"} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, text string) {
		for _, date := range readDate(text, false) {
			require.True(t, date.IsZero() || date.Year() >= minYear && date.Year() <= maxYear && date.Equal(date.Truncate(24*time.Hour)), "date %v", date)
		}
	})
}

package importer

import (
	"regexp"
	"strconv"
	"strings"
	"time"

	"github.com/xuri/excelize/v2"

	"aplomb/server/internal/openapi"
)

const (
	minYear = 1800
	maxYear = 9999
	// A two-digit year below this one is in the 2000s, as in the time package.
	centuryPivot = 69
	// Date serials outside 1927 to 2173 are more likely a year or another number.
	minDateSerial = 10_000
	maxDateSerial = 99_999
)

var dateOrders = [...]openapi.DateOrder{openapi.DateOrderDayFirst, openapi.DateOrderMonthFirst, openapi.DateOrderYearFirst}

var (
	timeOfDayPattern = regexp.MustCompile(`(?i)(t|,? (at |à )?)\d{1,2}[:h]\d\d.*$`)
	datePartPattern  = regexp.MustCompile(`\d+|\pL+`)
)

var monthsByName = indexWords(map[int]string{
	1: "january jan janvier janv", 2: "february feb fevrier fevr fev", 3: "march mar mars",
	4: "april apr avril avr", 5: "may mai", 6: "june jun juin", 7: "july jul juillet juil",
	8: "august aug aout", 9: "september sep sept septembre", 10: "october oct octobre",
	11: "november nov novembre", 12: "december dec decembre",
})

// fillerWords are the ordinal suffixes and weekdays that a long date can hold.
var fillerWords = indexWords(map[bool]string{
	true: "st nd rd th er of le monday tuesday wednesday thursday friday saturday sunday " +
		"mon tue wed thu fri sat sun lundi mardi mercredi jeudi vendredi samedi dimanche",
})

// dateReadings holds a text's date under each of dateOrders, or the zero time where it has none.
type dateReadings [len(dateOrders)]time.Time

func inEveryOrder(date time.Time) dateReadings {
	return dateReadings{date, date, date}
}

// readDate ignores a time of day and its offset: the date is the one that is written.
func readDate(text string, isDate1904 bool) dateReadings {
	if date, err := time.Parse(time.DateOnly, text); err == nil && date.Year() >= minYear {
		return inEveryOrder(date)
	}
	if serial := parseFloat(text); serial >= minDateSerial && serial <= maxDateSerial {
		date, _ := excelize.ExcelDateToTime(serial, isDate1904) // It fails only below zero.
		return inEveryOrder(date.Truncate(24 * time.Hour))
	}

	text = timeOfDayPattern.ReplaceAllString(text, "")
	var numbers []string
	namedMonth := 0
	for _, part := range datePartPattern.FindAllString(foldText(text), -1) {
		switch {
		case part[0] >= '0' && part[0] <= '9':
			numbers = append(numbers, part)
		case monthsByName[part] != 0 && namedMonth == 0:
			namedMonth = monthsByName[part]
		case !fillerWords[part]:
			return dateReadings{}
		}
	}

	switch {
	case namedMonth != 0 && len(numbers) == 2 && len(numbers[0]) == 4:
		return inEveryOrder(buildDate(numbers[0], strconv.Itoa(namedMonth), numbers[1]))
	case namedMonth != 0 && len(numbers) == 2:
		return inEveryOrder(buildDate(numbers[1], strconv.Itoa(namedMonth), numbers[0]))
	case namedMonth == 0 && len(numbers) == 1 && len(numbers[0]) == len("yyyymmdd"):
		return inEveryOrder(buildDate(numbers[0][:4], numbers[0][4:6], numbers[0][6:]))
	case namedMonth == 0 && len(numbers) == 3 && len(numbers[0]) == 4:
		return inEveryOrder(buildDate(numbers[0], numbers[1], numbers[2]))
	case namedMonth == 0 && len(numbers) == 3:
		readings := dateReadings{buildDate(numbers[2], numbers[1], numbers[0]), buildDate(numbers[2], numbers[0], numbers[1])}
		// A two-digit year leads only in a shortened ISO date.
		if strings.Contains(text, "-") {
			readings[2] = buildDate(numbers[0], numbers[1], numbers[2])
		}
		return readings
	}
	return dateReadings{}
}

// buildDate returns the zero time unless its arguments form a calendar date.
func buildDate(yearText, monthText, dayText string) time.Time {
	if len(yearText) != 2 && len(yearText) != 4 || len(monthText) > 2 || len(dayText) > 2 {
		return time.Time{}
	}
	// The arguments are short runs of digits, so they parse.
	year, _ := strconv.Atoi(yearText)
	month, _ := strconv.Atoi(monthText)
	day, _ := strconv.Atoi(dayText)
	if len(yearText) == 2 {
		year += 2000
		if year >= 2000+centuryPivot {
			year -= 100
		}
	}
	date := time.Date(year, time.Month(month), day, 0, 0, 0, 0, time.UTC)
	if year < minYear || int(date.Month()) != month || date.Day() != day {
		return time.Time{}
	}
	return date
}

// findDateOrders returns the indexes into dateOrders that read every readable value of a column.
// It returns none when the values contradict each other.
func findDateOrders(column []dateReadings) []int {
	var orderIndexes []int
	for orderIndex := range dateOrders {
		readsAll := true
		for _, readings := range column {
			readsAll = readsAll && (readings == dateReadings{} || !readings[orderIndex].IsZero())
		}
		if readsAll {
			orderIndexes = append(orderIndexes, orderIndex)
		}
	}
	return orderIndexes
}

// addMonths keeps the day of the month, or takes the last day of a shorter month.
func addMonths(date time.Time, monthCount int) time.Time {
	sum := date.AddDate(0, monthCount, 0)
	if sum.Day() != date.Day() {
		return sum.AddDate(0, 0, -sum.Day())
	}
	return sum
}

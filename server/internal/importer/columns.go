package importer

import (
	"math"
	"slices"
	"strconv"
	"strings"
	"time"

	"github.com/paulmach/orb"

	"aplomb/server/internal/openapi"
)

// The functions of this file read a whole column, since one value can settle how to read another.
// Each returns one element per row, which is nil where the cell is blank or has been reported.

func parseNumbers(findings *findings, field openapi.ImportField, maximum float64) []*float64 {
	file := findings.file
	numbers := make([]*float64, len(file.Rows))
	if !file.has(field) {
		return numbers
	}
	column := make([]numberReadings, len(file.Rows))
	for index, row := range file.Rows {
		column[index] = readNumber(file.getValue(row, field))
	}

	var separator openapi.DecimalSeparator
	usesPoint, usesComma := findDecimalSeparators(column)
	switch {
	case usesPoint && !usesComma:
		separator = openapi.DecimalSeparatorPoint
	case usesComma && !usesPoint:
		separator = openapi.DecimalSeparatorComma
	case !usesPoint && file.mapping.DecimalSeparator != nil:
		separator = *file.mapping.DecimalSeparator
	}

	for index, readings := range column {
		number := readings.choose(separator)
		isUndecided := readings.isAmbiguous() && separator == ""
		switch {
		case file.getValue(file.Rows[index], field) == "":
		case isUndecided && usesPoint: // The column mixes both separators, so no one answer holds.
			findings.warn(index, field, openapi.ImportProblemCodeNumberAmbiguous)
		case isUndecided:
			findings.ask(index, field, openapi.ImportQuestionCodeDecimalSeparator,
				openapi.ImportReading{Answer: string(openapi.DecimalSeparatorPoint), Value: strconv.FormatFloat(readings.point, 'f', -1, 64)},
				openapi.ImportReading{Answer: string(openapi.DecimalSeparatorComma), Value: strconv.FormatFloat(readings.comma, 'f', -1, 64)})
		case math.IsNaN(number):
			findings.warn(index, field, openapi.ImportProblemCodeNumberUnreadable)
		case number < 0 || number > maximum:
			findings.warn(index, field, openapi.ImportProblemCodeNumberOutOfRange)
		default:
			numbers[index] = &number
		}
	}
	return numbers
}

// parseProgress reads a column of fractions, such as 0.65 and 1, as the percentages that a
// spreadsheet stored that way.
func parseProgress(findings *findings) []*int {
	numbers := parseNumbers(findings, openapi.ImportFieldProgressPct, maxProgressPct)
	hasFraction, hasPercentage := false, false
	for index, number := range numbers {
		if number != nil {
			hasFraction = hasFraction || *number > 0 && *number < 1
			hasPercentage = hasPercentage || *number > 1 ||
				strings.HasSuffix(findings.file.getValue(findings.file.Rows[index], openapi.ImportFieldProgressPct), "%")
		}
	}
	scale := 1.0
	if hasFraction && !hasPercentage {
		scale = 100
	}
	percentages := make([]*int, len(numbers))
	for index, number := range numbers {
		if number != nil {
			percentages[index] = new(int(math.Round(*number * scale)))
		}
	}
	return percentages
}

// parseDates leaves an unreadable date for the caller to report, since its effect depends on the
// permit's status. While a question is open, it returns one of the possible dates.
func parseDates(findings *findings, field openapi.ImportField) []*time.Time {
	file := findings.file
	dates := make([]*time.Time, len(file.Rows))
	if !file.has(field) {
		return dates
	}
	column := make([]dateReadings, len(file.Rows))
	for index, row := range file.Rows {
		column[index] = readDate(file.getValue(row, field), file.Date1904)
	}

	orderIndexes := findDateOrders(column)
	isContradictory := len(orderIndexes) == 0
	if isContradictory {
		orderIndexes = []int{0, 1, 2}
	}
	isAnswered := len(orderIndexes) > 1 && file.mapping.DateOrder != nil
	if isAnswered {
		orderIndexes = []int{slices.Index(dateOrders[:], *file.mapping.DateOrder)}
	}

	for index, readings := range column {
		var choices []openapi.ImportReading
		isAmbiguous := false
		for _, orderIndex := range orderIndexes {
			date := readings[orderIndex]
			if date.IsZero() {
				continue
			}
			isAmbiguous = isAmbiguous || dates[index] != nil && !dates[index].Equal(date)
			dates[index] = &date
			if len(orderIndexes) > 1 {
				choices = append(choices, openapi.ImportReading{Answer: string(dateOrders[orderIndex]), Value: date.Format(time.DateOnly)})
			}
		}
		if isAmbiguous {
			findings.ask(index, field, openapi.ImportQuestionCodeDateOrder, choices...)
		}
	}
	return dates
}

// parsePoints leaves out a distant point, so that its property is geocoded or listed to be pinned.
func parsePoints(findings *findings) []*orb.Point {
	file := findings.file
	field := file.getPointField()
	points := make([]*orb.Point, len(file.Rows))
	var validPoints []orb.Point
	var rowIndexes []int
	for index, row := range file.Rows {
		lat, lon := file.getValue(row, field), file.getValue(row, openapi.ImportFieldLon)
		if lat == "" && lon == "" {
			continue
		}
		if field == openapi.ImportFieldCoordinates {
			lat, lon = splitCoordinates(lat)
		}
		point, isValid := readPoint(lat, lon)
		if !isValid {
			warnAboutPoint(findings, index, field, openapi.ImportProblemCodePointUnreadable)
			continue
		}
		points[index] = &point
		validPoints, rowIndexes = append(validPoints, point), append(rowIndexes, index)
	}
	if !file.mapping.KeepDistantPoints {
		for _, pointIndex := range findDistantPoints(validPoints) {
			points[rowIndexes[pointIndex]] = nil
			warnAboutPoint(findings, rowIndexes[pointIndex], field, openapi.ImportProblemCodePointDistant)
		}
	}
	return points
}

// warnAboutPoint names both columns of a point, since either can be at fault.
func warnAboutPoint(findings *findings, rowIndex int, field openapi.ImportField, code openapi.ImportProblemCode) {
	problem := findings.newProblem(rowIndex, field, code)
	if field == openapi.ImportFieldLat {
		lon := findings.newProblem(rowIndex, openapi.ImportFieldLon, code)
		problem.Column += " + " + lon.Column
		problem.Value += " / " + lon.Value
		problem.Field = new(openapi.ImportFieldCoordinates)
	}
	findings.add(problem)
}

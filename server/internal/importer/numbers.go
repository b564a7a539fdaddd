package importer

import (
	"math"
	"regexp"
	"strconv"
	"strings"

	"aplomb/server/internal/openapi"
)

var (
	unitSuffixPattern = regexp.MustCompile(`(?i) ?(m ?[²2]|m\^2|sq\.? ?m\.?|%|°)$`)
	// Spaces and apostrophes only ever group thousands.
	pointNumberPattern = regexp.MustCompile(`^[-+]?(\d*|[1-9]\d{0,2}(,\d\d)*([, '’]\d{3})+)(\.\d*)?([eE][-+]?\d+)?$`)
	commaNumberPattern = regexp.MustCompile(`^[-+]?(\d*|[1-9]\d{0,2}([. '’]\d{3})+)(,\d*)?([eE][-+]?\d+)?$`)
	pointNormaliser    = strings.NewReplacer(",", "", " ", "", "'", "", "’", "")
	commaNormaliser    = strings.NewReplacer(".", "", " ", "", "'", "", "’", "", ",", ".")
)

// numberReadings holds a text's value under each decimal separator, or NaN where it has none.
type numberReadings struct {
	point, comma float64
}

func readNumber(text string) numberReadings {
	if text != "" && strings.Trim(text, "0123456789") == "" {
		number := parseFloat(text)
		return numberReadings{number, number}
	}
	text = strings.Replace(unitSuffixPattern.ReplaceAllString(text, ""), "−", "-", 1)
	readings := numberReadings{math.NaN(), math.NaN()}
	if pointNumberPattern.MatchString(text) {
		readings.point = parseFloat(pointNormaliser.Replace(text))
	}
	if commaNumberPattern.MatchString(text) {
		readings.comma = parseFloat(commaNormaliser.Replace(text))
	}
	return readings
}

func parseFloat(text string) float64 {
	number, err := strconv.ParseFloat(text, 64)
	if err != nil || math.IsInf(number, 0) {
		return math.NaN()
	}
	return number
}

// isAmbiguous is true for a text such as "1.234".
func (readings numberReadings) isAmbiguous() bool {
	return !math.IsNaN(readings.point) && !math.IsNaN(readings.comma) && readings.point != readings.comma
}

// choose returns NaN for an unreadable text, and for an ambiguous one when separator is empty.
func (readings numberReadings) choose(separator openapi.DecimalSeparator) float64 {
	switch {
	case readings.isAmbiguous() && separator == "":
		return math.NaN()
	case math.IsNaN(readings.point), readings.isAmbiguous() && separator == openapi.DecimalSeparatorComma:
		return readings.comma
	default:
		return readings.point
	}
}

// findDecimalSeparators reports which separators a column's unambiguous values use.
func findDecimalSeparators(column []numberReadings) (usesPoint, usesComma bool) {
	for _, readings := range column {
		usesPoint = usesPoint || !math.IsNaN(readings.point) && math.IsNaN(readings.comma)
		usesComma = usesComma || !math.IsNaN(readings.comma) && math.IsNaN(readings.point)
	}
	return usesPoint, usesComma
}

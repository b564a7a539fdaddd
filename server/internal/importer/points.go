package importer

import (
	"math"
	"regexp"
	"slices"
	"strings"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geo"
)

const (
	// A point is distant beyond both 50 km and five times the distance that holds three quarters
	// of the points, measured from their median.
	minDistantMeters = 50_000
	distantFactor    = 5
)

const degreesExpression = `([-+]?\d+(?:[.,]\d+)?)`

var (
	latLonPattern = regexp.MustCompile(`^[(\[]?` + degreesExpression + `(?: ?[,;] ?| )` + degreesExpression + `[)\]]?$`)
	// Well-known text and GeoJSON put the longitude first.
	lonLatPattern = regexp.MustCompile(`(?i)^(?:point ?\( ?|\{.*"coordinates": ?\[ ?)([-+]?[\d.]+)[, ]+([-+]?[\d.]+) ?[)\]]`)

	degreesNormaliser = strings.NewReplacer(",", ".", "°", "", "−", "-")
)

// readDegrees returns NaN for an unreadable text. Degrees have no thousands, so a comma is decimal.
func readDegrees(text string) float64 {
	return parseFloat(degreesNormaliser.Replace(text))
}

// splitCoordinates returns the two parts of a cell that holds a whole point, or empty strings.
func splitCoordinates(text string) (lat, lon string) {
	if match := lonLatPattern.FindStringSubmatch(text); match != nil {
		return match[2], match[1]
	}
	// With one comma and nothing else, "48,85" is a number and not a pair.
	if match := latLonPattern.FindStringSubmatch(text); match != nil && (strings.Count(text, ",") != 1 || strings.ContainsAny(text, ". ")) {
		return match[1], match[2]
	}
	return "", ""
}

// readPoint also refuses 0, 0, which exporters write for an unknown position.
func readPoint(latText, lonText string) (point orb.Point, isValid bool) {
	lat, lon := readDegrees(latText), readDegrees(lonText)
	return orb.Point{lon, lat}, math.Abs(lat) <= 90 && math.Abs(lon) <= 180 && (lat != 0 || lon != 0)
}

// findDistantPoints returns the indexes of the points that are far from all the others.
func findDistantPoints(points []orb.Point) []int {
	if len(points) < 3 {
		return nil
	}
	centre := orb.Point{findQuantile(points, 0.5, orb.Point.Lon), findQuantile(points, 0.5, orb.Point.Lat)}
	measureDistance := func(point orb.Point) float64 { return geo.Distance(centre, point) }
	limit := max(minDistantMeters, distantFactor*findQuantile(points, 0.75, measureDistance))

	var indexes []int
	for index, point := range points {
		if measureDistance(point) > limit {
			indexes = append(indexes, index)
		}
	}
	return indexes
}

func findQuantile(points []orb.Point, fraction float64, measure func(orb.Point) float64) float64 {
	values := make([]float64, len(points))
	for index, point := range points {
		values[index] = measure(point)
	}
	slices.Sort(values)
	return values[int(fraction*float64(len(values)-1))]
}

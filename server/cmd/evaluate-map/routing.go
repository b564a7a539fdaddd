package main

import (
	"fmt"
	"io"
	"math"
	"time"

	"github.com/paulmach/orb"

	"aplomb/server/internal/routing"
)

const (
	// A route shorter than minLegalRatio times the shortest legal one has broken a rule.
	minLegalRatio   = 0.97
	toleranceRatio  = 0.05
	toleranceMeters = 10
)

// routeResult is the length of a route that was found, beside its reference.
type routeResult struct {
	lineNumber              int
	meters, referenceMeters float64
}

// evaluateRouting compares routes with the shortest legal distance, or with another router's fastest route.
func evaluateRouting(output io.Writer, router *routing.Router, cases []evaluationCase) error {
	referenceColumn, report := "distance_m", reportAgainstFastest
	if _, found := cases[0].cells["shortest_distance_m"]; found {
		referenceColumn, report = "shortest_distance_m", reportAgainstShortest
	}

	var results []routeResult
	var milliseconds []float64
	for _, testCase := range cases {
		if weighting, found := testCase.cells["weighting"]; found && weighting != "fastest" {
			continue
		}
		numbers, err := testCase.parseNumbers("from_lon", "from_lat", "to_lon", "to_lat", referenceColumn)
		if err != nil {
			return err
		}
		start := time.Now()
		route, err := router.FindRoute(orb.Point(numbers[0:2]), orb.Point(numbers[2:4]))
		milliseconds = append(milliseconds, time.Since(start).Seconds()*1000)
		if err != nil {
			fmt.Fprintf(output, "  line %d: %v\n", testCase.lineNumber, err)
			continue
		}
		results = append(results, routeResult{testCase.lineNumber, route.Meters, numbers[4]})
	}
	if len(results) == 0 {
		return fmt.Errorf("none of the %d evaluated cases has a route on this extract", len(milliseconds))
	}

	report(output, results, len(milliseconds))
	fmt.Fprintf(output, "  routed: %s\n", formatShare(len(results), len(milliseconds)))
	fmt.Fprintf(output, "  time: %s\n", formatTimes(milliseconds))
	return nil
}

func reportAgainstShortest(output io.Writer, results []routeResult, caseCount int) {
	legalCount := countPassing(output, results, func(r routeResult) bool { return r.meters >= minLegalRatio*r.referenceMeters })
	ratios := make([]float64, len(results))
	for index, result := range results {
		ratios[index] = result.meters / max(result.referenceMeters, 1)
	}
	fmt.Fprintf(output, "  no shorter than %.2f times the reference: %s\n", minLegalRatio, formatShare(legalCount, caseCount))
	fmt.Fprintf(output, "  ratio to the reference: median %.3f, p95 %.3f\n", getQuantile(0.5, ratios), getQuantile(0.95, ratios))
}

func reportAgainstFastest(output io.Writer, results []routeResult, caseCount int) {
	closeCount := countPassing(output, results, func(r routeResult) bool {
		return math.Abs(r.meters-r.referenceMeters) <= max(toleranceRatio*r.referenceMeters, toleranceMeters)
	})
	fmt.Fprintf(output, "  within %g%% or %d m of the reference: %s\n", 100*toleranceRatio, toleranceMeters, formatShare(closeCount, caseCount))
}

// countPassing also prints each result that fails.
func countPassing(output io.Writer, results []routeResult, passes func(routeResult) bool) (count int) {
	for _, result := range results {
		if passes(result) {
			count++
		} else {
			fmt.Fprintf(output, "  line %d: %.0f m, reference %.0f m\n", result.lineNumber, result.meters, result.referenceMeters)
		}
	}
	return count
}

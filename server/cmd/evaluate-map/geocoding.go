package main

import (
	"fmt"
	"io"
	"slices"
	"time"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geo"

	"aplomb/server/internal/geocode"
	"aplomb/server/internal/openapi"
)

const (
	correctWithinMeters = 50
	suggestionCount     = 5
)

func evaluateGeocoding(output io.Writer, index *geocode.Index, cases []evaluationCase) error {
	var firstCount, listedCount, locatedCount, mislocatedCount int
	var milliseconds []float64
	for _, testCase := range cases {
		numbers, err := testCase.parseNumbers("lon", "lat")
		if err != nil {
			return err
		}
		query := testCase.cells["query"]
		isCorrect := func(point orb.Point) bool { return geo.Distance(point, orb.Point(numbers)) <= correctWithinMeters }

		start := time.Now()
		suggestions := index.Suggest(query, nil, suggestionCount)
		milliseconds = append(milliseconds, time.Since(start).Seconds()*1000)

		rank := slices.IndexFunc(suggestions, func(s openapi.AddressSuggestion) bool { return isCorrect(orb.Point{s.Lon, s.Lat}) })
		if rank >= 0 {
			listedCount++
		}
		switch {
		case rank == 0:
			firstCount++
		case len(suggestions) == 0:
			fmt.Fprintf(output, "  line %d: %q has no suggestion\n", testCase.lineNumber, query)
		default:
			fmt.Fprintf(output, "  line %d: %q gives %q first\n", testCase.lineNumber, query, suggestions[0].Label)
		}

		if point, isExact := index.Locate(query); isExact {
			locatedCount++
			if !isCorrect(point) {
				mislocatedCount++
			}
		}
	}
	fmt.Fprintf(output, "  first: %s\n", formatShare(firstCount, len(cases)))
	fmt.Fprintf(output, "  in the first five: %s\n", formatShare(listedCount, len(cases)))
	fmt.Fprintf(output, "  exact enough for a register import: %s, of which wrong: %d\n", formatShare(locatedCount, len(cases)), mislocatedCount)
	fmt.Fprintf(output, "  time: %s\n", formatTimes(milliseconds))
	return nil
}

package geocode

import (
	"cmp"
	"slices"
	"strings"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geo"

	"aplomb/server/internal/openapi"
)

const (
	// maxCostSpread drops suggestions that are far worse than the best one.
	maxCostSpread = 140
	// duplicateMeters is the distance within which two suggestions with the same text are one place.
	duplicateMeters = 100
)

// RegisterAddress is the address and pin of a property in the register.
type RegisterAddress struct {
	Address  string
	Lat, Lon float64
}

type rankedSuggestion struct {
	openapi.AddressSuggestion
	cost int
}

// Suggest returns up to limit places for text, best first, from the map and from registerAddresses.
func (i *Index) Suggest(text string, registerAddresses []RegisterAddress, limit int) []openapi.AddressSuggestion {
	words := readQuery(text, i.localityWords)
	wholeQuery := newPhrase(words)
	names := i.trigrams.findSimilar(getTexts(words), candidateCount)

	var ranked []rankedSuggestion
	for _, match := range i.matchStreets(append(listNumberedPhrases(words), wholeQuery), names) {
		ranked = append(ranked, describeMatch(match)...)
	}
	for _, entry := range registerAddresses {
		name := newName(entry.Address)
		if alignment, found := wholeQuery.align(&name); found {
			ranked = append(ranked, rankedSuggestion{describeRegisterAddress(entry), alignment.cost})
		}
	}
	slices.SortStableFunc(ranked, func(a, b rankedSuggestion) int { return cmp.Compare(a.cost, b.cost) })

	suggestions := []openapi.AddressSuggestion{}
	for _, candidate := range ranked {
		if len(suggestions) == limit || candidate.cost > ranked[0].cost+maxCostSpread {
			break
		}
		if !slices.ContainsFunc(suggestions, candidate.repeats) {
			suggestions = append(suggestions, candidate.AddressSuggestion)
		}
	}
	return suggestions
}

func (s rankedSuggestion) repeats(earlier openapi.AddressSuggestion) bool {
	isNear := geo.Distance(orb.Point{s.Lon, s.Lat}, orb.Point{earlier.Lon, earlier.Lat}) < duplicateMeters
	// A street is no use as a fallback once the register has supplied the number that the map lacks.
	isSuperseded := s.UnknownHouseNumber != nil && earlier.Source == openapi.AddressSourceRegister
	return (isNear || isSuperseded) && foldText(s.Address) == foldText(earlier.Address)
}

// describeMatch returns the matched address. Failing that it returns the street, and then the
// addresses that add a suffix to the typed number, such as 37a and 37b for 37.
func describeMatch(match streetMatch) []rankedSuggestion {
	street, number, cost := match.street, match.phrase.houseNumber, match.getCost()
	if match.address != nil {
		return []rankedSuggestion{{describeAddress(match, match.address), cost}}
	}
	suggestion := newMapSuggestion(street.Street, street.Name, orb.Point{street.Lon, street.Lat}, openapi.AddressPrecisionStreet)
	if !match.hasUnknownNumber() {
		return []rankedSuggestion{{suggestion, cost}}
	}

	suggestion.UnknownHouseNumber = &number
	suggestion.Address = formatAddress(match, number)
	ranked := []rankedSuggestion{{suggestion, cost}}
	for index, address := range street.Addresses {
		if suffix, found := strings.CutPrefix(address.HouseNumber, number); found && !startsWithDigit(suffix) {
			ranked = append(ranked, rankedSuggestion{describeAddress(match, &street.Addresses[index]), cost})
		}
	}
	return ranked
}

func describeAddress(match streetMatch, address *Address) openapi.AddressSuggestion {
	text := formatAddress(match, address.HouseNumber)
	return newMapSuggestion(match.street.Street, text, orb.Point{address.Lon, address.Lat}, openapi.AddressPrecisionAddress)
}

// formatAddress keeps the number on the side where it was typed, since the convention varies by country.
func formatAddress(match streetMatch, houseNumber string) string {
	if match.phrase.isNumberFirst {
		return houseNumber + " " + match.street.Name
	}
	return match.street.Name + " " + houseNumber
}

func newMapSuggestion(street *Street, text string, point orb.Point, precision openapi.AddressPrecision) openapi.AddressSuggestion {
	suggestion := openapi.AddressSuggestion{
		Label: text, Address: text, Lat: point.Lat(), Lon: point.Lon(),
		Source: openapi.AddressSourceMap, Precision: precision,
	}
	if locality := cmp.Or(street.City, street.NearestPlace); locality != "" {
		suggestion.Label += ", " + locality
		suggestion.Locality = &locality
	}
	return suggestion
}

func describeRegisterAddress(entry RegisterAddress) openapi.AddressSuggestion {
	return openapi.AddressSuggestion{
		Label: entry.Address, Address: entry.Address, Lat: entry.Lat, Lon: entry.Lon,
		Source: openapi.AddressSourceRegister, Precision: openapi.AddressPrecisionAddress,
	}
}

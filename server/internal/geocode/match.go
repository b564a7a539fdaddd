package geocode

import (
	"cmp"
	"slices"

	"github.com/paulmach/orb"
)

// candidateCount is the number of names, chosen by trigrams, that a search aligns with its query.
const candidateCount = 120

// streetMatch is one street under one reading of a query.
type streetMatch struct {
	street *indexedStreet
	phrase *phrase
	// address is nil when the phrase has no house number, or the street lacks it.
	address *Address
	// textCost leaves out the house number.
	textCost      int
	isApproximate bool
}

// hasUnknownNumber is false for a number that is the street's postcode.
func (m streetMatch) hasUnknownNumber() bool {
	return m.address == nil && m.phrase.houseNumber != "" && !m.street.localityWords[m.phrase.houseNumber]
}

func (m streetMatch) getCost() int {
	if m.hasUnknownNumber() {
		return m.textCost + costUnknownNumber
	}
	return m.textCost
}

// matchStreets returns the best match of each street that has one of names, cheapest first.
func (i *Index) matchStreets(phrases []*phrase, names []int32) []streetMatch {
	var matches []streetMatch
	for _, nameIndex := range names {
		for _, phrase := range phrases {
			if alignment, found := phrase.align(&i.names[nameIndex]); found {
				for _, street := range i.streetsByName[nameIndex] {
					matches = append(matches, newStreetMatch(street, phrase, alignment))
				}
			}
		}
	}
	slices.SortStableFunc(matches, func(a, b streetMatch) int {
		return cmp.Or(cmp.Compare(a.getCost(), b.getCost()), cmp.Compare(len(b.street.Addresses), len(a.street.Addresses)))
	})

	isListed := map[*indexedStreet]bool{}
	return slices.DeleteFunc(matches, func(match streetMatch) bool {
		isRepeat := isListed[match.street]
		isListed[match.street] = true
		return isRepeat
	})
}

func newStreetMatch(street *indexedStreet, phrase *phrase, alignment alignment) streetMatch {
	match := streetMatch{street: street, phrase: phrase, textCost: alignment.cost, isApproximate: alignment.isApproximate}
	if phrase.houseNumber != "" {
		match.address = street.addressesByNumber[phrase.houseNumber]
	}
	namesOtherCity := false
	for index, word := range phrase.words {
		if alignment.extraWords&(1<<index) == 0 || len(word.localities) == 0 || isParticle(word.text) {
			continue
		}
		if slices.ContainsFunc(word.localities, func(locality string) bool { return street.localityWords[locality] }) {
			match.textCost -= costExtraLocality
		} else if street.City != "" && !hasDigit(word.text) {
			// Only a tagged city can contradict the query: postcodes are often incomplete.
			namesOtherCity = true
		}
	}
	if namesOtherCity {
		match.textCost += costOtherCity
		match.isApproximate = true
	}
	return match
}

// Locate returns an address's position only when its street and house number match exactly, allowing
// for case, accents, abbreviations and word order, and no other street fits as well.
func (i *Index) Locate(text string) (point orb.Point, isExact bool) {
	phrases := listNumberedPhrases(readQuery(text, i.localityWords))
	var names []int32
	for _, phrase := range phrases {
		phrase.isExactOnly = true
		for _, span := range phrase.spans {
			for _, form := range span.listForms() {
				names = append(names, i.namesByAnchor[form]...)
			}
		}
	}
	slices.Sort(names)

	matches := i.matchStreets(phrases, slices.Compact(names))
	matches = slices.DeleteFunc(matches, func(match streetMatch) bool { return match.isApproximate })
	if len(matches) == 0 || matches[0].address == nil {
		return orb.Point{}, false
	}
	best := matches[0]
	for _, other := range matches[1:] {
		// The map may simply lack this number on the other street, unless both are parts of one street.
		isSameStreet := other.street.Name == best.street.Name && other.street.City == best.street.City
		if other.textCost <= best.textCost+costSpacing && (other.address != nil || !isSameStreet) {
			return orb.Point{}, false
		}
	}
	return orb.Point{best.address.Lon, best.address.Lat}, true
}

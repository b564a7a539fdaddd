// Package geocode finds the position of an address on the imported map and in the register.
package geocode

import (
	"maps"
	"slices"
	"strings"
)

// Index searches the streets and addresses of one map. It is safe for concurrent use.
type Index struct {
	names []name
	// streetsByName is indexed like names.
	streetsByName [][]*indexedStreet
	trigrams      trigramIndex
	// namesByAnchor lists names under each form of each span that holds one of their anchors.
	namesByAnchor map[string][]int32
	// localityWords holds the words of every locality and postcode, sorted.
	localityWords []string
}

type indexedStreet struct {
	*Street
	addressesByNumber map[string]*Address
	localityWords     map[string]bool
}

// NewIndex indexes streets, which must not change afterwards.
func NewIndex(streets []Street) *Index {
	index := &Index{trigrams: trigramIndex{namesByTrigram: map[string][]int32{}}, namesByAnchor: map[string][]int32{}}
	nameIndexes := map[string]int{}
	localityWords := map[string]bool{}
	for streetIndex := range streets {
		street := newIndexedStreet(&streets[streetIndex])
		maps.Copy(localityWords, street.localityWords)
		for _, spelling := range listSpellings(street.Name) {
			nameIndex, found := nameIndexes[spelling]
			if !found {
				nameIndex = index.addName(newName(spelling))
				nameIndexes[spelling] = nameIndex
			}
			index.streetsByName[nameIndex] = append(index.streetsByName[nameIndex], street)
		}
	}
	index.localityWords = slices.Sorted(maps.Keys(localityWords))
	return index
}

func (i *Index) addName(name name) int {
	nameIndex := len(i.names)
	i.names = append(i.names, name)
	i.streetsByName = append(i.streetsByName, nil)
	i.trigrams.add(name.words)
	for _, span := range name.spans {
		if span.getWords()&name.anchors != 0 {
			for _, form := range span.listForms() {
				i.namesByAnchor[form] = append(i.namesByAnchor[form], int32(nameIndex))
			}
		}
	}
	return nameIndex
}

func newIndexedStreet(street *Street) *indexedStreet {
	indexed := &indexedStreet{street, map[string]*Address{}, map[string]bool{}}
	localities := map[string]bool{street.City: true, street.NearestPlace: true}
	for index := range street.Addresses {
		address := &street.Addresses[index]
		localities[address.Postcode] = true
		indexed.addressesByNumber[getNumberKey(splitWords(address.HouseNumber))] = address
	}
	// A building numbered "12-14" also answers to each end, unless another has that number.
	for index := range street.Addresses {
		address := &street.Addresses[index]
		for part := range strings.SplitSeq(getNumberKey(splitWords(address.HouseNumber)), "-") {
			if indexed.addressesByNumber[part] == nil {
				indexed.addressesByNumber[part] = address
			}
		}
	}
	for locality := range localities {
		for _, spelling := range listSpellings(locality) {
			for _, word := range splitWords(spelling) {
				indexed.localityWords[word] = true
			}
		}
	}
	return indexed
}

// listSpellings returns text as folded words, and again with its umlauts spelled out if it has any.
func listSpellings(text string) []string {
	return slices.Compact([]string{foldText(text), foldText(umlautExpander.Replace(text))})
}

func foldText(text string) string { return strings.Join(splitWords(text), " ") }

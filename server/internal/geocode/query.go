package geocode

import (
	"slices"
	"strings"
)

const (
	minPostcodeLength       = 4
	minLocalityPrefixLength = 2
)

// numberSuffixes are the words that can follow a house number, besides a single letter.
var numberSuffixes = []string{"bis", "ter", "quater"}

// unitWords introduce a part of a building, which maps do not record.
var unitWords = strings.Fields("flat apt apartment unit suite appt appartement bat batiment lot wohnung whg piso dpto depto")

// queryWord is a word of a query, with what it means when a street's name lacks it.
type queryWord struct {
	text      string
	isFinal   bool
	extraCost int
	// localities lists the words of localities and postcodes that text can stand for.
	localities []string
}

// phrase is one reading of a query: a house number, if any, and the other words.
type phrase struct {
	words []queryWord
	spans []span
	// houseNumber is in the form that getNumberKey returns.
	houseNumber   string
	isNumberFirst bool
	// isExactOnly skips the search for typos and prefixes, which is most of the work.
	isExactOnly bool
}

// readQuery splits text into words and looks each one up in localityWords, which is sorted.
func readQuery(text string, localityWords []string) []queryWord {
	texts := removeUnit(splitWords(text))
	texts = texts[:min(len(texts), maxWordCount)]
	words := make([]queryWord, len(texts))
	for index, text := range texts {
		word := queryWord{text: text, isFinal: index == len(texts)-1}
		var isWholeLocality bool
		word.localities, isWholeLocality = findLocalities(word, localityWords)
		switch {
		case isParticle(text):
			word.extraCost = costExtraParticle
		case isWholeLocality, hasDigit(text) && len(text) >= minPostcodeLength:
			word.extraCost = costExtraLocality
		case len(word.localities) > 0:
			word.extraCost = costExtraLocality + costFinalPrefix
		case streetTypeWords[text]:
			word.extraCost = costExtraStreetType
		default:
			word.extraCost = costExtraWord
		}
		words[index] = word
	}
	return words
}

// removeUnit drops the likes of "Flat 2" and "Bât. C".
func removeUnit(texts []string) []string {
	for index := 1; index < len(texts); index++ {
		if slices.Contains(unitWords, texts[index-1]) && (startsWithDigit(texts[index]) || len(texts[index]) == 1) {
			return slices.Delete(texts, index-1, index+1)
		}
	}
	return texts
}

func findLocalities(word queryWord, localityWords []string) (localities []string, isWhole bool) {
	start, isExact := slices.BinarySearch(localityWords, word.text)
	if isExact {
		return localityWords[start : start+1], true
	}
	canBePrefix := word.isFinal && len(word.text) >= minLocalityPrefixLength && !hasDigit(word.text)
	end := start
	for canBePrefix && end < len(localityWords) && strings.HasPrefix(localityWords[end], word.text) {
		end++
	}
	return localityWords[start:end], false
}

func newPhrase(words []queryWord) *phrase {
	return &phrase{words: words, spans: listSpans(getTexts(words))}
}

// listNumberedPhrases returns one phrase for each word, or pair of words, that can be the house number.
// Which is right depends on the street, as in "12 Rue du 8 Mai" or "5 A Street".
func listNumberedPhrases(words []queryWord) []*phrase {
	var phrases []*phrase
	add := func(start, end int) *phrase {
		numbered := newPhrase(slices.Concat(words[:start], words[end:]))
		numbered.houseNumber = getNumberKey(getTexts(words[start:end]))
		numbered.isNumberFirst = start == 0
		phrases = append(phrases, numbered)
		return numbered
	}
	for index, word := range words {
		if !startsWithDigit(word.text) {
			continue
		}
		alone := add(index, index+1)
		if index+1 < len(words) && continuesNumber(words[index+1].text) {
			add(index, index+2)
			// The suffix must then belong to the street's name: "12 a" is not "12" and a stray particle.
			alone.words[index].extraCost = costExtraWord
		}
	}
	return phrases
}

func continuesNumber(word string) bool {
	return len(word) == 1 || slices.Contains(numberSuffixes, word) || (startsWithDigit(word) && len(word) < minPostcodeLength)
}

// getNumberKey gives "12 B" and "012b" the key "12b", and "12/14" the key "12-14".
func getNumberKey(words []string) string {
	var key strings.Builder
	for index, word := range words {
		if index > 0 && startsWithDigit(word) {
			key.WriteByte('-')
		}
		for len(word) > 1 && word[0] == '0' && startsWithDigit(word[1:]) {
			word = word[1:]
		}
		key.WriteString(word)
	}
	return key.String()
}

func getTexts(words []queryWord) []string {
	texts := make([]string, len(words))
	for index, word := range words {
		texts[index] = word.text
	}
	return texts
}

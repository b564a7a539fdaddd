package importer

import (
	"slices"
	"strings"
	"unicode"
)

const (
	minStreetWordLength = 3
	// Words that share this many first letters are spellings of one word.
	commonPrefixLength = 4
)

// isSameStreet is false only when each address has a word that the other lacks. House numbers, abbreviations and
// an omitted first name or town therefore make no difference.
func isSameStreet(addressA, addressB string) bool {
	if addressA == addressB {
		return true
	}
	wordsA, wordsB := splitStreetWords(addressA), splitStreetWords(addressB)
	return containsAllWords(wordsA, wordsB) || containsAllWords(wordsB, wordsA)
}

func splitStreetWords(address string) [][]rune {
	var words [][]rune
	for word := range strings.FieldsFuncSeq(foldText(address), func(character rune) bool { return !unicode.IsLetter(character) }) {
		if letters := []rune(word); len(letters) >= minStreetWordLength {
			words = append(words, letters)
		}
	}
	return words
}

func containsAllWords(words, expectedWords [][]rune) bool {
	for _, expected := range expectedWords {
		if !slices.ContainsFunc(words, func(word []rune) bool { return isSameWord(word, expected) }) {
			return false
		}
	}
	return true
}

func isSameWord(a, b []rune) bool {
	if min(len(a), len(b)) >= commonPrefixLength && slices.Equal(a[:commonPrefixLength], b[:commonPrefixLength]) {
		return true
	}
	return isAbbreviation(a, b) || isAbbreviation(b, a)
}

// isAbbreviation reports whether short is word with some letters after the first left out, such as "rte" for "route".
func isAbbreviation(short, word []rune) bool {
	matchCount := 0
	for _, letter := range word {
		if matchCount < len(short) && letter == short[matchCount] {
			matchCount++
		}
	}
	return short[0] == word[0] && matchCount == len(short)
}

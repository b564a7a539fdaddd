package importer

import (
	"regexp"
	"strings"
	"unicode"
	"unicode/utf8"

	"golang.org/x/text/unicode/norm"
)

// roundedIdentifierPattern matches what a spreadsheet leaves of a long numeric identifier.
var roundedIdentifierPattern = regexp.MustCompile(`^\d[.,]\d+E\+\d\d$`)

// placeholders are what people and exporters write in a cell that has no value. Letter case
// matters, and NA is absent: Null is a surname, and NA is a French zone.
var placeholders = indexWords(map[bool]string{true: "- -- – — ? n/a N/A n.a. #N/A null NULL NaN"})

func isBlank(text string) bool {
	return text == "" || placeholders[text]
}

// foldText returns text in lower case and without accents.
func foldText(text string) string {
	return strings.Map(func(character rune) rune {
		if unicode.Is(unicode.Mn, character) {
			return -1
		}
		return unicode.ToLower(character)
	}, norm.NFKD.String(text))
}

// indexWords maps each word of each space-separated list to the list's key.
func indexWords[Key comparable](lists map[Key]string) map[string]Key {
	index := map[string]Key{}
	for key, list := range lists {
		for word := range strings.FieldsSeq(list) {
			index[word] = key
		}
	}
	return index
}

func truncateText(text string, maxLength int) string {
	if len(text) <= maxLength || utf8.RuneCountInString(text) <= maxLength {
		return text
	}
	return string([]rune(text)[:maxLength]) + "…"
}

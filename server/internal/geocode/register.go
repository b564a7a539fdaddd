package geocode

import (
	"slices"
	"strings"

	"gorm.io/gorm"

	"aplomb/server/internal/openapi"
)

const (
	registerCandidateCount = 100
	// searchPrefixLength is short so that a typo later in the word still finds its candidate.
	searchPrefixLength = 3
)

// findRegisterAddresses returns pinned properties whose address may match words. Suggest ranks them.
func findRegisterAddresses(db *gorm.DB, words []queryWord) ([]RegisterAddress, error) {
	textQuery := buildTextQuery(words)
	if textQuery == "" {
		return nil, nil
	}
	var addresses []RegisterAddress
	// The materialised step keeps the planner on the search index, which LIMIT would make it skip.
	err := db.Raw(`
		WITH matches AS MATERIALIZED (
			SELECT address, lat, lon, registration FROM properties WHERE search_vector @@ ?::tsquery
		)
		SELECT address, lat, lon FROM matches WHERE lat IS NOT NULL AND registration = ? LIMIT ?`,
		textQuery, openapi.RegistrationRegistered, registerCandidateCount).Scan(&addresses).Error
	return addresses, err
}

// buildTextQuery asks for the first number and any keyword or, without a number, for every keyword.
// Words hold only letters and digits, so none can act as a tsquery operator.
func buildTextQuery(words []queryWord) string {
	keywords := slices.DeleteFunc(slices.Clone(words), func(word queryWord) bool {
		return startsWithDigit(word.text) || isParticle(word.text) || streetTypeWords[word.text]
	})
	isLocality := func(word queryWord) bool { return len(word.localities) > 0 }
	if streetWords := slices.DeleteFunc(slices.Clone(keywords), isLocality); len(streetWords) > 0 {
		keywords = streetWords
	}
	if len(keywords) == 0 {
		return ""
	}

	prefixes := make([]string, len(keywords))
	for index, word := range keywords {
		letters := []rune(word.text)
		prefixes[index] = string(letters[:min(len(letters), searchPrefixLength)]) + ":*"
	}
	if index := slices.IndexFunc(words, func(word queryWord) bool { return startsWithDigit(word.text) }); index >= 0 {
		return words[index].text + " & (" + strings.Join(prefixes, " | ") + ")"
	}
	return strings.Join(prefixes, " & ")
}

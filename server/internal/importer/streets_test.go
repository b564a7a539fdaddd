package importer

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestSpellingsOfOneStreetAreTheSame(t *testing.T) {
	for a, b := range map[string]string{
		"18 Acacia Avenue":       "20 ACACIA AVE",
		"4 rte de l’Étang":       "4 route de l'Etang",
		"7 impasse Curie, Albi":  "7 impasse Marie Curie, Albi",
		"3 rue Dupont":           "3 rue Dupond",
		"12 boulevard du Marché": "12 bd du Marché",
	} {
		assert.True(t, isSameStreet(a, b), "%s, %s", a, b)
	}
}

func TestStreetsThatShareOnlyTheirTypeOrTownDiffer(t *testing.T) {
	for a, b := range map[string]string{
		"18 Acacia Avenue":       "18 Harbour Avenue",
		"3 rue Jean Moulin Albi": "3 rue Jean Jaurès Albi",
	} {
		assert.False(t, isSameStreet(a, b), "%s, %s", a, b)
	}
}

package geocode

import (
	"cmp"
	"math"
	"slices"
)

// trigramIndex maps each trigram to the indexes of the names that contain it.
type trigramIndex struct {
	namesByTrigram map[string][]int32
	// wordCounts is indexed by name.
	wordCounts []int
}

// minScoreRatio drops names that share far less with a query than the best name does.
const minScoreRatio = 0.2

// add must be called for each name in the order of their indexes.
func (t *trigramIndex) add(words []string) {
	for _, trigram := range listTrigrams(words) {
		t.namesByTrigram[trigram] = append(t.namesByTrigram[trigram], int32(len(t.wordCounts)))
	}
	t.wordCounts = append(t.wordCounts, len(words))
}

// findSimilar returns up to limit names that share the most trigrams with words. A rare trigram
// counts for more than one that "Street" or "Straße" puts in half of all names.
func (t *trigramIndex) findSimilar(words []string, limit int) []int32 {
	scores := make([]float32, len(t.wordCounts))
	var bestScore float32
	for _, trigram := range listTrigrams(words) {
		names := t.namesByTrigram[trigram]
		weight := float32(math.Log1p(float64(len(scores)) / float64(len(names))))
		for _, name := range names {
			scores[name] += weight
			bestScore = max(bestScore, scores[name])
		}
	}

	var similar []int32
	for name, score := range scores {
		if score > bestScore*minScoreRatio {
			similar = append(similar, int32(name))
		}
	}
	slices.SortFunc(similar, func(a, b int32) int {
		return cmp.Or(cmp.Compare(scores[b], scores[a]), cmp.Compare(t.wordCounts[a], t.wordCounts[b]), cmp.Compare(a, b))
	})
	return similar[:min(len(similar), limit)]
}

// listTrigrams pads each word as pg_trgm does, so that its first letters weigh most.
func listTrigrams(words []string) []string {
	var trigrams []string
	for _, word := range words {
		padded := "  " + word + " "
		for start := range len(padded) - 2 {
			trigrams = append(trigrams, padded[start:start+3])
		}
	}
	slices.Sort(trigrams)
	return slices.Compact(trigrams)
}

package geocode

// maxWordLength bounds the rows of countEdits, so that they need no allocation.
const maxWordLength = 63

// countEdits returns the fewest insertions, deletions, substitutions and swaps of adjacent letters that
// turn typed into word, and into a prefix of word. A count above limit is not exact.
func countEdits(typed, word []rune, limit int) (toWord, toPrefix int) {
	if len(typed) > len(word)+limit || len(word) > maxWordLength {
		return limit + 1, limit + 1
	}
	var rows [3][maxWordLength + 1]uint8
	beforePrevious, previous, current := &rows[0], &rows[1], &rows[2]
	for column := range len(word) + 1 {
		current[column] = uint8(column)
	}
	for row := 1; row <= len(typed); row++ {
		beforePrevious, previous, current = previous, current, beforePrevious
		current[0] = uint8(row)
		toPrefix = row
		for column := 1; column <= len(word); column++ {
			count := previous[column-1]
			if typed[row-1] != word[column-1] {
				count = 1 + min(count, previous[column], current[column-1])
			}
			if row > 1 && column > 1 && typed[row-1] == word[column-2] && typed[row-2] == word[column-1] {
				count = min(count, beforePrevious[column-2]+1)
			}
			current[column] = count
			toPrefix = min(toPrefix, int(count))
		}
		if toPrefix > limit {
			return limit + 1, limit + 1
		}
	}
	return int(current[len(word)]), toPrefix
}

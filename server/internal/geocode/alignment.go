package geocode

import (
	"cmp"
	"math/bits"
	"slices"
	"strings"
)

// Costs of the differences between a query and an address. The cheapest match ranks first.
const (
	costTypo = 100
	// A word that is cut short is expected at the end of a query, which is still being typed.
	costFinalPrefix = 30
	costInnerPrefix = 90
	costSpacing     = 2
	// costGap applies to extra words inside a name, so that "Rue de Lyon, Paris" is not "Rue de Paris".
	costGap = 5

	costOmittedParticle   = 5
	costOmittedStreetType = 20
	costOmittedKeyword    = 45

	costExtraParticle   = 10
	costExtraLocality   = 10
	costExtraStreetType = 70
	costExtraWord       = 150

	// costUnknownNumber is below a typo, so the street that was typed outranks a similar one that has the number.
	costUnknownNumber = 80
	costOtherCity     = 90

	maxCost = 350
)

const (
	// maxWordCount bounds the words of a query or a name that are compared.
	maxWordCount = 16
	// maxSpanLength is the most words that are compared as one, as in "Karl Marx Straße" and "Karlmarxstraße".
	maxSpanLength = 3
	// beamWidth is the number of partial alignments that are extended from each query word.
	beamWidth = 6
	// minTypoPrefixLength is the shortest text that can be both a prefix and mistyped.
	minTypoPrefixLength = 5
)

// wordSet holds word indexes as bits.
type wordSet uint32

// span is one or more consecutive words, joined.
type span struct {
	start, end    int
	text          string
	letters       []rune
	abbreviations []string
	hasDigit      bool
}

func (s span) getWords() wordSet { return 1<<s.end - 1<<s.start }

// listForms returns the span's text and its abbreviations.
func (s span) listForms() []string { return append([]string{s.text}, s.abbreviations...) }

// getEditLimit returns how many typos a typed span can hold.
func (s span) getEditLimit() int {
	switch {
	case len(s.letters) < 3 || s.hasDigit:
		return 0
	case len(s.letters) < 9:
		return 1
	default:
		return 2
	}
}

// listSpans returns the spans of words, ordered by start.
func listSpans(words []string) []span {
	var spans []span
	for start := range words {
		for end := start + 1; end <= min(start+maxSpanLength, len(words)); end++ {
			// "1 2" is not "12".
			if end-start > 1 && isNumeric(words[end-2]) && isNumeric(words[end-1]) {
				break
			}
			text := strings.Join(words[start:end], "")
			spans = append(spans, span{start, end, text, []rune(text), listAbbreviations(text), hasDigit(text)})
		}
	}
	return spans
}

// name is one spelling of a street's name, or of an address in the register.
type name struct {
	words         []string
	spans         []span
	omissionCosts []int
	// keywords are the words that identify the name: neither particles nor a street type.
	keywords wordSet
	// anchors are the keywords that are neither a number nor a street type, if there are any.
	anchors wordSet
}

func newName(text string) name {
	words := splitWords(text)
	words = words[:min(len(words), maxWordCount)]
	result := name{words: words, spans: listSpans(words), omissionCosts: make([]int, len(words))}
	hasStreetType := false
	for index, word := range words {
		switch {
		case isParticle(word):
			result.omissionCosts[index] = costOmittedParticle
		// In "Rue du Passage", only the first type is the street's own.
		case streetTypeAbbreviations[word] != "" && !hasStreetType:
			result.omissionCosts[index], hasStreetType = costOmittedStreetType, true
		default:
			result.omissionCosts[index] = costOmittedKeyword
			result.keywords |= 1 << index
			if !isNumeric(word) && !streetTypeWords[word] {
				result.anchors |= 1 << index
			}
		}
	}
	if result.keywords == 0 && len(words) > 0 {
		// A name such as "Calle A" or "Le Cours" is identified by its last word.
		result.keywords = 1 << (len(words) - 1)
	}
	result.anchors = cmp.Or(result.anchors, result.keywords)
	return result
}

// isIdentifiedBy accepts an anchor, or a number with enough words around it, as in "Rue du 8".
func (n *name) isIdentifiedBy(words wordSet) bool {
	return words&n.anchors != 0 || (words&n.keywords != 0 && bits.OnesCount32(uint32(words)) >= 3)
}

// alignment pairs a phrase's words with a name's, in any order.
type alignment struct {
	cost         int
	matchedWords wordSet
	// extraWords are the phrase's words that match nothing in the name.
	extraWords wordSet
	// isApproximate is set by a typo, a prefix, an omitted keyword or an unexplained extra word.
	isApproximate bool
}

// align returns the cheapest alignment that identifies the name.
func (p *phrase) align(name *name) (alignment, bool) {
	// beams[index] holds alignments of the words before index. Each counts its unmatched name words as omitted.
	var beams [maxWordCount + 1][]alignment
	beams[0] = []alignment{{cost: sumCosts(name.omissionCosts)}}
	for _, typed := range p.spans {
		if typed.end == typed.start+1 {
			beams[typed.start] = keepCheapest(beams[typed.start])
			word := p.words[typed.start]
			for _, partial := range beams[typed.start] {
				partial.cost += word.extraCost
				partial.extraWords |= typed.getWords()
				partial.isApproximate = partial.isApproximate || word.extraCost > costExtraLocality
				beams[typed.end] = append(beams[typed.end], partial)
			}
		}
		for _, target := range name.spans {
			cost, isMatch := p.compareSpans(typed, target)
			if !isMatch {
				continue
			}
			for _, partial := range beams[typed.start] {
				if partial.matchedWords&target.getWords() == 0 {
					partial.cost += cost - sumCosts(name.omissionCosts[target.start:target.end])
					if partial.matchedWords != 0 && partial.extraWords&(1<<(typed.start-1)) != 0 {
						partial.cost += costGap
						partial.isApproximate = partial.isApproximate || !isParticle(p.words[typed.start-1].text)
					}
					partial.matchedWords |= target.getWords()
					partial.isApproximate = partial.isApproximate || cost > costSpacing
					beams[typed.end] = append(beams[typed.end], partial)
				}
			}
		}
	}

	for _, complete := range keepCheapest(beams[len(p.words)]) {
		if name.isIdentifiedBy(complete.matchedWords) && complete.cost <= maxCost {
			complete.isApproximate = complete.isApproximate || name.keywords&^complete.matchedWords != 0
			return complete, true
		}
	}
	return alignment{}, false
}

func (p *phrase) compareSpans(typed, target span) (cost int, isMatch bool) {
	typedLength, targetLength := typed.end-typed.start, target.end-target.start
	if typedLength > 1 || targetLength > 1 {
		cost = costSpacing
	}
	if typed.text == target.text || slices.Contains(target.abbreviations, typed.text) || slices.Contains(typed.abbreviations, target.text) {
		return cost, true
	}
	if p.isExactOnly {
		return 0, false
	}

	limit := typed.getEditLimit()
	toWord, toPrefix := countEdits(typed.letters, target.letters, limit)
	// A prefix covers one word only: otherwise the words after it would count as typed.
	isPrefix := targetLength == 1 && !typed.hasDigit &&
		(toPrefix == 0 || (toPrefix == 1 && len(typed.letters) >= minTypoPrefixLength))
	switch {
	case isPrefix && toPrefix < toWord && p.words[typed.end-1].isFinal:
		return cost + toPrefix*costTypo + costFinalPrefix, true
	case isPrefix && toPrefix < toWord:
		return cost + toPrefix*costTypo + costInnerPrefix, true
	default:
		return cost + toWord*costTypo, toWord <= limit
	}
}

func keepCheapest(alignments []alignment) []alignment {
	slices.SortStableFunc(alignments, func(a, b alignment) int { return cmp.Compare(a.cost, b.cost) })
	return alignments[:min(len(alignments), beamWidth)]
}

func sumCosts(costs []int) (total int) {
	for _, cost := range costs {
		total += cost
	}
	return total
}

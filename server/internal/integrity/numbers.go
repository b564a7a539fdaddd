package integrity

import (
	"maps"
	"slices"
	"strings"

	"aplomb/server/internal/document"
	"aplomb/server/internal/record"
)

// verifyNumbers requires each counter to account for exactly the numbers from 1 to its value.
func (v *verifier) verifyNumbers() error {
	var counters []struct {
		Prefix             string
		Year, LastSequence int
	}
	if err := v.tx.Table("document_counters").Find(&counters).Error; err != nil {
		return err
	}
	// isAccounted is keyed by a number without its sequence, and indexed by the sequence minus one.
	isAccounted := map[document.Number][]bool{}
	for _, counter := range counters {
		isAccounted[document.Number{Prefix: counter.Prefix, Year: counter.Year}] = make([]bool, counter.LastSequence)
	}
	accountFor := func(number document.Number) error {
		series := isAccounted[document.Number{Prefix: number.Prefix, Year: number.Year}]
		if number.Sequence < 1 || number.Sequence > len(series) {
			return newViolation("number "+number.String(), "the number is used or reserved, but its counter is at %d", len(series))
		}
		series[number.Sequence-1] = true
		return nil
	}

	ranges, err := record.ListContents[document.ReservedRange](v.tx, record.ReservedRanges)
	if err != nil {
		return err
	}
	for _, reserved := range ranges {
		for sequence := reserved.FirstSequence; sequence <= reserved.LastSequence; sequence++ {
			if err := accountFor(document.Number{Prefix: reserved.Prefix, Year: reserved.Year, Sequence: sequence}); err != nil {
				return err
			}
		}
	}
	err = forEachRow(v.tx.Raw("SELECT number FROM documents"), func(row struct{ Number string }) error {
		number, ok := document.ParseNumber(row.Number)
		if !ok {
			return newViolation("number "+row.Number, "the number is malformed")
		}
		return accountFor(number)
	})
	if err != nil {
		return err
	}
	return findGap(isAccounted)
}

func findGap(isAccounted map[document.Number][]bool) error {
	compareNumbers := func(left, right document.Number) int { return strings.Compare(left.String(), right.String()) }
	for _, number := range slices.SortedFunc(maps.Keys(isAccounted), compareNumbers) {
		if index := slices.Index(isAccounted[number], false); index >= 0 {
			number.Sequence = index + 1
			return newViolation("number "+number.String(), "no document holds the number, and no restore reserved it")
		}
	}
	return nil
}

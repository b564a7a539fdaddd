package table

import (
	"cmp"
	"fmt"
	"regexp"
	"slices"

	"github.com/xuri/excelize/v2"
)

const (
	headerSearchRowCount = 50
	minKnownHeaderCount  = 2
	leadingDataRowCount  = 5
)

var (
	// dataPattern matches the digits of a value, but not the suffix of a name such as "m2".
	dataPattern = regexp.MustCompile(`\d\d|(^|[^\pL_ ])\d|\d\pL`)
	// unitPattern matches what a row of units holds, such as "m²", "%" or "(dd/mm/yyyy)".
	unitPattern    = regexp.MustCompile(`(?i)^[(\[]?(m[²2]|sq ?m|%|°|deg\pL*|[djmya]{2,4}([-/.][djmya]{2,4}){2})[)\]]?$`)
	numericPattern = regexp.MustCompile(`^[-+]?\d[\d .,/:%-]*$`)
)

// buildTable separates the title rows and the header rows from the data.
func buildTable(rows []Row, options Options) (*Table, error) {
	if len(rows) == 0 {
		return nil, errNoRows
	}
	headerIndex := findRowIndex(rows, options.HeaderRow)
	if options.HeaderRow == 0 {
		headerIndex = findHeaderIndex(rows[:min(len(rows), headerSearchRowCount)], options.IsKnownHeader)
	}
	dataIndex := max(headerIndex+1, findRowIndex(rows, options.FirstDataRow))
	if options.FirstDataRow == 0 && dataIndex < len(rows) && isSecondHeader(rows[dataIndex:], options.IsKnownHeader) {
		dataIndex++
	}
	if dataIndex >= len(rows) {
		return nil, errNoRows
	}

	headers := rows[headerIndex:dataIndex]
	leadingRows := slices.Clone(rows[:min(len(rows), dataIndex+leadingDataRowCount, headerSearchRowCount)])
	// A file joined from several, or saved from a printed layout, repeats its header.
	dataRows := slices.DeleteFunc(rows[dataIndex:], func(row Row) bool { return slices.Equal(row.Cells, headers[0].Cells) })
	if len(dataRows) == 0 {
		return nil, errNoRows
	}
	if len(dataRows) > MaxRowCount {
		return nil, errTooManyRows
	}
	return &Table{
		Columns:      nameColumns(headers),
		Rows:         dataRows,
		LeadingRows:  leadingRows,
		HeaderRow:    headers[0].Number,
		FirstDataRow: dataRows[0].Number,
	}, nil
}

// findRowIndex returns the index of the first row whose number is at least rowNumber.
func findRowIndex(rows []Row, rowNumber int) int {
	index, _ := slices.BinarySearchFunc(rows, rowNumber, func(row Row, number int) int { return row.Number - number })
	return index
}

// findHeaderIndex looks for the row of names that comes before the first row of data. Title rows
// are told apart by having few cells.
func findHeaderIndex(rows []Row, isKnownHeader func(string) bool) int {
	usualCount := findMode(rows, func(row Row) int { return countFilled(row.Cells) })
	bestIndex, bestKnownCount := -1, findKnownCountOfData(rows, isKnownHeader)
	for index, row := range rows {
		if knownCount := countKnown(row, isKnownHeader); knownCount > bestKnownCount {
			bestIndex, bestKnownCount = index, knownCount
		}
		if bestIndex >= 0 && countFilled(row.Cells) >= usualCount {
			break
		}
	}
	if bestIndex >= 0 {
		return bestIndex
	}
	return slices.IndexFunc(rows, func(row Row) bool { return countFilled(row.Cells) >= usualCount })
}

// isSecondHeader reports whether rows[0] holds more column names or units. Mistaking data for a
// header would lose a row, so it must hold no value and show positive evidence.
func isSecondHeader(rows []Row, isKnownHeader func(string) bool) bool {
	candidate := rows[0]
	if slices.ContainsFunc(candidate.Cells, dataPattern.MatchString) {
		return false
	}
	if countKnown(candidate, isKnownHeader) > findKnownCountOfData(rows, isKnownHeader) || slices.ContainsFunc(candidate.Cells, unitPattern.MatchString) {
		return true
	}
	// A column of numbers or dates whose first cell is a word has a name there.
	wordsAboveNumbers := map[string]bool{}
	for index, cell := range candidate.Cells {
		if len(rows) > 1 && len(cell) > len("n/a") && numericPattern.MatchString(rows[1].Text(index)) {
			wordsAboveNumbers[cell] = true
		}
	}
	return len(wordsAboveNumbers) >= 3
}

// findKnownCountOfData returns the number of known names that a header must exceed, since values
// such as "Zone A" and "Parcel 4" also look like names. It takes the last row as a sample of data.
func findKnownCountOfData(rows []Row, isKnownHeader func(string) bool) int {
	return max(minKnownHeaderCount-1, countKnown(rows[len(rows)-1], isKnownHeader))
}

func nameColumns(headers []Row) []Column {
	width := 0
	for _, header := range headers {
		width = max(width, len(header.Cells))
	}
	columns := make([]Column, min(width, excelize.MaxColumns))
	isTaken := map[string]bool{}
	for index := range columns {
		var labels []string
		for _, header := range headers {
			labels = append(labels, header.Text(index))
		}
		letter, _ := excelize.ColumnNumberToName(index + 1) // It fails only above MaxColumns.
		name := fmt.Sprintf("%.300s", cmp.Or(cmp.Or(labels...), letter))
		for isTaken[name] {
			name += " (" + letter + ")"
		}
		isTaken[name] = true
		columns[index] = Column{Name: name, Labels: labels}
	}
	return columns
}

func countKnown(row Row, isKnownHeader func(string) bool) int {
	count := 0
	for _, cell := range row.Cells {
		if cell != "" && isKnownHeader(cell) {
			count++
		}
	}
	return count
}

// findMode returns the most frequent measure of the rows, and the largest of those that tie.
func findMode(rows []Row, measure func(Row) int) int {
	frequencies := map[int]int{}
	mode := 0
	for _, row := range rows {
		value := measure(row)
		frequencies[value]++
		if cmp.Or(frequencies[value]-frequencies[mode], value-mode) > 0 {
			mode = value
		}
	}
	return mode
}

package table

import (
	"encoding/csv"
	"errors"
	"io"
	"strings"
)

// delimiters is in order of preference: a comma is the likeliest to be part of a value.
var delimiters = []rune{'\t', ';', '|', ','}

func readCSV(data []byte, options Options) (*Table, error) {
	text, err := decodeText(data, options.Encoding)
	if err != nil {
		return nil, err
	}
	// encoding/csv does not know the lone carriage returns that Excel for Mac writes.
	text = strings.NewReplacer("\r\n", "\n", "\r", "\n").Replace(text)

	scanner := newCSVScanner(text, detectDelimiter(text, options.IsKnownHeader))
	var collector rowCollector
	for {
		row, err := scanner.readRow()
		if errors.Is(err, io.EOF) {
			break
		}
		if err != nil {
			return nil, err
		}
		if err := collector.add(row); err != nil {
			return nil, err
		}
	}
	table, err := buildTable(collector.rows, options)
	if err != nil {
		return nil, err
	}
	markExtraCells(table)
	return table, nil
}

// detectDelimiter prefers the delimiter that reveals the most known column names, then the one
// that splits the most rows.
func detectDelimiter(text string, isKnownHeader func(string) bool) rune {
	best, bestScore := ',', 0
	for _, delimiter := range delimiters {
		scanner := newCSVScanner(text, delimiter)
		knownCount, splitRowCount := 0, 0
		for range headerSearchRowCount {
			row, err := scanner.readRow()
			if err != nil {
				break
			}
			if len(row.Cells) > 1 {
				splitRowCount++
				knownCount = max(knownCount, countKnown(row, isKnownHeader))
			}
		}
		// A line split at the wrong delimiter can still hold one known word.
		score := max(knownCount-1, 0)*(headerSearchRowCount+1) + splitRowCount
		if score > bestScore {
			best, bestScore = delimiter, score
		}
	}
	return best
}

// markExtraCells finds rows in which an unquoted delimiter has shifted the cells. A delimiter
// that ends every row is harmless.
func markExtraCells(table *Table) {
	usualWidth := findMode(table.Rows, func(row Row) int { return len(row.Cells) })
	for index, row := range table.Rows {
		if len(row.Cells) > len(table.Columns) {
			table.Rows[index].HasExtraCells = len(row.Cells) > usualWidth || countFilled(row.Cells[len(table.Columns):]) > 0
		}
	}
}

type csvScanner struct {
	text   string
	reader *csv.Reader
	// cellLineBreakCount turns a line number into a row number.
	cellLineBreakCount int
}

func newCSVScanner(text string, delimiter rune) *csvScanner {
	reader := csv.NewReader(strings.NewReader(text))
	reader.Comma = delimiter
	reader.FieldsPerRecord = -1
	reader.TrimLeadingSpace = delimiter != '\t'
	return &csvScanner{text: text, reader: reader}
}

// readRow accepts a quote inside an unquoted cell. It refuses a quoted cell that is not closed
// properly, which with csv.Reader.LazyQuotes would silently swallow the rows after it.
func (scanner *csvScanner) readRow() (Row, error) {
	start := scanner.reader.InputOffset()
	cells, err := scanner.reader.Read()
	var line int
	var parseError *csv.ParseError
	switch {
	case err == nil:
		line, _ = scanner.reader.FieldPos(0)
	case !errors.As(err, &parseError):
		return Row{}, err
	case errors.Is(err, csv.ErrBareQuote):
		line = parseError.StartLine
		lazyReader := newCSVScanner(scanner.text[start:scanner.reader.InputOffset()], scanner.reader.Comma).reader
		lazyReader.LazyQuotes = true
		if cells, err = lazyReader.Read(); err != nil {
			return Row{}, err
		}
	default:
		return Row{}, newQuoteError(parseError.StartLine - scanner.cellLineBreakCount)
	}

	row := Row{Number: line - scanner.cellLineBreakCount, Cells: cells}
	for index, cell := range cells {
		scanner.cellLineBreakCount += strings.Count(cell, "\n")
		cells[index] = CleanText(unescapeFormula(cell))
	}
	return row, nil
}

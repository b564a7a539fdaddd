// Package table reads CSV and XLSX files as people save them, and writes them so that no cell can
// act as a formula.
package table

import (
	"bytes"
	"slices"
	"strings"
	"unicode"
)

// Limits of a file that Read accepts.
const (
	MaxFileBytes = 50 << 20
	MaxRowCount  = 500_000
	// A sparse worksheet or a line of delimiters takes far more memory than its size suggests.
	maxCellCount = 30_000_000
)

var (
	zipSignature = []byte("PK\x03\x04")
	// XLS files and password-protected XLSX files are OLE containers.
	oleSignature = []byte("\xD0\xCF\x11\xE0")
)

// Options says how to read a file. Read detects each member that is zero, except Encoding.
type Options struct {
	// Encoding is the IANA name of a CSV file's encoding; the default is UTF-8.
	Encoding     string
	Sheet        string
	HeaderRow    int
	FirstDataRow int
	// IsKnownHeader reports whether the caller recognises a column name. It is required.
	IsKnownHeader func(name string) bool
}

// Column is one column of a Table.
type Column struct {
	// Name is unique within the table.
	Name string
	// Labels holds the column's text in each header row.
	Labels []string
}

// Row is one row that is not blank.
type Row struct {
	// Number is the row number that a spreadsheet shows, from 1.
	Number int
	// Cells holds the text that a spreadsheet shows.
	Cells []string
	// HasExtraCells is true for a CSV row that is longer than the others, whose cells may have shifted.
	HasExtraCells bool
	// values holds the unformatted cells of a worksheet, and is nil for a CSV row.
	values []string
}

// Table is the data of a CSV file or of one worksheet.
type Table struct {
	Columns []Column
	Rows    []Row
	// LeadingRows holds the title and header rows, and the first rows of data.
	LeadingRows  []Row
	HeaderRow    int
	FirstDataRow int
	Sheet        string
	Sheets       []string
	// Date1904 is true when the workbook counts its date serials from 1904.
	Date1904 bool
}

// Read parses a CSV or XLSX file. Its errors are problems, or an *EncodingError.
func Read(data []byte, options Options) (*Table, error) {
	switch {
	case len(data) > MaxFileBytes:
		return nil, ErrFileTooLarge
	case bytes.HasPrefix(data, oleSignature):
		return nil, errUnsupportedFormat
	case bytes.HasPrefix(data, zipSignature):
		return readWorkbook(data, options)
	default:
		return readCSV(data, options)
	}
}

// Text returns a cell as it is displayed, which keeps the leading zeros of an identifier.
func (row Row) Text(columnIndex int) string {
	return getCell(row.Cells, columnIndex)
}

// Value returns a cell without its number format: an unrounded number, or a date serial.
func (row Row) Value(columnIndex int) string {
	if row.values == nil {
		return row.Text(columnIndex)
	}
	return getCell(row.values, columnIndex)
}

func getCell(cells []string, index int) string {
	if index >= len(cells) {
		return ""
	}
	return cells[index]
}

var invisibleRemover = strings.NewReplacer("\u200B", "", "\uFEFF", "")

// CleanText trims text, turns each run of white space or control characters into one space, and
// removes zero-width spaces and byte order marks.
func CleanText(text string) string {
	if isClean(text) {
		return text
	}
	visible := invisibleRemover.Replace(text)
	return strings.Join(strings.FieldsFunc(visible, isSeparator), " ")
}

func isSeparator(character rune) bool {
	return unicode.IsSpace(character) || unicode.IsControl(character)
}

func isClean(text string) bool {
	previous := ' '
	for _, character := range text {
		switch {
		case character == ' ' && previous == ' ':
			return false
		case character != ' ' && isSeparator(character), character == '\u200B', character == '\uFEFF':
			return false
		}
		previous = character
	}
	return text == "" || previous != ' '
}

// rowCollector gathers rows that are not blank, and stops at the limits.
type rowCollector struct {
	rows      []Row
	cellCount int
}

func (collector *rowCollector) add(row Row) error {
	if !slices.ContainsFunc(row.Cells, hasContent) {
		return nil
	}
	collector.rows = append(collector.rows, row)
	collector.cellCount += len(row.Cells)
	if len(collector.rows) > MaxRowCount+headerSearchRowCount {
		return errTooManyRows
	}
	if collector.cellCount > maxCellCount {
		return errTooManyCells
	}
	return nil
}

// hasContent is false for a cell of a ruled line, such as "----".
func hasContent(cell string) bool {
	return strings.ContainsFunc(cell, func(character rune) bool { return unicode.IsLetter(character) || unicode.IsNumber(character) })
}

func countFilled(cells []string) int {
	count := 0
	for _, cell := range cells {
		if cell != "" {
			count++
		}
	}
	return count
}

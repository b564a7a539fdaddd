package table

import (
	"bytes"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding"
	"golang.org/x/text/encoding/charmap"
	"golang.org/x/text/encoding/unicode"

	"aplomb/server/internal/problem"
)

var testOptions = Options{IsKnownHeader: func(name string) bool {
	return slices.Contains([]string{"parcel", "address", "surface"}, strings.ToLower(name))
}}

// listCells returns the column names, then each row's text.
func listCells(table *Table) [][]string {
	lines := make([][]string, len(table.Rows)+1)
	for columnIndex, column := range table.Columns {
		lines[0] = append(lines[0], column.Name)
		for rowIndex, row := range table.Rows {
			lines[rowIndex+1] = append(lines[rowIndex+1], row.Text(columnIndex))
		}
	}
	return lines
}

func readText(t *testing.T, text string) *Table {
	t.Helper()
	table, err := Read([]byte(text), testOptions)
	require.NoError(t, err)
	return table
}

func encodeText(t *testing.T, text string, target encoding.Encoding) []byte {
	t.Helper()
	encoded, err := target.NewEncoder().Bytes([]byte(text))
	require.NoError(t, err)
	return encoded
}

func TestReadGivesTheSameCellsHoweverTheFileWasSaved(t *testing.T) {
	const clean = "parcel,address,surface\n007,Rue du Marché,12\n008,Mill Street,30\n"
	expected := [][]string{{"parcel", "address", "surface"}, {"007", "Rue du Marché", "12"}, {"008", "Mill Street", "30"}}
	for name, text := range map[string]string{
		"clean":                    clean,
		"semicolons":               strings.ReplaceAll(clean, ",", ";"),
		"tabs":                     strings.ReplaceAll(clean, ",", "\t"),
		"spaces after delimiters":  strings.ReplaceAll(clean, ",", ", "),
		"CRLF":                     strings.ReplaceAll(clean, "\n", "\r\n"),
		"CR":                       strings.ReplaceAll(clean, "\n", "\r"),
		"blank rows":               "\n" + strings.ReplaceAll(clean, "\n", "\n,,\n\n"),
		"ruled line":               strings.Replace(clean, "\n", "\n---,---,---\n", 1),
		"UTF-8 with a BOM":         "\uFEFF" + clean,
		"UTF-16 little-endian":     string(encodeText(t, clean, unicode.UTF16(unicode.LittleEndian, unicode.UseBOM))),
		"UTF-16 big-endian":        string(encodeText(t, clean, unicode.UTF16(unicode.BigEndian, unicode.UseBOM))),
		"title rows":               "Register, north, 2026\nExported by: planning\n\n" + clean,
		"sep line":                 "sep=;\n" + strings.ReplaceAll(clean, ",", ";"),
		"second header row":        strings.Replace(clean, "\n", "\nPARCEL,ADDRESS,SURFACE\n", 1),
		"row of units":             strings.Replace(clean, "\n", "\n,,m²\n", 1),
		"repeated header":          strings.Replace(clean, "008", "parcel,address,surface\n008", 1),
		"zeros kept by a formula":  strings.Replace(clean, "007", `="007"`, 1),
		"no-break and zero spaces": strings.Replace(clean, "Mill Street", "\u200BMill\u00A0 Street ", 1),
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, expected, listCells(readText(t, text)))
		})
	}
}

func TestReadPrefersSemicolonsToTheCommasInsideValues(t *testing.T) {
	actual := readText(t, "a;b\n1,5;4, rue X, Paris\n2,5;6, rue Y, Paris\n")

	assert.Equal(t, []string{"1,5", "4, rue X, Paris"}, actual.Rows[0].Cells)
}

func TestReadFindsAnUnknownHeaderBelowATitle(t *testing.T) {
	actual := readText(t, "Obras;;\nSMP;CALLE;M2\n013;Miller;180\n014;Gallo;90\n")

	assert.Equal(t, 2, actual.HeaderRow)
}

func TestReadKeepsAFirstRowThatHasNoDigits(t *testing.T) {
	actual := readText(t, "parcel,address,surface\nA,High Street,unknown\nB,Mill Street,30\n")

	assert.Len(t, actual.Rows, 2)
}

func TestReadFollowsAnExplicitHeaderRow(t *testing.T) {
	options := testOptions
	options.HeaderRow, options.FirstDataRow = 2, 4

	actual, err := Read([]byte("parcel,address\nkey,site\nnote,note\n1,Mill Street\n"), options)

	require.NoError(t, err)
	assert.Equal(t, [][]string{{"key", "site"}, {"1", "Mill Street"}}, listCells(actual))
}

func TestReadNamesBlankAndRepeatedColumnsByTheirLetter(t *testing.T) {
	actual := readText(t, "parcel,address,,address\n1,2,3,4\n")

	assert.Equal(t, []string{"parcel", "address", "C", "address (D)"}, listCells(actual)[0])
}

func TestReadNumbersRowsAsASpreadsheetDoes(t *testing.T) {
	actual := readText(t, "parcel,address\n1,\"Mill\nStreet\"\n\n2,High Street\n")

	assert.Equal(t, []int{2, 4}, []int{actual.Rows[0].Number, actual.Rows[1].Number})
}

func TestReadAcceptsAQuoteInsideAnUnquotedCell(t *testing.T) {
	actual := readText(t, "parcel,address\n1,Villa \"Les Pins\"\n2,High Street\n")

	assert.Equal(t, [][]string{{"parcel", "address"}, {"1", `Villa "Les Pins"`}, {"2", "High Street"}}, listCells(actual))
}

func TestReadNamesTheRowOfAnUnclosedQuote(t *testing.T) {
	_, err := Read([]byte("parcel,address\n1,High Street\n2,\"Mill Street\n3,Quay\n"), testOptions)

	actual, _ := problem.As(err)
	require.NotNil(t, actual)
	assert.Equal(t, "rows.3", actual.Fields[0].Field)
}

func TestReadMarksOnlyRowsThatAnUnquotedDelimiterShifted(t *testing.T) {
	actual := readText(t, "parcel,address,surface\n1,Mill Street,30,\n2,4, Quay,,\n3,High Street,40,\n")

	assert.Equal(t, []bool{false, true, false}, []bool{actual.Rows[0].HasExtraCells, actual.Rows[1].HasExtraCells, actual.Rows[2].HasExtraCells})
}

func TestReadPreviewsTheFirstAccentedLineInEachCodePage(t *testing.T) {
	_, err := Read(encodeText(t, "parcel,address\n1,Quay n°4\n2,Marché\n3,Été\n", charmap.Windows1252), testOptions)

	var actual *EncodingError
	require.ErrorAs(t, err, &actual)
	assert.Equal(t, 3, actual.Line)
	assert.Equal(t, EncodingPreview{"windows-1252", "2,Marché"}, actual.Previews[0])
	assert.Contains(t, actual.Previews, EncodingPreview{"windows-1251", "2,Marchй"})
}

func TestReadDecodesTheNamedCodePage(t *testing.T) {
	options := testOptions
	options.Encoding = "windows-1250"

	actual, err := Read(encodeText(t, "parcel,address\n1,Łódź\n", charmap.Windows1250), options)

	require.NoError(t, err)
	assert.Equal(t, "Łódź", actual.Rows[0].Text(1))
}

func TestReadRefusesWhatItCannotRead(t *testing.T) {
	for name, testCase := range map[string]struct {
		data     string
		expected error
	}{
		"no bytes":               {"", errNoRows},
		"a header alone":         {"parcel,address\n", errNoRows},
		"an XLS workbook":        {"\xD0\xCF\x11\xE0\xA1\xB1\x1A\xE1", errUnsupportedFormat},
		"a broken ZIP":           {"PK\x03\x04 truncated", errUnsupportedFormat},
		"a JPEG":                 {"\xFF\xD8\xFF\xE0\x00\x10JFIF\x00", errUnsupportedFormat},
		"UTF-16 without its BOM": {"p\x00,\x00a\x00\n\x001\x00,\x002\x00", errUnsupportedFormat},
		"bad bytes after a BOM":  {"\uFEFFparcel,address\n1,March\xE9\n", errUnsupportedFormat},
		"one row too many":       {"parcel,address\n" + strings.Repeat("1,a\n", MaxRowCount+1), errTooManyRows},
		"one byte too many":      {strings.Repeat(" ", MaxFileBytes+1), ErrFileTooLarge},
	} {
		t.Run(name, func(t *testing.T) {
			_, err := Read([]byte(testCase.data), testOptions)

			assert.ErrorIs(t, err, testCase.expected)
		})
	}
}

func FuzzRead(f *testing.F) {
	for _, seed := range []string{"parcel,address\n1,a\n", "t\nparcel;address\n\"a\nb\";c\"d\n", "\xFF\xFEa\x00", "a\xE9,b\r1,2", "=\"\",'=\n'-,\""} {
		f.Add([]byte(seed))
	}
	f.Fuzz(func(t *testing.T, data []byte) {
		table, err := Read(data, testOptions)
		if err != nil {
			return
		}
		require.NotEmpty(t, table.Rows)
		previousNumber := table.HeaderRow
		for _, row := range table.Rows {
			require.Greater(t, row.Number, previousNumber)
			previousNumber = row.Number
			text := strings.Join(row.Cells, "")
			require.Equal(t, strings.ToValidUTF8(text, "?"), text)
			require.False(t, bytes.ContainsAny([]byte(text), "\x00\r\n"))
		}
	})
}

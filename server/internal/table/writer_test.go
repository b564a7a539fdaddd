package table

import (
	"bytes"
	"encoding/csv"
	"io"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"
)

var formulaTexts = []string{"=1+1", "+33 6 12", "-2+3", "@SUM(A1)", "\t=1", "\r=1", " =1", "＝1", `="007"`, "'=1"}

func writeFile(t *testing.T, newWriter func(io.Writer, []string) (Writer, error), cell any) []byte {
	t.Helper()
	var output bytes.Buffer
	writer, err := newWriter(&output, []string{"parcel", "address"})
	require.NoError(t, err)
	defer writer.Close()
	require.NoError(t, writer.WriteRow([]any{"A-10", cell}))
	require.NoError(t, writer.Finish())
	return output.Bytes()
}

func readSecondCell(t *testing.T, data []byte) string {
	t.Helper()
	records, err := csv.NewReader(bytes.NewReader(data)).ReadAll()
	require.NoError(t, err)
	return records[1][1]
}

func TestCSVWriterPrefixesTextThatCouldBeAFormula(t *testing.T) {
	for _, text := range formulaTexts {
		assert.Regexp(t, "^'", readSecondCell(t, writeFile(t, NewCSVWriter, text)), "text %q", text)
	}
}

func TestCSVWriterPrefixesAFormulaThatAnotherLocaleWouldSplitOff(t *testing.T) {
	actual := readSecondCell(t, writeFile(t, NewCSVWriter, "Mill Street;=1+1\n@A1"))

	assert.Equal(t, "Mill Street;'=1+1 @A1", actual)
}

func TestCSVWriterLeavesANegativeNumberANumber(t *testing.T) {
	assert.Equal(t, "-58.4169", readSecondCell(t, writeFile(t, NewCSVWriter, -58.4169)))
}

func TestXLSXWriterStoresTextAsAString(t *testing.T) {
	for _, text := range formulaTexts {
		workbook, err := excelize.OpenReader(bytes.NewReader(writeFile(t, NewXLSXWriter, text)))
		require.NoError(t, err)

		actual, err := workbook.GetCellType("Sheet1", "B2")

		require.NoError(t, err)
		assert.Equal(t, excelize.CellTypeInlineString, actual, "text %q", text)
	}
}

func FuzzWrittenTextReadsBack(f *testing.F) {
	for _, seed := range append([]string{`"a", b`, "a;=b", "a;'=b", "''", "1E+5", "É œ € ’", "_x0041_", "\x1B"}, formulaTexts...) {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, text string) {
		if text != string([]rune(text)) || bytes.ContainsAny([]byte(text), "\x00\uFFFE\uFFFF") {
			t.Skip("neither PostgreSQL nor XML stores this text")
		}
		for _, newWriter := range []func(io.Writer, []string) (Writer, error){NewCSVWriter, NewXLSXWriter} {
			table, err := Read(writeFile(t, newWriter, text), testOptions)
			require.NoError(t, err)
			require.Equal(t, CleanText(text), table.Rows[0].Text(1))
		}
	})
}

package table

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"
)

func readWorkbookOf(t *testing.T, workbook *excelize.File, options Options) *Table {
	t.Helper()
	buffer, err := workbook.WriteToBuffer()
	require.NoError(t, err)
	table, err := Read(buffer.Bytes(), options)
	require.NoError(t, err)
	return table
}

func createWorkbookWithSheets(t *testing.T) *excelize.File {
	t.Helper()
	workbook := excelize.NewFile()
	for _, sheet := range []struct {
		name string
		rows [2][]any
	}{
		{"Sheet1", [2][]any{{"Notes", "Author"}, {"Read me", "Planning"}}},
		{"Register", [2][]any{{"parcel", "address"}, {"A-1", "Mill Street"}}},
	} {
		_, err := workbook.NewSheet(sheet.name)
		require.NoError(t, err)
		require.NoError(t, workbook.SetSheetRow(sheet.name, "A3", &sheet.rows[0]))
		require.NoError(t, workbook.SetSheetRow(sheet.name, "A5", &sheet.rows[1]))
	}
	return workbook
}

func TestWorksheetCellHasADisplayedTextAndAnUnroundedValue(t *testing.T) {
	for name, testCase := range map[string]struct {
		value                       any
		format                      string
		expectedText, expectedValue string
	}{
		"leading zeros":   {412, "00000", "00412", "412"},
		"rounding":        {43.301278, "0.00", "43.30", "43.301278"},
		"three decimals":  {1.234, "0.0", "1.2", "1.2340"},
		"percentage":      {0.65, "0%", "65%", "65%"},
		"date":            {46099, "dd/mm/yyyy", "18/03/2026", "46099"},
		"long identifier": {3155512000791, "General", "3155512000791", "3155512000791"},
		"text":            {"1.250", "@", "1.250", "1.250"},
	} {
		t.Run(name, func(t *testing.T) {
			workbook := excelize.NewFile()
			style, err := workbook.NewStyle(&excelize.Style{CustomNumFmt: &testCase.format})
			require.NoError(t, err)
			require.NoError(t, workbook.SetSheetRow("Sheet1", "A1", &[]any{"parcel", "surface"}))
			require.NoError(t, workbook.SetSheetRow("Sheet1", "A2", &[]any{"A-10", testCase.value}))
			require.NoError(t, workbook.SetCellStyle("Sheet1", "B2", "B2", style))

			row := readWorkbookOf(t, workbook, testOptions).Rows[0]

			assert.Equal(t, testCase.expectedText, row.Text(1))
			assert.Equal(t, testCase.expectedValue, row.Value(1))
		})
	}
}

func TestReadChoosesTheSheetThatHasKnownHeaders(t *testing.T) {
	actual := readWorkbookOf(t, createWorkbookWithSheets(t), testOptions)

	assert.Equal(t, "Register", actual.Sheet)
}

func TestReadFollowsAnExplicitSheet(t *testing.T) {
	options := testOptions
	options.Sheet = "Sheet1"

	actual := readWorkbookOf(t, createWorkbookWithSheets(t), options)

	assert.Equal(t, "Notes", actual.Columns[0].Name)
}

func TestWorksheetRowsKeepTheirNumbersAcrossGaps(t *testing.T) {
	actual := readWorkbookOf(t, createWorkbookWithSheets(t), testOptions)

	assert.Equal(t, []int{3, 5}, []int{actual.HeaderRow, actual.Rows[0].Number})
}

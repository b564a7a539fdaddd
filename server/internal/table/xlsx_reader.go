package table

import (
	"bytes"
	"cmp"
	"errors"
	"slices"
	"strconv"
	"strings"

	"github.com/xuri/excelize/v2"
)

// A worksheet of MaxRowCount rows and 20 columns is about 500 MB of XML.
const maxUnzippedBytes = 768 << 20

func readWorkbook(data []byte, options Options) (*Table, error) {
	workbook, err := excelize.OpenReader(bytes.NewReader(data), excelize.Options{UnzipSizeLimit: maxUnzippedBytes})
	if err != nil {
		return nil, newWorkbookError(err)
	}
	defer workbook.Close()

	sheets := slices.DeleteFunc(workbook.GetSheetList(), func(sheet string) bool {
		isVisible, err := workbook.GetSheetVisible(sheet)
		return err != nil || !isVisible
	})
	sheet := options.Sheet
	if sheet == "" {
		if sheet, err = chooseSheet(workbook, sheets, options.IsKnownHeader); err != nil {
			return nil, err
		}
	} else if !slices.Contains(sheets, sheet) {
		return nil, newUnknownSheetError(sheet, sheets)
	}

	rows, err := readSheet(workbook, sheet, excelize.TotalRows)
	if err != nil {
		return nil, err
	}
	table, err := buildTable(rows, options)
	if err != nil {
		return nil, err
	}
	properties, err := workbook.GetWorkbookProps()
	if err != nil {
		return nil, newWorkbookError(err)
	}
	table.Sheet, table.Sheets = sheet, sheets
	table.Date1904 = properties.Date1904 != nil && *properties.Date1904
	return table, nil
}

// chooseSheet returns the first sheet that has a recognisable header, or else the first with data.
func chooseSheet(workbook *excelize.File, sheets []string, isKnownHeader func(string) bool) (string, error) {
	firstWithData := ""
	for _, sheet := range sheets {
		rows, err := readSheet(workbook, sheet, headerSearchRowCount)
		if err != nil {
			return "", err
		}
		if slices.ContainsFunc(rows, func(row Row) bool { return countKnown(row, isKnownHeader) >= minKnownHeaderCount }) {
			return sheet, nil
		}
		if len(rows) > 1 {
			firstWithData = cmp.Or(firstWithData, sheet)
		}
	}
	if firstWithData == "" {
		return "", errNoRows
	}
	return firstWithData, nil
}

// readSheet iterates twice in step, because excelize gives a cell either formatted or raw:
// formatting rounds numbers and rewrites dates, and a raw identifier loses its leading zeros.
func readSheet(workbook *excelize.File, sheet string, rowLimit int) ([]Row, error) {
	formattedRows, err := workbook.Rows(sheet)
	if err != nil {
		return nil, newWorkbookError(err)
	}
	defer formattedRows.Close()
	rawRows, err := workbook.Rows(sheet)
	if err != nil {
		return nil, newWorkbookError(err)
	}
	defer rawRows.Close()

	var collector rowCollector
	for number := 1; len(collector.rows) < rowLimit && formattedRows.Next() && rawRows.Next(); number++ {
		cells, formattedErr := formattedRows.Columns()
		values, rawErr := rawRows.Columns(excelize.Options{RawCellValue: true})
		if err := errors.Join(formattedErr, rawErr); err != nil {
			return nil, newWorkbookError(err)
		}
		if err := collector.add(newSheetRow(number, cells, values)); err != nil {
			return nil, err
		}
	}
	if err := formattedRows.Error(); err != nil {
		return nil, newWorkbookError(err)
	}
	return collector.rows, nil
}

func newSheetRow(rowNumber int, cells, values []string) Row {
	for index := range cells {
		cells[index] = CleanText(cells[index])
	}
	for index, value := range values {
		values[index] = CleanText(value)
		number, err := strconv.ParseFloat(value, 64)
		// Only a format proves that a cell is a number: an unformatted 1.234 may be text.
		if err != nil || index >= len(cells) || cells[index] == values[index] {
			continue
		}
		if strings.HasSuffix(cells[index], "%") {
			values[index] = formatNumber(number*100) + "%"
			continue
		}
		values[index] = formatNumber(number)
		// The General format shows a long numeric identifier as 3.15551E+12.
		if strings.Contains(cells[index], "E+") {
			cells[index] = values[index]
		}
	}
	return Row{Number: rowNumber, Cells: cells, values: values}
}

package table

import (
	"encoding/csv"
	"fmt"
	"io"
	"strconv"
	"strings"
	"time"

	"github.com/xuri/excelize/v2"
)

// The media types of the files that this package writes.
const (
	CSVContentType  = "text/csv; charset=utf-8"
	XLSXContentType = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"
)

// Writer streams rows to a file. A cell is nil, a string, an int64, a float64, or a time.Time that
// stands for a date.
type Writer interface {
	WriteRow(cells []any) error
	// Finish completes the file.
	Finish() error
	// Close releases the writer's resources, whether or not it finished.
	Close() error
}

// formatNumber never writes exactly three decimals, which could be read as a group of thousands.
func formatNumber(number float64) string {
	text := strconv.FormatFloat(number, 'f', -1, 64)
	if hasThreeDecimals(number) {
		return text + "0"
	}
	return text
}

func hasThreeDecimals(number float64) bool {
	_, decimals, _ := strings.Cut(strconv.FormatFloat(number, 'f', -1, 64), ".")
	return len(decimals) == 3
}

func toCells(header []string) []any {
	cells := make([]any, len(header))
	for index, name := range header {
		cells[index] = name
	}
	return cells
}

type csvWriter struct {
	writer *csv.Writer
}

// NewCSVWriter starts a comma-separated UTF-8 file, with the byte order mark that Excel needs.
func NewCSVWriter(output io.Writer, header []string) (Writer, error) {
	if _, err := io.WriteString(output, "\uFEFF"); err != nil {
		return nil, err
	}
	writer := &csvWriter{csv.NewWriter(output)}
	writer.writer.UseCRLF = true
	return writer, writer.WriteRow(toCells(header))
}

func (writer *csvWriter) WriteRow(cells []any) error {
	record := make([]string, len(cells))
	for index, cell := range cells {
		switch value := cell.(type) {
		case nil:
		case string:
			record[index] = escapeFormula(value)
		case int64:
			record[index] = strconv.FormatInt(value, 10)
		case float64:
			record[index] = formatNumber(value)
		case time.Time:
			record[index] = value.Format(time.DateOnly)
		default:
			return fmt.Errorf("cell %d has unsupported type %T", index, cell)
		}
	}
	return writer.writer.Write(record)
}

func (writer *csvWriter) Finish() error {
	writer.writer.Flush()
	return writer.writer.Error()
}

func (writer *csvWriter) Close() error { return nil }

const xlsxColumnWidth = 20

// xlsxWriter stores text as string cells, which a spreadsheet never evaluates. excelize keeps the
// rows in a temporary file until Finish.
type xlsxWriter struct {
	output           io.Writer
	workbook         *excelize.File
	stream           *excelize.StreamWriter
	header           []string
	headerStyle      int
	dateStyle        int
	fourDecimalStyle int
	rowNumber        int
}

// NewXLSXWriter starts a workbook. Rows that do not fit one sheet continue on another.
func NewXLSXWriter(output io.Writer, header []string) (Writer, error) {
	writer := &xlsxWriter{output: output, workbook: excelize.NewFile(), header: header}
	var err error
	if writer.headerStyle, err = writer.workbook.NewStyle(&excelize.Style{Font: &excelize.Font{Bold: true}}); err != nil {
		return nil, err
	}
	if writer.dateStyle, err = writer.workbook.NewStyle(&excelize.Style{CustomNumFmt: new("yyyy-mm-dd")}); err != nil {
		return nil, err
	}
	if writer.fourDecimalStyle, err = writer.workbook.NewStyle(&excelize.Style{CustomNumFmt: new("0.0000")}); err != nil {
		return nil, err
	}
	return writer, writer.startSheet(writer.workbook.GetSheetName(0))
}

func (writer *xlsxWriter) startSheet(name string) (err error) {
	if _, err = writer.workbook.NewSheet(name); err != nil {
		return err
	}
	if writer.stream, err = writer.workbook.NewStreamWriter(name); err != nil {
		return err
	}
	if err = writer.stream.SetColWidth(1, len(writer.header), xlsxColumnWidth); err != nil {
		return err
	}
	if err = writer.stream.SetPanes(&excelize.Panes{Freeze: true, YSplit: 1, TopLeftCell: "A2", ActivePane: "bottomLeft"}); err != nil {
		return err
	}
	writer.rowNumber = 1
	return writer.stream.SetRow("A1", toCells(writer.header), excelize.RowOpts{StyleID: writer.headerStyle})
}

func (writer *xlsxWriter) WriteRow(cells []any) error {
	if writer.rowNumber == excelize.TotalRows {
		if err := writer.stream.Flush(); err != nil {
			return err
		}
		if err := writer.startSheet(fmt.Sprintf("Sheet%d", writer.workbook.SheetCount+1)); err != nil {
			return err
		}
	}
	styled := make([]any, len(cells))
	for index, cell := range cells {
		styled[index] = writer.convertCell(cell)
	}
	writer.rowNumber++
	return writer.stream.SetRow("A"+strconv.Itoa(writer.rowNumber), styled)
}

func (writer *xlsxWriter) convertCell(cell any) any {
	switch value := cell.(type) {
	case string:
		return CleanText(value) // XML cannot hold control characters.
	case time.Time:
		return excelize.Cell{StyleID: writer.dateStyle, Value: value}
	case float64:
		if hasThreeDecimals(value) {
			return excelize.Cell{StyleID: writer.fourDecimalStyle, Value: value}
		}
	}
	return cell
}

func (writer *xlsxWriter) Finish() error {
	if err := writer.stream.Flush(); err != nil {
		return err
	}
	return writer.workbook.Write(writer.output)
}

func (writer *xlsxWriter) Close() error { return writer.workbook.Close() }

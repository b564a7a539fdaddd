package table

import (
	"fmt"
	"net/http"
	"strconv"
	"strings"

	"aplomb/server/internal/openapi"
	"aplomb/server/internal/problem"
)

var (
	// ErrFileTooLarge is the response to a file of more than MaxFileBytes.
	ErrFileTooLarge = problem.New(http.StatusRequestEntityTooLarge, "file_too_large", fmt.Sprintf("the file exceeds the limit of %d MB", MaxFileBytes>>20))

	errTooManyRows       = newFileError("file_too_many_rows", "the file exceeds the limit of %d rows", MaxRowCount)
	errTooManyCells      = newFileError("file_too_many_cells", "the file exceeds the limit of %d cells: remove the unused columns", maxCellCount)
	errNoRows            = newFileError("file_empty", "the file has no row of data below a header")
	errUnsupportedFormat = newFileError("file_unsupported",
		"the file is neither CSV text nor an XLSX workbook without a password: save it as XLSX or as CSV UTF-8")
)

func newFileError(code, format string, arguments ...any) *problem.Error {
	return problem.New(http.StatusUnprocessableEntity, code, fmt.Sprintf(format, arguments...))
}

func newWorkbookError(cause error) error {
	return newFileError(errUnsupportedFormat.Code, "the file is not a readable XLSX workbook: %v", cause)
}

func newUnknownEncodingError(name string) error {
	return problem.InvalidField("encoding", "invalid",
		fmt.Sprintf("%q is not a supported IANA encoding, such as %s", name, strings.Join(codePages, ", ")))
}

func newUnknownSheetError(sheet string, sheets []string) error {
	return problem.InvalidField("sheet", "invalid", fmt.Sprintf("%q is not one of the sheets %q", sheet, sheets))
}

// newQuoteError gives the row number in the field path "rows.N", for the app to show.
func newQuoteError(rowNumber int) error {
	err := newFileError("file_quote_unclosed", "row %d has a cell that opens with a quotation mark and does not end with one", rowNumber)
	err.Fields = []openapi.FieldError{{Field: "rows." + strconv.Itoa(rowNumber), Code: "invalid", Message: err.Detail}}
	return err
}

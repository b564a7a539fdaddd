package table

import (
	"regexp"
	"strings"
)

// A spreadsheet evaluates a CSV cell that starts with one of formulaStarts. Set to another locale,
// it also starts a cell after a semicolon.
const (
	formulaStarts = "-=+@＝＋－＠"
	cellStart     = `(^|;)`
	// Text that already has apostrophes gains one more, so that escaping is reversible.
	formulaStart = `([' ]*[` + formulaStarts + `])`
)

var (
	formulaPattern        = regexp.MustCompile(cellStart + formulaStart)
	escapedFormulaPattern = regexp.MustCompile(cellStart + `'` + formulaStart)
)

// escapeFormula also cleans text, since a tab or a line break could start a cell too.
func escapeFormula(text string) string {
	text = CleanText(text)
	if !strings.ContainsAny(text, formulaStarts) {
		return text
	}
	return formulaPattern.ReplaceAllString(text, "$1'$2")
}

// unescapeFormula reverses escapeFormula, and unwraps the ="00123" form that exporters use to keep
// leading zeros.
func unescapeFormula(cell string) string {
	if strings.HasPrefix(cell, `="`) && strings.HasSuffix(cell, `"`) && strings.Count(cell, `"`) == 2 {
		return cell[2 : len(cell)-1]
	}
	if !strings.Contains(cell, "'") {
		return cell
	}
	return escapedFormulaPattern.ReplaceAllString(cell, "$1$2")
}

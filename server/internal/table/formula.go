package table

import (
	"strings"
	"unicode/utf8"
)

// formulaStarts holds the characters that make a spreadsheet evaluate a CSV cell, with their
// full-width forms.
const formulaStarts = "=+-@\t\r\n＝＋－＠"

// resemblesFormula looks past apostrophes so that escaping is reversible, and past spaces because
// some spreadsheets trim them.
func resemblesFormula(text string) bool {
	first, _ := utf8.DecodeRuneInString(strings.TrimLeft(text, "' "))
	return first != utf8.RuneError && strings.ContainsRune(formulaStarts, first)
}

func escapeFormula(text string) string {
	if resemblesFormula(text) {
		return "'" + text
	}
	return text
}

// unescapeFormula reverses escapeFormula, and unwraps the ="00123" form that exporters use to keep
// leading zeros.
func unescapeFormula(cell string) string {
	if strings.HasPrefix(cell, "'") && resemblesFormula(cell) {
		return cell[1:]
	}
	if strings.HasPrefix(cell, `="`) && strings.HasSuffix(cell, `"`) && strings.Count(cell, `"`) == 2 {
		return cell[2 : len(cell)-1]
	}
	return cell
}

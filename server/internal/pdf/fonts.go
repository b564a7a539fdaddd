package pdf

import (
	"fmt"
	"strings"
	"sync"
	"unicode"

	"codeberg.org/go-fonts/dejavu/dejavusans"
	"codeberg.org/go-fonts/dejavu/dejavusansbold"
	"github.com/carlos7ags/folio/font"
)

// Faces are shared between documents; each document embeds its own subset.
var (
	loadRegularFace = sync.OnceValues(func() (font.Face, error) { return font.ParseTTF(dejavusans.TTF) })
	loadBoldFace    = sync.OnceValues(func() (font.Face, error) { return font.ParseTTF(dejavusansbold.TTF) })
)

// escapeText returns text in a form that face draws in full. A character
// without a glyph becomes its code point, such as [U+4E2D].
func escapeText(text string, face font.Face) string {
	var escaped strings.Builder
	for _, character := range text {
		if unicode.IsSpace(character) || face.GlyphIndex(character) != 0 {
			escaped.WriteRune(character)
		} else {
			fmt.Fprintf(&escaped, "[%U]", character)
		}
	}
	// folio replaces "{counter(page)}" with the page number wherever it occurs.
	// A word joiner, which has no width, keeps such text literal.
	return strings.ReplaceAll(escaped.String(), "{counter(", "{\u2060counter(")
}

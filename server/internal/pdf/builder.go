// Package pdf renders documents and case file indexes as A4 PDFs with embedded fonts.
package pdf

import (
	"fmt"
	"strings"
	"time"

	"github.com/carlos7ags/folio/document"
	"github.com/carlos7ags/folio/font"
	"github.com/carlos7ags/folio/layout"

	"aplomb/server/internal/openapi"
)

// Lengths are in points.
const (
	pageMargin   = 48.0
	contentWidth = 595.28 - 2*pageMargin
)

var (
	brandColor     = layout.Hex("085CA7")
	tintColor      = layout.Hex("E3EEF8")
	ruleColor      = layout.Hex("D5D9DF")
	textColor      = layout.Hex("121820")
	secondaryColor = layout.Hex("5B6066")
	successColor   = layout.Hex("086E19")
	dangerColor    = layout.Hex("B3261E")
)

type textStyle struct {
	size   float64
	color  layout.Color
	isBold bool
}

var (
	titleStyle   = textStyle{size: 19, color: textColor, isBold: true}
	brandStyle   = textStyle{size: 12.5, color: brandColor, isBold: true}
	headingStyle = textStyle{size: 10, color: brandColor, isBold: true}
	bodyStyle    = textStyle{size: 9.5, color: textColor}
	strongStyle  = textStyle{size: 9.5, color: textColor, isBold: true}
	labelStyle   = textStyle{size: 9, color: secondaryColor}
	smallStyle   = textStyle{size: 7.5, color: secondaryColor}
	successStyle = textStyle{size: 9.5, color: successColor, isBold: true}
	dangerStyle  = textStyle{size: 9.5, color: dangerColor, isBold: true}
)

// builder lays out one PDF from top to bottom.
//
// folio drops the overflow of a table row that is taller than a page. Text of
// unbounded height therefore goes through addText, and a table cell holds only
// what newLine returns.
type builder struct {
	pdf         *document.Document
	regularFont *font.EmbeddedFont
	boldFont    *font.EmbeddedFont
	settings    openapi.Settings
	messages    *catalog
	timeZone    *time.Location
}

func newBuilder(settings openapi.Settings) (*builder, error) {
	regularFace, err := loadRegularFace()
	if err != nil {
		return nil, fmt.Errorf("parse regular font: %w", err)
	}
	boldFace, err := loadBoldFace()
	if err != nil {
		return nil, fmt.Errorf("parse bold font: %w", err)
	}
	timeZone, err := time.LoadLocation(settings.TimeZone)
	if err != nil {
		return nil, fmt.Errorf("load time zone %q: %w", settings.TimeZone, err)
	}

	pdf := document.NewDocument(document.PageSizeA4)
	pdf.SetMargins(layout.Margins{Top: 40, Right: pageMargin, Bottom: 32, Left: pageMargin})
	pdf.Info = document.Info{Author: settings.Name, Creator: "Aplomb", Language: string(settings.DocumentLanguage)}
	return &builder{
		pdf:         pdf,
		regularFont: font.NewEmbeddedFont(regularFace),
		boldFont:    font.NewEmbeddedFont(boldFace),
		settings:    settings,
		messages:    getCatalog(settings.DocumentLanguage),
		timeZone:    timeZone,
	}, nil
}

// newParagraph keeps the line breaks of text.
func (b *builder) newParagraph(text string, style textStyle) *layout.Paragraph {
	embeddedFont := b.regularFont
	if style.isBold {
		embeddedFont = b.boldFont
	}
	run := layout.NewRunEmbedded(escapeText(text, embeddedFont.Face()), embeddedFont, style.size)
	return layout.NewStyledParagraph(run.WithColor(style.color)).SetLeading(1.4)
}

// newLine turns the line breaks of text into spaces, which bounds its height.
func (b *builder) newLine(text string, style textStyle) *layout.Paragraph {
	return b.newParagraph(strings.Join(strings.Fields(text), " "), style).SetAlign(layout.AlignLeft)
}

// addText adds text that may flow over pages. Each line of text is a paragraph
// with its own writing direction.
func (b *builder) addText(text string, style textStyle) {
	for line := range strings.Lines(text) {
		if strings.TrimSpace(line) != "" {
			b.pdf.Add(b.newParagraph(strings.TrimSpace(line), style).SetSpaceAfter(3))
		}
	}
}

func (b *builder) addHeading(text string) {
	heading := layout.NewDiv().SetSpaceBefore(11).SetSpaceAfter(3).Add(b.newLine(text, headingStyle))
	b.pdf.Add(sectionHeading{heading})
}

// addSection adds text under heading, or nothing if text is blank.
func (b *builder) addSection(heading, text string) {
	if strings.TrimSpace(text) != "" {
		b.addHeading(heading)
		b.addText(text, bodyStyle)
	}
}

// setFooter puts reference and the page count at the bottom of every page.
func (b *builder) setFooter(reference string) {
	b.pdf.SetFooterElement(func(page document.PageContext) layout.Element {
		pageLabel := fmt.Sprintf(b.messages.pageOfTotal, page.PageIndex+1, page.TotalPages)
		table := newTable(contentWidth-90, 90)
		row := table.AddRow()
		// folio places the first line of a paragraph even where it does not fit, so leave room for one.
		padding := layout.Padding{Top: 24}
		addCell(row, b.newLine(reference, smallStyle)).SetPaddingSides(padding)
		addCell(row, b.newLine(pageLabel, smallStyle).SetAlign(layout.AlignRight)).SetPaddingSides(padding)
		return table
	})
}

func (b *builder) encode() ([]byte, error) {
	// Level 1 is several times faster than the default, for a slightly larger file.
	encoded, err := b.pdf.ToBytesWithOptions(document.WriteOptions{CompressionLevel: 1, Deterministic: true})
	if err != nil {
		return nil, fmt.Errorf("encode PDF: %w", err)
	}
	return encoded, nil
}

// sectionHeading moves to the next page when no text would fit below it.
type sectionHeading struct{ layout.Element }

func (heading sectionHeading) PlanLayout(area layout.LayoutArea) layout.LayoutPlan {
	const minimumHeight = 60
	if area.Height < minimumHeight {
		return layout.LayoutPlan{Status: layout.LayoutNothing}
	}
	return heading.Element.PlanLayout(area)
}

// getValue returns the zero value for an absent optional field.
func getValue[T any](pointer *T) (value T) {
	if pointer != nil {
		value = *pointer
	}
	return value
}

package pdf

import "github.com/carlos7ags/folio/layout"

// fact is one labelled value of a table.
type fact struct{ label, value string }

func newTable(columnWidths ...float64) *layout.Table {
	return layout.NewTable().SetColumnWidths(columnWidths)
}

func addCell(row *layout.Row, element layout.Element) *layout.Cell {
	return row.AddCellElement(element).SetBorders(layout.NoBorders()).SetPadding(0)
}

// addRuledRow adds a row with a hairline above it.
func addRuledRow(table *layout.Table, elements ...layout.Element) {
	row := table.AddRow()
	for _, element := range elements {
		addCell(row, element).
			SetBorders(layout.CellBorders{Top: layout.SolidBorder(0.5, ruleColor)}).
			SetPaddingSides(layout.Padding{Top: 2.5, Right: 8, Bottom: 2.5})
	}
}

// addFacts adds the facts that have a value. Label and value have separate
// cells, so a right-to-left name cannot reorder its label.
func (b *builder) addFacts(facts ...fact) {
	const labelWidth = 135
	table := newTable(labelWidth, contentWidth-labelWidth)
	for _, fact := range facts {
		if fact.value != "" {
			addRuledRow(table, b.newLine(fact.label, labelStyle), b.newLine(fact.value, bodyStyle))
		}
	}
	b.pdf.Add(table)
}

func stackElements(elements ...layout.Element) *layout.Div {
	stack := layout.NewDiv()
	for _, element := range elements {
		stack.Add(element)
	}
	return stack
}

// addCallout adds elements in a tinted box that stays on one page.
func (b *builder) addCallout(elements ...layout.Element) {
	b.pdf.Add(stackElements(elements...).
		SetBackground(tintColor).
		SetBorderRadius(4).
		SetPaddingAll(layout.Padding{Top: 7, Right: 11, Bottom: 7, Left: 11}).
		SetSpaceBefore(10).
		SetKeepTogether(true))
}

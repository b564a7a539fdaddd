package pdf

import (
	"fmt"
	"slices"

	"aplomb/server/internal/openapi"
)

// addDocumentBody adds the sections that depend on the document's type.
func (b *builder) addDocumentBody(record openapi.Document) {
	var wording openapi.Wording
	switch wordings := b.settings.Wording; record.Type {
	case openapi.DocumentTypeWarning:
		b.addSummonsBody(record)
		wording = wordings.Warning
	case openapi.DocumentTypeNotice:
		b.addSummonsBody(record)
		wording = wordings.Notice
	case openapi.DocumentTypeStoppage:
		b.addSummonsBody(record)
		wording = wordings.Stoppage
	case openapi.DocumentTypeReport:
		b.addSection(b.messages.attendees, getValue(record.Attendees))
		b.addSection(b.messages.findings, getValue(record.Findings))
		wording = wordings.Report
	case openapi.DocumentTypeCompliance:
		b.addComplianceBody(record)
		wording = wordings.Compliance
	case openapi.DocumentTypeLifting:
		b.addSection(b.messages.grounds, getValue(record.ReasonText))
		wording = wordings.Lifting
	}
	b.addSection(b.messages.requiredAction, wording.RequiredAction)
	b.addDeadline(record)
	b.addSection(b.messages.appeal, wording.Appeal)
}

func (b *builder) addSummonsBody(record openapi.Document) {
	b.addHeading(b.messages.reasons)
	for _, code := range record.Reasons {
		reason := b.findReason(code)
		b.addText(reason.Label, strongStyle)
		b.addText(reason.LegalReference, labelStyle)
	}
	b.addText(getValue(record.ReasonText), bodyStyle)
	b.addSection(b.messages.observations, getValue(record.Observations))
}

// findReason labels a reason with its code if the settings lack it, which only a draft can cause.
func (b *builder) findReason(code string) openapi.Reason {
	index := slices.IndexFunc(b.settings.Reasons, func(reason openapi.Reason) bool { return reason.Code == code })
	if index < 0 {
		return openapi.Reason{Label: code}
	}
	return b.settings.Reasons[index]
}

func (b *builder) addDeadline(record openapi.Document) {
	if record.DueOn == nil {
		return
	}
	b.addCallout(
		b.newLine(fmt.Sprintf(b.messages.complyBy, b.formatDate(record.DueOn.Time)), brandStyle),
		b.newLine(b.formatDeadline(getValue(record.DeadlineDays)), labelStyle),
	)
}

func (b *builder) addComplianceBody(record openapi.Document) {
	const resultWidth = 95

	b.addHeading(b.messages.checklist)
	passCount := 0
	for _, item := range record.Items {
		result := b.newLine(b.messages.itemFailed, dangerStyle)
		if item.Pass {
			result = b.newLine(b.messages.itemPassed, successStyle)
			passCount++
		}
		table := newTable(contentWidth-resultWidth, resultWidth)
		addRuledRow(table, b.newLine(item.Label, bodyStyle), result)
		b.pdf.Add(table)
		b.addText(item.Note, labelStyle)
	}
	b.addCallout(
		b.newLine(b.messages.complianceVerdicts[getValue(record.Verdict)], brandStyle),
		b.newLine(fmt.Sprintf(b.messages.passCount, passCount, len(record.Items)), labelStyle),
	)
}

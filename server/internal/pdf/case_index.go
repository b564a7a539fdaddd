package pdf

import (
	"fmt"
	"time"

	"github.com/google/uuid"

	"aplomb/server/internal/openapi"
)

// CaseIndexInput is everything that the index of a case file shows.
type CaseIndexInput struct {
	Property   openapi.Property
	History    openapi.CaseHistory
	Settings   openapi.Settings
	ExportedAt time.Time
	ExportedBy openapi.Author
}

// RenderCaseIndex returns the PDF that lists a case file's contents, in the order of input.History.
func RenderCaseIndex(input CaseIndexInput) ([]byte, error) {
	b, err := newBuilder(input.Settings)
	if err != nil {
		return nil, err
	}
	property, messages := input.Property, b.messages

	b.pdf.Info.CreationDate = input.ExportedAt.UTC()
	b.setFooter(joinPresent(messages.caseFile, property.ID.String()))
	if err := b.addLetterhead(messages.caseFile, property.Address); err != nil {
		return nil, err
	}
	b.addFacts(
		fact{messages.parcel, getValue(property.ParcelRef)},
		fact{messages.zone, getValue(property.Zone)},
		fact{messages.owner, getValue(property.OwnerName)},
		fact{messages.developer, getValue(property.DeveloperName)},
		fact{messages.exportedAt, b.formatTime(input.ExportedAt)},
		fact{messages.exportedBy, input.ExportedBy.FullName},
	)
	b.addSection(messages.siteDescription, getValue(property.Description))
	b.addPermitIndex(property.Permits)
	b.addDocumentIndex(input.History.Documents)
	if err := b.addEventIndex(input.History); err != nil {
		return nil, err
	}
	b.addPhotoIndex(input.History.Photos)
	b.addSection(messages.integrity, messages.integrityNotice)
	return b.encode()
}

// addIndexRow adds one entry of the index: its date, its subject and a detail.
func (b *builder) addIndexRow(date, subject, detail string) {
	const dateWidth, detailWidth = 135, 125
	table := newTable(dateWidth, contentWidth-dateWidth-detailWidth, detailWidth)
	addRuledRow(table, b.newLine(date, labelStyle), b.newLine(subject, bodyStyle), b.newLine(detail, labelStyle))
	b.pdf.Add(table)
}

func (b *builder) addIndexHeading(heading string, entryCount int) {
	b.addHeading(heading)
	if entryCount == 0 {
		b.addText(b.messages.noEntry, labelStyle)
	}
}

func (b *builder) addPermitIndex(permits []openapi.Permit) {
	b.addIndexHeading(b.messages.permits, len(permits))
	for _, permit := range permits {
		var period string
		if permit.IssuedOn != nil && permit.ExpiresOn != nil {
			period = b.formatDate(permit.IssuedOn.Time) + " – " + b.formatDate(permit.ExpiresOn.Time)
		}
		b.addIndexRow(period, permit.PermitNo, b.messages.permitStatuses[permit.Status])
	}
}

func (b *builder) addDocumentIndex(documents []openapi.Document) {
	b.addIndexHeading(b.messages.documents, len(documents))
	for _, record := range documents {
		status := b.messages.followUpStatuses[getValue(record.FollowUpStatus)]
		subject := joinPresent(record.Number, b.messages.documentTitles[record.Type], status)
		b.addIndexRow(b.formatTime(record.IssuedAt), subject, record.Officer.FullName)
	}
}

func (b *builder) addEventIndex(history openapi.CaseHistory) error {
	numbers := map[uuid.UUID]string{}
	for _, record := range history.Documents {
		numbers[record.ID] = record.Number
	}

	b.addIndexHeading(b.messages.events, len(history.Events))
	for _, event := range history.Events {
		b.addIndexRow(b.formatTime(event.OccurredAt), b.formatEvent(event, numbers[getValue(event.DocumentID)]), event.Officer.FullName)
		b.addText(getValue(event.RecipientName), labelStyle)
		b.addText(getValue(event.Note), labelStyle)
		if event.SignatureURL != nil {
			signature, err := newPNGElement(*event.SignatureURL, 130, 42)
			if err != nil {
				return fmt.Errorf("signature of event %s: %w", event.ID, err)
			}
			b.pdf.Add(signature)
		}
	}
	return nil
}

func (b *builder) formatEvent(event openapi.CaseEvent, documentNumber string) string {
	var dueOn, progress string
	if event.DueOn != nil {
		dueOn = fmt.Sprintf(b.messages.complyBy, b.formatDate(event.DueOn.Time))
	}
	if event.ProgressPct != nil {
		progress = fmt.Sprintf(b.messages.progress, *event.ProgressPct)
	}
	return joinPresent(
		b.messages.eventTypes[event.Type],
		documentNumber,
		b.messages.deliveryMethods[getValue(event.Method)],
		getValue(event.TrackingNumber),
		dueOn,
		progress,
	)
}

func (b *builder) addPhotoIndex(photos []openapi.Photo) {
	b.addIndexHeading(fmt.Sprintf(b.messages.photos, len(photos)), len(photos))
	for _, photo := range photos {
		b.addIndexRow(b.formatTime(photo.AddedAt), photo.ID.String(), photo.Officer.FullName)
		b.addText(getValue(photo.Caption), labelStyle)
	}
}

package pdf

import (
	"fmt"
	"strings"

	"github.com/carlos7ags/folio/barcode"
	"github.com/carlos7ags/folio/document"
	"github.com/carlos7ags/folio/layout"
	"github.com/google/uuid"

	"aplomb/server/internal/openapi"
)

// DocumentInput is everything that a document's PDF shows.
type DocumentInput struct {
	Document openapi.Document
	// Settings is the revision that the document's snapshot names.
	Settings openapi.Settings
	// Photos holds the photos of Document.Photos by ID. An absent one is marked as not received.
	Photos map[uuid.UUID]Photo
	// RelatedNumbers holds the number of each document that Document refers to.
	RelatedNumbers map[uuid.UUID]string
	VerifyURL      string
	// Draft replaces the number and the QR code with a watermark.
	Draft bool
}

// RenderDocument returns the PDF of a document. Equal inputs give equal bytes.
func RenderDocument(input DocumentInput) ([]byte, error) {
	b, err := newBuilder(input.Settings)
	if err != nil {
		return nil, err
	}
	record := input.Document

	reference, footer := record.Number, record.Number+" · "+fmt.Sprintf(b.messages.provisionalNumber, record.ProvisionalNumber)
	if input.Draft {
		reference, footer = b.messages.draft, b.messages.draftNotice
		b.pdf.SetWatermarkConfig(document.WatermarkConfig{Text: b.messages.draft, FontSize: 96})
	}
	b.pdf.Info.CreationDate = record.IssuedAt.UTC()
	b.setFooter(footer)

	if err := b.addLetterhead(b.messages.documentTitles[record.Type], reference); err != nil {
		return nil, err
	}
	b.addDocumentFacts(input)
	b.addDocumentBody(record)
	if err := b.addSignatureBlock(input); err != nil {
		return nil, err
	}
	if err := b.addPhotos(input); err != nil {
		return nil, err
	}
	return b.encode()
}

func (b *builder) addDocumentFacts(input DocumentInput) {
	record, snapshot, messages := input.Document, input.Document.Snapshot, b.messages
	getNumber := func(id *uuid.UUID) string { return input.RelatedNumbers[getValue(id)] }

	var summonsNumbers []string
	for _, id := range record.SummonsIds {
		summonsNumbers = append(summonsNumbers, input.RelatedNumbers[id])
	}

	b.addFacts(
		fact{messages.issuedAt, b.formatTime(record.IssuedAt)},
		fact{messages.corrects, getNumber(record.CorrectedDocumentID)},
		fact{messages.follows, getNumber(record.EscalatedSummonsID)},
		fact{messages.lifts, getNumber(record.LiftedSummonsID)},
		fact{messages.recipient, getValue(record.RecipientName)},
		fact{messages.site, snapshot.Address},
		fact{messages.parcel, getValue(snapshot.ParcelRef)},
		fact{messages.zone, getValue(snapshot.Zone)},
		fact{messages.owner, getValue(snapshot.OwnerName)},
		fact{messages.permit, joinPresent(getValue(snapshot.PermitNo), messages.permitVerdicts[snapshot.PermitVerdict])},
		fact{messages.occurredAt, b.formatTime(getValue(record.OccurredAt))},
		fact{messages.linkedSummonses, joinPresent(summonsNumbers...)},
	)
}

// addSignatureBlock adds the officer and their signature beside the QR code.
func (b *builder) addSignatureBlock(input DocumentInput) error {
	const qrSize, qrColumnWidth = 66, 130
	record := input.Document

	signatory := stackElements(b.newLine(record.Officer.FullName, strongStyle), b.newLine(b.formatPosition(record.Officer), labelStyle))
	if record.SignatureURL != nil {
		signature, err := newPNGElement(*record.SignatureURL, 170, 56)
		if err != nil {
			return fmt.Errorf("signature of document %s: %w", record.ID, err)
		}
		signatory.Add(signature)
	}
	if author := record.PreparedBy; author != nil {
		signatory.Add(b.newLine(b.messages.preparedBy, smallStyle).SetSpaceBefore(6))
		signatory.Add(b.newLine(author.FullName, bodyStyle))
		signatory.Add(b.newLine(b.formatPosition(*author), labelStyle))
	}

	verification := layout.NewDiv()
	if !input.Draft {
		code, err := barcode.NewQR(input.VerifyURL)
		if err != nil {
			return fmt.Errorf("encode QR code of %q: %w", input.VerifyURL, err)
		}
		verification.Add(layout.NewBarcodeElement(code, qrSize).SetAlign(layout.AlignRight))
		verification.Add(b.newLine(b.messages.scanToVerify, smallStyle).SetAlign(layout.AlignRight).SetSpaceBefore(6))
	}

	table := newTable(contentWidth-qrColumnWidth, qrColumnWidth)
	row := table.AddRow()
	addCell(row, signatory).SetPaddingSides(layout.Padding{Top: 18})
	addCell(row, verification).SetPaddingSides(layout.Padding{Top: 18})
	b.pdf.Add(stackElements(table).SetKeepTogether(true))
	return nil
}

// joinPresent joins the non-empty parts with a middle dot.
func joinPresent(parts ...string) string {
	var present []string
	for _, part := range parts {
		if part != "" {
			present = append(present, part)
		}
	}
	return strings.Join(present, " · ")
}

package democases

import (
	"context"
	"crypto/rand"
	"errors"
	"strings"
	"time"

	"github.com/google/uuid"

	"aplomb/server/internal/app"
	"aplomb/server/internal/audit"
	"aplomb/server/internal/document"
	"aplomb/server/internal/officer"
	"aplomb/server/internal/openapi"
	"aplomb/server/internal/property"
	"aplomb/server/internal/record"
)

// recorder writes one property's history through the server's services, on a clock of its own.
// After a failure its methods do nothing, and err holds the cause.
type recorder struct {
	ctx         context.Context
	application *app.App
	site        property.Property
	snapshot    openapi.Snapshot
	now         time.Time
	err         error
}

func (r *recorder) getTime() time.Time { return r.now }

// setDaysAgo dates the following records on the morning of an earlier day.
func (r *recorder) setDaysAgo(dayCount int) {
	r.now = r.application.Now().AddDate(0, 0, -dayCount).Truncate(24 * time.Hour).Add(8*time.Hour + time.Duration(dayCount)*3*time.Minute)
}

func (r *recorder) run(step func() error) {
	if r.err == nil {
		r.now = r.now.Add(4 * time.Minute)
		r.err = step()
	}
}

func (r *recorder) getContext() *openapi.FieldContext {
	return &openapi.FieldContext{Position: &openapi.Position{Lat: *r.site.Lat, Lon: *r.site.Lon}}
}

func (r *recorder) drawSignature(name string) *string {
	signatureURL, err := drawSignature(name)
	r.err = errors.Join(r.err, err)
	return &signatureURL
}

// issue issues draft with one photo of a building of floorCount floors, and returns its ID.
func (r *recorder) issue(actor officer.Actor, draft openapi.DocumentDraft, floorCount int) *uuid.UUID {
	draft.ID, draft.PropertyID, draft.Snapshot, draft.Context = uuid.New(), r.site.ID, r.snapshot, r.getContext()
	if document.IsSummons(draft.Type) {
		draft.RecipientName = r.site.OwnerName
	}
	r.run(func() error {
		data, err := drawSite(floorCount)
		if err != nil {
			return err
		}
		photo := openapi.PhotoFields{
			ID: uuid.New(), PropertyID: r.site.ID, OwnerType: document.GetFamily(draft.Type), OwnerID: &draft.ID,
			Source: openapi.PhotoSourceCamera, AddedAt: r.now, TakenAt: new(r.now), Lat: r.site.Lat, Lon: r.site.Lon,
			Caption: new("The works from the street"), Sha256: audit.HashBytes(data),
		}
		draft.Photos = &openapi.PhotoReferences{{ID: photo.ID, Sha256: photo.Sha256, Caption: photo.Caption}}

		documents, photos := *r.application.Handler.Documents, *r.application.Handler.Photos
		documents.Now, photos.Now = r.getTime, r.getTime
		issuance := openapi.Issuance{ProvisionalNumber: generateProvisionalNumber(), IssuedAt: r.now}
		if _, err := documents.Issue(r.ctx, actor, document.Submission{DocumentDraft: draft, Issuance: issuance}, ""); err != nil {
			return err
		}
		_, err = photos.Upload(r.ctx, actor, photo, data)
		return err
	})
	return &draft.ID
}

func (r *recorder) recordEvent(actor officer.Actor, event openapi.CaseEvent) {
	r.run(func() error {
		event.ID, event.PropertyID, event.OccurredAt, event.Context = uuid.New(), r.site.ID, r.now, r.getContext()
		events := *r.application.Handler.CaseEvents
		events.Now = r.getTime
		_, err := events.Record(r.ctx, actor, event)
		return err
	})
}

// deliver prints the document documentID and hands it to the owner.
func (r *recorder) deliver(actor officer.Actor, documentID *uuid.UUID) {
	r.recordEvent(actor, openapi.CaseEvent{Type: openapi.CaseEventTypePrinted, DocumentID: documentID})
	r.recordEvent(actor, openapi.CaseEvent{
		Type: openapi.CaseEventTypeDeliveryAttempt, DocumentID: documentID, Method: new(openapi.DeliveryMethodHandedOver),
		RecipientName: r.site.OwnerName, SignatureURL: r.drawSignature(record.GetValue(r.site.OwnerName)),
	})
}

func (r *recorder) requestSignature(actor officer.Actor, input openapi.SignatureRequestInput) {
	r.run(func() error {
		input.ID, input.PropertyID, input.Snapshot, input.OccurredAt, input.RequestedAt = uuid.New(), r.site.ID, r.snapshot, r.now, r.now
		documents := *r.application.Handler.Documents
		documents.Now = r.getTime
		_, err := documents.CreateSignatureRequest(r.ctx, actor, input)
		return err
	})
}

func generateProvisionalNumber() string {
	// Crockford base 32 has 0, 1, 8 and 9 in place of these letters.
	text := strings.NewReplacer("I", "0", "L", "1", "O", "8", "U", "9").Replace(rand.Text())
	return "PROV-" + text[:4] + "-" + text[4:8]
}

// Package document issues the numbered documents and keeps their derived state.
package document

import (
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"
	"gorm.io/gorm"

	"aplomb/server/internal/database"
	"aplomb/server/internal/followup"
	"aplomb/server/internal/openapi"
	"aplomb/server/internal/settingscache"
)

// Service implements the operations on documents, refusals and signature requests.
type Service struct {
	DB       *gorm.DB
	Now      func() time.Time
	Settings *settingscache.Cache
}

// Submission is a document of any type as the phone sends it.
type Submission struct {
	openapi.DocumentDraft
	openapi.Issuance
}

// Content is the immutable part of a document: the submission and what the server knew on receipt.
type Content struct {
	Submission
	Number           string                 `json:"number,omitempty"`
	Officer          openapi.Author         `json:"officer"`
	PreparedBy       *openapi.Author        `json:"preparedBy,omitempty"`
	ReceivedAt       time.Time              `json:"receivedAt"`
	ClockSkewSeconds *int                   `json:"clockSkewSeconds,omitempty"`
	Flags            []openapi.DocumentFlag `json:"flags"`
	RequestHash      string                 `json:"requestHash"`
	// AppliedSettingsRevision is the snapshot's revision, unless a restore lost that one.
	AppliedSettingsRevision int `json:"appliedSettingsRevision"`
	// ReplacedNumber is a reclaimNumber that was not available.
	ReplacedNumber string `json:"replacedNumber,omitempty"`
}

// Row is a row of the documents table.
type Row struct {
	ID           uuid.UUID
	Content      Content         `gorm:"serializer:json"`
	DerivedState DerivedState    `gorm:"embedded"`
	Review       *openapi.Review `gorm:"serializer:json"`
	Revision     int
	PDFSHA256    *string `gorm:"column:pdf_sha256"`
}

// TableName implements GORM's Tabler.
func (Row) TableName() string { return "documents" }

// FindRow returns the document id, or a 404 problem.
func FindRow(tx *gorm.DB, id uuid.UUID) (Row, error) {
	return database.FindByID[Row](tx, "document", id)
}

// ToAPI returns the document as it stands on the date today.
func (r Row) ToAPI(today time.Time) openapi.Document {
	content, derived := r.Content, r.DerivedState
	result := ConvertDraft(content.DocumentDraft)
	result.ProvisionalNumber, result.IssuedAt = content.ProvisionalNumber, content.IssuedAt
	result.Number, result.ReceivedAt = content.Number, content.ReceivedAt
	result.OfficerID, result.Officer, result.PreparedBy = content.Officer.ID, content.Officer, content.PreparedBy
	result.ClockSkewSeconds, result.Flags = content.ClockSkewSeconds, content.Flags
	result.State, result.PhotosComplete, result.CorrectedByID = derived.State, derived.PhotosComplete, derived.CorrectedByID
	result.Review, result.Revision = r.Review, r.Revision
	result.PdfURL = "/documents/" + r.ID.String() + "/pdf"
	if derived.FollowUpStatus != nil {
		result.FollowUpStatus = new(followup.ApplyDeadline(*derived.FollowUpStatus, *derived.CurrentDueOn, today))
		result.CurrentDueOn = &types.Date{Time: *derived.CurrentDueOn}
	}
	return result
}

// ConvertDraft returns a Document that has only the members of draft.
func ConvertDraft(draft openapi.DocumentDraft) openapi.Document {
	return openapi.Document{
		ID: draft.ID, PropertyID: draft.PropertyID, Type: draft.Type, Snapshot: draft.Snapshot, Context: draft.Context,
		Photos: draft.Photos, SignatureURL: draft.SignatureURL, CorrectedDocumentID: draft.CorrectedDocumentID,
		Reasons: draft.Reasons, ReasonText: draft.ReasonText, DeadlineDays: draft.DeadlineDays, DueOn: draft.DueOn,
		Observations: draft.Observations, RecipientName: draft.RecipientName, EscalatedSummonsID: draft.EscalatedSummonsID,
		OccurredAt: draft.OccurredAt, Attendees: draft.Attendees, Findings: draft.Findings, SummonsIds: draft.SummonsIds,
		SignatureRequestID: draft.SignatureRequestID, Items: draft.Items, Verdict: draft.Verdict, LiftedSummonsID: draft.LiftedSummonsID,
	}
}

// listAudience returns the officers whose phones download the document.
func (c Content) listAudience() []uuid.UUID {
	if c.PreparedBy != nil && c.PreparedBy.ID != c.Officer.ID {
		return []uuid.UUID{c.Officer.ID, c.PreparedBy.ID}
	}
	return []uuid.UUID{c.Officer.ID}
}

// GetAuditDetails returns the details of an audit entry about something appended to the document.
func (r Row) GetAuditDetails() map[string]any {
	return map[string]any{"documentId": r.ID, "number": r.Content.Number}
}

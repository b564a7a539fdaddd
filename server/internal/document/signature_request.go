package document

import (
	"context"
	"errors"
	"net/http"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"aplomb/server/internal/changefeed"
	"aplomb/server/internal/database"
	"aplomb/server/internal/officer"
	"aplomb/server/internal/openapi"
	"aplomb/server/internal/problem"
	"aplomb/server/internal/record"
)

var errSignatureRequestSigned = problem.New(http.StatusConflict, "signature_request_signed", "signatureRequestId names a request that another report has already signed")

type signatureRequestContent struct {
	openapi.SignatureRequestInput
	Officer     openapi.Author `json:"officer"`
	ReceivedAt  time.Time      `json:"receivedAt"`
	RequestHash string         `json:"requestHash"`
}

// CreateSignatureRequest stores a report for a sworn officer to sign.
func (s *Service) CreateSignatureRequest(ctx context.Context, actor officer.Actor, input openapi.SignatureRequestInput) (openapi.SignatureRequest, error) {
	db := s.DB.WithContext(ctx)
	requestHash, err := record.HashRequest(actor, input)
	if err != nil {
		return openapi.SignatureRequest{}, err
	}
	err = record.LockCase(db, input.PropertyID, func(tx *gorm.DB, propertyCase record.Case) error {
		if isReplay, err := record.SignatureRequests.IsReplay(tx, input.ID, requestHash); isReplay || err != nil {
			return err
		}
		if err := actor.Require(openapi.PermissionWriteReport); err != nil {
			return err
		}
		report, err := record.Convert[Content](input)
		if err != nil {
			return err
		}
		now := s.Now()
		report.Type, report.ReceivedAt = openapi.DocumentTypeReport, now
		if err := (validator{tx: tx, actor: actor, propertyCase: propertyCase, content: &report}).validateDraft(); err != nil {
			return err
		}

		content := signatureRequestContent{SignatureRequestInput: input, Officer: actor.ToAuthor(), ReceivedAt: now, RequestHash: requestHash}
		entry := record.SignatureRequests.NewEntry(actor, input.PropertyID, input.ID, now).WithContext(input.Context)
		if err := record.SignatureRequests.Insert(tx, content, entry); err != nil {
			return err
		}
		return changefeed.Record(tx, changefeed.SignatureRequest, input.ID)
	})
	if err != nil {
		return openapi.SignatureRequest{}, err
	}
	return findSignatureRequest(db, input.ID)
}

// FindSignatureRequestReference is FindReference for the signatureRequestId of a request.
func FindSignatureRequestReference(tx *gorm.DB, propertyCase record.Case, now time.Time, id uuid.UUID) (*openapi.SignatureRequest, error) {
	const field = "signatureRequestId"
	request, err := findSignatureRequest(tx, id)
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return nil, record.RejectMissingReference(tx, now, field)
	} else if err != nil {
		return nil, err
	}
	return &request, propertyCase.RequireMember(field, request.PropertyID)
}

// validateSignatureRequest names the request's author as the report's, provided that the report is what they wrote.
func (v validator) validateSignatureRequest() error {
	report := v.content
	if report.SignatureRequestID == nil {
		return nil
	}
	request, err := FindSignatureRequestReference(v.tx, v.propertyCase, report.ReceivedAt, *report.SignatureRequestID)
	switch {
	case err != nil:
		return err
	case request == nil:
		report.addFlag(openapi.DocumentFlagReferenceMissing)
		return nil
	case request.Status == openapi.SignatureRequestStatusSigned:
		return errSignatureRequestSigned
	case request.Status == openapi.SignatureRequestStatusReturned:
		report.addFlag(openapi.DocumentFlagAlreadyClosed)
	}
	if field := findChangedField(*request, report.DocumentDraft); field != "" {
		return problem.InvalidField(field, "invalid", field+" must equal that of the signature request")
	}
	report.PreparedBy = &request.Officer
	return nil
}

func findChangedField(request openapi.SignatureRequest, report openapi.DocumentDraft) string {
	isSamePhoto := func(left, right openapi.PhotoReference) bool {
		return left.ID == right.ID && left.Sha256 == right.Sha256 && record.GetValue(left.Caption) == record.GetValue(right.Caption)
	}
	switch {
	case request.Findings != record.GetValue(report.Findings):
		return "findings"
	case record.GetValue(request.Attendees) != record.GetValue(report.Attendees):
		return "attendees"
	case !request.OccurredAt.Equal(record.GetValue(report.OccurredAt)):
		return "occurredAt"
	case !slices.Equal(request.SummonsIds, report.SummonsIds):
		return "summonsIds"
	case !slices.EqualFunc(record.GetValue(request.Photos), record.GetValue(report.Photos), isSamePhoto):
		return "photos"
	}
	return ""
}

// LoadSignatureRequestChanges is the change feed's loader for signature requests.
func LoadSignatureRequestChanges(tx *gorm.DB, ids []uuid.UUID) ([]openapi.Change, error) {
	requests, err := listSignatureRequests(tx, ids)
	changes := make([]openapi.Change, len(requests))
	for index := range requests {
		changes[index].SignatureRequest = &requests[index]
	}
	return changes, err
}

func findSignatureRequest(tx *gorm.DB, id uuid.UUID) (openapi.SignatureRequest, error) {
	requests, err := listSignatureRequests(tx, []uuid.UUID{id})
	if err != nil {
		return openapi.SignatureRequest{}, err
	}
	if len(requests) == 0 {
		return openapi.SignatureRequest{}, gorm.ErrRecordNotFound
	}
	return requests[0], nil
}

// listSignatureRequests derives each status. Signing outranks a return, since it issued a document.
func listSignatureRequests(tx *gorm.DB, ids []uuid.UUID) ([]openapi.SignatureRequest, error) {
	var rows []struct {
		Request    openapi.SignatureRequest `gorm:"serializer:json"`
		Return     *openapi.CaseEvent       `gorm:"serializer:json"`
		DocumentID *uuid.UUID
	}
	err := tx.Raw(`
		SELECT request.content AS request,
			(SELECT content FROM case_events WHERE signature_request_id = request.id ORDER BY occurred_at, id LIMIT 1) AS "return",
			(SELECT id FROM documents WHERE signature_request_id = request.id) AS document_id
		FROM signature_requests AS request WHERE id = ANY(?::uuid[])`, database.UUIDs(ids)).Scan(&rows).Error

	requests := make([]openapi.SignatureRequest, len(rows))
	for index, row := range rows {
		request := row.Request
		switch {
		case row.DocumentID != nil:
			request.Status, request.DocumentID = openapi.SignatureRequestStatusSigned, row.DocumentID
		case row.Return != nil:
			request.Status, request.ReturnedBy, request.ReturnComment = openapi.SignatureRequestStatusReturned, &row.Return.Officer, row.Return.Note
		default:
			request.Status = openapi.SignatureRequestStatusPending
		}
		requests[index] = request
	}
	return requests, err
}

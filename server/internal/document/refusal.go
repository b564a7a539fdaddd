package document

import (
	"context"
	"encoding/json"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"aplomb/server/internal/audit"
	"aplomb/server/internal/officer"
	"aplomb/server/internal/openapi"
	"aplomb/server/internal/problem"
	"aplomb/server/internal/property"
	"aplomb/server/internal/record"
)

type refusalContent struct {
	DocumentID uuid.UUID             `json:"documentId"`
	PropertyID *uuid.UUID            `json:"propertyId,omitempty"`
	Type       *openapi.DocumentType `json:"type,omitempty"`
	Officer    openapi.Author        `json:"officer"`
	Code       string                `json:"code"`
	RefusedAt  time.Time             `json:"refusedAt"`
	// Body is the request's JSON as text, because jsonb rejects some of what gets a request refused.
	Body string `json:"body"`
}

type refusalRow struct {
	Content refusalContent `gorm:"serializer:json"`
}

func (refusalRow) TableName() string { return "refusals" }

// refusedBody is a request body that may not match its schema.
type refusedBody map[string]any

// parseRefusedBody returns an empty body unless text is a JSON object.
func parseRefusedBody(text []byte) refusedBody {
	body := refusedBody{}
	_ = json.Unmarshal(text, &body)
	return body
}

func (b refusedBody) getText(name string) *string {
	if text, ok := b[name].(string); ok {
		return &text
	}
	return nil
}

func (b refusedBody) getID(name string) *uuid.UUID {
	if id, err := uuid.Parse(record.GetValue(b.getText(name))); err == nil {
		return &id
	}
	return nil
}

// RecordRefusal stores and audits the first refusal of a document, which may already be on paper.
// An empty documentType is read from body. A body without an ID identifies no document, and is ignored.
func (s *Service) RecordRefusal(ctx context.Context, actor officer.Actor, documentType openapi.DocumentType, body []byte, cause *problem.Error) error {
	fields := parseRefusedBody(body)
	id := fields.getID("id")
	if id == nil {
		return nil
	}
	content := refusalContent{
		DocumentID: *id, PropertyID: fields.getID("propertyId"),
		Officer: actor.ToAuthor(), Code: cause.Code, RefusedAt: s.Now(), Body: string(body),
	}
	if documentType == "" {
		documentType = openapi.DocumentType(record.GetValue(fields.getText("type")))
	}
	if documentType.Valid() {
		content.Type = &documentType
	}

	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		chainID := audit.OrganisationChainID
		if caseIDs, err := property.ListCaseIDs(tx, record.GetValue(content.PropertyID)); err != nil {
			return err
		} else if len(caseIDs) > 0 {
			chainID = *content.PropertyID
		}
		if err := audit.LockChains(tx, chainID); err != nil {
			return err
		}
		var isKnown bool
		err := tx.Raw("SELECT EXISTS (SELECT FROM refusals WHERE id = ?) OR EXISTS (SELECT FROM documents WHERE id = ?)", id, id).Row().Scan(&isKnown)
		if err != nil || isKnown {
			return err
		}
		entry := record.Refusals.NewEntry(actor, chainID, *id, content.RefusedAt)
		entry.Details = map[string]any{"code": cause.Code}
		return record.Refusals.Insert(tx, content, entry)
	})
}

// IsRefused reports whether a request for the document id was ever refused.
func (s *Service) IsRefused(ctx context.Context, id uuid.UUID) (bool, error) {
	var isRefused bool
	err := s.DB.WithContext(ctx).Raw("SELECT EXISTS (SELECT FROM refusals WHERE id = ?)", id).Row().Scan(&isRefused)
	return isRefused, err
}

// ListRefusals returns one page of the refused documents that no retry has issued, newest first.
func (s *Service) ListRefusals(ctx context.Context, actor officer.Actor, params openapi.ListRefusalsParams) (openapi.RefusalList, error) {
	if err := actor.Require(openapi.PermissionSupervise); err != nil {
		return openapi.RefusalList{}, err
	}
	query := s.DB.WithContext(ctx).Where("NOT EXISTS (SELECT FROM documents WHERE documents.id = refusals.id)")
	rows, nextCursor, err := findPage(query, "refused_at", params.Cursor, *params.Limit, func(row refusalRow) pagePosition {
		return pagePosition{Time: row.Content.RefusedAt, ID: row.Content.DocumentID}
	})
	page := openapi.RefusalList{Items: make([]openapi.Refusal, len(rows)), NextCursor: nextCursor}
	for index, row := range rows {
		page.Items[index] = row.Content.toAPI()
	}
	return page, err
}

func (c refusalContent) toAPI() openapi.Refusal {
	body := parseRefusedBody([]byte(c.Body))
	snapshot, _ := body["snapshot"].(map[string]any)
	return openapi.Refusal{
		DocumentID: c.DocumentID, PropertyID: c.PropertyID, Type: c.Type, Officer: c.Officer, Code: c.Code, RefusedAt: c.RefusedAt,
		ProvisionalNumber: body.getText("provisionalNumber"), Address: refusedBody(snapshot).getText("address"), Content: body,
	}
}

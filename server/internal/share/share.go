// Package share manages the links that serve a document's PDF without signing in.
package share

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"aplomb/server/internal/audit"
	"aplomb/server/internal/database"
	"aplomb/server/internal/document"
	"aplomb/server/internal/documentpdf"
	"aplomb/server/internal/officer"
	"aplomb/server/internal/openapi"
	"aplomb/server/internal/record"
)

const (
	// PathPrefix precedes the token in a link.
	PathPrefix = "/shared/"
	lifetime   = 30 * 24 * time.Hour
)

// The causes for which a link does not open.
var (
	ErrUnknown = errors.New("share token is unknown")
	ErrExpired = errors.New("share has expired")
	ErrRevoked = errors.New("share is revoked")
)

// Service implements the operations on links.
type Service struct {
	DB        *gorm.DB
	Now       func() time.Time
	PDFs      *documentpdf.Service
	PublicURL string
	// TokenKey signs the tokens. Changing it invalidates every link.
	TokenKey []byte
}

type shareContent struct {
	ID          uuid.UUID      `json:"id"`
	DocumentID  uuid.UUID      `json:"documentId"`
	Officer     openapi.Author `json:"officer"`
	CreatedAt   time.Time      `json:"createdAt"`
	ExpiresAt   time.Time      `json:"expiresAt"`
	RequestHash string         `json:"requestHash"`
}

type shareRow struct {
	Content   shareContent `gorm:"serializer:json"`
	RevokedAt *time.Time
}

func (shareRow) TableName() string { return "shares" }

// Create returns a new link to the document documentID, or the same link when it is a replay.
func (s *Service) Create(ctx context.Context, actor officer.Actor, documentID uuid.UUID, input openapi.ShareInput) (openapi.Share, error) {
	db := s.DB.WithContext(ctx)
	requestHash, err := record.HashRequest(actor, []any{documentID, input})
	if err != nil {
		return openapi.Share{}, err
	}
	err = document.LockDocument(db, documentID, func(tx *gorm.DB, _ record.Case, shared document.Row) error {
		if isReplay, err := record.Shares.IsReplay(tx, input.ID, requestHash); isReplay || err != nil {
			return err
		}
		now := s.Now()
		content := shareContent{ID: input.ID, DocumentID: documentID, Officer: actor.ToAuthor(), CreatedAt: now, ExpiresAt: now.Add(lifetime), RequestHash: requestHash}
		entry := record.Shares.NewEntry(actor, shared.Content.PropertyID, input.ID, now).WithContext(input.Context)
		entry.Details = shared.GetAuditDetails()
		return record.Shares.Insert(tx, content, entry)
	})
	if err != nil {
		return openapi.Share{}, err
	}
	row, err := findRow(db, input.ID)
	return s.convertRow(row), err
}

// List returns every link of the document documentID, newest first.
func (s *Service) List(ctx context.Context, documentID uuid.UUID) (openapi.ShareList, error) {
	db := s.DB.WithContext(ctx)
	if _, err := document.FindRow(db, documentID); err != nil {
		return openapi.ShareList{}, err
	}
	var rows []shareRow
	err := db.Order("created_at DESC, id").Find(&rows, "document_id = ?", documentID).Error
	list := openapi.ShareList{Items: make([]openapi.Share, len(rows))}
	for index, row := range rows {
		list.Items[index] = s.convertRow(row)
	}
	return list, err
}

// Revoke ends the link id, as its creator or a supervisor. Repeating it changes nothing.
func (s *Service) Revoke(ctx context.Context, actor officer.Actor, id uuid.UUID) (openapi.Share, error) {
	db := s.DB.WithContext(ctx)
	row, err := findRow(db, id)
	if err != nil {
		return openapi.Share{}, err
	}
	if row.Content.Officer.ID != actor.ID {
		if err := actor.Require(openapi.PermissionSupervise); err != nil {
			return openapi.Share{}, err
		}
	}
	if err := revokeShare(db, row.Content, actor.NewAuditEntry(record.Shares.EntityType, id.String(), record.ActionRevoked, s.Now())); err != nil {
		return openapi.Share{}, err
	}
	row, err = findRow(db, id)
	return s.convertRow(row), err
}

// Open returns the number and the PDF of the document behind token, and audits the opening.
func (s *Service) Open(ctx context.Context, token string) (number string, data []byte, err error) {
	db := s.DB.WithContext(ctx)
	id, ok := parseToken(s.TokenKey, token)
	if !ok {
		return "", nil, ErrUnknown
	}
	row, err := findRow(db, id)
	switch {
	case record.IsNotFound(err):
		return "", nil, ErrUnknown
	case err != nil:
		return "", nil, err
	case row.RevokedAt != nil:
		return "", nil, ErrRevoked
	case s.Now().After(row.Content.ExpiresAt):
		return "", nil, ErrExpired
	}

	if data, err = s.PDFs.Read(ctx, row.Content.DocumentID); err != nil {
		return "", nil, err
	}
	err = document.LockDocument(db, row.Content.DocumentID, func(tx *gorm.DB, _ record.Case, shared document.Row) error {
		number = shared.Content.Number
		return audit.Append(tx, audit.Entry{
			ChainID:     shared.Content.PropertyID,
			EntityType:  record.Shares.EntityType,
			EntityID:    id.String(),
			Action:      record.ActionOpened,
			At:          s.Now(),
			ContentHash: audit.HashBytes(data),
			Details:     shared.GetAuditDetails(),
		})
	})
	return number, data, err
}

func findRow(tx *gorm.DB, id uuid.UUID) (shareRow, error) {
	return database.FindByID[shareRow](tx, "share", id)
}

func (s *Service) convertRow(row shareRow) openapi.Share {
	content := row.Content
	return openapi.Share{
		ID: content.ID, DocumentID: content.DocumentID, Officer: content.Officer, CreatedAt: content.CreatedAt, ExpiresAt: content.ExpiresAt,
		RevokedAt: row.RevokedAt, URL: s.PublicURL + PathPrefix + formatToken(s.TokenKey, content.ID),
	}
}

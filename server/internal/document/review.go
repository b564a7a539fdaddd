package document

import (
	"context"
	"net/http"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"aplomb/server/internal/audit"
	"aplomb/server/internal/officer"
	"aplomb/server/internal/openapi"
	"aplomb/server/internal/problem"
	"aplomb/server/internal/record"
)

var errAlreadyReviewed = problem.New(http.StatusConflict, "already_reviewed", "the compliance report already has a different review")

// Review marks the compliance report id as reviewed. A review is final; repeating it changes nothing.
func (s *Service) Review(ctx context.Context, actor officer.Actor, id uuid.UUID, input openapi.ReviewInput) (openapi.Document, error) {
	if err := actor.Require(openapi.PermissionSupervise); err != nil {
		return openapi.Document{}, err
	}
	err := LockDocument(s.DB.WithContext(ctx), id, func(tx *gorm.DB, propertyCase record.Case, row Row) error {
		if row.Content.Type != openapi.DocumentTypeCompliance {
			return problem.NotFound("compliance report", id)
		}
		if stored := row.Review; stored != nil {
			if stored.Officer.ID == actor.ID && stored.Outcome == input.Outcome && record.GetValue(stored.Comment) == record.GetValue(input.Comment) {
				return nil
			}
			return errAlreadyReviewed
		}

		review := openapi.Review{Outcome: input.Outcome, Comment: input.Comment, Officer: actor.ToAuthor(), ReviewedAt: s.Now()}
		entry := record.Documents.NewEntry(actor, row.Content.PropertyID, id, review.ReviewedAt)
		entry.Action = record.ActionReviewed
		entry.Details = map[string]any{"number": row.Content.Number, "outcome": review.Outcome}
		err := tx.Raw("UPDATE documents SET review = ? WHERE id = ? RETURNING hash_content(review)", audit.JSON(review), id).Row().Scan(&entry.ContentHash)
		if err != nil {
			return err
		}
		if err := audit.Append(tx, entry); err != nil {
			return err
		}
		if err := propertyCase.MarkChanged(tx); err != nil {
			return err
		}
		return Refresh(tx, propertyCase, id)
	})
	if err != nil {
		return openapi.Document{}, err
	}
	return s.Find(ctx, id)
}

// LockDocument is record.LockCase for the case of the document id, which it reads under the lock.
func LockDocument(db *gorm.DB, id uuid.UUID, write func(tx *gorm.DB, propertyCase record.Case, row Row) error) error {
	unlocked, err := FindRow(db, id)
	if err != nil {
		return err
	}
	return record.LockCase(db, unlocked.Content.PropertyID, func(tx *gorm.DB, propertyCase record.Case) error {
		row, err := FindRow(tx, id)
		if err != nil {
			return err
		}
		return write(tx, propertyCase, row)
	})
}

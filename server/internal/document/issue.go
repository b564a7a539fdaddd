package document

import (
	"context"
	"encoding/json"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"aplomb/server/internal/changefeed"
	"aplomb/server/internal/officer"
	"aplomb/server/internal/openapi"
	"aplomb/server/internal/problem"
	"aplomb/server/internal/record"
	"aplomb/server/internal/settingscache"
)

// Issue numbers and stores submission, or returns the stored document when it is a replay.
// reclaimNumber is the number that the document held before a restore, or empty.
func (s *Service) Issue(ctx context.Context, actor officer.Actor, submission Submission, reclaimNumber string) (openapi.Document, error) {
	db := s.DB.WithContext(ctx)
	requestHash, err := record.HashRequest(actor, submission)
	if err != nil {
		return openapi.Document{}, err
	}
	latestSettings, err := s.Settings.FindLatest(db)
	if err != nil {
		return openapi.Document{}, err
	}

	var row Row
	err = record.LockCase(db, submission.PropertyID, func(tx *gorm.DB, propertyCase record.Case) error {
		isReplay, err := record.Documents.IsReplay(tx, submission.ID, requestHash)
		if err != nil {
			return err
		}
		if isReplay {
			row, err = FindRow(tx, submission.ID)
			return err
		}
		content := newContent(actor, submission, requestHash, s.Now())
		if len(propertyCase) == 0 {
			if propertyCase, err = recoverCase(tx, actor, content); err != nil {
				return err
			}
		}
		check := validator{tx: tx, actor: actor, propertyCase: propertyCase, content: &content}
		if err := check.validateDocument(s.Settings, latestSettings); err != nil {
			return err
		}
		row, err = insertDocument(tx, actor, propertyCase, content, reclaimNumber, latestSettings)
		return err
	})
	if err != nil {
		return openapi.Document{}, s.recordIssueFailure(ctx, actor, submission, err)
	}

	// After the commit, because a transaction that notifies commits under a cluster-wide lock.
	if err := notifyAudience(db, row); err != nil {
		slog.WarnContext(ctx, "hub notification failed", "documentId", row.ID, "error", err)
	}
	return row.ToAPI(latestSettings.GetDate(s.Now())), nil
}

func newContent(actor officer.Actor, submission Submission, requestHash string, now time.Time) Content {
	content := Content{Submission: submission, Officer: actor.ToAuthor(), ReceivedAt: now, RequestHash: requestHash, Flags: []openapi.DocumentFlag{}}
	if actor.ClockSkew != nil {
		content.ClockSkewSeconds = new(int(actor.ClockSkew.Round(time.Second).Seconds()))
	}
	if record.GetValue(actor.ClockSkew).Abs() > officer.MaxClockSkew || submission.IssuedAt.Sub(now) > officer.MaxClockSkew {
		content.addFlag(openapi.DocumentFlagClockSkew)
	}
	return content
}

func insertDocument(tx *gorm.DB, actor officer.Actor, propertyCase record.Case, content Content, reclaimNumber string, latestSettings settingscache.Settings) (Row, error) {
	number := Number{Prefix: rulesByType[content.Type].prefix, Year: latestSettings.GetDate(content.ReceivedAt).Year()}
	if reclaimNumber != "" {
		reclaimed, isReclaimable, err := findReclaimableNumber(tx, reclaimNumber, number.Prefix)
		if err != nil {
			return Row{}, err
		}
		if isReclaimable {
			number = reclaimed
		} else {
			content.ReplacedNumber = reclaimNumber
			content.addFlag(openapi.DocumentFlagNumberReplaced)
		}
	}

	row := Row{ID: content.ID, Content: content, Revision: 1}
	var err error
	if row.DerivedState, err = deriveInitialState(tx, row); err != nil {
		return row, err
	}
	if err := propertyCase.MarkChanged(tx); err != nil {
		return row, err
	}
	if err := recordChange(tx, row); err != nil {
		return row, err
	}

	entry := record.Documents.NewEntry(actor, content.PropertyID, content.ID, content.ReceivedAt).WithContext(content.Context)
	if row.Content.Number, err = insertNumbered(tx, row, number, entry); err != nil {
		return row, err
	}
	return row, applyConsequences(tx, propertyCase, row.Content)
}

// applyConsequences runs no statement for a Warning or a Notice that refers to no other document.
func applyConsequences(tx *gorm.DB, propertyCase record.Case, content Content) error {
	if err := Refresh(tx, propertyCase, ListSupersededIDs(content.DocumentDraft)...); err != nil {
		return err
	}
	switch {
	case content.SignatureRequestID != nil:
		return changefeed.Record(tx, changefeed.SignatureRequest, *content.SignatureRequestID)
	case content.Type == openapi.DocumentTypeCompliance:
		return queueReviewMail(tx, content)
	case content.Type == openapi.DocumentTypeStoppage:
		if err := refreshWorkStopped(tx, propertyCase); err != nil {
			return err
		}
		return queueStoppageMail(tx, content)
	}
	return nil
}

// ListSupersededIDs returns the documents that draft corrects, escalates or lifts.
func ListSupersededIDs(draft openapi.DocumentDraft) []uuid.UUID {
	var ids []uuid.UUID
	for _, id := range []*uuid.UUID{draft.CorrectedDocumentID, draft.EscalatedSummonsID, draft.LiftedSummonsID} {
		if id != nil {
			ids = append(ids, *id)
		}
	}
	return ids
}

// recordIssueFailure returns cause, once it is recorded if it ends the phone's retries.
func (s *Service) recordIssueFailure(ctx context.Context, actor officer.Actor, submission Submission, cause error) error {
	refusal, ok := problem.As(cause)
	if !ok || refusal.Is(problem.ErrIDConflict) {
		return cause
	}
	body, err := json.Marshal(submission)
	if err != nil {
		return err
	}
	if err := s.RecordRefusal(ctx, actor, submission.Type, body, refusal); err != nil {
		return err
	}
	return cause
}

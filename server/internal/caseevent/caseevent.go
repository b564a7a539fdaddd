// Package caseevent appends what follows a document or happens on a site: prints, delivery attempts,
// visits and follow-ups.
package caseevent

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"aplomb/server/internal/changefeed"
	"aplomb/server/internal/database"
	"aplomb/server/internal/document"
	"aplomb/server/internal/officer"
	"aplomb/server/internal/openapi"
	"aplomb/server/internal/property"
	"aplomb/server/internal/record"
)

// Service records case events.
type Service struct {
	DB  *gorm.DB
	Now func() time.Time
}

type eventContent struct {
	openapi.CaseEvent
	RequestHash string `json:"requestHash"`
}

// Record appends event, or returns the stored one when it is a replay. It sets Officer and ReceivedAt.
// An event on a summons that was closed meanwhile is kept: the status follows from all of them.
func (s *Service) Record(ctx context.Context, actor officer.Actor, event openapi.CaseEvent) (openapi.CaseEvent, error) {
	db := s.DB.WithContext(ctx)
	requestHash, err := record.HashRequest(actor, event)
	if err != nil {
		return event, err
	}
	err = record.LockCase(db, event.PropertyID, func(tx *gorm.DB, propertyCase record.Case) error {
		if isReplay, err := record.CaseEvents.IsReplay(tx, event.ID, requestHash); isReplay || err != nil {
			return err
		}
		event.Officer, event.ReceivedAt = actor.ToAuthor(), s.Now()
		return insertEvent(tx, actor, propertyCase, eventContent{CaseEvent: event, RequestHash: requestHash})
	})
	if err != nil {
		return event, err
	}
	stored, err := listByID(db, []uuid.UUID{event.ID})
	if err != nil {
		return event, err
	}
	return stored[0], nil
}

func insertEvent(tx *gorm.DB, actor officer.Actor, propertyCase record.Case, event eventContent) error {
	target, err := validateEvent(tx, actor, propertyCase, event.CaseEvent)
	if err != nil {
		return err
	}
	entry := record.CaseEvents.NewEntry(actor, event.PropertyID, event.ID, event.ReceivedAt).WithContext(event.Context)
	entry.Action = string(event.Type)
	if target != nil {
		entry.Details = target.GetAuditDetails()
	}
	if err := record.CaseEvents.Insert(tx, event, entry); err != nil {
		return err
	}
	if err := propertyCase.MarkChanged(tx); err != nil {
		return err
	}
	if err := changefeed.RecordOwned(tx, changefeed.CaseEvent, actor.ID, event.ID); err != nil {
		return err
	}

	switch {
	case event.PhotoID != nil:
		return document.RefreshAwaitingPhoto(tx, propertyCase, *event.PhotoID)
	case event.DocumentID != nil:
		return document.Refresh(tx, propertyCase, *event.DocumentID)
	case event.SignatureRequestID != nil:
		return changefeed.Record(tx, changefeed.SignatureRequest, *event.SignatureRequestID)
	case event.ProgressPct != nil:
		return updateProgress(tx, actor, propertyCase, event.CaseEvent)
	}
	return nil
}

// updateProgress keeps the latest observation. A visit dated after its receipt counts from its
// receipt, or a phone with a fast clock would mask the visits that follow.
func updateProgress(tx *gorm.DB, actor officer.Actor, propertyCase record.Case, visit openapi.CaseEvent) error {
	observedAt := visit.OccurredAt
	if observedAt.After(visit.ReceivedAt) {
		observedAt = visit.ReceivedAt
	}
	observation := property.Observation{ProgressPct: *visit.ProgressPct, ObservedAt: observedAt}
	return property.ApplyObservation(tx, actor, observation, visit.ReceivedAt, propertyCase...)
}

// ListForCase returns every event of propertyCase, oldest first.
func ListForCase(tx *gorm.DB, propertyCase record.Case) ([]openapi.CaseEvent, error) {
	return record.ListContents[openapi.CaseEvent](tx.Where("property_id IN ?", propertyCase).Order("occurred_at, id"), record.CaseEvents)
}

func listByID(tx *gorm.DB, ids database.UUIDs) ([]openapi.CaseEvent, error) {
	return record.ListContents[openapi.CaseEvent](tx.Where("id = ANY(?::uuid[])", ids), record.CaseEvents)
}

// LoadChanges is the change feed's loader for case events.
func LoadChanges(tx *gorm.DB, ids []uuid.UUID) ([]openapi.Change, error) {
	events, err := listByID(tx, ids)
	changes := make([]openapi.Change, len(events))
	for index := range events {
		changes[index].CaseEvent = &events[index]
	}
	return changes, err
}

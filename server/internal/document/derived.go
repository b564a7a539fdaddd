package document

import (
	"reflect"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"aplomb/server/internal/changefeed"
	"aplomb/server/internal/database"
	"aplomb/server/internal/followup"
	"aplomb/server/internal/openapi"
	"aplomb/server/internal/record"
	"aplomb/server/internal/signalr"
)

// DerivedState is what the records appended to a document imply. It does not depend on the order in
// which they arrived, and is stored only so that it can be queried.
type DerivedState struct {
	State openapi.DocumentState
	// FollowUpStatus is never overdue, which depends on the date. It is nil except on a summons.
	FollowUpStatus *openapi.FollowUpStatus
	CurrentDueOn   *time.Time
	CorrectedByID  *uuid.UUID
	PhotosComplete bool
}

// fact is a case event about a document, or a later document that refers to it.
type fact struct {
	DocumentID uuid.UUID
	// Type is a case event's type, or the FollowUpStatus that a later document causes.
	Type     string
	SourceID uuid.UUID
	DueOn    *time.Time
}

// DeriveStates returns the state of each row, from the records that exist now.
func DeriveStates(tx *gorm.DB, rows []Row) ([]DerivedState, error) {
	var documentIDs, photoIDs database.UUIDs
	for _, row := range rows {
		documentIDs = append(documentIDs, row.ID)
		for _, reference := range record.GetValue(row.Content.Photos) {
			photoIDs = append(photoIDs, reference.ID)
		}
	}
	factsByDocumentID, err := loadFacts(tx, documentIDs)
	if err != nil {
		return nil, err
	}
	photos, err := LoadPhotoIndex(tx, photoIDs)
	if err != nil {
		return nil, err
	}

	states := make([]DerivedState, len(rows))
	for index, row := range rows {
		states[index] = deriveState(row, factsByDocumentID[row.ID], photos)
	}
	return states, nil
}

// deriveInitialState skips the queries when no record can precede the new document row. Its photos can,
// when an earlier record listed them, and after a restore anything can.
func deriveInitialState(tx *gorm.DB, row Row) (DerivedState, error) {
	isRecovering, err := record.IsRecovering(tx, row.Content.ReceivedAt)
	if err != nil || (!isRecovering && len(record.GetValue(row.Content.Photos)) == 0) {
		return deriveState(row, nil, PhotoIndex{}), err
	}
	states, err := DeriveStates(tx, []Row{row})
	if err != nil {
		return DerivedState{}, err
	}
	return states[0], nil
}

func loadFacts(tx *gorm.DB, documentIDs database.UUIDs) (map[uuid.UUID][]fact, error) {
	var facts []fact
	err := tx.Raw(`
		SELECT document_id, type, id AS source_id, due_on, occurred_at AS at
		FROM case_events WHERE document_id = ANY(@ids)
		UNION ALL SELECT corrected_document_id, 'corrected', id, NULL, issued_at FROM documents WHERE corrected_document_id = ANY(@ids)
		UNION ALL SELECT escalated_summons_id, 'escalated', id, NULL, issued_at FROM documents WHERE escalated_summons_id = ANY(@ids)
		UNION ALL SELECT lifted_summons_id, 'lifted', id, NULL, issued_at FROM documents WHERE lifted_summons_id = ANY(@ids)
		ORDER BY at, source_id`, map[string]any{"ids": documentIDs}).Scan(&facts).Error
	factsByDocumentID := map[uuid.UUID][]fact{}
	for _, fact := range facts {
		factsByDocumentID[fact.DocumentID] = append(factsByDocumentID[fact.DocumentID], fact)
	}
	return factsByDocumentID, err
}

// deriveState takes facts oldest first, so the latest of several corrections is the one named.
func deriveState(row Row, facts []fact, photos PhotoIndex) DerivedState {
	state := DerivedState{State: openapi.DocumentStateIssued}
	var isPrinted bool
	var outcomes []openapi.FollowUpStatus
	var extensions []time.Time
	for _, fact := range facts {
		switch fact.Type {
		case string(openapi.CaseEventTypePrinted):
			isPrinted = true
		case string(openapi.CaseEventTypeExtended):
			extensions = append(extensions, *fact.DueOn)
		case string(openapi.FollowUpStatusCorrected):
			state.CorrectedByID = &fact.SourceID
		}
		if outcome := openapi.FollowUpStatus(fact.Type); outcome.Valid() {
			outcomes = append(outcomes, outcome)
		}
	}

	state.PhotosComplete = !slices.ContainsFunc(record.GetValue(row.Content.Photos), func(reference openapi.PhotoReference) bool {
		return !photos.IsReceived(reference) && !photos.IsLost(reference)
	})
	switch {
	case IsSummons(row.Content.Type):
		state.FollowUpStatus = new(followup.DeriveStatus(outcomes))
		state.CurrentDueOn = new(followup.DeriveDueOn(row.Content.DueOn.Time, extensions))
		if isPrinted {
			state.State = openapi.DocumentStatePrinted
		}
	case row.Review != nil:
		state.State = openapi.DocumentStateReviewed
	case row.Content.Type == openapi.DocumentTypeCompliance:
		state.State = openapi.DocumentStateSubmitted
	}
	return state
}

// Refresh stores the derived state of the documents ids after a record was appended to them.
// The transaction holds the lock of propertyCase, and marks it as changed.
func Refresh(tx *gorm.DB, propertyCase record.Case, ids ...uuid.UUID) error {
	if len(ids) == 0 {
		return nil
	}
	return refreshMatching(tx, propertyCase, gorm.Expr("id IN ?", ids))
}

// RefreshAwaitingPhoto is Refresh for the incomplete documents that list the photo photoID.
func RefreshAwaitingPhoto(tx *gorm.DB, propertyCase record.Case, photoID uuid.UUID) error {
	return refreshMatching(tx, propertyCase, gorm.Expr(
		"NOT photos_complete AND content -> 'photos' @> jsonb_build_array(jsonb_build_object('id', ?::uuid))", photoID))
}

func refreshMatching(tx *gorm.DB, propertyCase record.Case, condition any) error {
	var rows []Row
	if err := tx.Where("property_id IN ?", propertyCase).Where(condition).Find(&rows).Error; err != nil || len(rows) == 0 {
		return err
	}
	states, err := DeriveStates(tx, rows)
	if err != nil {
		return err
	}
	for index, row := range rows {
		if reflect.DeepEqual(row.DerivedState, states[index]) {
			continue
		}
		if err := storeState(tx, row, states[index]); err != nil {
			return err
		}
		if row.Content.Type == openapi.DocumentTypeStoppage {
			if err := refreshWorkStopped(tx, propertyCase); err != nil {
				return err
			}
		}
	}
	return nil
}

func storeState(tx *gorm.DB, row Row, state DerivedState) error {
	row.DerivedState = state
	row.Revision++
	err := tx.Select("State", "FollowUpStatus", "CurrentDueOn", "CorrectedByID", "PhotosComplete", "Revision").Updates(&row).Error
	if err != nil {
		return err
	}
	if err := recordChange(tx, row); err != nil {
		return err
	}
	return notifyAudience(tx, row)
}

func refreshWorkStopped(tx *gorm.DB, propertyCase record.Case) error {
	return propertyCase.UpdateProperties(tx).Update("work_stopped", gorm.Expr(
		"EXISTS (SELECT FROM documents WHERE type = 'stoppage' AND property_id IN ? AND follow_up_status NOT IN ?)",
		propertyCase, followup.EndingStatuses)).Error
}

func recordChange(tx *gorm.DB, row Row) error {
	for _, officerID := range row.Content.listAudience() {
		if err := changefeed.RecordOwned(tx, changefeed.Document, officerID, row.ID); err != nil {
			return err
		}
	}
	return nil
}

func notifyAudience(tx *gorm.DB, row Row) error {
	notification := openapi.DocumentNotification{DocumentID: row.ID, Number: row.Content.Number, State: row.DerivedState.State}
	for _, officerID := range row.Content.listAudience() {
		if err := signalr.NotifyDocumentChanged(tx, officerID, notification); err != nil {
			return err
		}
	}
	return nil
}

package document

import (
	"context"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"aplomb/server/internal/database"
	"aplomb/server/internal/openapi"
	"aplomb/server/internal/property"
	"aplomb/server/internal/record"
)

// Find returns the document id, or a 404 problem.
func (s *Service) Find(ctx context.Context, id uuid.UUID) (openapi.Document, error) {
	db := s.DB.WithContext(ctx)
	row, err := FindRow(db, id)
	if err != nil {
		return openapi.Document{}, err
	}
	today, err := s.findToday(db)
	return row.ToAPI(today), err
}

// List returns one page of documents, most recently received first.
func (s *Service) List(ctx context.Context, params openapi.ListDocumentsParams) (openapi.DocumentList, error) {
	db := s.DB.WithContext(ctx)
	today, err := s.findToday(db)
	if err != nil {
		return openapi.DocumentList{}, err
	}
	query := filterDocuments(db, params, today)
	if params.PropertyID != nil {
		caseIDs, err := property.ListCaseIDs(db, *params.PropertyID)
		if err != nil {
			return openapi.DocumentList{}, err
		}
		query = query.Where("property_id IN ?", caseIDs)
	}
	rows, nextCursor, err := findPage(query, "received_at", params.Cursor, *params.Limit, func(row Row) pagePosition {
		return pagePosition{Time: row.Content.ReceivedAt, ID: row.ID}
	})
	return openapi.DocumentList{Items: convertRows(rows, today), NextCursor: nextCursor}, err
}

func filterDocuments(query *gorm.DB, params openapi.ListDocumentsParams, today time.Time) *gorm.DB {
	if prefix := strings.ToUpper(strings.TrimSpace(record.GetValue(params.Q))); prefix != "" {
		query = query.Where("starts_with(number, ?) OR starts_with(provisional_number, ?)", prefix, prefix)
	}
	if params.Type != nil {
		query = query.Where("type = ?", *params.Type)
	}
	if params.State != nil {
		query = query.Where("state = ?", *params.State)
	}
	if record.GetValue(params.Flagged) {
		query = query.Where("is_flagged")
	}
	switch status := record.GetValue(params.FollowUpStatus); status {
	case "":
		return query
	case openapi.FollowUpStatusOpen:
		return query.Where("follow_up_status = 'open' AND current_due_on >= ?", today)
	case openapi.FollowUpStatusOverdue:
		return filterOverdue(query, today)
	default:
		return query.Where("follow_up_status = ?", status)
	}
}

func filterOverdue(query *gorm.DB, today time.Time) *gorm.DB {
	return query.Where("follow_up_status = 'open' AND current_due_on < ?", today)
}

// ListForCase returns every document of propertyCase, oldest first.
func (s *Service) ListForCase(tx *gorm.DB, propertyCase record.Case) ([]openapi.Document, error) {
	return s.findAll(tx, "property_id IN ?", propertyCase)
}

// LoadChanges is the change feed's loader for documents.
func (s *Service) LoadChanges(tx *gorm.DB, ids []uuid.UUID) ([]openapi.Change, error) {
	documents, err := s.findAll(tx, "id = ANY(?::uuid[])", database.UUIDs(ids))
	changes := make([]openapi.Change, len(documents))
	for index := range documents {
		changes[index].Document = &documents[index]
	}
	return changes, err
}

func (s *Service) findAll(tx *gorm.DB, conditions ...any) ([]openapi.Document, error) {
	today, err := s.findToday(tx)
	if err != nil {
		return nil, err
	}
	var rows []Row
	err = tx.Order("issued_at, received_at, id").Find(&rows, conditions...).Error
	return convertRows(rows, today), err
}

func (s *Service) findToday(tx *gorm.DB) (time.Time, error) {
	organisation, err := s.Settings.FindLatest(tx)
	if err != nil {
		return time.Time{}, err
	}
	return organisation.GetDate(s.Now()), nil
}

func convertRows(rows []Row, today time.Time) []openapi.Document {
	documents := make([]openapi.Document, len(rows))
	for index, row := range rows {
		documents[index] = row.ToAPI(today)
	}
	return documents
}

type pagePosition struct {
	Time time.Time `json:"time"`
	ID   uuid.UUID `json:"id"`
}

// findPage returns the rows after cursor in descending order of timeColumn and id.
func findPage[Model any](query *gorm.DB, timeColumn string, cursor *string, limit int, getPosition func(Model) pagePosition) ([]Model, *string, error) {
	if cursor != nil {
		position, err := database.DecodeCursor[pagePosition](*cursor)
		if err != nil {
			return nil, nil, err
		}
		query = query.Where("("+timeColumn+", id) < (?, ?)", position.Time, position.ID)
	}
	var rows []Model
	if err := query.Order(timeColumn + " DESC, id DESC").Limit(limit + 1).Find(&rows).Error; err != nil || len(rows) <= limit {
		return rows, nil, err
	}
	nextCursor, err := database.EncodeCursor(getPosition(rows[limit-1]))
	return rows[:limit], &nextCursor, err
}

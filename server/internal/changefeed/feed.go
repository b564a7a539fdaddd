package changefeed

import (
	"context"
	"fmt"
	"strconv"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"aplomb/server/internal/database"
	"aplomb/server/internal/openapi"
)

// downloadOrder puts what an officer needs in order to work before the bulk of the register.
var downloadOrder = []EntityType{Settings, Profile, SignatureRequest, Document, CaseEvent, Photo, Property}

// Loader returns the current value of each entity in entityIDs, in any order. tx is not a transaction.
type Loader func(tx *gorm.DB, entityIDs []uuid.UUID) ([]openapi.Change, error)

// Feed pages the changes table.
type Feed struct {
	db      *gorm.DB
	loaders map[EntityType]Loader
}

// New returns a feed without loaders.
func New(db *gorm.DB) *Feed {
	return &Feed{db: db, loaders: map[EntityType]Loader{}}
}

// RegisterLoader sets the loader of entityType. It must be called before the first ListChanges.
func (f *Feed) RegisterLoader(entityType EntityType, loader Loader) {
	f.loaders[entityType] = loader
}

// ListChanges returns at most limit changes after encodedCursor for the officer officerID.
func (f *Feed) ListChanges(ctx context.Context, officerID uuid.UUID, encodedCursor *string, limit int) (openapi.ChangePage, error) {
	tx := f.db.WithContext(ctx)
	page := openapi.ChangePage{Items: []openapi.Change{}}
	position, isPassResumed, err := resolveCursor(tx, encodedCursor)
	if err != nil {
		return page, err
	}

	for position.TypeIndex < len(downloadOrder) && limit > 0 {
		keys, err := listChangeKeys(tx, officerID, position, limit)
		if err != nil {
			return page, err
		}
		changes, err := f.loadChanges(tx, downloadOrder[position.TypeIndex], keys)
		if err != nil {
			return page, err
		}
		page.Items = append(page.Items, changes...)
		limit -= len(keys)
		if limit == 0 {
			position.After = keys[len(keys)-1]
		} else {
			position.TypeIndex++
			position.After = changeKey{}
		}
	}

	isPassComplete := position.TypeIndex == len(downloadOrder)
	// A pass skips the entities that changed after its first page, so a pass of several pages is followed by another.
	page.HasMore = !isPassComplete || isPassResumed
	if isPassComplete {
		position = cursor{Epoch: position.Epoch, PreviousSnapshot: position.TargetSnapshot}
	}
	if encodedCursor == nil {
		if page.TotalCount, err = countChanges(tx, officerID); err != nil {
			return page, err
		}
	}
	page.NextCursor, err = database.EncodeCursor(position)
	return page, err
}

func (f *Feed) loadChanges(tx *gorm.DB, entityType EntityType, keys []changeKey) ([]openapi.Change, error) {
	if len(keys) == 0 {
		return nil, nil
	}
	loader, ok := f.loaders[entityType]
	if !ok {
		return nil, fmt.Errorf("no loader is registered for entity type %s", entityType.getName())
	}
	entityIDs := make([]uuid.UUID, len(keys))
	for index, key := range keys {
		entityIDs[index] = key.EntityID
	}
	return loader(tx, entityIDs)
}

func listChangeKeys(tx *gorm.DB, officerID uuid.UUID, position cursor, limit int) ([]changeKey, error) {
	entityType := downloadOrder[position.TypeIndex]
	// Transactions below the previous snapshot's xmin are all visible in it, so the index scan starts there.
	rows, err := tx.Raw(`
		SELECT transaction_id, entity_id FROM changes
		WHERE entity_type = @type AND audience_id = @audience
			AND (transaction_id, entity_id) >
				(greatest(CAST(@afterTransaction AS xid8), pg_snapshot_xmin(CAST(@previous AS pg_snapshot))), @afterEntity)
			AND pg_visible_in_snapshot(transaction_id, CAST(@target AS pg_snapshot))
			AND NOT pg_visible_in_snapshot(transaction_id, CAST(@previous AS pg_snapshot))
		ORDER BY transaction_id, entity_id
		LIMIT @limit`,
		map[string]any{
			"type":             entityType.getName(),
			"audience":         entityType.getAudienceID(officerID),
			"afterTransaction": strconv.FormatUint(position.After.TransactionID, 10),
			"afterEntity":      position.After.EntityID,
			"previous":         position.PreviousSnapshot,
			"target":           position.TargetSnapshot,
			"limit":            limit,
		}).Rows()
	if err != nil {
		return nil, err
	}
	defer rows.Close()
	var keys []changeKey
	for rows.Next() {
		var key changeKey
		if err := rows.Scan(&key.TransactionID, &key.EntityID); err != nil {
			return nil, err
		}
		keys = append(keys, key)
	}
	return keys, rows.Err()
}

func countChanges(tx *gorm.DB, officerID uuid.UUID) (*int, error) {
	partitions := make([][]any, len(downloadOrder))
	for index, entityType := range downloadOrder {
		partitions[index] = []any{entityType.getName(), entityType.getAudienceID(officerID)}
	}
	var changeCount int
	err := tx.Raw("SELECT count(*) FROM changes WHERE (entity_type, audience_id) IN ?", partitions).Scan(&changeCount).Error
	return &changeCount, err
}

package mapdata

import (
	"context"
	"database/sql"
	"fmt"
	"net/http"
	"sync"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"aplomb/server/internal/problem"
)

// Map is the one row that describes the imported extract. Every import gives it a new ID.
type Map struct {
	ID           uuid.UUID
	FileName     string
	SegmentCount int
	AddressCount int
	ImportedAt   time.Time
}

// ErrNotImported means that the database holds no map.
var ErrNotImported = problem.New(http.StatusConflict, "map_not_imported", "the server has no map: run aplomb import-map")

// GetCurrent returns the imported map's description, or ErrNotImported.
func GetCurrent(db *gorm.DB) (Map, error) {
	var current Map
	result := db.Limit(1).Find(&current)
	if result.Error != nil {
		return Map{}, fmt.Errorf("read the current map: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		return Map{}, ErrNotImported
	}
	return current, nil
}

// Cache keeps in memory a value built from the imported map. Each Get compares the map's ID with the
// database's, so every replica serves a new import from its next request.
type Cache[T any] struct {
	db   *gorm.DB
	load func(tx *gorm.DB) (T, error)

	mutex sync.Mutex
	mapID uuid.UUID
	value T
}

// NewCache returns a cache that calls load, in a transaction that sees one import, when the map changes.
func NewCache[T any](db *gorm.DB, load func(tx *gorm.DB) (T, error)) *Cache[T] {
	return &Cache[T]{db: db, load: load}
}

// Get returns the value for the current map, or ErrNotImported.
func (c *Cache[T]) Get(ctx context.Context) (value T, err error) {
	current, err := GetCurrent(c.db.WithContext(ctx))
	if err != nil {
		return value, err
	}

	c.mutex.Lock()
	defer c.mutex.Unlock()
	if c.mapID != current.ID {
		// Other requests wait for this load, so a client that disconnects must not abort it.
		if err := c.reload(context.WithoutCancel(ctx)); err != nil {
			return value, err
		}
	}
	return c.value, nil
}

func (c *Cache[T]) reload(ctx context.Context) error {
	return c.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		current, err := GetCurrent(tx)
		if err != nil {
			return err
		}
		value, err := c.load(tx)
		if err != nil {
			return err
		}
		c.mapID, c.value = current.ID, value
		return nil
	}, &sql.TxOptions{Isolation: sql.LevelRepeatableRead, ReadOnly: true})
}

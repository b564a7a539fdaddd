// Package settingscache keeps the settings revisions, which never change, in memory with their time zone.
package settingscache

import (
	"fmt"
	"sync"
	"time"

	"gorm.io/gorm"

	"aplomb/server/internal/openapi"
	"aplomb/server/internal/settings"
)

// Settings is one revision with its time zone loaded.
type Settings struct {
	openapi.Settings
	Location *time.Location
}

// GetDate returns the organisation's calendar date at instant, as midnight UTC.
func (s Settings) GetDate(instant time.Time) time.Time {
	year, month, day := instant.In(s.Location).Date()
	return time.Date(year, month, day, 0, 0, 0, 0, time.UTC)
}

// Cache is safe for concurrent use. The zero value is empty.
type Cache struct {
	revisions sync.Map
}

// FindLatest returns the current settings.
func (c *Cache) FindLatest(tx *gorm.DB) (Settings, error) {
	var revision int
	if err := tx.Raw("SELECT max(revision) FROM settings_revisions").Row().Scan(&revision); err != nil {
		return Settings{}, err
	}
	return c.FindRevision(tx, revision)
}

// FindRevision returns one revision, or a 404 problem.
func (c *Cache) FindRevision(tx *gorm.DB, revision int) (Settings, error) {
	if cached, ok := c.revisions.Load(revision); ok {
		return cached.(Settings), nil
	}
	content, err := settings.FindRevision(tx, revision)
	if err != nil {
		return Settings{}, err
	}
	location, err := time.LoadLocation(content.TimeZone)
	if err != nil {
		return Settings{}, fmt.Errorf("load the time zone of settings revision %d: %w", revision, err)
	}
	result := Settings{Settings: content, Location: location}
	c.revisions.Store(revision, result)
	return result, nil
}

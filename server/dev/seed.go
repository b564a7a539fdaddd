package main

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"aplomb/server/internal/app"
	"aplomb/server/internal/officer"
	"aplomb/server/internal/openapi"
)

// seedMode selects what a new database starts with. Every mode imports a map.
type seedMode string

const (
	// seedModeTown is the test logins, the town's settings and its register.
	seedModeTown seedMode = "town"
	// seedModeLogins is seedModeTown with an empty register.
	seedModeLogins seedMode = "logins"
	// seedModeSupervisor is what `aplomb create-supervisor` leaves: one supervisor and the default settings.
	seedModeSupervisor seedMode = "supervisor"
)

// UnmarshalText parses the SEED variable.
func (mode *seedMode) UnmarshalText(text []byte) error {
	*mode = seedMode(text)
	if !slices.Contains([]seedMode{seedModeTown, seedModeLogins, seedModeSupervisor}, *mode) {
		return fmt.Errorf("SEED must be town, logins or supervisor, got %q", text)
	}
	return nil
}

type seedOptions struct {
	// MapFile is an OpenStreetMap extract to import in place of the demo town's, or empty.
	MapFile           string
	IncludeProperties bool
	// Officers holds the officer of each test login, by its key.
	Officers map[string]officer.Officer
}

// seedDatabase adds what is missing, so it runs at every start.
func seedDatabase(ctx context.Context, application *app.App, settings devConfig, logins []testLogin) error {
	options := seedOptions{MapFile: settings.MapFile, IncludeProperties: settings.Seed == seedModeTown, Officers: map[string]officer.Officer{}}
	for _, login := range logins {
		if login.Role == "" || (settings.Seed == seedModeSupervisor && login.Role != openapi.RoleSupervisor) {
			continue
		}
		row, err := seedOfficer(ctx, application, login)
		if err != nil {
			return fmt.Errorf("test login %s: %w", login.Key, err)
		}
		options.Officers[login.Key] = row
	}
	if settings.Seed != seedModeSupervisor {
		if err := seedSettings(ctx, application, options.Officers["supervisor"].ToActor()); err != nil {
			return err
		}
	}
	if err := seedTown(ctx, application, options); err != nil {
		return err
	}
	return seedCases(ctx, application, options)
}

// seedOfficer derives the ID from the login's key, so an officer whom a tester has edited is not created again.
func seedOfficer(ctx context.Context, application *app.App, login testLogin) (officer.Officer, error) {
	id := uuid.NewSHA1(uuid.NameSpaceOID, []byte(login.Key))
	db := application.DB.WithContext(ctx)
	var row officer.Officer
	if result := db.Find(&row, "id = ?", id); result.Error != nil || result.RowsAffected > 0 {
		return row, result.Error
	}
	input := openapi.OfficerInput{ID: id, Email: login.Email, FullName: login.FullName, BadgeNo: login.BadgeNo, Role: login.Role}
	if _, err := application.Handler.Accounts.CreateOfficer(ctx, input); err != nil {
		return row, err
	}
	return officer.Find(db, id)
}

func seedSettings(ctx context.Context, application *app.App, supervisor officer.Actor) error {
	service := application.Handler.Settings
	settings, err := service.GetSettings(ctx)
	if err != nil || settings.Revision > 1 {
		return err
	}
	settings.Name = "City of Port-Lumière"
	settings.ContactLines = []string{"Planning control, 1 Harbour Road", "planning@port-lumiere.example"}
	settings.TimeZone = "Europe/Paris"
	for index := range settings.Reasons {
		settings.Reasons[index].LegalReference = fmt.Sprintf("Planning by-law, article %d", 4+3*index)
	}
	_, err = service.UpdateSettings(ctx, supervisor, settings)
	return err
}

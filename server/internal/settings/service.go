package settings

import (
	"context"
	"fmt"
	"reflect"
	"strconv"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"aplomb/server/internal/audit"
	"aplomb/server/internal/changefeed"
	"aplomb/server/internal/database"
	"aplomb/server/internal/officer"
	"aplomb/server/internal/openapi"
	"aplomb/server/internal/pngimage"
	"aplomb/server/internal/problem"
)

// noPermitReasonCode is the reason that the app preselects when a permit is not valid.
const noPermitReasonCode = "no_permit"

// Service holds the operations on the settings.
type Service struct {
	db  *gorm.DB
	now func() time.Time
}

// NewService returns a service on db.
func NewService(db *gorm.DB, now func() time.Time) *Service {
	return &Service{db: db, now: now}
}

// GetSettings returns the latest revision.
func (s *Service) GetSettings(ctx context.Context) (openapi.Settings, error) {
	return FindLatest(s.db.WithContext(ctx))
}

// UpdateSettings saves input as the revision after input.Revision, unless it equals the latest revision.
func (s *Service) UpdateSettings(ctx context.Context, actor officer.Actor, input openapi.Settings) (openapi.Settings, error) {
	if err := actor.Require(openapi.PermissionSupervise); err != nil {
		return input, err
	}
	if err := validateSettings(input); err != nil {
		return input, err
	}
	return database.RunTransaction(ctx, s.db, func(tx *gorm.DB) (openapi.Settings, error) {
		if err := audit.LockChains(tx, audit.OrganisationChainID); err != nil {
			return input, err
		}
		latest, err := FindLatest(tx)
		edited := input
		edited.Revision = latest.Revision
		if err != nil || reflect.DeepEqual(edited, latest) {
			return latest, err
		}
		if input.Revision != latest.Revision {
			return input, problem.ErrStaleRevision
		}

		edited.Revision++
		row := settingsRevision{Revision: edited.Revision, ID: uuid.New(), Content: edited}
		if err := tx.Create(&row).Error; err != nil {
			return input, err
		}
		if err := changefeed.Record(tx, changefeed.Settings, row.ID); err != nil {
			return input, err
		}
		entry := actor.NewAuditEntry("settings", strconv.Itoa(row.Revision), "updated", s.now())
		if err := tx.Raw("SELECT hash_content(content) FROM settings_revisions WHERE id = ?", row.ID).Scan(&entry.ContentHash).Error; err != nil {
			return input, err
		}
		return edited, audit.Append(tx, entry)
	})
}

// validateSettings checks the rules that the schema cannot express.
func validateSettings(input openapi.Settings) error {
	// LoadLocation also accepts "" and "Local", which the phones cannot resolve.
	if _, err := time.LoadLocation(input.TimeZone); err != nil || input.TimeZone == "" || input.TimeZone == "Local" {
		return problem.InvalidField("timeZone", "invalid", "value must be an IANA time zone, such as Europe/Paris")
	}
	reasonCodes := map[string]bool{}
	for index, reason := range input.Reasons {
		if reasonCodes[reason.Code] {
			return problem.InvalidField(fmt.Sprintf("reasons.%d.code", index), "duplicate", "another reason has this code")
		}
		reasonCodes[reason.Code] = true
	}
	if !reasonCodes[noPermitReasonCode] {
		return problem.InvalidField("reasons", "required", "the list must include the reason with code "+noPermitReasonCode)
	}
	if input.LogoURL != nil {
		return pngimage.ValidateDataURL("logoUrl", *input.LogoURL)
	}
	return nil
}

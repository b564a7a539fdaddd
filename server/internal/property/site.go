package property

import (
	"cmp"
	"context"
	"net/http"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"aplomb/server/internal/audit"
	"aplomb/server/internal/database"
	"aplomb/server/internal/officer"
	"aplomb/server/internal/openapi"
	"aplomb/server/internal/problem"
)

var errNotReported = problem.New(http.StatusConflict, "property_registered", "only a reported site can be merged")

// ReportSite records a site that the register lacks. Every role may report one.
func (s *Service) ReportSite(ctx context.Context, actor officer.Actor, input openapi.SiteInput) (openapi.Property, error) {
	requestHash, err := actor.HashRequest(input)
	if err != nil {
		return openapi.Property{}, err
	}
	return s.writeProperty(ctx, input.ID, func(tx *gorm.DB) error {
		now := s.now()
		if isCompleted, err := completeRecoveredSite(tx, actor, input, requestHash, now); isCompleted || err != nil {
			return err
		}
		if isReplay, err := detectReplay(tx, &Property{}, input.ID, requestHash); isReplay || err != nil {
			return err
		}
		row := Property{
			ID: input.ID, Address: strings.TrimSpace(input.Address), Description: &input.Description,
			OwnerName: trimOptionalText(input.OwnerName), Lat: &input.Lat, Lon: &input.Lon,
			Registration: openapi.RegistrationReported, RequestHash: requestHash, Revision: 1, CreatedAt: now, UpdatedAt: now,
		}
		if err := tx.Create(&row).Error; err != nil {
			return err
		}
		return recordReport(tx, actor, row, input)
	})
}

func recordReport(tx *gorm.DB, actor officer.Actor, row Property, input openapi.SiteInput) error {
	entry := newAuditEntry(actor, row, "reported").WithContext(input.Context)
	entry.Details["occurredAt"] = input.OccurredAt
	return recordChange(tx, row, entry)
}

// MergeSite merges the reported site siteID into the property or site targetID, and returns the merged site.
// No record moves: the target's case history reads those of its merged sites.
func (s *Service) MergeSite(ctx context.Context, actor officer.Actor, siteID, targetID uuid.UUID) (openapi.Property, error) {
	if err := actor.Require(openapi.PermissionSupervise); err != nil {
		return openapi.Property{}, err
	}
	if siteID == targetID {
		return openapi.Property{}, problem.InvalidField("mergedIntoId", "invalid", "a site cannot be merged into itself")
	}
	return database.RunTransaction(ctx, s.db, func(tx *gorm.DB) (openapi.Property, error) {
		if err := lockMergeChains(tx, siteID, targetID); err != nil {
			return openapi.Property{}, err
		}
		if err := mergeRows(tx, actor, siteID, targetID, s.now()); err != nil {
			return openapi.Property{}, err
		}
		return Find(tx, siteID)
	})
}

// lockMergeChains takes the organisation's lock first. It serialises merges, so the site's case cannot grow
// between the query and the lock of its members.
func lockMergeChains(tx *gorm.DB, siteID, targetID uuid.UUID) error {
	if err := audit.LockChains(tx, audit.OrganisationChainID); err != nil {
		return err
	}
	caseIDs, err := ListCaseIDs(tx, siteID)
	if err != nil {
		return err
	}
	return audit.LockChains(tx, append(caseIDs, targetID)...)
}

func mergeRows(tx *gorm.DB, actor officer.Actor, siteID, targetID uuid.UUID, now time.Time) error {
	site, err := FindRow(database.LockForEdit(tx), siteID)
	if err != nil {
		return err
	}
	target, err := findReferencedRow(database.LockForEdit(tx), "mergedIntoId", targetID)
	switch {
	case err != nil:
		return err
	case site.MergedIntoID != nil && *site.MergedIntoID == targetID:
		return nil
	case site.MergedIntoID != nil || target.MergedIntoID != nil:
		return errMerged
	case site.Registration != openapi.RegistrationReported:
		return errNotReported
	}

	var mergedSites []Property
	if err := database.LockForEdit(tx).Find(&mergedSites, "merged_into_id = ?", siteID).Error; err != nil {
		return err
	}
	for _, row := range append(mergedSites, site) {
		row.Registration, row.MergedIntoID = openapi.RegistrationMerged, &targetID
		row.Revision++
		row.UpdatedAt = now
		if err := updateRow(tx, &row); err != nil {
			return err
		}
		entry := newAuditEntry(actor, row, "merged")
		entry.Details["mergedIntoId"] = targetID
		if err := recordChange(tx, row, entry); err != nil {
			return err
		}
	}

	if err := combineCaseState(tx, actor, site, target, now); err != nil {
		return err
	}
	entry := actor.NewAuditEntry("property", targetID.String(), "mergeReceived", now)
	entry.ChainID = targetID
	entry.Details = map[string]any{"siteId": siteID}
	return audit.Append(tx, entry)
}

// combineCaseState updates the columns that derive from the case history, which now includes that of site.
func combineCaseState(tx *gorm.DB, actor officer.Actor, site, target Property, now time.Time) error {
	caseIDs, err := ListCaseIDs(tx, target.ID)
	if err != nil {
		return err
	}
	err = tx.Model(&Property{}).Where("id IN ?", caseIDs).Updates(map[string]any{
		"work_stopped":   target.WorkStopped || site.WorkStopped,
		"cover_photo_id": cmp.Or(target.CoverPhotoID, site.CoverPhotoID),
	}).Error
	if err != nil {
		return err
	}
	if site.ProgressPct != nil && site.ProgressObservedAt != nil {
		observation := Observation{ProgressPct: *site.ProgressPct, ObservedAt: *site.ProgressObservedAt}
		if err := ApplyObservation(tx, actor, observation, now, target.ID); err != nil {
			return err
		}
	}
	return IncrementHistoryRevision(tx, caseIDs...)
}

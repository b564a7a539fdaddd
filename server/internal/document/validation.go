package document

import (
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"
	"gorm.io/gorm"

	"aplomb/server/internal/officer"
	"aplomb/server/internal/openapi"
	"aplomb/server/internal/problem"
	"aplomb/server/internal/record"
	"aplomb/server/internal/settingscache"
)

// dueOnTolerance allows for a phone whose time zone rules differ from the server's.
const dueOnTolerance = 24 * time.Hour

// validator refuses what was wrong when the officer issued the document. What changed while the
// phone was offline only adds a flag to content, because the document may already be on paper.
type validator struct {
	tx           *gorm.DB
	actor        officer.Actor
	propertyCase record.Case
	content      *Content
}

func (c *Content) addFlag(flag openapi.DocumentFlag) {
	if !slices.Contains(c.Flags, flag) {
		c.Flags = append(c.Flags, flag)
	}
}

func (v validator) validateDocument(cache *settingscache.Cache, latestSettings settingscache.Settings) error {
	if err := v.actor.Require(rulesByType[v.content.Type].permission); err != nil {
		return err
	}
	if err := v.validateDraft(); err != nil {
		return err
	}
	if v.content.PropertyID != v.propertyCase[0] {
		v.content.addFlag(openapi.DocumentFlagPropertyMerged)
	}

	applied := latestSettings
	var err error
	if revision := v.content.Snapshot.SettingsRevision; revision > latestSettings.Revision {
		err = v.flagMissingReference("snapshot.settingsRevision")
	} else {
		applied, err = cache.FindRevision(v.tx, revision)
	}
	if err != nil {
		return err
	}
	v.content.AppliedSettingsRevision = applied.Revision

	if IsSummons(v.content.Type) {
		return v.validateSummons(applied)
	}
	return v.validateSignatureRequest()
}

// validateDraft checks what a document shares with a signature request.
func (v validator) validateDraft() error {
	if err := v.propertyCase.RequireProperty(); err != nil {
		return err
	}
	if err := record.ValidateAttachments(v.content.Photos, v.content.SignatureURL); err != nil {
		return err
	}
	for index, id := range v.content.SummonsIds {
		if _, err := v.findReference(fmt.Sprintf("summonsIds.%d", index), &id, IsSummons); err != nil {
			return err
		}
	}
	corrected, err := v.validateCorrection()
	if err != nil {
		return err
	}
	return v.validateSupersededSummons(record.GetValue(corrected).Content)
}

// validateCorrection returns the document that this one corrects, if any.
func (v validator) validateCorrection() (*Row, error) {
	isSameFamily := func(other openapi.DocumentType) bool { return GetFamily(other) == GetFamily(v.content.Type) }
	corrected, err := v.findReference("correctedDocumentId", v.content.CorrectedDocumentID, isSameFamily)
	if corrected == nil {
		return nil, err
	}
	if err := RequireDraftPermission(v.actor, corrected.Content.Type); err != nil {
		return nil, err
	}
	if record.GetValue(corrected.Content.LiftedSummonsID) != record.GetValue(v.content.LiftedSummonsID) {
		return nil, problem.InvalidField("liftedSummonsId", "invalid", "liftedSummonsId must equal that of the corrected document")
	}
	v.flagEnded(*corrected)
	return corrected, nil
}

// validateSupersededSummons checks the summons that the document escalates or lifts. A correction
// repeats the link of the corrected document, which is not a second escalation or lifting.
func (v validator) validateSupersededSummons(corrected Content) error {
	escalated, err := v.findReference("escalatedSummonsId", v.content.EscalatedSummonsID, IsSummons)
	if err != nil {
		return err
	}
	if escalated != nil && escalated.ID != record.GetValue(corrected.EscalatedSummonsID) {
		if !v.flagEnded(*escalated) && *escalated.DerivedState.FollowUpStatus != openapi.FollowUpStatusOpen {
			v.content.addFlag(openapi.DocumentFlagAlreadyClosed)
		}
	}

	isStoppage := func(other openapi.DocumentType) bool { return other == openapi.DocumentTypeStoppage }
	lifted, err := v.findReference("liftedSummonsId", v.content.LiftedSummonsID, isStoppage)
	if lifted != nil && corrected.LiftedSummonsID == nil {
		v.flagEnded(*lifted)
	}
	return err
}

// flagEnded adds a flag, and reports true, when target is no longer in force.
func (v validator) flagEnded(target Row) bool {
	switch status := record.GetValue(target.DerivedState.FollowUpStatus); {
	case target.DerivedState.CorrectedByID != nil:
		v.content.addFlag(openapi.DocumentFlagAlreadyCorrected)
	case status == openapi.FollowUpStatusLifted:
		v.content.addFlag(openapi.DocumentFlagAlreadyLifted)
	case status == openapi.FollowUpStatusWithdrawn:
		v.content.addFlag(openapi.DocumentFlagAlreadyClosed)
	default:
		return false
	}
	return true
}

func (v validator) validateSummons(applied settingscache.Settings) error {
	for index, code := range v.content.Reasons {
		if slices.ContainsFunc(applied.Reasons, func(reason openapi.Reason) bool { return reason.Code == code }) {
			continue
		}
		if err := v.flagMissingReference(fmt.Sprintf("reasons.%d", index)); err != nil {
			return err
		}
	}

	expectedDueOn := ComputeDueOn(applied, v.content.IssuedAt, *v.content.DeadlineDays)
	if v.content.DueOn == nil {
		v.content.DueOn = &expectedDueOn
	}
	if v.content.DueOn.Sub(expectedDueOn.Time).Abs() > dueOnTolerance {
		return problem.InvalidField("dueOn", "invalid", fmt.Sprintf("dueOn must be the issue date plus deadlineDays, %s", expectedDueOn))
	}
	return nil
}

// ComputeDueOn adds deadlineDays calendar days to the organisation's date at issuedAt.
func ComputeDueOn(organisation settingscache.Settings, issuedAt time.Time, deadlineDays int) types.Date {
	return types.Date{Time: organisation.GetDate(issuedAt).AddDate(0, 0, deadlineDays)}
}

// findReference returns nil when id is nil, or names a document that a restore lost.
func (v validator) findReference(field string, id *uuid.UUID, isAllowedType func(openapi.DocumentType) bool) (*Row, error) {
	if id == nil {
		return nil, nil
	}
	if *id == v.content.ID {
		return nil, problem.InvalidField(field, "invalid", field+" must differ from id")
	}
	row, err := FindReference(v.tx, v.propertyCase, v.content.ReceivedAt, field, *id, isAllowedType)
	if row == nil && err == nil {
		v.content.addFlag(openapi.DocumentFlagReferenceMissing)
	}
	return row, err
}

func (v validator) flagMissingReference(field string) error {
	v.content.addFlag(openapi.DocumentFlagReferenceMissing)
	return record.RejectMissingReference(v.tx, v.content.ReceivedAt, field)
}

// FindReference returns the document id that a request names in field, or a 422 unless it belongs to
// propertyCase and has an allowed type. It returns nil for a document that a restore may have lost.
func FindReference(tx *gorm.DB, propertyCase record.Case, now time.Time, field string, id uuid.UUID, isAllowedType func(openapi.DocumentType) bool) (*Row, error) {
	var row Row
	if err := tx.Take(&row, "id = ?", id).Error; errors.Is(err, gorm.ErrRecordNotFound) {
		return nil, record.RejectMissingReference(tx, now, field)
	} else if err != nil {
		return nil, err
	}
	if err := propertyCase.RequireMember(field, row.Content.PropertyID); err != nil {
		return nil, err
	}
	if !isAllowedType(row.Content.Type) {
		return nil, problem.InvalidField(field, "invalid", fmt.Sprintf("%s cannot name a document of type %s", field, row.Content.Type))
	}
	return &row, nil
}

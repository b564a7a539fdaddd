package property

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"aplomb/server/internal/audit"
	"aplomb/server/internal/changefeed"
	"aplomb/server/internal/database"
	"aplomb/server/internal/officer"
	"aplomb/server/internal/openapi"
	"aplomb/server/internal/problem"
)

// The first term lets PostgreSQL use the partial index on assigned_officer_ids.
const isAssignedCondition = "assigned_officer_ids <> '{}' AND assigned_officer_ids @> ?::uuid[]"

// assignmentEdit is a set-based change of assigned_officer_ids.
type assignmentEdit struct {
	officerID   uuid.UUID
	auditAction string
	details     any
	// conditions select the properties that change, and newValue is their assigned_officer_ids.
	conditions []clause.Expression
	newValue   clause.Expr
}

// ChangeAssignments assigns or unassigns the listed properties or a zone, and returns how many changed.
func (s *Service) ChangeAssignments(ctx context.Context, actor officer.Actor, input openapi.AssignmentInput) (int, error) {
	if err := actor.Require(openapi.PermissionSupervise); err != nil {
		return 0, err
	}
	return s.writeAssignments(ctx, actor, func(tx *gorm.DB) (assignmentEdit, error) {
		selection, err := buildSelection(tx, input)
		if err != nil {
			return assignmentEdit{}, err
		}
		officerIDs := database.UUIDs{input.OfficerID}
		if input.Action == openapi.AssignmentActionUnassign {
			return assignmentEdit{
				officerID: input.OfficerID, auditAction: "unassigned", details: input,
				conditions: []clause.Expression{selection, gorm.Expr(isAssignedCondition, officerIDs)},
				newValue:   gorm.Expr("array_remove(assigned_officer_ids, ?::uuid)", input.OfficerID),
			}, nil
		}
		return assignmentEdit{
			officerID: input.OfficerID, auditAction: "assigned", details: input,
			conditions: []clause.Expression{selection, gorm.Expr("NOT assigned_officer_ids @> ?::uuid[]", officerIDs)},
			newValue:   gorm.Expr("array_append(assigned_officer_ids, ?::uuid)", input.OfficerID),
		}, requireActiveOfficer(tx, "officerId", input.OfficerID)
	})
}

// TransferAssignments moves all of one officer's properties to another, and returns how many moved.
func (s *Service) TransferAssignments(ctx context.Context, actor officer.Actor, input openapi.AssignmentTransferInput) (int, error) {
	if err := actor.Require(openapi.PermissionSupervise); err != nil {
		return 0, err
	}
	if input.FromOfficerID == input.ToOfficerID {
		return 0, problem.InvalidField("toOfficerId", "invalid", "value must differ from fromOfficerId")
	}
	return s.writeAssignments(ctx, actor, func(tx *gorm.DB) (assignmentEdit, error) {
		return assignmentEdit{
			officerID: input.FromOfficerID, auditAction: "transferred", details: input,
			conditions: []clause.Expression{gorm.Expr(isAssignedCondition, database.UUIDs{input.FromOfficerID})},
			newValue: gorm.Expr("array_replace(array_remove(assigned_officer_ids, ?::uuid), ?::uuid, ?::uuid)",
				input.ToOfficerID, input.FromOfficerID, input.ToOfficerID),
		}, requireActiveOfficer(tx, "toOfficerId", input.ToOfficerID)
	})
}

// writeAssignments applies the edit that buildEdit returns, with one entry in the organisation's chain.
func (s *Service) writeAssignments(ctx context.Context, actor officer.Actor, buildEdit func(tx *gorm.DB) (assignmentEdit, error)) (int, error) {
	return database.RunTransaction(ctx, s.db, func(tx *gorm.DB) (int, error) {
		if err := audit.LockChains(tx, audit.OrganisationChainID); err != nil {
			return 0, err
		}
		edit, err := buildEdit(tx)
		if err != nil {
			return 0, err
		}
		var ids []uuid.UUID
		err = database.LockForEdit(tx).Model(&Property{}).Where("merged_into_id IS NULL").Clauses(edit.conditions...).
			Order("id").Pluck("id", &ids).Error
		if err != nil || len(ids) == 0 {
			return 0, err
		}
		now := s.now()
		err = tx.Model(&Property{}).Where("id = ANY(?::uuid[])", database.UUIDs(ids)).Updates(map[string]any{
			"assigned_officer_ids": edit.newValue,
			"revision":             gorm.Expr("revision + 1"),
			"updated_at":           now,
		}).Error
		if err != nil {
			return 0, err
		}
		if err := changefeed.Record(tx, changefeed.Property, ids...); err != nil {
			return 0, err
		}
		entry := actor.NewAuditEntry("assignment", edit.officerID.String(), edit.auditAction, now)
		entry.Details = map[string]any{"request": edit.details, "propertyCount": len(ids)}
		return len(ids), audit.AppendEdit(tx, entry, audit.Properties, ids...)
	})
}

func buildSelection(tx *gorm.DB, input openapi.AssignmentInput) (clause.Expr, error) {
	if (input.Zone == nil) == (input.PropertyIds == nil) {
		return clause.Expr{}, problem.InvalidField("propertyIds", "invalid", "exactly one of propertyIds and zone must be present")
	}
	if input.Zone != nil {
		return gorm.Expr("zone = ?", *input.Zone), nil
	}
	selection := gorm.Expr("id = ANY(?::uuid[])", database.UUIDs(input.PropertyIds))
	var existingIDs []uuid.UUID
	if err := tx.Model(&Property{}).Where(selection).Pluck("id", &existingIDs).Error; err != nil {
		return selection, err
	}
	for index, id := range input.PropertyIds {
		if !slices.Contains(existingIDs, id) {
			return selection, problem.InvalidField(fmt.Sprintf("propertyIds.%d", index), "not_found", "no property has this ID")
		}
	}
	return selection, nil
}

// replaceAssignments sets the row's officers. A deactivated officer can stay assigned but cannot be added.
func replaceAssignments(tx *gorm.DB, row *Property, officerIDs []uuid.UUID) error {
	for index, id := range officerIDs {
		if slices.Contains(row.AssignedOfficerIDs, id) {
			continue
		}
		if err := requireActiveOfficer(tx, fmt.Sprintf("assignedOfficerIds.%d", index), id); err != nil {
			return err
		}
	}
	row.AssignedOfficerIDs = officerIDs
	return nil
}

func requireActiveOfficer(tx *gorm.DB, field string, id uuid.UUID) error {
	var matchCount int64
	if err := tx.Model(&officer.Officer{}).Where("id = ? AND active", id).Count(&matchCount).Error; err != nil {
		return err
	}
	if matchCount == 0 {
		return problem.InvalidField(field, "not_found", "no active officer has this ID")
	}
	return nil
}

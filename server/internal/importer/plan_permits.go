package importer

import (
	"cmp"

	"github.com/google/uuid"
	openapitypes "github.com/oapi-codegen/runtime/types"

	"aplomb/server/internal/openapi"
	"aplomb/server/internal/property"
)

// addPermit returns the record's permit as it will be stored. It returns nil when the record has
// none, or when it rejects the row.
func (plan *plan) addPermit(record record, propertyID uuid.UUID) *openapi.PermitFields {
	if record.permit == nil {
		return nil
	}
	key := permitKey{propertyID, record.permit.PermitNo}
	stored := plan.stored.permits[key]
	fields, hasPermit := plan.completePermit(record, stored)
	if !hasPermit {
		return nil
	}
	plan.checkPermitDates(record.rowIndex, fields)
	if plan.isRejected(record.rowIndex) {
		return nil
	}

	if earlier, isPlanned := plan.permitsByKey[key]; isPlanned {
		if !isSamePermit(earlier.fields, fields) {
			problem := plan.newProblem(record.rowIndex, openapi.ImportFieldPermitNo, openapi.ImportProblemCodePermitRepeated)
			problem.RejectsRow, problem.EarlierRow = true, earlier.firstRow
			plan.add(problem)
		}
		return &earlier.fields
	}
	planned := &plannedPermit{propertyID: propertyID, stored: stored, fields: fields, firstRow: plan.file.Rows[record.rowIndex].Number}
	if stored != nil {
		planned.id = stored.ID
	} else {
		planned.id = plan.takeID()
	}
	plan.permitsByKey[key] = planned
	plan.permits = append(plan.permits, planned)
	return &planned.fields
}

// completePermit fills what the row lacks from the stored permit, and only then from the mapping:
// a default status must not lift a suspension, nor a validity period undo an extension.
func (plan *plan) completePermit(record record, stored *property.Permit) (fields openapi.PermitFields, hasPermit bool) {
	var previous openapi.PermitFields
	if stored != nil {
		previous = convertToPermitFields(stored)
	}
	mapping := plan.file.mapping
	fields = *record.permit
	fields.Status = cmp.Or(fields.Status, previous.Status, openapi.PermitStatus(mapping.Statuses[""]))
	fields.IssuedOn = cmp.Or(fields.IssuedOn, previous.IssuedOn)
	fields.AuthorisedSurfaceM2 = cmp.Or(fields.AuthorisedSurfaceM2, previous.AuthorisedSurfaceM2)

	if openapi.ImportStatus(fields.Status) == openapi.ImportStatusNone {
		if stored != nil {
			plan.warn(record.rowIndex, openapi.ImportFieldStatus, openapi.ImportProblemCodePermitNotRemoved)
		}
		return fields, false
	}
	if fields.Status == "" {
		plan.ask(record.rowIndex, openapi.ImportFieldStatus, openapi.ImportQuestionCodeStatuses)
		fields.Status = provisionalStatus
	}

	isStoredExpiryCurrent := previous.ExpiresOn != nil && isSameDate(fields.IssuedOn, previous.IssuedOn)
	if fields.ExpiresOn == nil && !isStoredExpiryCurrent && mapping.ValidityMonths > 0 &&
		fields.IssuedOn != nil && fields.Status != openapi.PermitStatusPending {
		fields.ExpiresOn = &openapitypes.Date{Time: addMonths(fields.IssuedOn.Time, mapping.ValidityMonths)}
	}
	fields.ExpiresOn = cmp.Or(fields.ExpiresOn, previous.ExpiresOn)
	return fields, true
}

func (plan *plan) checkPermitDates(rowIndex int, fields openapi.PermitFields) {
	switch {
	case fields.IssuedOn != nil && fields.ExpiresOn != nil && fields.ExpiresOn.Before(fields.IssuedOn.Time):
		plan.reject(rowIndex, openapi.ImportFieldExpiresOn, openapi.ImportProblemCodeExpiryBeforeIssue)
	case fields.ExpiresOn != nil && fields.ExpiresOn.Year() > maxYear:
		plan.reject(rowIndex, openapi.ImportFieldIssuedOn, openapi.ImportProblemCodeDateUnreadable)
	case fields.Status == openapi.PermitStatusPending:
	case fields.IssuedOn == nil:
		plan.reject(rowIndex, openapi.ImportFieldIssuedOn, openapi.ImportProblemCodeValueMissing)
	case fields.ExpiresOn == nil && plan.file.has(openapi.ImportFieldExpiresOn):
		plan.reject(rowIndex, openapi.ImportFieldExpiresOn, openapi.ImportProblemCodeValueMissing)
	case fields.ExpiresOn == nil:
		plan.ask(rowIndex, openapi.ImportFieldExpiresOn, openapi.ImportQuestionCodeValidityMonths)
	}
}

func (planned *plannedPermit) isUpdated() bool {
	return planned.stored != nil && !isSamePermit(planned.fields, convertToPermitFields(planned.stored))
}

func convertToPermitFields(stored *property.Permit) openapi.PermitFields {
	permit := stored.ToAPI()
	return openapi.PermitFields{
		PermitNo: permit.PermitNo, Status: permit.Status,
		IssuedOn: permit.IssuedOn, ExpiresOn: permit.ExpiresOn, AuthorisedSurfaceM2: permit.AuthorisedSurfaceM2,
	}
}

func isSamePermit(a, b openapi.PermitFields) bool {
	return a.Status == b.Status && isSameDate(a.IssuedOn, b.IssuedOn) && isSameDate(a.ExpiresOn, b.ExpiresOn) &&
		!isNewNumber(a.AuthorisedSurfaceM2, b.AuthorisedSurfaceM2) && !isNewNumber(b.AuthorisedSurfaceM2, a.AuthorisedSurfaceM2)
}

func isSameDate(a, b *openapitypes.Date) bool {
	return a == b || a != nil && b != nil && a.Equal(b.Time)
}

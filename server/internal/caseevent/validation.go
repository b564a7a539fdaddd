package caseevent

import (
	"fmt"
	"strings"

	"gorm.io/gorm"

	"aplomb/server/internal/document"
	"aplomb/server/internal/officer"
	"aplomb/server/internal/openapi"
	"aplomb/server/internal/problem"
	"aplomb/server/internal/record"
)

type typeRules struct {
	// permission is empty when every role may record the event.
	permission   openapi.Permission
	needsSummons bool
	needsNote    bool
}

var rulesByType = map[openapi.CaseEventType]typeRules{
	openapi.CaseEventTypeDeliveryAttempt:   {permission: openapi.PermissionIssueSummons},
	openapi.CaseEventTypeComplied:          {permission: openapi.PermissionIssueSummons, needsSummons: true},
	openapi.CaseEventTypeReferred:          {permission: openapi.PermissionIssueSummons, needsSummons: true},
	openapi.CaseEventTypeExtended:          {permission: openapi.PermissionAmendSummons, needsSummons: true, needsNote: true},
	openapi.CaseEventTypeWithdrawn:         {permission: openapi.PermissionAmendSummons, needsSummons: true, needsNote: true},
	openapi.CaseEventTypeSignatureReturned: {permission: openapi.PermissionSignReport, needsNote: true},
}

// validateEvent returns the document that event is about, if there is one.
func validateEvent(tx *gorm.DB, actor officer.Actor, propertyCase record.Case, event openapi.CaseEvent) (*document.Row, error) {
	rules := rulesByType[event.Type]
	if rules.permission != "" {
		if err := actor.Require(rules.permission); err != nil {
			return nil, err
		}
	}
	if err := propertyCase.RequireProperty(); err != nil {
		return nil, err
	}
	if fields := listMissingFields(event); len(fields) > 0 {
		return nil, problem.InvalidFields(fields)
	}
	if err := record.ValidateAttachments(event.Photos, event.SignatureURL); err != nil {
		return nil, err
	}
	if event.SignatureRequestID != nil {
		_, err := document.FindSignatureRequestReference(tx, propertyCase, event.ReceivedAt, *event.SignatureRequestID)
		return nil, err
	}
	if event.DocumentID == nil {
		return nil, nil
	}

	isAllowedType := func(documentType openapi.DocumentType) bool {
		return !rules.needsSummons || document.IsSummons(documentType)
	}
	target, err := document.FindReference(tx, propertyCase, event.ReceivedAt, "documentId", *event.DocumentID, isAllowedType)
	switch {
	case err != nil:
		return nil, err
	case event.Type == openapi.CaseEventTypePhotoLost:
		return target, validatePhotoLoss(actor, event, target)
	case event.Type == openapi.CaseEventTypeExtended && target != nil && !event.DueOn.After(target.Content.DueOn.Time):
		return nil, problem.InvalidField("dueOn", "out_of_range", fmt.Sprintf("dueOn must be after the printed deadline, %s", target.Content.DueOn))
	}
	return target, nil
}

func listMissingFields(event openapi.CaseEvent) []openapi.FieldError {
	var fields []openapi.FieldError
	requireField := func(field string, isRequired, isPresent bool) {
		if isRequired && !isPresent {
			fields = append(fields, openapi.FieldError{Field: field, Code: "required", Message: "value is required for this type or method"})
		}
	}
	hasText := func(text *string) bool { return strings.TrimSpace(record.GetValue(text)) != "" }

	method := record.GetValue(event.Method)
	requireField("note", rulesByType[event.Type].needsNote, hasText(event.Note))
	requireField("dueOn", event.Type == openapi.CaseEventTypeExtended, event.DueOn != nil)
	requireField("recipientName", method == openapi.DeliveryMethodHandedOver, hasText(event.RecipientName))
	requireField("signatureUrl", method == openapi.DeliveryMethodHandedOver, event.SignatureURL != nil)
	requireField("photos", method == openapi.DeliveryMethodPostedOnSite, len(record.GetValue(event.Photos)) > 0)
	requireField("trackingNumber", method == openapi.DeliveryMethodMailed, hasText(event.TrackingNumber))
	return fields
}

// validatePhotoLoss needs target even after a restore, because only target names who may declare the loss.
func validatePhotoLoss(actor officer.Actor, event openapi.CaseEvent, target *document.Row) error {
	if target == nil {
		return problem.InvalidField("documentId", "not_found", "documentId names a record that does not exist")
	}
	content := target.Content
	if actor.ID != content.Officer.ID && actor.ID != record.GetValue(content.PreparedBy).ID {
		if err := actor.Require(openapi.PermissionSupervise); err != nil {
			return err
		}
	}
	if record.FindPhotoReference(record.GetValue(content.Photos), *event.PhotoID) < 0 {
		return problem.InvalidField("photoId", "invalid", fmt.Sprintf("document %s does not list photo %s", content.Number, event.PhotoID))
	}
	return nil
}

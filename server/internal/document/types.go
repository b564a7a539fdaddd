package document

import (
	"aplomb/server/internal/officer"
	"aplomb/server/internal/openapi"
)

type typeRules struct {
	prefix     string
	permission openapi.Permission
	// family groups the types that can correct one another, and is the ownerType of their photos.
	family openapi.PhotoOwnerType
}

var rulesByType = map[openapi.DocumentType]typeRules{
	openapi.DocumentTypeWarning:    {"WRN", openapi.PermissionIssueSummons, openapi.PhotoOwnerTypeSummons},
	openapi.DocumentTypeNotice:     {"NTC", openapi.PermissionIssueSummons, openapi.PhotoOwnerTypeSummons},
	openapi.DocumentTypeStoppage:   {"WSO", openapi.PermissionIssueStoppage, openapi.PhotoOwnerTypeSummons},
	openapi.DocumentTypeReport:     {"RPT", openapi.PermissionSignReport, openapi.PhotoOwnerTypeReport},
	openapi.DocumentTypeCompliance: {"CMP", openapi.PermissionSubmitCompliance, openapi.PhotoOwnerTypeCompliance},
	openapi.DocumentTypeLifting:    {"LFT", openapi.PermissionIssueStoppage, openapi.PhotoOwnerTypeLifting},
}

// GetFamily returns summons for the three types of summons, and the type itself for the others.
func GetFamily(documentType openapi.DocumentType) openapi.PhotoOwnerType {
	return rulesByType[documentType].family
}

// IsSummons reports whether documents of documentType have a deadline and a follow-up status.
func IsSummons(documentType openapi.DocumentType) bool {
	return GetFamily(documentType) == openapi.PhotoOwnerTypeSummons
}

// RequireDraftPermission returns a 403 unless actor may write a document of documentType.
// More roles may write an official report than sign it.
func RequireDraftPermission(actor officer.Actor, documentType openapi.DocumentType) error {
	if documentType == openapi.DocumentTypeReport {
		return actor.Require(openapi.PermissionWriteReport)
	}
	return actor.Require(rulesByType[documentType].permission)
}

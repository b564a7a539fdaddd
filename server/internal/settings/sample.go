package settings

import (
	"time"

	"github.com/oapi-codegen/runtime/types"

	"aplomb/server/internal/officer"
	"aplomb/server/internal/openapi"
	"aplomb/server/internal/pdf"
)

const sampleDeadlineDays = 15

var sampleTexts = map[openapi.Language]struct{ address, personName, freeText string }{
	openapi.LanguageEn: {"1 Sample Street", "Sample Owner", "The officer’s text appears here."},
	openapi.LanguageFr: {"1 rue de l’Exemple", "Propriétaire fictif", "Le texte de l’agent figure ici."},
}

// RenderSample returns a draft PDF of documentType under settings that need not be saved.
func (s *Service) RenderSample(actor officer.Actor, input openapi.Settings, documentType openapi.DocumentType) ([]byte, error) {
	if err := actor.Require(openapi.PermissionSupervise); err != nil {
		return nil, err
	}
	if err := validateSettings(input); err != nil {
		return nil, err
	}
	location, err := time.LoadLocation(input.TimeZone)
	if err != nil {
		return nil, err
	}
	document := buildSampleDocument(input, documentType, s.now().In(location))
	document.Officer = actor.ToAuthor()
	return pdf.RenderDocument(pdf.DocumentInput{Document: document, Settings: input, Draft: true})
}

func buildSampleDocument(input openapi.Settings, documentType openapi.DocumentType, issuedAt time.Time) openapi.Document {
	texts := sampleTexts[input.DocumentLanguage]
	document := openapi.Document{
		Type:     documentType,
		IssuedAt: issuedAt,
		Snapshot: openapi.Snapshot{
			Address: texts.address, ParcelRef: new("AA-0001"), OwnerName: &texts.personName, PermitVerdict: openapi.PermitVerdictNone,
		},
	}
	switch documentType {
	case openapi.DocumentTypeWarning, openapi.DocumentTypeNotice, openapi.DocumentTypeStoppage:
		for _, reason := range input.Reasons {
			document.Reasons = append(document.Reasons, reason.Code)
		}
		document.RecipientName = &texts.personName
		document.Observations = &texts.freeText
		document.DeadlineDays = new(sampleDeadlineDays)
		document.DueOn = &types.Date{Time: issuedAt.AddDate(0, 0, sampleDeadlineDays)}
	case openapi.DocumentTypeReport:
		document.OccurredAt = &issuedAt
		document.Attendees = &texts.personName
		document.Findings = &texts.freeText
	case openapi.DocumentTypeCompliance:
		document.Verdict = new(openapi.ComplianceVerdictCompliant)
		if len(input.ChecklistTemplates) > 0 {
			for _, label := range input.ChecklistTemplates[0].Items {
				document.Items = append(document.Items, openapi.ChecklistItem{Label: label, Pass: true})
			}
		}
	case openapi.DocumentTypeLifting:
		document.ReasonText = &texts.freeText
	}
	return document
}

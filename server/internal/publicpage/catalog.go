package publicpage

import "aplomb/server/internal/openapi"

type message struct{ title, body string }

// catalog holds the text of one language. The template reads the exported fields.
type catalog struct {
	OtherLanguage     openapi.Language
	OtherLanguageName string
	Type              string
	Number            string
	ProvisionalNumber string
	IssuedOn          string
	Status            string
	CorrectedBy       string
	PrivacyNote       string
	Contact           string

	inForce  string
	states   map[openapi.DocumentState]string
	messages map[Kind]message
}

var catalogs = map[openapi.Language]catalog{
	openapi.LanguageEn: {
		OtherLanguage:     openapi.LanguageFr,
		OtherLanguageName: "Français",
		Type:              "Document",
		Number:            "Number",
		ProvisionalNumber: "Provisional number",
		IssuedOn:          "Date of issue",
		Status:            "Current status",
		CorrectedBy:       "Replaced by",
		PrivacyNote:       "To protect the people concerned, this page shows no name, address or reason.",
		Contact:           "Contact the office",
		inForce:           "In force",
		states: map[openapi.DocumentState]string{
			openapi.DocumentStateIssued:    "Issued",
			openapi.DocumentStateSubmitted: "Submitted",
			openapi.DocumentStateReviewed:  "Reviewed",
		},
		messages: map[Kind]message{
			DocumentRecorded:    {"This document is on record", "Check that the number and the date below match your copy."},
			DocumentEnded:       {"This document no longer applies", "It is on record, but it has since been replaced, withdrawn or lifted."},
			DocumentNotReceived: {"Not received yet", "We have no record of this document so far. One issued on site appears here once the officer’s phone is back online. Try again later, or contact the office."},
			DocumentRefused:     {"This document was refused", "The office received it but did not accept it, and it has no official number. Contact the office to find out what applies to you."},
			LinkExpired:         {"This link has expired", "A link to a document works for 30 days. Ask the person who sent it for a new one."},
			LinkRevoked:         {"This link has been revoked", "The office has turned it off. If you still need the document, ask the person who sent it."},
			LinkUnknown:         {"We can’t find this link", "Part of the address may be missing. Copy the whole link again, or ask the person who sent it for a new one."},
			TooManyRequests:     {"Too many requests", "Wait a minute, then reload this page."},
			Unavailable:         {"This page is unavailable", "Something went wrong on our side. Try again in a few minutes."},
		},
	},
	openapi.LanguageFr: {
		OtherLanguage:     openapi.LanguageEn,
		OtherLanguageName: "English",
		Type:              "Document",
		Number:            "Numéro",
		ProvisionalNumber: "Numéro provisoire",
		IssuedOn:          "Date d’émission",
		Status:            "Statut actuel",
		CorrectedBy:       "Remplacé par",
		PrivacyNote:       "Pour protéger les personnes concernées, cette page n’indique ni nom, ni adresse, ni motif.",
		Contact:           "Contacter le service",
		inForce:           "En vigueur",
		states: map[openapi.DocumentState]string{
			openapi.DocumentStateIssued:    "Émis",
			openapi.DocumentStateSubmitted: "Transmis",
			openapi.DocumentStateReviewed:  "Examiné",
		},
		messages: map[Kind]message{
			DocumentRecorded:    {"Ce document est enregistré", "Vérifiez que le numéro et la date ci-dessous correspondent à votre exemplaire."},
			DocumentEnded:       {"Ce document ne s’applique plus", "Il est enregistré, mais il a depuis été remplacé, retiré ou levé."},
			DocumentNotReceived: {"Pas encore reçu", "Ce document n’est pas enregistré pour l’instant. Un document émis sur place apparaît ici dès que le téléphone de l’agent retrouve le réseau. Réessayez plus tard ou contactez le service."},
			DocumentRefused:     {"Ce document a été refusé", "Le service l’a reçu mais ne l’a pas accepté, et il ne porte aucun numéro officiel. Contactez le service pour connaître votre situation."},
			LinkExpired:         {"Ce lien a expiré", "Un lien vers un document est valable 30 jours. Demandez-en un nouveau à la personne qui vous l’a envoyé."},
			LinkRevoked:         {"Ce lien a été révoqué", "Le service l’a désactivé. Si vous avez encore besoin du document, adressez-vous à la personne qui vous l’a envoyé."},
			LinkUnknown:         {"Ce lien est introuvable", "L’adresse est peut-être incomplète. Copiez de nouveau le lien en entier, ou demandez-en un autre à la personne qui vous l’a envoyé."},
			TooManyRequests:     {"Trop de requêtes", "Patientez une minute, puis rechargez cette page."},
			Unavailable:         {"Cette page est indisponible", "Un problème est survenu de notre côté. Réessayez dans quelques minutes."},
		},
	},
}

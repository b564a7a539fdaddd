// Package publicpage renders the pages that people see without signing in.
package publicpage

import (
	"cmp"
	_ "embed"
	"html/template"
	"io"
	"net/http"
	"slices"

	"golang.org/x/text/language"

	"aplomb/server/internal/followup"
	"aplomb/server/internal/openapi"
	"aplomb/server/internal/pdf"
	"aplomb/server/internal/record"
	"aplomb/server/internal/settingscache"
)

// Kind selects a page's message.
type Kind int

// The kinds of page.
const (
	Unavailable Kind = iota
	DocumentRecorded
	DocumentEnded
	DocumentNotReceived
	DocumentRefused
	LinkExpired
	LinkRevoked
	LinkUnknown
	TooManyRequests
)

// The tones are classes of page.css.
const (
	neutral = "neutral"
	success = "success"
	warning = "warning"
	danger  = "danger"
)

var presentations = map[Kind]struct {
	status     int
	tone, icon string
}{
	Unavailable:         {http.StatusInternalServerError, danger, "info"},
	DocumentRecorded:    {http.StatusOK, success, "check"},
	DocumentEnded:       {http.StatusOK, warning, "info"},
	DocumentNotReceived: {http.StatusNotFound, warning, "clock"},
	DocumentRefused:     {http.StatusOK, danger, "ban"},
	LinkExpired:         {http.StatusGone, warning, "clock"},
	LinkRevoked:         {http.StatusGone, danger, "ban"},
	LinkUnknown:         {http.StatusNotFound, neutral, "search"},
	TooManyRequests:     {http.StatusTooManyRequests, neutral, "clock"},
}

var (
	//go:embed page.html
	pageSource string
	//go:embed page.css
	stylesheet string

	pageTemplate = template.Must(template.New("page").Parse(pageSource))
)

// Page is one public page.
type Page struct {
	Kind Kind
	// Document is set on a verification page.
	Document *openapi.Document
	// CorrectionNumber is the number of the document that corrects Document.
	CorrectionNumber string
}

// NewVerificationPage returns the page that confirms issued and gives its current status.
func NewVerificationPage(issued openapi.Document, correctionNumber string) Page {
	page := Page{Kind: DocumentRecorded, Document: &issued, CorrectionNumber: correctionNumber}
	if issued.CorrectedByID != nil || slices.Contains(followup.EndingStatuses, record.GetValue(issued.FollowUpStatus)) {
		page.Kind = DocumentEnded
	}
	return page
}

// GetStatus returns the page's HTTP status.
func (p Page) GetStatus() int {
	return presentations[p.Kind].status
}

// documentView is all that the public may see of a document: no name, address or reason.
type documentView struct {
	Type, Number, ProvisionalNumber, IssuedOn, Status, StatusTone, CorrectedBy string
}

// Write renders the page in the first of preferredLanguages that it has, or else in the organisation's.
// Each is a language tag or an Accept-Language value.
func (p Page) Write(output io.Writer, organisation settingscache.Settings, preferredLanguages ...string) error {
	pageLanguage := matchLanguage(cmp.Or(organisation.DocumentLanguage, openapi.LanguageEn), preferredLanguages)
	text := catalogs[pageLanguage]
	return pageTemplate.Execute(output, map[string]any{
		"Language":     pageLanguage,
		"Text":         text,
		"Stylesheet":   template.CSS(stylesheet),
		"Organisation": cmp.Or(organisation.Name, "Aplomb"),
		// The schema restricts logoUrl to a PNG data URL, which the template would otherwise reject.
		"LogoURL":      template.URL(record.GetValue(organisation.LogoURL)),
		"ContactLines": organisation.ContactLines,
		"Title":        text.messages[p.Kind].title,
		"Body":         text.messages[p.Kind].body,
		"Tone":         presentations[p.Kind].tone,
		"Icon":         presentations[p.Kind].icon,
		"Document":     p.describeDocument(organisation, pageLanguage),
	})
}

func matchLanguage(defaultLanguage openapi.Language, preferredLanguages []string) openapi.Language {
	supported := []openapi.Language{defaultLanguage, catalogs[defaultLanguage].OtherLanguage}
	matcher := language.NewMatcher([]language.Tag{language.Make(string(supported[0])), language.Make(string(supported[1]))})
	_, index := language.MatchStrings(matcher, preferredLanguages...)
	return supported[index]
}

func (p Page) describeDocument(organisation settingscache.Settings, pageLanguage openapi.Language) *documentView {
	issued := p.Document
	if issued == nil {
		return nil
	}
	view := &documentView{
		Type:              pdf.GetDocumentTitle(issued.Type, pageLanguage),
		Number:            issued.Number,
		ProvisionalNumber: issued.ProvisionalNumber,
		IssuedOn:          pdf.FormatDate(organisation.GetDate(issued.IssuedAt), pageLanguage),
		CorrectedBy:       p.CorrectionNumber,
	}
	view.Status, view.StatusTone = describeStatus(*issued, pageLanguage)
	return view
}

func describeStatus(issued openapi.Document, pageLanguage openapi.Language) (label, tone string) {
	text := catalogs[pageLanguage]
	status := record.GetValue(issued.FollowUpStatus)
	switch {
	case issued.CorrectedByID != nil:
		return pdf.GetFollowUpLabel(openapi.FollowUpStatusCorrected, pageLanguage), warning
	case status == "":
		return text.states[issued.State], neutral
	case slices.Contains(followup.EndingStatuses, status):
		return pdf.GetFollowUpLabel(status, pageLanguage), warning
	case issued.Type == openapi.DocumentTypeStoppage:
		// "Complied" or "Referred" would suggest that work may resume.
		return text.inForce, danger
	case status == openapi.FollowUpStatusOverdue:
		return pdf.GetFollowUpLabel(status, pageLanguage), danger
	case status == openapi.FollowUpStatusComplied:
		return pdf.GetFollowUpLabel(status, pageLanguage), success
	}
	return pdf.GetFollowUpLabel(status, pageLanguage), neutral
}

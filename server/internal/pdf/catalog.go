package pdf

import "aplomb/server/internal/openapi"

// catalog holds the text of one document language. Some entries are fmt formats.
type catalog struct {
	months             [12]string
	documentTitles     map[openapi.DocumentType]string
	roles              map[openapi.Role]string
	permitVerdicts     map[openapi.PermitVerdict]string
	permitStatuses     map[openapi.PermitStatus]string
	complianceVerdicts map[openapi.ComplianceVerdict]string
	followUpStatuses   map[openapi.FollowUpStatus]string
	eventTypes         map[openapi.CaseEventType]string
	deliveryMethods    map[openapi.DeliveryMethod]string

	firstDayOfMonth   string
	pageOfTotal       string
	draft             string
	draftNotice       string
	provisionalNumber string
	issuedAt          string
	corrects          string
	follows           string
	lifts             string
	recipient         string
	site              string
	parcel            string
	zone              string
	owner             string
	developer         string
	permit            string
	occurredAt        string
	linkedSummonses   string
	reasons           string
	observations      string
	attendees         string
	findings          string
	grounds           string
	requiredAction    string
	appeal            string
	complyBy          string
	deadlineOfOneDay  string
	deadlineOfDays    string
	checklist         string
	itemPassed        string
	itemFailed        string
	passCount         string
	preparedBy        string
	scanToVerify      string
	photos            string
	photoNumber       string
	fromGallery       string
	photoLost         string
	photoOnPhone      string
	photoNotReceived  string
	caseFile          string
	exportedAt        string
	exportedBy        string
	siteDescription   string
	permits           string
	documents         string
	events            string
	noEntry           string
	progress          string
	integrity         string
	integrityNotice   string
}

func getCatalog(language openapi.Language) *catalog {
	if language == openapi.LanguageFr {
		return &frenchCatalog
	}
	return &englishCatalog
}

// GetDocumentTitle returns the name that documents of documentType bear in language.
func GetDocumentTitle(documentType openapi.DocumentType, language openapi.Language) string {
	return getCatalog(language).documentTitles[documentType]
}

// GetFollowUpLabel returns the name of status in language.
func GetFollowUpLabel(status openapi.FollowUpStatus, language openapi.Language) string {
	return getCatalog(language).followUpStatuses[status]
}

package recordstest

import (
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"aplomb/server/internal/api/apitest"
	"aplomb/server/internal/openapi"
)

func TestEachOperationEnforcesItsRoles(t *testing.T) {
	f := newFixture(t)
	const control, sworn, compliance, supervisor = openapi.RoleControl, openapi.RoleSworn, openapi.RoleCompliance, openapi.RoleSupervisor
	type roles = []openapi.Role
	type request = func(client *apitest.Client) apitest.Response
	get := func(path string) request {
		return func(client *apitest.Client) apitest.Response { return client.Get(path) }
	}
	post := func(path string, newBody func(...fields) fields, overrides fields) request {
		return func(client *apitest.Client) apitest.Response { return client.Post(path, newBody(overrides)) }
	}

	photo := newPhoto(1)
	warning, stoppage := f.issueWarning(listPhotos(photo)), f.issueStoppage()
	f.addPhoto(photo, newOwner("summons", warning.ID))
	report := issue(f.Compliance, "/compliance", f.newCompliance())
	signatureRequest := f.newSignatureRequest()
	f.Control.Post("/signature-requests", signatureRequest).RequireStatus(http.StatusCreated)
	link := f.createShare(warning.ID)
	documentPath, propertyPath, photoPath := "/documents/"+warning.ID.String(), "/properties/"+f.propertyID.String(), "/photos/"+photo.id.String()
	newLifting := func(overrides ...fields) fields { return f.newLifting(stoppage.ID, overrides...) }
	followUp := fields{"documentId": warning.ID, "note": "Reason", "dueOn": "2031-06-01"}

	testCases := []struct {
		name         string
		allowedRoles roles
		send         request
	}{
		{"issue a warning", roles{control, sworn}, post("/summonses", f.newSummons, nil)},
		{"issue a notice", roles{control, sworn}, post("/summonses", f.newSummons, fields{"type": "notice"})},
		{"issue a stoppage", roles{sworn}, post("/summonses", f.newSummons, fields{"type": "stoppage"})},
		{"correct a stoppage with a warning", roles{sworn}, post("/summonses", f.newSummons, fields{"correctedDocumentId": stoppage.ID})},
		{"lift a stoppage", roles{sworn}, post("/liftings", newLifting, nil)},
		{"issue a report", roles{sworn}, post("/reports", f.newReport, nil)},
		{"request a signature", roles{control, sworn, compliance}, post("/signature-requests", f.newSignatureRequest, nil)},
		{"return a request", roles{sworn}, post("/signature-returns", f.newEvent, fields{"signatureRequestId": signatureRequest["id"], "note": "Reason"})},
		{"submit a compliance report", roles{compliance}, post("/compliance", f.newCompliance, nil)},
		{"review", roles{supervisor}, post("/compliance/"+report.ID.String()+"/review", fields{"outcome": "accepted"}.with, nil)},
		{"preview a summons", roles{control, sworn}, post("/documents/preview", f.newSummons, nil)},
		{"preview a report", roles{control, sworn, compliance}, post("/documents/preview", f.newReport, fields{"type": "report"})},
		{"list documents", apitest.Roles, get("/documents")},
		{"get a document", apitest.Roles, get(documentPath)},
		{"get a PDF", apitest.Roles, get(documentPath + "/pdf")},
		{"list refusals", roles{supervisor}, get("/refusals")},
		{"list links", apitest.Roles, get(documentPath + "/share")},
		{"revoke the control officer's link", roles{control, supervisor}, post("/shares/"+link.ID.String()+"/revocation", fields{}.with, nil)},
		{"share", apitest.Roles, func(client *apitest.Client) apitest.Response {
			return client.Post(documentPath+"/share", fields{"id": uuid.New()})
		}},
		{"print", apitest.Roles, post("/document-events", f.newEvent, fields{"documentId": warning.ID, "type": "printed"})},
		{"deliver", roles{control, sworn}, post("/delivery-attempts", f.newEvent, fields{"documentId": warning.ID, "method": "refused"})},
		{"visit", apitest.Roles, post("/visits", f.newEvent, nil)},
		{"record compliance", roles{control, sworn}, post("/follow-ups", f.newEvent, followUp.with(fields{"type": "complied"}))},
		{"refer", roles{control, sworn}, post("/follow-ups", f.newEvent, followUp.with(fields{"type": "referred"}))},
		{"extend", roles{sworn, supervisor}, post("/follow-ups", f.newEvent, followUp.with(fields{"type": "extended"}))},
		{"withdraw", roles{sworn, supervisor}, post("/follow-ups", f.newEvent, followUp.with(fields{"type": "withdrawn"}))},
		{"declare the control officer's photo lost", roles{control, supervisor}, post("/photo-losses", f.newEvent, fields{"documentId": warning.ID, "photoId": photo.id})},
		{"upload a photo", apitest.Roles, func(client *apitest.Client) apitest.Response { return f.uploadPhoto(client, newPhoto(2)) }},
		{"get a photo", apitest.Roles, get(photoPath + "/image")},
		{"get a thumbnail", apitest.Roles, get(photoPath + "/thumbnail")},
		{"get a history", apitest.Roles, get(propertyPath + "/history")},
		{"export a case file", roles{supervisor}, get(propertyPath + "/case-file")},
	}

	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			assert.Equal(t, http.StatusUnauthorized, testCase.send(f.Anonymous).Status)
			for _, role := range apitest.Roles {
				expected := []int{http.StatusForbidden}
				if slices.Contains(testCase.allowedRoles, role) {
					expected = []int{http.StatusOK, http.StatusCreated}
				}
				actual := testCase.send(f.GetClient(role))
				assert.Contains(t, expected, actual.Status, "role %s: %.300s", role, actual.Body)
			}
		})
	}
}

func TestForbiddenStoppageTakesNoNumber(t *testing.T) {
	f := newFixture(t)

	for _, client := range []*apitest.Client{f.Control, f.Compliance, f.Supervisor} {
		client.Post("/summonses", f.newSummons(fields{"type": "stoppage"})).RequireProblem(http.StatusForbidden, "role_forbidden")
	}

	assert.Equal(t, "WSO-2031-00001", f.issueStoppage().Number)
}

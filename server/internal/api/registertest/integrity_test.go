package registertest

import (
	"encoding/json"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"aplomb/server/internal/importer"
	"aplomb/server/internal/integrity"
	"aplomb/server/internal/openapi"
)

const registerHeader = "parcel,address,zone,progress,permit no,status,issued on,expires on"

// editRegister writes to the editable tables in every way that the server does.
func (f fixture) editRegister() {
	f.AuditInsertedRows()
	f.importLines(registerHeader, "A-1,1 Elm Street,UB,10,PC-1,granted,2030-01-15,2033-01-15", "A-2,2 Elm Street,UB,10,PC-2,pending,,")
	f.importLines(registerHeader, "A-1,1 Elm Street,UB,10,PC-1,suspended,2030-01-15,2033-01-15", "A-2,2 Elm Street,UB,30,PC-2,pending,,")
	f.Supervisor.Post("/assignments", fields{"officerId": f.Control.Officer.ID, "action": "assign", "zone": "UB"}).RequireStatus(http.StatusOK)

	propertyID, permitID, siteID := uuid.New(), uuid.New(), uuid.New()
	f.Supervisor.Post("/properties", fields{"id": propertyID, "parcelRef": "B-1", "address": "1 Oak Street", "lat": json.Number("-0.0"), "lon": 5}).RequireStatus(http.StatusCreated)
	f.Supervisor.Put("/properties/"+propertyID.String(), fields{"revision": 1, "parcelRef": "B-1", "address": "1 Oak Street", "surfaceM2": 0.1}).RequireStatus(http.StatusOK)
	f.Supervisor.Post("/permits", fields{"id": permitID, "propertyId": propertyID, "permitNo": "PC-3", "status": "pending"}).RequireStatus(http.StatusCreated)
	f.Supervisor.Put("/permits/"+permitID.String(), fields{"revision": 1, "permitNo": "PC-4", "status": "pending"}).RequireStatus(http.StatusOK)
	f.Control.Post("/sites", fields{"id": siteID, "address": "Quarry", "description": "Walls", "lat": 43.3, "lon": 5.3, "occurredAt": f.App.Now()}).RequireStatus(http.StatusCreated)
	f.Control.Post("/visits", fields{"id": uuid.New(), "propertyId": siteID, "occurredAt": f.App.Now(), "progressPct": 40}).RequireStatus(http.StatusCreated)
	f.Supervisor.Post("/properties/"+siteID.String()+"/merge", fields{"mergedIntoId": propertyID}).RequireStatus(http.StatusOK)

	f.Supervisor.Post("/officers", fields{"id": uuid.New(), "email": "awa@example.org", "fullName": "Awa Diallo", "badgeNo": "S-1", "role": "control"}).RequireStatus(http.StatusCreated)
	f.SignIn("awa@example.org", "phone")
	f.setTimeZone("Europe/Paris")
}

func TestVerificationPassesAfterEveryTypeOfEdit(t *testing.T) {
	f := newFixture(t)
	f.editRegister()

	_, err := integrity.Verify(t.Context(), f.DB, nil)

	assert.NoError(t, err)
}

func TestVerificationPassesAfterAnImportTimedInNanoseconds(t *testing.T) {
	f := newFixture(t)
	f.AuditInsertedRows()
	registerImporter := importer.Importer{DB: f.DB, Now: func() time.Time { return startTime.Add(999 * time.Nanosecond) }}
	_, err := registerImporter.Apply(t.Context(), importer.Request{
		ID: uuid.New(), Data: joinLines("parcel,address,lat,lon", "A-1,1 Elm Street,43.3,5.37"), OnProgress: func(openapi.ImportProgress) {},
	})
	require.NoError(t, err)

	_, err = integrity.Verify(t.Context(), f.DB, nil)

	assert.NoError(t, err)
}

func TestVerificationNamesAnUnauditedEdit(t *testing.T) {
	testCases := []struct{ name, table, statement, expected string }{
		{"altered property", "properties", "UPDATE properties SET owner_name = 'Other' WHERE parcel_ref = 'B-1'",
			`^property \S+ revision 3: the content has hash`},
		{"altered assignment", "properties", "UPDATE properties SET assigned_officer_ids = '{}' WHERE parcel_ref = 'A-1'",
			`^property among those of assignment `},
		{"altered imported permit", "permits", "UPDATE permits SET status = 'granted' WHERE permit_no = 'PC-1'",
			`^permit among those of import `},
		{"removed permit", "permits", "DELETE FROM permits WHERE permit_no = 'PC-4'",
			`^permit \S+ revision \d: .*is missing`},
		{"added permit", "permits", "INSERT INTO permits (id, property_id, permit_no, status, created_at, updated_at) SELECT id, id, 'X', 'pending', now(), now() FROM properties LIMIT 1",
			`^permit \S+ revision 1: .*no audit entry`},
		{"altered previous revision", "edit_history", `UPDATE edit_history SET old_values = old_values || '{"permit_no": "X"}' WHERE old_values ->> 'permit_no' = 'PC-3'`,
			`^permit \S+ revision 1: the content has hash`},
		{"altered role", "officers", "UPDATE officers SET role = 'sworn' WHERE badge_no = 'S-1'",
			`^officer \S+ revision 2: the content has hash`},
		{"altered identity", "officers", "UPDATE officers SET auth_subject = 'other' WHERE badge_no = 'S-1'",
			`^officer \S+ revision 2: the content has hash`},
		{"altered settings", "settings_revisions", `UPDATE settings_revisions SET content = content || '{"name": "Other"}' WHERE revision = 2`,
			`^settings revision 2: the content has hash`},
		{"altered default settings", "settings_revisions", `UPDATE settings_revisions SET content = content || '{"name": "Other"}' WHERE revision = 1`,
			`^settings revision 1: the content has hash`},
	}
	f := newFixture(t)
	f.editRegister()
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			tx := f.DB.Begin()
			defer tx.Rollback()
			require.NoError(t, tx.Exec("ALTER TABLE "+testCase.table+" DISABLE TRIGGER USER; "+testCase.statement).Error)

			_, err := integrity.Verify(t.Context(), tx, nil)

			require.Error(t, err)
			assert.Regexp(t, testCase.expected, err.Error())
		})
	}
}

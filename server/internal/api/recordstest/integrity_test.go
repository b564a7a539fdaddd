package recordstest

import (
	"bytes"
	"context"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"aplomb/server/dev/fake"
	"aplomb/server/internal/documentpdf"
	"aplomb/server/internal/integrity"
	"aplomb/server/internal/photo"
)

// executeWithoutTriggers does what only the owner of the test's database can.
func (f fixture) executeWithoutTriggers(table, statement string) {
	require.NoError(f.t, f.DB.Transaction(func(tx *gorm.DB) error {
		return tx.Exec("ALTER TABLE " + table + " DISABLE TRIGGER USER; " + statement + "; ALTER TABLE " + table + " ENABLE TRIGGER USER").Error
	}))
}

func (f fixture) replaceObject(key string, data []byte) {
	_, err := f.S3.Backend.PutObject(fake.BucketName, key, map[string]string{}, bytes.NewReader(data), int64(len(data)), nil)
	require.NoError(f.t, err)
}

func (f fixture) verifyIntegrity() integrity.Report {
	f.AuditInsertedRows()
	report, err := integrity.Verify(context.Background(), f.DB, f.App.Store)
	require.NoError(f.t, err)
	return report
}

func (f fixture) requireViolation() *integrity.Violation {
	_, err := integrity.Verify(context.Background(), f.DB, f.App.Store)
	var violation *integrity.Violation
	require.ErrorAs(f.t, err, &violation)
	return violation
}

func TestVerificationPassesOnUntouchedRecords(t *testing.T) {
	f := newFixture(t)
	f.fillCase()

	actual := f.verifyIntegrity()

	assert.Equal(t, integrity.Report{ChainCount: 3, EntryCount: f.CountRows("audit_entries"), RecordCount: 26, FileCount: 4}, actual)
}

func TestVerificationNamesWhatWasChangedInTheDatabase(t *testing.T) {
	const isFirstWarning = " WHERE number = 'WRN-2031-00001'"
	testCases := []struct{ name, table, statement, expected string }{
		{"altered document", "documents", `UPDATE documents SET content = content || '{"deadlineDays": 90}'` + isFirstWarning,
			`^document WRN-2031-00001 .*the content has hash`},
		{"removed document", "documents", "DELETE FROM documents WHERE number = 'WRN-2031-00002'",
			`^document WRN-2031-00002 .*is missing`},
		{"altered status", "documents", "UPDATE documents SET follow_up_status = 'withdrawn'" + isFirstWarning,
			`^document WRN-2031-00001 .*stored state`},
		{"altered review", "documents", `UPDATE documents SET review = review || '{"outcome": "correctionRequested"}'`,
			`^review of document CMP-2031-00001 `},
		{"removed event", "case_events", "DELETE FROM case_events WHERE type = 'extended'",
			`^case event WRN-2031-00001 .*is missing`},
		{"unaudited event", "case_events", "INSERT INTO case_events SELECT content || jsonb_build_object('id', gen_random_uuid()) FROM case_events LIMIT 1",
			`^case event .*no audit entry`},
		{"cleared revocation", "shares", "UPDATE shares SET revoked_at = NULL",
			`^revocation of share .*is missing`},
		{"removed audit entry", "audit_entries", "DELETE FROM audit_entries WHERE action = 'printed'",
			`^audit entry 3 of chain .*is missing`},
		{"removed last audit entry", "audit_entries", "DELETE FROM audit_entries WHERE id = (SELECT max(id) FROM audit_entries)",
			`^audit entry 14 of chain .*is missing`},
		{"removed chain", "audit_entries", "DELETE FROM audit_entries WHERE action = 'reserved'",
			`^audit entry 1 of chain 0{8}-.*is missing`},
		{"altered audit entry", "audit_entries", "UPDATE audit_entries SET content = content - 'officerId' WHERE action = 'printed'",
			`^audit entry 3 of chain .*does not match`},
		{"rehashed audit entry", "audit_entries", "UPDATE audit_entries SET content = content - 'officerId', hash = hash_content(content - 'officerId') WHERE action = 'printed'",
			`^audit entry 4 of chain .*previousHash`},
		{"false stoppage", "properties", "UPDATE properties SET work_stopped = true",
			`^property .*work_stopped`},
		{"skipped number", "document_counters", "UPDATE document_counters SET last_sequence = last_sequence + 1 WHERE prefix = 'WRN'",
			`^number WRN-2031-00006: no document`},
		{"rewound counter", "document_counters", "UPDATE document_counters SET last_sequence = 4 WHERE prefix = 'WRN'",
			`^number WRN-2031-00005: .*counter is at 4`},
	}

	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			f := newFixture(t)
			f.fillCase()

			f.executeWithoutTriggers(testCase.table, testCase.statement)

			assert.Regexp(t, testCase.expected, f.requireViolation().Error())
		})
	}
}

func TestVerificationNamesALastDocumentRemovedWithItsAuditEntry(t *testing.T) {
	f := newFixture(t)
	f.AuditInsertedRows()
	f.issueWarning()
	f.issueWarning()

	f.executeWithoutTriggers("documents", "DELETE FROM documents WHERE number = 'WRN-2031-00002'")
	f.executeWithoutTriggers("audit_chains", `UPDATE audit_chains SET entry_count = 1, head_hash = hash
		FROM audit_entries WHERE chain_id = audit_chains.id AND content #>> '{details,number}' = 'WRN-2031-00001'`)
	f.executeWithoutTriggers("audit_entries", "DELETE FROM audit_entries WHERE content #>> '{details,number}' = 'WRN-2031-00002'")

	assert.Equal(t, "number WRN-2031-00002", f.requireViolation().Subject)
}

func TestVerificationNamesAReplacedPhoto(t *testing.T) {
	f := newFixture(t)
	_, stored := f.fillCase()

	f.replaceObject(photo.GetObjectKey(stored.ID, stored.Sha256), newPhoto(2).data)

	assert.Equal(t, "photo "+stored.ID.String(), f.requireViolation().Subject)
}

func TestVerificationNamesARemovedPDF(t *testing.T) {
	f := newFixture(t)
	warning, _ := f.fillCase()

	_, err := f.S3.Backend.DeleteObject(fake.BucketName, documentpdf.GetObjectKey(warning.ID, warning.Number))

	require.NoError(t, err)
	assert.Contains(t, f.requireViolation().Subject, "PDF of document WRN-2031-00001")
}

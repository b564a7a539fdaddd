package recordstest

import (
	"net/http"
	"testing"
	"time"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"aplomb/server/internal/openapi"
)

// fillCase writes at least one record of each kind, and returns a printed warning with its photo.
func (f fixture) fillCase() (openapi.Document, openapi.Photo) {
	f.AuditInsertedRows()
	photo := newPhoto(1)
	warning := f.issueWarning(listPhotos(photo))
	stored := f.addPhoto(photo, newOwner("summons", warning.ID))
	f.recordEvent("/document-events", fields{"documentId": warning.ID, "type": "printed"})
	f.recordFollowUp(warning.ID, "extended", fields{"dueOn": "2031-05-01"})
	f.issueWarning()
	f.revokeShare(f.createShare(warning.ID).ID)
	f.Control.Post("/signature-requests", f.newSignatureRequest()).RequireStatus(http.StatusCreated)
	f.Control.Post("/summonses", f.newSummons(fields{"type": "stoppage"})).RequireStatus(http.StatusForbidden)
	f.review(issue(f.Compliance, "/compliance", f.newCompliance()).ID, "accepted").RequireStatus(http.StatusOK)
	f.reserveRanges(3)
	f.Clock.Advance(time.Minute)
	f.RunJobs()
	return warning, stored
}

func TestDatabaseRejectsChangesToRecords(t *testing.T) {
	f := newFixture(t)
	f.fillCase()
	statements := []string{
		"UPDATE documents SET state = 'issued' WHERE state = 'printed'",
		"UPDATE documents SET state = 'submitted' WHERE state = 'reviewed'",
		"UPDATE documents SET review = NULL",
		"UPDATE documents SET pdf_sha256 = 'other'",
		"UPDATE documents SET photos_complete = false",
		"UPDATE shares SET revoked_at = NULL",
		"UPDATE document_counters SET last_sequence = last_sequence - 1",
		"UPDATE audit_chains SET entry_count = entry_count - 1",
		"UPDATE audit_chains SET head_hash = 'other'",
	}
	recordTables := []string{"documents", "refusals", "signature_requests", "case_events", "photos", "shares", "reserved_ranges", "audit_entries"}
	for _, table := range recordTables {
		statements = append(statements, "UPDATE "+table+` SET content = content || '{"recipientName": "Other"}'`)
	}
	for _, table := range append(recordTables, "document_counters", "audit_chains") {
		statements = append(statements, "DELETE FROM "+table, "TRUNCATE "+table+" CASCADE")
	}

	for _, statement := range statements {
		var actual *pgconn.PgError
		require.ErrorAs(t, f.DB.Exec(statement).Error, &actual, statement)
		assert.Contains(t, actual.Message, "recorded data is immutable", statement)
	}
}

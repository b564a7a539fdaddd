package integrity

import (
	"reflect"

	"gorm.io/gorm"

	"aplomb/server/internal/audit"
	"aplomb/server/internal/document"
	"aplomb/server/internal/record"
)

const documentBatchSize = 500

// auditedValue is a column of a table that must correspond, row for row, to the audit entries of one action.
type auditedValue struct {
	name  string
	table record.Table
	// action is empty to match every action of the table's entity type.
	action string
	// contentSQL selects the text that the entry hashes. hashSQL selects the hash itself, and is used
	// when contentSQL is NULL. The value is absent when both are NULL.
	contentSQL, hashSQL string
}

func newRecordValue(name string, table record.Table) auditedValue {
	return auditedValue{name: name, table: table, action: table.CreationAction, contentSQL: "content::text", hashSQL: "NULL::text"}
}

var auditedValues = []auditedValue{
	newRecordValue("document", record.Documents),
	newRecordValue("refusal of document", record.Refusals),
	newRecordValue("signature request", record.SignatureRequests),
	newRecordValue("case event", record.CaseEvents),
	newRecordValue("photo", record.Photos),
	newRecordValue("share", record.Shares),
	newRecordValue("reserved range", record.ReservedRanges),
	{"review of document", record.Documents, record.ActionReviewed, "review::text", "NULL::text"},
	{"PDF of document", record.Documents, record.ActionPDFRendered, "NULL::text", "pdf_sha256"},
	// A revocation has no content, so its entry has an empty hash.
	{"revocation of share", record.Shares, record.ActionRevoked, "NULL::text", "CASE WHEN revoked_at IS NOT NULL THEN '' END"},
}

type auditedRow struct {
	Label       string
	Content     *string
	Hash        *string
	AuditedHash *string
}

func (v *verifier) verifyRecords() error {
	for _, value := range auditedValues {
		query := v.tx.Raw(`
			SELECT concat_ws(' ', entry.number, id) AS label, stored.content, stored.hash, entry.hash AS audited_hash
			FROM (SELECT id::text, `+value.contentSQL+` AS content, `+value.hashSQL+` AS hash FROM `+value.table.Name+`) AS stored
			FULL JOIN (
				SELECT entity_id AS id, coalesce(content ->> 'contentHash', '') AS hash, content #>> '{details,number}' AS number
				FROM audit_entries WHERE entity_type = ? AND ? IN (action, '')
			) AS entry USING (id)
			WHERE coalesce(stored.content, stored.hash, entry.hash) IS NOT NULL`, value.table.EntityType, value.action)
		if err := v.verifyAuditedRows(value.name, query); err != nil {
			return err
		}
	}
	return nil
}

// verifyAuditedRows checks each auditedRow that query selects. name is what a violation calls the row.
func (v *verifier) verifyAuditedRows(name string, query *gorm.DB) error {
	return forEachRow(query, func(row auditedRow) error {
		v.report.RecordCount++
		return row.verify(name + " " + row.Label)
	})
}

func (r auditedRow) verify(subject string) error {
	if r.Content != nil {
		r.Hash = new(audit.HashBytes([]byte(*r.Content)))
	}
	switch {
	case r.Hash == nil:
		return newViolation(subject, "the record has an audit entry but is missing")
	case r.AuditedHash == nil:
		return newViolation(subject, "the record has no audit entry")
	case *r.Hash != *r.AuditedHash:
		return newViolation(subject, "the content has hash %s, but its audit entry has %s", *r.Hash, *r.AuditedHash)
	}
	return nil
}

// verifyDerivedStates covers the columns that no hash does, such as a summons's follow-up status.
func (v *verifier) verifyDerivedStates() error {
	var rows []document.Row
	return v.tx.FindInBatches(&rows, documentBatchSize, func(*gorm.DB, int) error {
		states, err := document.DeriveStates(v.tx, rows)
		if err != nil {
			return err
		}
		for index, row := range rows {
			if !reflect.DeepEqual(row.DerivedState, states[index]) {
				return newViolation("document "+row.Content.Number+" "+row.ID.String(), "the stored state does not follow from the records appended to it")
			}
		}
		return nil
	}).Error
}

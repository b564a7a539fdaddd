package integrity

import (
	"aplomb/server/internal/audit"
	"aplomb/server/internal/followup"
)

// defaultSettingsHash is that of settings revision 1, which a migration inserts without an audit entry.
const defaultSettingsHash = "debc7cd458b2d70c2ab733a0026d3f7ae528c63bf59e55a0ec15c9f73b7820b5"

// verifyRevisions compares every revision of the editable rows, current or replaced, with the entry that covers it.
func (v *verifier) verifyRevisions() error {
	for _, table := range []audit.EditableTable{audit.Officers, audit.Properties, audit.Permits} {
		query := v.tx.Raw(`
			WITH revisions AS (
				SELECT * FROM `+table.Name+`
				UNION ALL
				SELECT replaced.* FROM edit_history
				CROSS JOIN jsonb_populate_record(NULL::`+table.Name+`, old_values) AS replaced
				JOIN `+table.Name+` AS latest ON latest.id = entity_id AND latest.revision > replaced.revision
				WHERE table_name = @table
			), entries AS (
				SELECT content -> 'revisionHashes' ->> @table AS hash,
					CASE entity_type WHEN @type THEN concat(entity_id, ' revision ', content #>> '{details,revision}') ELSE at::text END AS key,
					CASE WHEN entity_type <> @type THEN concat('among those of ', entity_type, ' ', entity_id, ' at ', at) END AS label
				FROM audit_entries WHERE content -> 'revisionHashes' ->> @table IS NOT NULL
			), stored AS (
				SELECT coalesce(entries.key, updated_at::text) AS key, min(concat(id, ' revision ', revision)) AS label,
					`+table.BuildHashAggregate()+` AS hash
				FROM revisions LEFT JOIN entries ON entries.key = concat(id, ' revision ', revision)
				GROUP BY 1
			)
			SELECT coalesce(entries.label, stored.label, key) AS label, stored.hash, entries.hash AS audited_hash
			FROM stored FULL JOIN entries USING (key)`, map[string]any{"table": table.Name, "type": table.EntityType})
		if err := v.verifyAuditedRows(table.EntityType, query); err != nil {
			return err
		}
	}
	return nil
}

func (v *verifier) verifySettings() error {
	return v.verifyAuditedRows("settings revision", v.tx.Raw(`
		SELECT label, stored.content, entries.hash AS audited_hash
		FROM (SELECT revision::text AS label, content::text FROM settings_revisions) AS stored
		FULL JOIN (
			SELECT entity_id AS label, content ->> 'contentHash' AS hash FROM audit_entries WHERE entity_type = 'settings'
			UNION ALL SELECT '1', ?
		) AS entries USING (label)`, defaultSettingsHash))
}

// verifyWorkStopped covers the one fact about a property that follows from its documents and not from an edit.
func (v *verifier) verifyWorkStopped() error {
	query := v.tx.Raw(`
		SELECT id FROM properties WHERE merged_into_id IS NULL AND work_stopped <> (id IN (
			SELECT coalesce(site.merged_into_id, site.id) FROM documents JOIN properties AS site ON site.id = property_id
			WHERE type = 'stoppage' AND follow_up_status NOT IN ?))`, followup.EndingStatuses)
	return forEachRow(query, func(row struct{ ID string }) error {
		return newViolation("property "+row.ID, "work_stopped does not follow from its Work Stoppage Orders")
	})
}

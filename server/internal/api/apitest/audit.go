package apitest

import (
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"aplomb/server/internal/audit"
)

// AuditInsertedRows gives each unedited row of AddOfficer and AddProperty the entry that verification requires.
// The entries have a chain of their own, which leaves the chains under test as they are.
func (s *Server) AuditInsertedRows() {
	s.t.Helper()
	for _, table := range []audit.EditableTable{audit.Officers, audit.Properties} {
		var ids []uuid.UUID
		err := s.DB.Table(table.Name).Where("revision = 1 AND id::text NOT IN (SELECT entity_id FROM audit_entries WHERE content #> '{details,revision}' = '1')").
			Pluck("id", &ids).Error
		require.NoError(s.t, err)
		for _, id := range ids {
			entry := audit.Entry{
				ChainID: uuid.Max, EntityType: table.EntityType, EntityID: id.String(), Action: "created", At: s.App.Now(),
				Details: map[string]any{"revision": 1},
			}
			require.NoError(s.t, audit.AppendEdit(s.DB, entry, table, id))
		}
	}
}

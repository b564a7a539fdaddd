package apitest

import (
	"net/http"
	"net/url"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"aplomb/server/internal/openapi"
)

// ListAuditActions returns the actions of one chain as "entityType.action", oldest first.
func (s *Server) ListAuditActions(chainID uuid.UUID) []string {
	s.t.Helper()
	var actions []string
	err := s.DB.Table("audit_entries").Where("chain_id = ?", chainID).Order("sequence").Pluck("entity_type || '.' || action", &actions).Error
	require.NoError(s.t, err)
	return actions
}

// GetProperty returns the property id through the API.
func (c *Client) GetProperty(id uuid.UUID) openapi.Property {
	c.t.Helper()
	return Decode[openapi.Property](c.Get("/properties/"+id.String()), http.StatusOK)
}

// DownloadChanges pages the change feed to its end, from the start if cursor is empty.
// It returns the changes and the next cursor.
func (c *Client) DownloadChanges(cursor string) ([]openapi.Change, string) {
	c.t.Helper()
	var changes []openapi.Change
	for {
		query := url.Values{}
		if cursor != "" {
			query.Set("cursor", cursor)
		}
		page := Decode[openapi.ChangePage](c.Get("/changes?"+query.Encode()), http.StatusOK)
		changes, cursor = append(changes, page.Items...), page.NextCursor
		if !page.HasMore {
			return changes, cursor
		}
	}
}

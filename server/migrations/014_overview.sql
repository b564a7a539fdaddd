-- +goose Up

-- The overview groups by these without reading each document's content.
ALTER TABLE documents
  ADD COLUMN zone text NOT NULL GENERATED ALWAYS AS (coalesce(content #>> '{snapshot,zone}', '')) STORED,
  ADD COLUMN reasons jsonb GENERATED ALWAYS AS (content -> 'reasons') STORED;

CREATE INDEX documents_issued_at_idx ON documents (issued_at);
CREATE INDEX audit_entries_action_idx ON audit_entries (action, at, id);
CREATE INDEX properties_unpinned ON properties (address, id) INCLUDE (created_at) WHERE lat IS NULL;

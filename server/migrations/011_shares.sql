-- +goose Up

CREATE TABLE shares (
  content jsonb NOT NULL,
  id uuid PRIMARY KEY GENERATED ALWAYS AS ((content ->> 'id')::uuid) STORED,
  document_id uuid NOT NULL GENERATED ALWAYS AS ((content ->> 'documentId')::uuid) STORED REFERENCES documents,
  created_at timestamptz NOT NULL GENERATED ALWAYS AS (parse_timestamp(content ->> 'createdAt')) STORED,
  revoked_at timestamptz
);
CREATE INDEX shares_document_id_idx ON shares (document_id);
CREATE TRIGGER shares_undeletable BEFORE DELETE OR TRUNCATE ON shares
  FOR EACH STATEMENT EXECUTE FUNCTION reject_statement();
CREATE TRIGGER shares_forward_only BEFORE UPDATE ON shares FOR EACH ROW
  WHEN (NEW.content::text <> OLD.content::text OR OLD.revoked_at IS NOT NULL)
  EXECUTE FUNCTION reject_statement();

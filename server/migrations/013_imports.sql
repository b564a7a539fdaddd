-- +goose Up
CREATE TABLE imports (
  id uuid PRIMARY KEY,
  file_name text NOT NULL,
  file_sha256 text NOT NULL,
  uploaded_by uuid NOT NULL REFERENCES officers,
  uploaded_at timestamptz NOT NULL,
  state text NOT NULL CHECK (state IN ('uploaded', 'running', 'done', 'failed')),
  started_by uuid REFERENCES officers,
  started_at timestamptz,
  device jsonb,
  mapping jsonb,
  progress jsonb,
  report jsonb,
  problem jsonb
);

CREATE TRIGGER reject_deletion BEFORE DELETE OR TRUNCATE ON imports
  FOR EACH STATEMENT EXECUTE FUNCTION reject_statement();
CREATE TRIGGER reject_edit_after_done BEFORE UPDATE ON imports
  FOR EACH ROW WHEN (OLD.state = 'done') EXECUTE FUNCTION reject_statement();

-- +goose Up
-- +goose StatementBegin
CREATE FUNCTION reject_statement() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION '% on table % is not allowed: recorded data is immutable', TG_OP, TG_TABLE_NAME
    USING ERRCODE = 'restrict_violation';
END
$$;
-- +goose StatementEnd

-- The values that each revision of an editable record held before it was replaced.
CREATE TABLE edit_history (
  table_name text NOT NULL,
  entity_id uuid NOT NULL,
  revision integer NOT NULL,
  old_values jsonb NOT NULL,
  replaced_at timestamptz NOT NULL,
  PRIMARY KEY (entity_id, table_name, revision)
);

CREATE TRIGGER reject_mutation BEFORE UPDATE OR DELETE OR TRUNCATE ON edit_history
  FOR EACH STATEMENT EXECUTE FUNCTION reject_statement();

-- +goose StatementBegin
CREATE FUNCTION append_edit_history() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO edit_history (table_name, entity_id, revision, old_values, replaced_at)
  VALUES (TG_TABLE_NAME, OLD.id, OLD.revision, to_jsonb(OLD) - 'search_vector' - 'request_hash', NEW.updated_at);
  RETURN NULL;
END
$$;
-- +goose StatementEnd

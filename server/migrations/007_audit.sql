-- +goose Up

-- The two casts below depend on session settings only for input that is not RFC 3339. Record
-- content is always RFC 3339, so they are immutable here and can feed generated columns.
-- +goose StatementBegin
CREATE FUNCTION parse_timestamp(value text) RETURNS timestamptz LANGUAGE plpgsql IMMUTABLE STRICT AS $$
BEGIN RETURN value::timestamptz; END
$$;
-- +goose StatementEnd
-- +goose StatementBegin
CREATE FUNCTION parse_date(value text) RETURNS date LANGUAGE plpgsql IMMUTABLE STRICT AS $$
BEGIN RETURN value::date; END
$$;
-- +goose StatementEnd

-- The hash of a record is the SHA-256 of its jsonb text, which is also what a case file exports.
CREATE FUNCTION hash_content(content jsonb) RETURNS text LANGUAGE sql STABLE
  RETURN encode(sha256(convert_to(content::text, 'UTF8')), 'hex');

-- One row per chain: its lock and its head. The ID is a property's, or the nil UUID for the
-- organisation. It has no foreign key, because a chain is locked before its property is inserted.
CREATE TABLE audit_chains (
  id uuid PRIMARY KEY,
  entry_count bigint NOT NULL DEFAULT 0,
  head_hash text NOT NULL DEFAULT repeat('0', 64)
) WITH (fillfactor = 70);

CREATE TABLE audit_entries (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  content jsonb NOT NULL,
  hash text NOT NULL,
  chain_id uuid NOT NULL GENERATED ALWAYS AS ((content ->> 'chainId')::uuid) STORED,
  sequence bigint NOT NULL GENERATED ALWAYS AS ((content ->> 'sequence')::bigint) STORED,
  entity_type text NOT NULL GENERATED ALWAYS AS (content ->> 'entityType') STORED,
  entity_id text NOT NULL GENERATED ALWAYS AS (content ->> 'entityId') STORED,
  action text NOT NULL GENERATED ALWAYS AS (content ->> 'action') STORED,
  officer_id uuid GENERATED ALWAYS AS ((content ->> 'officerId')::uuid) STORED,
  at timestamptz NOT NULL GENERATED ALWAYS AS (parse_timestamp(content ->> 'at')) STORED,
  UNIQUE (chain_id, sequence)
);
CREATE INDEX audit_entries_entity_id_idx ON audit_entries (entity_id);
CREATE INDEX audit_entries_officer_id_idx ON audit_entries (officer_id, at, id);
CREATE INDEX audit_entries_at_idx ON audit_entries (at, id);

CREATE TRIGGER audit_entries_immutable BEFORE UPDATE OR DELETE OR TRUNCATE ON audit_entries
  FOR EACH STATEMENT EXECUTE FUNCTION reject_statement();
CREATE TRIGGER audit_chains_undeletable BEFORE DELETE OR TRUNCATE ON audit_chains
  FOR EACH STATEMENT EXECUTE FUNCTION reject_statement();
CREATE TRIGGER audit_chains_forward_only BEFORE UPDATE ON audit_chains FOR EACH ROW
  WHEN (NEW.id <> OLD.id OR NEW.entry_count <> OLD.entry_count + 1)
  EXECUTE FUNCTION reject_statement();

-- Links entry to the head of its chain. It is a function so that the statement that numbers a
-- document can also audit it.
-- +goose StatementBegin
CREATE FUNCTION append_audit_entry(entry jsonb) RETURNS void LANGUAGE plpgsql AS $$
DECLARE
  entry_chain_id uuid := entry ->> 'chainId';
  chain audit_chains;
  entry_hash text;
BEGIN
  SELECT * INTO chain FROM audit_chains WHERE id = entry_chain_id FOR NO KEY UPDATE;
  IF NOT FOUND THEN
    INSERT INTO audit_chains (id) VALUES (entry_chain_id) ON CONFLICT DO NOTHING;
    SELECT * INTO STRICT chain FROM audit_chains WHERE id = entry_chain_id FOR NO KEY UPDATE;
  END IF;
  entry := entry || jsonb_build_object('sequence', chain.entry_count + 1, 'previousHash', chain.head_hash);
  entry_hash := hash_content(entry);
  INSERT INTO audit_entries (content, hash) VALUES (entry, entry_hash);
  UPDATE audit_chains SET entry_count = entry_count + 1, head_hash = entry_hash WHERE id = entry_chain_id;
END
$$;
-- +goose StatementEnd

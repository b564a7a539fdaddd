-- +goose Up

CREATE TABLE photos (
  content jsonb NOT NULL,
  id uuid PRIMARY KEY GENERATED ALWAYS AS ((content ->> 'id')::uuid) STORED,
  property_id uuid NOT NULL GENERATED ALWAYS AS ((content ->> 'propertyId')::uuid) STORED REFERENCES properties,
  officer_id uuid NOT NULL GENERATED ALWAYS AS ((content #>> '{officer,id}')::uuid) STORED REFERENCES officers,
  sha256 text NOT NULL GENERATED ALWAYS AS (content ->> 'sha256') STORED,
  added_at timestamptz NOT NULL GENERATED ALWAYS AS (parse_timestamp(content ->> 'addedAt')) STORED,
  thumbnail_state text NOT NULL DEFAULT 'pending' CHECK (thumbnail_state IN ('pending', 'stored', 'undecodable'))
);
CREATE INDEX photos_property_id_idx ON photos (property_id, added_at);
CREATE INDEX photos_awaiting_thumbnail_idx ON photos (added_at) WHERE thumbnail_state = 'pending';
CREATE TRIGGER photos_undeletable BEFORE DELETE OR TRUNCATE ON photos
  FOR EACH STATEMENT EXECUTE FUNCTION reject_statement();
CREATE TRIGGER photos_immutable BEFORE UPDATE ON photos FOR EACH ROW
  WHEN (NEW.content::text <> OLD.content::text)
  EXECUTE FUNCTION reject_statement();

-- +goose Up
CREATE EXTENSION IF NOT EXISTS unaccent;

-- The next two functions run for every imported row, and are four times faster in PL/pgSQL than as SQL functions
-- that cannot be inlined. The second fixes the search_path for both, because pg_restore calls it with an empty one.

-- Lowercase, unaccented words separated by single spaces.
-- +goose StatementBegin
CREATE FUNCTION normalize_search_text(value text) RETURNS text LANGUAGE plpgsql IMMUTABLE PARALLEL SAFE AS $$
BEGIN
  RETURN btrim(regexp_replace(lower(unaccent('unaccent', value) COLLATE "default"), '[[:space:][:punct:]]+', ' ', 'g'));
END
$$;
-- +goose StatementEnd

-- The words of the address and the parcel reference, plus the parcel reference without separators.
-- +goose StatementBegin
CREATE FUNCTION build_search_vector(address text, parcel_ref text) RETURNS tsvector LANGUAGE plpgsql IMMUTABLE PARALLEL SAFE
SET search_path FROM CURRENT AS $$
DECLARE
  parcel_words text := normalize_search_text(parcel_ref);
BEGIN
  RETURN array_to_tsvector(array_remove(string_to_array(
    concat_ws(' ', normalize_search_text(address), parcel_words, replace(parcel_words, ' ', '')), ' '), ''));
END
$$;
-- +goose StatementEnd

-- Matches a prefix of every word, or a prefix of a parcel reference that is typed with other separators.
-- Normalisation removes the characters that have a meaning in a tsquery. Text without a word matches nothing.
CREATE FUNCTION build_search_query(value text) RETURNS tsquery LANGUAGE sql IMMUTABLE PARALLEL SAFE
  RETURN (replace(nullif(normalize_search_text(value), ''), ' ', ':* & ') || ':* | ' || replace(normalize_search_text(value), ' ', '') || ':*')::tsquery;

CREATE TABLE properties (
  id uuid PRIMARY KEY,
  parcel_ref text COLLATE "C",
  address text COLLATE "C" NOT NULL,
  lat double precision,
  lon double precision,
  zone text,
  surface_m2 double precision,
  progress_pct integer CHECK (progress_pct BETWEEN 0 AND 100),
  progress_observed_at timestamptz,
  owner_name text,
  owner_phone text,
  developer_name text,
  description text,
  registration text NOT NULL DEFAULT 'registered' CHECK (registration IN ('registered', 'reported', 'merged')),
  merged_into_id uuid REFERENCES properties,
  work_stopped boolean NOT NULL DEFAULT false,
  cover_photo_id uuid,
  assigned_officer_ids uuid[] NOT NULL DEFAULT '{}',
  -- The hash of the author and the request that created the row, which identifies a replay after later edits.
  request_hash bytea,
  revision integer NOT NULL DEFAULT 1,
  history_revision bigint NOT NULL DEFAULT 0,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  search_vector tsvector NOT NULL GENERATED ALWAYS AS (build_search_vector(address, parcel_ref)) STORED,
  CONSTRAINT properties_parcel_ref_unique UNIQUE (parcel_ref),
  CHECK ((lat IS NULL) = (lon IS NULL)),
  CHECK ((registration = 'registered') = (parcel_ref IS NOT NULL)),
  CHECK ((registration = 'merged') = (merged_into_id IS NOT NULL))
) WITH (fillfactor = 90);

CREATE INDEX properties_address ON properties (address, id);
CREATE INDEX properties_search_vector ON properties USING gin (search_vector);
CREATE INDEX properties_assigned_officer_ids ON properties USING gin (assigned_officer_ids) WHERE assigned_officer_ids <> '{}';
CREATE INDEX properties_merged_into_id ON properties (merged_into_id) WHERE merged_into_id IS NOT NULL;
CREATE INDEX properties_unregistered ON properties (registration, address, id) WHERE registration <> 'registered';

CREATE TRIGGER reject_deletion BEFORE DELETE OR TRUNCATE ON properties
  FOR EACH STATEMENT EXECUTE FUNCTION reject_statement();
CREATE TRIGGER append_edit_history AFTER UPDATE ON properties
  FOR EACH ROW WHEN (OLD.revision <> NEW.revision) EXECUTE FUNCTION append_edit_history();

CREATE TABLE permits (
  id uuid PRIMARY KEY,
  property_id uuid NOT NULL REFERENCES properties,
  permit_no text COLLATE "C" NOT NULL,
  status text NOT NULL CHECK (status IN ('granted', 'suspended', 'revoked', 'pending')),
  issued_on date,
  expires_on date,
  authorised_surface_m2 double precision,
  request_hash bytea,
  revision integer NOT NULL DEFAULT 1,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  -- One permit can cover several parcels, so its number is unique per property only.
  CONSTRAINT permits_permit_no_unique UNIQUE (property_id, permit_no),
  CHECK (status = 'pending' OR (issued_on IS NOT NULL AND expires_on IS NOT NULL)),
  CHECK (expires_on >= issued_on)
);

CREATE TRIGGER reject_deletion BEFORE DELETE OR TRUNCATE ON permits
  FOR EACH STATEMENT EXECUTE FUNCTION reject_statement();
CREATE TRIGGER append_edit_history AFTER UPDATE ON permits
  FOR EACH ROW WHEN (OLD.revision <> NEW.revision) EXECUTE FUNCTION append_edit_history();

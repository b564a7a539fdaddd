-- +goose Up

-- In each table of records, content is the record as received, and is what its audit entry hashes.
-- The generated columns index it. A reference to another record has no foreign key, because after a
-- restore it can arrive before its target.

CREATE TABLE document_counters (
  prefix text NOT NULL,
  year integer NOT NULL,
  last_sequence integer NOT NULL,
  PRIMARY KEY (prefix, year)
) WITH (fillfactor = 10);
CREATE TRIGGER document_counters_undeletable BEFORE DELETE OR TRUNCATE ON document_counters
  FOR EACH STATEMENT EXECUTE FUNCTION reject_statement();
CREATE TRIGGER document_counters_forward_only BEFORE UPDATE ON document_counters FOR EACH ROW
  WHEN ((NEW.prefix, NEW.year) <> (OLD.prefix, OLD.year) OR NEW.last_sequence <= OLD.last_sequence)
  EXECUTE FUNCTION reject_statement();

-- The numbers that documents lost in a restore may hold: the only permitted gaps.
CREATE TABLE reserved_ranges (
  content jsonb NOT NULL,
  id uuid PRIMARY KEY GENERATED ALWAYS AS ((content ->> 'id')::uuid) STORED,
  prefix text NOT NULL GENERATED ALWAYS AS (content ->> 'prefix') STORED,
  year integer NOT NULL GENERATED ALWAYS AS ((content ->> 'year')::integer) STORED,
  first_sequence integer NOT NULL GENERATED ALWAYS AS ((content ->> 'firstSequence')::integer) STORED,
  last_sequence integer NOT NULL GENERATED ALWAYS AS ((content ->> 'lastSequence')::integer) STORED,
  reserved_at timestamptz NOT NULL GENERATED ALWAYS AS (parse_timestamp(content ->> 'reservedAt')) STORED
);
CREATE TRIGGER reserved_ranges_immutable BEFORE UPDATE OR DELETE OR TRUNCATE ON reserved_ranges
  FOR EACH STATEMENT EXECUTE FUNCTION reject_statement();

CREATE TABLE signature_requests (
  content jsonb NOT NULL,
  id uuid PRIMARY KEY GENERATED ALWAYS AS ((content ->> 'id')::uuid) STORED,
  property_id uuid NOT NULL GENERATED ALWAYS AS ((content ->> 'propertyId')::uuid) STORED REFERENCES properties,
  officer_id uuid NOT NULL GENERATED ALWAYS AS ((content #>> '{officer,id}')::uuid) STORED REFERENCES officers
);
CREATE INDEX signature_requests_property_id_idx ON signature_requests (property_id);
CREATE TRIGGER signature_requests_immutable BEFORE UPDATE OR DELETE OR TRUNCATE ON signature_requests
  FOR EACH STATEMENT EXECUTE FUNCTION reject_statement();

CREATE TABLE documents (
  content jsonb NOT NULL,
  id uuid PRIMARY KEY GENERATED ALWAYS AS ((content ->> 'id')::uuid) STORED,
  property_id uuid NOT NULL GENERATED ALWAYS AS ((content ->> 'propertyId')::uuid) STORED REFERENCES properties,
  officer_id uuid NOT NULL GENERATED ALWAYS AS ((content #>> '{officer,id}')::uuid) STORED REFERENCES officers,
  type text NOT NULL GENERATED ALWAYS AS (content ->> 'type') STORED,
  number text COLLATE "C" NOT NULL UNIQUE GENERATED ALWAYS AS (content ->> 'number') STORED,
  provisional_number text COLLATE "C" NOT NULL GENERATED ALWAYS AS (content ->> 'provisionalNumber') STORED,
  issued_at timestamptz NOT NULL GENERATED ALWAYS AS (parse_timestamp(content ->> 'issuedAt')) STORED,
  received_at timestamptz NOT NULL GENERATED ALWAYS AS (parse_timestamp(content ->> 'receivedAt')) STORED,
  is_flagged boolean NOT NULL GENERATED ALWAYS AS (content -> 'flags' <> '[]') STORED,
  corrected_document_id uuid GENERATED ALWAYS AS ((content ->> 'correctedDocumentId')::uuid) STORED,
  escalated_summons_id uuid GENERATED ALWAYS AS ((content ->> 'escalatedSummonsId')::uuid) STORED,
  lifted_summons_id uuid GENERATED ALWAYS AS ((content ->> 'liftedSummonsId')::uuid) STORED,
  signature_request_id uuid GENERATED ALWAYS AS ((content ->> 'signatureRequestId')::uuid) STORED,

  -- Derived from the records appended later. A summons is overdue when follow_up_status is 'open'
  -- and current_due_on is before today in the organisation's time zone.
  state text NOT NULL CHECK (state IN ('issued', 'printed', 'submitted', 'reviewed')),
  follow_up_status text,
  current_due_on date,
  corrected_by_id uuid,
  photos_complete boolean NOT NULL,
  revision integer NOT NULL DEFAULT 1,

  -- Written once.
  review jsonb,
  pdf_sha256 text
);
CREATE INDEX documents_property_id_idx ON documents (property_id);
CREATE INDEX documents_received_at_idx ON documents (received_at, id);
CREATE INDEX documents_provisional_number_idx ON documents (provisional_number);
CREATE INDEX documents_flagged_idx ON documents (received_at, id) WHERE is_flagged;
CREATE INDEX documents_review_idx ON documents (state, received_at, id) WHERE state IN ('submitted', 'reviewed');
CREATE INDEX documents_open_idx ON documents (current_due_on) WHERE follow_up_status = 'open';
CREATE INDEX documents_stoppage_idx ON documents (property_id) WHERE type = 'stoppage';
CREATE INDEX documents_awaiting_photos_idx ON documents (property_id) WHERE NOT photos_complete;
CREATE INDEX documents_awaiting_pdf_idx ON documents (received_at) WHERE photos_complete AND pdf_sha256 IS NULL;
CREATE INDEX documents_corrected_document_id_idx ON documents (corrected_document_id) WHERE corrected_document_id IS NOT NULL;
CREATE INDEX documents_escalated_summons_id_idx ON documents (escalated_summons_id) WHERE escalated_summons_id IS NOT NULL;
CREATE INDEX documents_lifted_summons_id_idx ON documents (lifted_summons_id) WHERE lifted_summons_id IS NOT NULL;
CREATE UNIQUE INDEX documents_signature_request_id_key ON documents (signature_request_id) WHERE signature_request_id IS NOT NULL;

CREATE TRIGGER documents_undeletable BEFORE DELETE OR TRUNCATE ON documents
  FOR EACH STATEMENT EXECUTE FUNCTION reject_statement();
CREATE TRIGGER documents_forward_only BEFORE UPDATE ON documents FOR EACH ROW
  WHEN (
    NEW.content::text <> OLD.content::text
    OR (NEW.state <> OLD.state AND (OLD.state, NEW.state) NOT IN (('issued', 'printed'), ('submitted', 'reviewed')))
    OR (OLD.photos_complete AND NOT NEW.photos_complete)
    OR (OLD.review IS NOT NULL AND NEW.review IS DISTINCT FROM OLD.review)
    OR (OLD.pdf_sha256 IS NOT NULL AND NEW.pdf_sha256 IS DISTINCT FROM OLD.pdf_sha256)
  )
  EXECUTE FUNCTION reject_statement();

-- The first refusal of each document ID.
CREATE TABLE refusals (
  content jsonb NOT NULL,
  id uuid PRIMARY KEY GENERATED ALWAYS AS ((content ->> 'documentId')::uuid) STORED,
  refused_at timestamptz NOT NULL GENERATED ALWAYS AS (parse_timestamp(content ->> 'refusedAt')) STORED
);
CREATE INDEX refusals_refused_at_idx ON refusals (refused_at, id);
CREATE TRIGGER refusals_immutable BEFORE UPDATE OR DELETE OR TRUNCATE ON refusals
  FOR EACH STATEMENT EXECUTE FUNCTION reject_statement();

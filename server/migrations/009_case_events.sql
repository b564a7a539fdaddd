-- +goose Up

CREATE TABLE case_events (
  content jsonb NOT NULL,
  id uuid PRIMARY KEY GENERATED ALWAYS AS ((content ->> 'id')::uuid) STORED,
  property_id uuid NOT NULL GENERATED ALWAYS AS ((content ->> 'propertyId')::uuid) STORED REFERENCES properties,
  officer_id uuid NOT NULL GENERATED ALWAYS AS ((content #>> '{officer,id}')::uuid) STORED REFERENCES officers,
  type text NOT NULL GENERATED ALWAYS AS (content ->> 'type') STORED,
  occurred_at timestamptz NOT NULL GENERATED ALWAYS AS (parse_timestamp(content ->> 'occurredAt')) STORED,
  document_id uuid GENERATED ALWAYS AS ((content ->> 'documentId')::uuid) STORED,
  signature_request_id uuid GENERATED ALWAYS AS ((content ->> 'signatureRequestId')::uuid) STORED,
  photo_id uuid GENERATED ALWAYS AS ((content ->> 'photoId')::uuid) STORED,
  due_on date GENERATED ALWAYS AS (parse_date(content ->> 'dueOn')) STORED
);
CREATE INDEX case_events_property_id_idx ON case_events (property_id);
CREATE INDEX case_events_document_id_idx ON case_events (document_id) WHERE document_id IS NOT NULL;
CREATE INDEX case_events_signature_request_id_idx ON case_events (signature_request_id) WHERE signature_request_id IS NOT NULL;
CREATE INDEX case_events_photo_id_idx ON case_events (photo_id) WHERE photo_id IS NOT NULL;
CREATE TRIGGER case_events_immutable BEFORE UPDATE OR DELETE OR TRUNCATE ON case_events
  FOR EACH STATEMENT EXECUTE FUNCTION reject_statement();

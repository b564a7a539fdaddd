-- +goose Up
CREATE TABLE officers (
  id uuid PRIMARY KEY,
  email text NOT NULL,
  full_name text NOT NULL,
  badge_no text NOT NULL,
  role text NOT NULL CHECK (role IN ('control', 'sworn', 'compliance', 'supervisor')),
  active boolean NOT NULL,
  signature_url text,
  -- The OpenID Connect identity, bound at the first sign-in.
  auth_issuer text,
  auth_subject text,
  request_hash bytea,
  revision integer NOT NULL DEFAULT 1,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  CONSTRAINT officers_email_unique UNIQUE (email),
  UNIQUE (auth_issuer, auth_subject)
);

CREATE TRIGGER reject_deletion BEFORE DELETE OR TRUNCATE ON officers
  FOR EACH STATEMENT EXECUTE FUNCTION reject_statement();
CREATE TRIGGER append_edit_history AFTER UPDATE ON officers
  FOR EACH ROW WHEN (OLD.revision <> NEW.revision) EXECUTE FUNCTION append_edit_history();

CREATE TABLE devices (
  id uuid PRIMARY KEY,
  officer_id uuid NOT NULL REFERENCES officers,
  -- The ID that the phone reports. A shared phone has one row per officer.
  reported_id text NOT NULL,
  model text NOT NULL,
  system_name text NOT NULL,
  system_version text NOT NULL,
  app_version text NOT NULL,
  signed_in_at timestamptz NOT NULL,
  last_sync_at timestamptz,
  clock_skew_seconds bigint,
  revoked_at timestamptz,
  UNIQUE (officer_id, reported_id)
);

CREATE TRIGGER reject_deletion BEFORE DELETE OR TRUNCATE ON devices
  FOR EACH STATEMENT EXECUTE FUNCTION reject_statement();

CREATE TABLE sessions (
  id uuid PRIMARY KEY,
  officer_id uuid NOT NULL REFERENCES officers,
  device_id uuid NOT NULL REFERENCES devices,
  created_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL,
  ended_at timestamptz
);

CREATE INDEX sessions_officer_id ON sessions (officer_id) WHERE ended_at IS NULL;

-- The one-time codes that the app exchanges for a session. A row is deleted on use or expiry.
CREATE TABLE sign_in_codes (
  code_hash bytea PRIMARY KEY,
  code_challenge text NOT NULL,
  officer_id uuid NOT NULL REFERENCES officers,
  expires_at timestamptz NOT NULL
);

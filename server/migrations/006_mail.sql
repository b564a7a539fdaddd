-- +goose Up
CREATE TABLE mail_messages (
  id uuid PRIMARY KEY,
  deduplication_key text NOT NULL,
  recipient text NOT NULL,
  subject text NOT NULL,
  body text NOT NULL,
  created_at timestamptz NOT NULL,
  sent_at timestamptz,
  -- Set when the SMTP server refuses the recipient permanently.
  rejected_at timestamptz,
  UNIQUE (deduplication_key, recipient)
);

CREATE INDEX mail_messages_pending ON mail_messages (created_at) WHERE sent_at IS NULL AND rejected_at IS NULL;

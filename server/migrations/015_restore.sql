-- +goose Up
-- The row holds the ID of the transaction that wrote it. pg_restore inserts it in another transaction,
-- so a transaction_id that differs from the row's xmin identifies a database loaded from a dump.
CREATE TABLE restore_marker (
  is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
  transaction_id xid8 NOT NULL DEFAULT pg_current_xact_id()
);

INSERT INTO restore_marker DEFAULT VALUES;

-- +goose Up
-- One row per entity and audience, holding the transaction that last changed the entity.
CREATE TABLE changes (
  entity_type text COLLATE "C" NOT NULL,
  entity_id uuid NOT NULL,
  -- An officer's ID, or the nil UUID for an entity that every officer downloads.
  audience_id uuid NOT NULL DEFAULT '00000000-0000-0000-0000-000000000000',
  transaction_id xid8 NOT NULL DEFAULT pg_current_xact_id(),
  PRIMARY KEY (entity_id, entity_type, audience_id)
);

CREATE INDEX changes_feed_order ON changes (entity_type, audience_id, transaction_id, entity_id);

-- Transaction IDs are not comparable across a restore, so a cursor is valid for one epoch only.
CREATE TABLE change_feed_epoch (
  is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
  epoch uuid NOT NULL DEFAULT gen_random_uuid()
);

INSERT INTO change_feed_epoch DEFAULT VALUES;

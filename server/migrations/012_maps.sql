-- +goose Up
-- Reference data, not records: each import replaces the content of these tables.
CREATE TABLE maps (
  id uuid PRIMARY KEY,
  file_name text NOT NULL,
  segment_count integer NOT NULL,
  address_count integer NOT NULL,
  imported_at timestamptz NOT NULL
);

CREATE UNIQUE INDEX maps_single_row ON maps ((true));

CREATE TABLE road_graphs (
  format integer PRIMARY KEY,
  data bytea NOT NULL
);

ALTER TABLE road_graphs ALTER COLUMN data SET STORAGE EXTERNAL;

CREATE TABLE streets (
  id integer PRIMARY KEY,
  name text NOT NULL,
  city text NOT NULL,
  nearest_place text NOT NULL,
  lat double precision NOT NULL,
  lon double precision NOT NULL
);

CREATE TABLE addresses (
  street_id integer NOT NULL REFERENCES streets,
  house_number text NOT NULL,
  postcode text NOT NULL,
  lat double precision NOT NULL,
  lon double precision NOT NULL,
  PRIMARY KEY (street_id, house_number)
);

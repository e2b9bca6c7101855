-- Up Migration

CREATE EXTENSION IF NOT EXISTS postgis;

CREATE TABLE regions (
  id text PRIMARY KEY,
  name text NOT NULL,
  country_code text NOT NULL,
  polygon geometry(MultiPolygon, 4326) NOT NULL
);

-- Each region cut into small polygons, so that a look-up tests a few vertices and not a coastline.
CREATE TABLE region_pieces (
  region_id text NOT NULL REFERENCES regions ON DELETE CASCADE,
  piece geometry(Polygon, 4326) NOT NULL
);
CREATE INDEX region_pieces_containing ON region_pieces USING gist (piece);
CREATE INDEX region_pieces_near ON region_pieces USING gist ((piece::geography));

-- Names the data file that is loaded, so that loading the same one again costs nothing.
CREATE TABLE region_source (
  checksum text PRIMARY KEY
);

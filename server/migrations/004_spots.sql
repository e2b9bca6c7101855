-- Up Migration

CREATE TABLE spots (
  id uuid PRIMARY KEY,
  created_by uuid REFERENCES profiles,
  lat float8 NOT NULL CHECK (lat BETWEEN -90 AND 90),
  lng float8 NOT NULL CHECK (lng BETWEEN -180 AND 180),
  region_id text NOT NULL REFERENCES regions,
  created_at timestamptz NOT NULL,
  -- When the initial report was observed. No update is dated earlier, even once that one is gone.
  found_at timestamptz NOT NULL,
  hidden boolean NOT NULL DEFAULT false,

  -- The fold of the spot's visible updates.
  status text NOT NULL CHECK (status IN ('has_trash', 'cleared')),
  cleared_at timestamptz CHECK ((cleared_at IS NOT NULL) = (status = 'cleared')),
  last_update_at timestamptz NOT NULL,
  update_count int NOT NULL,
  description text,
  description_by uuid,
  photo_key text,
  photo_by uuid,
  photo_at timestamptz,
  visitor_count int NOT NULL,
  clear_count int NOT NULL,
  littered_s bigint NOT NULL,
  return_count int NOT NULL,
  clear_s bigint NOT NULL,
  periods json NOT NULL,

  visible boolean NOT NULL GENERATED ALWAYS AS (NOT hidden AND update_count > 0) STORED
);
CREATE INDEX spots_in_box ON spots USING gist (point(lng, lat))
  INCLUDE (id, lat, lng, status, last_update_at) WHERE visible;
CREATE INDEX spots_in_region ON spots (region_id, last_update_at, id) WHERE visible;
CREATE INDEX spots_in_region_by_status ON spots (region_id, status, last_update_at, id)
  WHERE visible;
CREATE INDEX spots_by_creator ON spots (created_by);

CREATE TABLE updates (
  -- Chosen by the phone. An initial report has its spot's id, so one id can post only once.
  id uuid PRIMARY KEY,
  -- Orders the updates whose times are equal.
  arrival bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
  spot_id uuid NOT NULL REFERENCES spots,
  author_id uuid REFERENCES profiles,
  observed_at timestamptz NOT NULL,
  created_at timestamptz NOT NULL,
  edited_at timestamptz,
  -- What it earned. Hiding leaves this alone: the update keeps its place under the limits.
  points_awarded int NOT NULL,
  hidden boolean NOT NULL DEFAULT false,
  kind text NOT NULL CHECK (kind IN ('initial', 'revisit')),
  status_reported text NOT NULL CHECK (status_reported IN ('has_trash', 'cleared', 'unchanged')),
  text text NOT NULL,
  photo_key text,
  -- The change of status that it made, from the fold.
  turn json
);
CREATE INDEX updates_in_history ON updates (spot_id, observed_at, arrival);
CREATE INDEX updates_with_photos ON updates (spot_id, observed_at, arrival)
  WHERE photo_key IS NOT NULL;
CREATE INDEX updates_by_visitor ON updates (author_id, spot_id);
CREATE INDEX updates_by_author ON updates (author_id, created_at, arrival);
CREATE INDEX updates_that_scored ON updates (author_id, created_at) WHERE points_awarded > 0;
CREATE UNIQUE INDEX updates_by_photo ON updates (photo_key) WHERE photo_key IS NOT NULL;

-- A phone that lost a reply may send an update again after its author deleted it.
CREATE TABLE deleted_updates (
  id uuid PRIMARY KEY
);

CREATE TABLE saved_spots (
  user_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  spot_id uuid NOT NULL REFERENCES spots ON DELETE CASCADE,
  saved_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, spot_id)
);
CREATE INDEX saved_spots_by_spot ON saved_spots (spot_id);

-- Counters of what is in public view, changed in the same transaction as the spot.
-- A writer holds its rows until its commit is on disk. So that a city's writers do not all queue
-- for one row, each counter is spread over a few slots, which reads add up.

CREATE TABLE region_totals (
  region_id text NOT NULL REFERENCES regions,
  slot int NOT NULL,
  spot_count int NOT NULL,
  open_count int NOT NULL,
  clear_count int NOT NULL,
  littered_s bigint NOT NULL,
  PRIMARY KEY (region_id, slot)
) WITH (fillfactor = 50);

CREATE TABLE region_months (
  region_id text NOT NULL REFERENCES regions,
  month text NOT NULL,
  slot int NOT NULL,
  reports int NOT NULL,
  PRIMARY KEY (region_id, month, slot)
) WITH (fillfactor = 50);

CREATE TABLE map_cells (
  level int NOT NULL,
  y int NOT NULL,
  x int NOT NULL,
  slot int NOT NULL,
  spot_count int NOT NULL,
  open_count int NOT NULL,
  -- In millionths of a degree: whole numbers, so that adding and taking away never drifts.
  lat_sum bigint NOT NULL,
  lng_sum bigint NOT NULL,
  -- The XOR of its spots' ids, which is the spot's own id when there is just one.
  ids bit(128) NOT NULL,
  PRIMARY KEY (level, y, x, slot)
) WITH (fillfactor = 85);

-- Adds one spot's changes to the counters. Every transaction locks them last and in this order:
-- cells from the finest level up, the region's totals, its months.
CREATE FUNCTION add_to_counters(cells json, totals json, months json)
RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO map_cells AS cell
  SELECT * FROM json_populate_recordset(NULL::map_cells, cells) ORDER BY level DESC
  ON CONFLICT (level, y, x, slot) DO UPDATE
    SET spot_count = cell.spot_count + excluded.spot_count,
        open_count = cell.open_count + excluded.open_count,
        lat_sum = cell.lat_sum + excluded.lat_sum,
        lng_sum = cell.lng_sum + excluded.lng_sum,
        ids = cell.ids # excluded.ids;

  INSERT INTO region_totals AS total
  SELECT * FROM json_populate_recordset(NULL::region_totals, totals)
  ON CONFLICT (region_id, slot) DO UPDATE
    SET spot_count = total.spot_count + excluded.spot_count,
        open_count = total.open_count + excluded.open_count,
        clear_count = total.clear_count + excluded.clear_count,
        littered_s = total.littered_s + excluded.littered_s;

  INSERT INTO region_months AS total
  SELECT * FROM json_populate_recordset(NULL::region_months, months) ORDER BY month
  ON CONFLICT (region_id, month, slot) DO UPDATE SET reports = total.reports + excluded.reports;
END $$;

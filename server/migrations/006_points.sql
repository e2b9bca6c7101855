-- Up Migration

-- The ledger has one entry per update, and three tables of monthly totals that follow it.
-- Rows are locked in the order in which the tables stand here, and within a table by key.

CREATE TABLE points_entries (
  update_id uuid PRIMARY KEY REFERENCES updates DEFERRABLE INITIALLY DEFERRED,
  user_id uuid REFERENCES profiles ON DELETE SET NULL,
  -- The author's guild at the time. It may have ended since.
  guild_id uuid,
  earned_at timestamptz NOT NULL,
  arrival bigint NOT NULL DEFAULT nextval('guild_arrivals'),
  month text COLLATE "C" NOT NULL,
  points integer NOT NULL CHECK (points >= 0),
  is_initial boolean NOT NULL,
  reports_cleared boolean NOT NULL,
  -- False while the update or its spot is hidden.
  counts boolean NOT NULL DEFAULT true
);
CREATE INDEX points_entries_by_user ON points_entries (user_id);
CREATE INDEX points_entries_by_guild ON points_entries (guild_id, earned_at, arrival)
  INCLUDE (update_id, user_id) WHERE guild_id IS NOT NULL AND counts;
CREATE INDEX points_entries_cleared_by_guild ON points_entries (guild_id, month) INCLUDE (update_id)
  WHERE guild_id IS NOT NULL AND reports_cleared AND counts;

CREATE TABLE user_months (
  user_id uuid REFERENCES profiles ON DELETE SET NULL,
  month text COLLATE "C" NOT NULL,
  -- As ranked. It stops changing when the month ends.
  points integer NOT NULL CHECK (points >= 0),
  -- The month's part of the profile total, which later deletions and hiding still change.
  points_kept integer NOT NULL CHECK (points_kept >= 0),
  -- Orders equal scores, and keeps their order when an account is deleted.
  arrival bigint GENERATED ALWAYS AS IDENTITY,
  UNIQUE (user_id, month)
);
CREATE INDEX user_months_ranking ON user_months (month, points);

CREATE TABLE guild_months (
  guild_id uuid NOT NULL,
  month text COLLATE "C" NOT NULL,
  points integer NOT NULL CHECK (points >= 0),
  spots_found integer NOT NULL,
  revisits integer NOT NULL,
  -- The name at the month's end. Null until the guild is renamed or ends.
  name_then text,
  PRIMARY KEY (guild_id, month)
);
CREATE INDEX guild_months_ranking ON guild_months (month, points);

CREATE TABLE guild_shares (
  user_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  guild_id uuid NOT NULL,
  month text COLLATE "C" NOT NULL,
  points integer NOT NULL CHECK (points >= 0),
  PRIMARY KEY (user_id, guild_id, month)
);

CREATE FUNCTION points_of(person uuid, live_month text)
RETURNS TABLE (points_total integer, points_month integer) LANGUAGE sql STABLE AS $$
  SELECT coalesce(sum(points_kept), 0)::integer,
         coalesce(sum(points) FILTER (WHERE month = live_month), 0)::integer
  FROM user_months WHERE user_id = person
$$;

CREATE FUNCTION record_award(
  earned_by uuid, author uuid, received_at timestamptz, live_month text,
  earned integer, initial boolean, cleared boolean
) RETURNS void LANGUAGE plpgsql AS $$
DECLARE
  guild uuid := (SELECT guild_id FROM guild_members WHERE user_id = author);
BEGIN
  INSERT INTO points_entries
    (update_id, user_id, guild_id, earned_at, month, points, is_initial, reports_cleared)
  VALUES (earned_by, author, guild, received_at, live_month, earned, initial, cleared);

  INSERT INTO user_months AS total VALUES (author, live_month, earned, earned)
  ON CONFLICT (user_id, month) DO UPDATE
    SET points = total.points + earned, points_kept = total.points_kept + earned;

  IF guild IS NULL THEN RETURN; END IF;

  INSERT INTO guild_months AS total
  VALUES (guild, live_month, earned, initial::integer, (NOT initial)::integer)
  ON CONFLICT (guild_id, month) DO UPDATE
    SET points = total.points + earned,
        spots_found = total.spots_found + excluded.spots_found,
        revisits = total.revisits + excluded.revisits;

  INSERT INTO guild_shares AS total VALUES (author, guild, live_month, earned)
  ON CONFLICT (user_id, guild_id, month) DO UPDATE SET points = total.points + earned;
END $$;

-- Only changes totals that exist, so it brings no deleted account or ended guild back.
CREATE FUNCTION count_points(update_ids uuid[], counted boolean, live_month text)
RETURNS void LANGUAGE plpgsql AS $$
DECLARE
  direction integer := CASE WHEN counted THEN 1 ELSE -1 END;
  changed points_entries[];
  delta record;
BEGIN
  WITH switched AS (
    UPDATE points_entries AS entry SET counts = counted
    WHERE update_id = ANY (update_ids) AND counts <> counted
    RETURNING entry
  )
  SELECT array_agg(entry) INTO changed FROM switched;

  FOR delta IN
    SELECT user_id, month, direction * sum(points) AS points
    FROM unnest(changed) GROUP BY 1, 2 ORDER BY 1, 2
  LOOP
    UPDATE user_months
    SET points = points + CASE WHEN month >= live_month THEN delta.points ELSE 0 END,
        points_kept = points_kept + delta.points
    WHERE user_id = delta.user_id AND month = delta.month;
  END LOOP;

  FOR delta IN
    SELECT guild_id, month, user_id, direction * sum(points) AS points,
           direction * count(*) FILTER (WHERE is_initial) AS spots_found,
           direction * count(*) FILTER (WHERE NOT is_initial) AS revisits
    FROM unnest(changed) WHERE guild_id IS NOT NULL AND month >= live_month
    GROUP BY 1, 2, 3 ORDER BY 1, 2, 3
  LOOP
    UPDATE guild_months
    SET points = points + delta.points,
        spots_found = spots_found + delta.spots_found,
        revisits = revisits + delta.revisits
    WHERE guild_id = delta.guild_id AND month = delta.month;

    UPDATE guild_shares SET points = points + delta.points
    WHERE user_id = delta.user_id AND guild_id = delta.guild_id AND month = delta.month;
  END LOOP;
END $$;

-- Up Migration

CREATE TYPE flag_target AS ENUM ('spot', 'update', 'user');
CREATE TYPE flag_state AS ENUM ('open', 'actioned', 'dismissed');
CREATE TYPE flag_reason AS ENUM (
  'person_visible', 'private_info', 'not_public_place', 'offensive', 'spam', 'harassment', 'other'
);
CREATE TYPE moderation_action AS ENUM ('hide', 'dismiss', 'suspend', 'restore', 'unsuspend');

-- Whatever has been flagged or acted on. Its flags and actions go when the thing itself is deleted.
CREATE TABLE moderation_targets (
  target_type flag_target NOT NULL,
  target_id uuid NOT NULL,
  spot_id uuid UNIQUE REFERENCES spots ON DELETE CASCADE
    GENERATED ALWAYS AS (CASE WHEN target_type = 'spot' THEN target_id END) STORED,
  update_id uuid UNIQUE REFERENCES updates ON DELETE CASCADE
    GENERATED ALWAYS AS (CASE WHEN target_type = 'update' THEN target_id END) STORED,
  user_id uuid UNIQUE REFERENCES profiles ON DELETE CASCADE
    GENERATED ALWAYS AS (CASE WHEN target_type = 'user' THEN target_id END) STORED,
  PRIMARY KEY (target_type, target_id)
);

CREATE TABLE flags (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Orders the queue. Unlike created_at it has no ties.
  arrival bigint GENERATED ALWAYS AS IDENTITY,
  -- A flag outlives its reporter, or what it hid would never be reviewed.
  reporter_id uuid REFERENCES profiles ON DELETE SET NULL,
  target_type flag_target NOT NULL,
  target_id uuid NOT NULL,
  reason flag_reason NOT NULL,
  note text,
  state flag_state NOT NULL DEFAULT 'open',
  created_at timestamptz NOT NULL,
  FOREIGN KEY (target_type, target_id) REFERENCES moderation_targets ON DELETE CASCADE
);
-- A spot or update is flagged once per person. A user can misbehave anew after a review.
CREATE UNIQUE INDEX flags_once ON flags (reporter_id, target_type, target_id)
  WHERE target_type <> 'user' OR state = 'open';
CREATE INDEX flags_by_reporter ON flags (reporter_id);
CREATE INDEX flags_by_target ON flags (target_type, target_id);
CREATE INDEX flags_open ON flags (target_type, target_id) WHERE state = 'open';

CREATE TABLE moderation_actions (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  moderator_id uuid REFERENCES profiles ON DELETE SET NULL,
  target_type flag_target NOT NULL,
  target_id uuid NOT NULL,
  action moderation_action NOT NULL,
  created_at timestamptz NOT NULL,
  FOREIGN KEY (target_type, target_id) REFERENCES moderation_targets ON DELETE CASCADE
);
CREATE INDEX moderation_actions_by_target ON moderation_actions (target_type, target_id, id);
CREATE INDEX moderation_actions_by_moderator ON moderation_actions (moderator_id);

CREATE TABLE blocks (
  blocker_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  blocked_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE CHECK (blocked_id <> blocker_id),
  PRIMARY KEY (blocker_id, blocked_id)
);
CREATE INDEX blocks_by_blocked ON blocks (blocked_id);

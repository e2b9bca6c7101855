-- Up Migration

CREATE TABLE guilds (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL CHECK (char_length(name) BETWEEN 3 AND 30),
  owner_id uuid NOT NULL,
  invite_code text NOT NULL UNIQUE CHECK (char_length(invite_code) = 8),
  created_at timestamptz NOT NULL
);

-- Puts joining and earning in one order. Unlike times it has no ties and needs no clocks to agree.
CREATE SEQUENCE guild_arrivals;

-- The primary key allows one guild per user, and the numbered seats at most seven members.
CREATE TABLE guild_members (
  user_id uuid PRIMARY KEY REFERENCES profiles,
  guild_id uuid NOT NULL REFERENCES guilds,
  seat smallint NOT NULL CHECK (seat BETWEEN 1 AND 7),
  joined_at timestamptz NOT NULL,
  arrival bigint NOT NULL DEFAULT nextval('guild_arrivals'),
  UNIQUE (guild_id, seat),
  UNIQUE (guild_id, user_id)
);

-- The owner is a member, so no guild is empty either.
ALTER TABLE guilds ADD CONSTRAINT guilds_owner_is_member
  FOREIGN KEY (id, owner_id) REFERENCES guild_members (guild_id, user_id)
  DEFERRABLE INITIALLY DEFERRED;

-- Kept until the removed member has read the notice or is in a guild again.
CREATE TABLE guild_removals (
  user_id uuid PRIMARY KEY REFERENCES profiles ON DELETE CASCADE,
  guild_name text NOT NULL
);

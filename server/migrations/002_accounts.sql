-- Up Migration

-- An account exists from its first correct code; its profile from choosing a username.
CREATE TABLE accounts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- A lower-case email address or an E.164 phone number.
  address text NOT NULL UNIQUE,
  created_at timestamptz NOT NULL
);

CREATE TYPE user_role AS ENUM ('user', 'moderator');
CREATE TYPE location_mode AS ENUM ('device', 'manual');

CREATE TABLE profiles (
  id uuid PRIMARY KEY REFERENCES accounts ON DELETE CASCADE,
  username text NOT NULL,
  is_adult_confirmed boolean NOT NULL CHECK (is_adult_confirmed),
  role user_role NOT NULL DEFAULT 'user',
  suspended boolean NOT NULL DEFAULT false,
  region_id text REFERENCES regions,
  location_mode location_mode NOT NULL DEFAULT 'manual',
  created_at timestamptz NOT NULL
);
-- The C collation folds case the same way in every database locale, Turkish included.
CREATE UNIQUE INDEX profiles_username ON profiles (lower(username COLLATE "C"));

CREATE TABLE sign_in_codes (
  address_hash text PRIMARY KEY,
  code_hash text NOT NULL,
  attempts integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL
);

-- One row for each phone that is signed in. `generation` counts its token rotations.
CREATE TABLE sign_ins (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  generation integer NOT NULL DEFAULT 0
);
CREATE INDEX sign_ins_account ON sign_ins (account_id);

-- Replaced tokens stay until they expire, so that a stolen one is recognised.
CREATE TABLE refresh_tokens (
  token_hash text PRIMARY KEY,
  sign_in_id uuid NOT NULL REFERENCES sign_ins ON DELETE CASCADE,
  generation integer NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX refresh_tokens_sign_in ON refresh_tokens (sign_in_id);
CREATE INDEX refresh_tokens_expiry ON refresh_tokens (expires_at);

-- rate-limiter-flexible's layout. Unlogged, so that counting a write never waits for the disk.
CREATE UNLOGGED TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

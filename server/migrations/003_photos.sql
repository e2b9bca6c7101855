-- Up Migration

CREATE TABLE photos (
  key text PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  -- Null until an update claims the upload.
  update_id uuid,
  created_at timestamptz NOT NULL
);
CREATE INDEX photos_owner ON photos (owner_id);
CREATE INDEX photos_unattached ON photos (created_at) WHERE update_id IS NULL;

-- Files that must leave the disk. A row outlives a crash, and goes once its files have.
CREATE TABLE photo_removals (
  key text PRIMARY KEY,
  due_at timestamptz NOT NULL DEFAULT '-infinity'
);

CREATE FUNCTION queue_photo_removals() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO photo_removals (key) SELECT key FROM deleted_photos;
  RETURN NULL;
END $$;

CREATE TRIGGER queue_photo_removals AFTER DELETE ON photos
  REFERENCING OLD TABLE AS deleted_photos
  FOR EACH STATEMENT EXECUTE FUNCTION queue_photo_removals();

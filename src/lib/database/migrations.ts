const RELEASE_OLD_MEDIA_SQL = `
  INSERT INTO cleanup_candidates (media_key)
  SELECT media_key
  FROM (SELECT old.original_media_key AS media_key UNION SELECT old.edited_media_key)
  WHERE media_key IS NOT NULL
  ON CONFLICT DO UPDATE SET reserving_scope_id = NULL;
`;

/**
 * Script N upgrades a database from `user_version` N to N + 1. Released scripts never change.
 * A `record` column holds the row as JSON; generated columns expose the fields that SQL needs.
 */
export const MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE trips (
    id TEXT PRIMARY KEY,
    record TEXT NOT NULL,
    is_unsynced INTEGER AS (record ->> 'isUnsynced') STORED
  );

  CREATE TABLE spots (
    id TEXT PRIMARY KEY,
    record TEXT NOT NULL,
    trip_id TEXT AS (record ->> 'tripId') STORED,
    taken_at TEXT AS (record ->> 'takenAt') STORED,
    original_media_key TEXT AS (record ->> 'originalMediaKey') STORED,
    edited_media_key TEXT AS (record ->> 'editedMediaKey') STORED,
    is_unsynced INTEGER AS (record ->> 'isUnsynced') STORED,
    -- The media key whose thumbnail is known to be on the phone.
    thumbnail_key TEXT
  );
  CREATE INDEX spots_by_trip ON spots (trip_id, taken_at);
  CREATE INDEX spots_by_sync_state ON spots (is_unsynced);
  CREATE INDEX spots_by_original_media ON spots (original_media_key);
  CREATE INDEX spots_by_edited_media ON spots (edited_media_key) WHERE edited_media_key IS NOT NULL;
  CREATE INDEX spots_without_thumbnail ON spots (taken_at)
    WHERE thumbnail_key IS NOT coalesce(edited_media_key, original_media_key);

  -- Media keys whose files are deleted unless a spot references them.
  CREATE TABLE cleanup_candidates (media_key TEXT PRIMARY KEY, reserving_scope_id TEXT);
  CREATE TRIGGER release_deleted_media AFTER DELETE ON spots BEGIN
    ${RELEASE_OLD_MEDIA_SQL}
  END;
  CREATE TRIGGER release_replaced_media AFTER UPDATE OF record ON spots
  WHEN (old.original_media_key, old.edited_media_key)
    IS NOT (new.original_media_key, new.edited_media_key)
  BEGIN
    ${RELEASE_OLD_MEDIA_SQL}
  END;

  CREATE TABLE pending_uploads (
    media_key TEXT PRIMARY KEY,
    spot_id TEXT NOT NULL REFERENCES spots ON DELETE CASCADE
  );
  CREATE INDEX pending_uploads_by_spot ON pending_uploads (spot_id);

  CREATE TABLE tombstones (
    id TEXT PRIMARY KEY,
    record_type TEXT NOT NULL,
    is_unsynced INTEGER NOT NULL
  );
  CREATE INDEX tombstones_by_sync_state ON tombstones (is_unsynced);

  CREATE TABLE postcard_drafts (
    id TEXT PRIMARY KEY,
    record TEXT NOT NULL,
    trip_id TEXT AS (record ->> 'tripId') STORED,
    is_sending INTEGER AS (record ->> 'isSending') STORED
  );

  CREATE TABLE geocode_cache (position_key TEXT PRIMARY KEY, record TEXT NOT NULL);

  CREATE TABLE sync_checkpoint (cursor INTEGER NOT NULL, pulled_at_ms INTEGER);
  INSERT INTO sync_checkpoint VALUES (0, NULL);
  `,
];

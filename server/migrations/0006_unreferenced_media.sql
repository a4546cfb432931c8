-- Up Migration

-- The files in MEDIA_DIR that no record refers to, and when the cleanup first found each so.
CREATE TABLE unreferenced_media (
  file_name text PRIMARY KEY,
  found_at timestamptz NOT NULL
);

-- Up Migration

-- An uploaded file between its preview and its publication, so that any process can serve either.
CREATE TABLE import_drafts (
  id text PRIMARY KEY DEFAULT gen_random_uuid(),
  kind text NOT NULL,
  source_name text NOT NULL,
  content bytea NOT NULL,
  expires_at timestamptz NOT NULL
);

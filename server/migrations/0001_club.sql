-- Up Migration

-- Tells every server process which table changed, so that it drops the snapshots built from it.
CREATE FUNCTION notify_table_changed() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM pg_notify('table_changed', TG_TABLE_NAME);
  RETURN NULL;
END;
$$;

-- One row. An empty name means that the club has not been set up.
CREATE TABLE club (
  is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
  name text NOT NULL DEFAULT '',
  time_zone text NOT NULL DEFAULT 'Europe/London',
  address text NOT NULL DEFAULT '',
  phone text NOT NULL DEFAULT '',
  email text NOT NULL DEFAULT '',
  visitor_notes text NOT NULL DEFAULT '',
  image_url text,
  map_credit text
);

INSERT INTO club DEFAULT VALUES;

CREATE TRIGGER notify_changed AFTER UPDATE ON club
  FOR EACH STATEMENT EXECUTE FUNCTION notify_table_changed();

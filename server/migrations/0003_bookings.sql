-- Up Migration

CREATE TABLE events (
  id text PRIMARY KEY DEFAULT gen_random_uuid(),
  title text NOT NULL,
  description text NOT NULL DEFAULT '',
  venue text,
  image_url text,
  starts_at timestamptz NOT NULL,
  ends_at timestamptz NOT NULL,
  capacity integer NOT NULL,
  -- The sum of party_size over the event's confirmed bookings.
  places_sold integer NOT NULL DEFAULT 0,
  max_party_size integer NOT NULL,
  price_text text NOT NULL DEFAULT '',
  booking_cutoff timestamptz NOT NULL,
  cancel_cutoff timestamptz NOT NULL,
  is_cancelled boolean NOT NULL DEFAULT false,
  announced_at timestamptz,
  CONSTRAINT events_never_oversold CHECK (places_sold BETWEEN 0 AND capacity)
);

CREATE INDEX events_by_end ON events (ends_at);

-- Per row, so that a refused booking, which updates no row, invalidates no snapshot.
CREATE TRIGGER notify_changed AFTER INSERT OR UPDATE OR DELETE ON events
  FOR EACH ROW EXECUTE FUNCTION notify_table_changed();

CREATE TABLE guests (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE,
  name text NOT NULL DEFAULT '',
  phone text,
  handicap_index double precision,
  notify_events boolean NOT NULL DEFAULT false,
  push_token text
);

CREATE TABLE guest_sessions (
  token_hash text PRIMARY KEY,
  guest_id uuid NOT NULL REFERENCES guests ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);

CREATE INDEX guest_sessions_by_guest ON guest_sessions (guest_id);

-- The newest code for each audience (guest or staff) and e-mail address.
CREATE TABLE sign_in_codes (
  address_hmac text PRIMARY KEY,
  code_hmac text NOT NULL,
  expires_at timestamptz NOT NULL,
  guess_count integer NOT NULL DEFAULT 0,
  is_used boolean NOT NULL DEFAULT false
);

-- Wakes the mail workers, so that a code does not wait for their next poll.
CREATE TRIGGER notify_changed AFTER INSERT ON sign_in_codes
  FOR EACH STATEMENT EXECUTE FUNCTION notify_table_changed();

-- The layout that rate-limiter-flexible requires. expire is in epoch milliseconds.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

CREATE TYPE booking_status AS ENUM ('pending', 'confirmed', 'cancelled', 'failed');

CREATE TABLE bookings (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Assigned under the event's lock, so it is the order of the waiting list.
  sequence_number bigint GENERATED ALWAYS AS IDENTITY UNIQUE,
  event_id text NOT NULL REFERENCES events,
  -- NULL for a booking taken by staff, which has guest_name, and after account deletion.
  guest_id uuid REFERENCES guests,
  guest_name text,
  party_size integer NOT NULL CHECK (party_size > 0),
  note text NOT NULL DEFAULT '',
  reference text NOT NULL UNIQUE,
  status booking_status NOT NULL,
  idempotency_key text,
  request_hash text,
  -- The iCalendar SEQUENCE of the last mail queued about the booking.
  revision integer NOT NULL DEFAULT 0,
  checked_in_at timestamptz,
  created_at timestamptz NOT NULL DEFAULT now(),
  UNIQUE (guest_id, idempotency_key)
);

CREATE UNIQUE INDEX bookings_one_live_per_guest ON bookings (guest_id, event_id)
  WHERE status IN ('pending', 'confirmed');
CREATE INDEX bookings_by_event ON bookings (event_id);
CREATE INDEX bookings_waiting ON bookings (event_id, sequence_number) WHERE status = 'pending';

-- Unsent mail. A row is deleted once the SMTP server has accepted its message.
CREATE TABLE outbox (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  kind text NOT NULL,
  recipient text NOT NULL,
  event_id text,
  payload jsonb NOT NULL,
  -- Lowest first: 0 for sign-in codes, 1 for booking mail, 2 for announcements.
  priority smallint NOT NULL DEFAULT 1,
  attempt_count integer NOT NULL DEFAULT 0,
  -- Also the end of a worker's lease. NULL after a permanent rejection.
  next_attempt_at timestamptz DEFAULT clock_timestamp(),
  last_error text,
  expires_at timestamptz,
  created_at timestamptz NOT NULL DEFAULT now()
);

CREATE INDEX outbox_due ON outbox (priority, next_attempt_at);
CREATE INDEX outbox_by_recipient ON outbox (recipient);

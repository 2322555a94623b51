-- A row exists from the first join until the last participant leaves.
CREATE TABLE voice_rooms (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  kind text NOT NULL CHECK (kind IN ('conference', 'channel', 'babyPhone')),
  -- The alarm's conference_room, the group's name or the monitor's id.
  key text NOT NULL,
  version integer NOT NULL DEFAULT 1,
  bridge_extension text UNIQUE,
  floor_participant_id uuid,
  floor_expires_at timestamptz,
  created_at timestamptz NOT NULL DEFAULT now(),
  UNIQUE (kind, key)
);

CREATE TABLE voice_participants (
  id uuid PRIMARY KEY,
  room_id uuid NOT NULL REFERENCES voice_rooms ON DELETE CASCADE,
  session_id uuid NOT NULL,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  is_hub boolean NOT NULL,
  is_microphone_on boolean NOT NULL DEFAULT false,
  joined_at timestamptz NOT NULL DEFAULT now(),
  last_seen_at timestamptz NOT NULL DEFAULT now(),
  expires_at timestamptz NOT NULL,
  UNIQUE (room_id, session_id)
) WITH (fillfactor = 50);

-- session_id has no foreign key: the parents must be alarmed after the listener's session ends.
CREATE TABLE baby_monitors (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  session_id uuid NOT NULL,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  version integer NOT NULL DEFAULT 1,
  location text NOT NULL,
  state text NOT NULL DEFAULT 'listening'
    CHECK (state IN ('listening', 'microphoneStopped', 'disconnected', 'stopped')),
  reading jsonb,
  noise_count integer NOT NULL DEFAULT 0,
  report_sequence integer NOT NULL DEFAULT 0,
  is_battery_low boolean NOT NULL DEFAULT false,
  pairing_code text UNIQUE,
  pairing_expires_at timestamptz,
  -- When the listener counts as disconnected or, once it is disconnected or stopped, the deletion.
  deadline_at timestamptz NOT NULL
) WITH (fillfactor = 50);
CREATE UNIQUE INDEX baby_monitors_session ON baby_monitors (session_id) WHERE state <> 'stopped';

CREATE TABLE baby_parents (
  session_id uuid PRIMARY KEY REFERENCES sessions ON DELETE CASCADE,
  monitor_id uuid NOT NULL REFERENCES baby_monitors ON DELETE CASCADE,
  paired_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX baby_parents_monitor ON baby_parents (monitor_id);

-- Set for guests, who can use only the baby phone.
ALTER TABLE users ADD COLUMN guest_expires_at timestamptz;
CREATE INDEX users_guest_expiry ON users (guest_expires_at)
  WHERE guest_expires_at IS NOT NULL AND disabled_at IS NULL;

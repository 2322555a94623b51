CREATE TABLE alarms (
  id uuid PRIMARY KEY,
  version integer NOT NULL,
  type text NOT NULL,
  category text,
  level smallint NOT NULL CHECK (level BETWEEN 1 AND 5),
  priority smallint NOT NULL CHECK (priority BETWEEN 1 AND 5),
  message text NOT NULL,
  message_text jsonb,
  location text NOT NULL,
  source text NOT NULL,
  lat double precision,
  lng double precision,
  bed_terminal text,
  conference_room text,
  video_url text,
  details jsonb,
  dedupe_key text,
  -- A copy of the policy, so that applying a site file never changes an active alarm.
  policy jsonb NOT NULL,
  step_index integer NOT NULL,
  is_escalated boolean NOT NULL,
  signal_round integer NOT NULL,
  -- Acknowledgements made in an earlier round than this do not count.
  first_valid_round integer NOT NULL,
  repeat_count integer NOT NULL,
  policy_repeat_count integer NOT NULL,
  required_responder_count integer NOT NULL,
  -- The groups of every step that has run.
  group_names text[] NOT NULL,
  -- Append-only.
  recipient_ids uuid[] NOT NULL,
  excluded_user_ids uuid[] NOT NULL,
  acknowledged_ids uuid[] NOT NULL,
  rejected_ids uuid[] NOT NULL,
  -- The next escalation, the limit for clearing, or the expiry.
  deadline_at timestamptz,
  created_at timestamptz NOT NULL,
  ack_at timestamptz,
  cleared_at timestamptz
);

-- Partial indexes: their size depends on the active alarms only, not on the history.
CREATE UNIQUE INDEX alarms_active_dedupe_key ON alarms (dedupe_key)
  WHERE cleared_at IS NULL AND dedupe_key IS NOT NULL;
CREATE INDEX alarms_active_recipients ON alarms USING gin (recipient_ids)
  WITH (gin_pending_list_limit = 512) WHERE cleared_at IS NULL;
CREATE INDEX alarms_active_groups ON alarms USING gin (group_names)
  WITH (gin_pending_list_limit = 64) WHERE cleared_at IS NULL;
CREATE INDEX alarms_deadline ON alarms (deadline_at) WHERE deadline_at IS NOT NULL;

CREATE TABLE alarm_timeline (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  alarm_id uuid NOT NULL REFERENCES alarms ON DELETE CASCADE,
  type text NOT NULL,
  occurred_at timestamptz NOT NULL,
  recorded_at timestamptz NOT NULL DEFAULT statement_timestamp(),
  user_id uuid REFERENCES users,
  -- The remaining properties of the API's TimelineEntry.
  data jsonb NOT NULL
);
CREATE INDEX alarm_timeline_alarm ON alarm_timeline (alarm_id);

-- One row per alarm and commit: a row per recipient costs more than all the rest of a delivery.
CREATE TABLE alarm_receipt_batches (
  id bigint GENERATED ALWAYS AS IDENTITY,
  alarm_id uuid NOT NULL REFERENCES alarms ON DELETE CASCADE,
  user_ids uuid[] NOT NULL,
  delivered_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (alarm_id, id)
);

-- Both servers can store the same receipt concurrently. The earlier one counts.
CREATE VIEW alarm_receipts AS
  SELECT alarm_id, user_id, min(delivered_at) AS delivered_at
  FROM alarm_receipt_batches, unnest(user_ids) AS user_id GROUP BY alarm_id, user_id;

-- One row for each device that is monitoring. The row, and so its position, ends with the timer.
CREATE TABLE lone_worker_timers (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  device_id text NOT NULL,
  -- The actionId of the check-in that set the deadline.
  check_in_id uuid NOT NULL,
  interval_min integer NOT NULL,
  grace_sec integer NOT NULL,
  -- The check-in time plus the interval plus the grace time.
  deadline_at timestamptz NOT NULL,
  -- The API's WorkerReport.
  report jsonb NOT NULL DEFAULT '{}',
  PRIMARY KEY (user_id, device_id)
);
CREATE INDEX lone_worker_timers_deadline ON lone_worker_timers (deadline_at);

-- Each SOS and each missed check-in. Several rows can lead to one alarm.
CREATE TABLE emergency_triggers (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- The frame's actionId, or missed_check_in_id if the server's deadline was the trigger.
  id uuid NOT NULL,
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  device_id text NOT NULL,
  -- NULL for an SOS.
  missed_check_in_id uuid,
  occurred_at timestamptz NOT NULL,
  alarm_id uuid NOT NULL REFERENCES alarms ON DELETE CASCADE,
  is_position_erased boolean NOT NULL DEFAULT false,
  PRIMARY KEY (user_id, id)
);
CREATE INDEX emergency_triggers_alarm ON emergency_triggers (alarm_id);
CREATE INDEX emergency_triggers_unerased ON emergency_triggers (alarm_id)
  WHERE NOT is_position_erased;

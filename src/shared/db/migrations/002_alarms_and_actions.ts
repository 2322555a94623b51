export default [
  `CREATE TABLE alarms (
    system_id TEXT NOT NULL,
    user_id TEXT NOT NULL,
    id TEXT NOT NULL,
    cleared_at TEXT,
    json TEXT NOT NULL,
    PRIMARY KEY (system_id, user_id, id)
  )`,
  'CREATE INDEX alarms_by_cleared_at ON alarms (system_id, user_id, cleared_at)',
  `CREATE TABLE pending_actions (
    sequence INTEGER PRIMARY KEY AUTOINCREMENT,
    system_id TEXT NOT NULL,
    user_id TEXT NOT NULL,
    action_id TEXT NOT NULL UNIQUE,
    json TEXT NOT NULL
  )`,
];

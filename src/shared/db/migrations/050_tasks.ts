export default [
  `CREATE TABLE tasks (
    system_id TEXT NOT NULL,
    user_id TEXT NOT NULL,
    id TEXT NOT NULL,
    json TEXT NOT NULL,
    PRIMARY KEY (system_id, user_id, id)
  )`,
  `CREATE TABLE timelines (
    system_id TEXT NOT NULL,
    user_id TEXT NOT NULL,
    record_id TEXT NOT NULL,
    json TEXT NOT NULL,
    PRIMARY KEY (system_id, user_id, record_id)
  )`,
];

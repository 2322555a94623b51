export default ['CREATE TABLE stored_values (key TEXT PRIMARY KEY, json TEXT NOT NULL)'];

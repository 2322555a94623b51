-- The audio files that the site file's sound rules name.
CREATE TABLE sound_files (
  path text PRIMARY KEY,
  content bytea NOT NULL,
  hash text GENERATED ALWAYS AS (encode(sha256(content), 'hex')) STORED
);

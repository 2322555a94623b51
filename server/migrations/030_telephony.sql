-- The PBX password is not stored. ha1 is its digest for one username and realm (RFC 3261, 22.4).
CREATE TABLE sip_accounts (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  username text NOT NULL,
  auth_username text NOT NULL,
  realm text NOT NULL,
  ha1 text NOT NULL,
  -- Deferred to the end of the statement, so that one import can swap two users' accounts.
  UNIQUE (username) DEFERRABLE
);

-- One row. An import replaces all entries, and the apps read them all.
CREATE TABLE imported_directory (
  revision uuid NOT NULL DEFAULT gen_random_uuid(),
  entries jsonb NOT NULL DEFAULT '[]'
);
INSERT INTO imported_directory DEFAULT VALUES;

-- Up Migration

CREATE TABLE organisations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL CHECK (name ~ '\S'),
  created_at instant NOT NULL DEFAULT now()
);

CREATE TABLE users (
  id text PRIMARY KEY DEFAULT gen_random_uuid(),
  organisation_id uuid NOT NULL REFERENCES organisations,
  email text CHECK (email ~ '^\S+@\S+$'),
  display_name text CHECK (display_name ~ '\S'),
  password_hash text,
  disabled_at instant,
  erased_at instant,
  created_at instant NOT NULL DEFAULT now(),
  UNIQUE (organisation_id, id),
  CONSTRAINT users_identity_check CHECK (
    CASE WHEN erased_at IS NULL THEN num_nulls(email, display_name) = 0
         ELSE num_nonnulls(email, display_name, password_hash) = 0 END
  )
);
CREATE UNIQUE INDEX users_email_key ON users (lower(email));

CREATE TABLE authorization_codes (
  code_hash bytea PRIMARY KEY,
  user_id text NOT NULL REFERENCES users ON DELETE CASCADE,
  code_challenge text NOT NULL,
  expires_at instant NOT NULL
);

CREATE TABLE sessions (
  token_hash bytea PRIMARY KEY,
  user_id text NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at instant NOT NULL DEFAULT now(),
  expires_at instant NOT NULL
);
CREATE INDEX ON sessions (user_id);

-- key_hash is the SHA-256 of an email or an address, so the table names neither.
CREATE TABLE rate_limits (
  key_hash bytea PRIMARY KEY,
  hit_count integer NOT NULL,
  expires_at instant NOT NULL
);

CREATE TABLE deletion_requests (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id text NOT NULL REFERENCES users ON DELETE CASCADE,
  requested_at instant NOT NULL DEFAULT now(),
  status text NOT NULL DEFAULT 'sent' CHECK (status IN ('sent', 'received', 'done')),
  created_at instant NOT NULL DEFAULT now(),
  updated_at instant NOT NULL DEFAULT now()
);
CREATE INDEX ON deletion_requests (user_id);

-- Up Migration
CREATE TABLE users (
	id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
	email text UNIQUE CHECK (email = lower(email)),
	storage_mode text NOT NULL DEFAULT 'local' CHECK (storage_mode IN ('local', 'remote')),
	role text NOT NULL DEFAULT 'user' CHECK (role IN ('user', 'doctor', 'admin')),
	created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE access_tokens (
	token_hash text PRIMARY KEY,
	user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
	created_at timestamptz NOT NULL DEFAULT now()
);

CREATE INDEX ON access_tokens (user_id);

-- Down Migration
DROP TABLE access_tokens, users;

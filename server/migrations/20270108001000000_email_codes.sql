-- Up Migration
-- One code per address. The address is hashed, since it may never become an account.
CREATE TABLE email_codes (
	email_hash text PRIMARY KEY,
	code_hash text NOT NULL,
	failed_attempt_count integer NOT NULL DEFAULT 0,
	expires_at timestamptz NOT NULL
);

CREATE INDEX ON email_codes (expires_at);

-- Down Migration
DROP TABLE email_codes;

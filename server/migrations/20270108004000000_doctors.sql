-- Up Migration
CREATE TABLE doctors (
	user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
	name text NOT NULL,
	certification text NOT NULL,
	npi text NOT NULL,
	states text[] NOT NULL,
	last_seen_at timestamptz
);

-- Down Migration
DROP TABLE doctors;

-- Up Migration
CREATE TABLE shares (
	id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
	owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
	viewer_id uuid REFERENCES users ON DELETE CASCADE,
	status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'active', 'revoked')),
	label text NOT NULL,
	parts text[] NOT NULL,
	version integer NOT NULL DEFAULT 1,
	calendar jsonb NOT NULL,
	published_at timestamptz NOT NULL DEFAULT now(),
	invite_hash text NOT NULL UNIQUE,
	invite_expires_at timestamptz NOT NULL,
	created_at timestamptz NOT NULL DEFAULT now(),
	CONSTRAINT calendar_has_only_listed_parts CHECK (calendar - parts = '{}'),
	CONSTRAINT only_active_share_has_viewer CHECK ((status = 'active') = (viewer_id IS NOT NULL))
);

CREATE INDEX ON shares (owner_id);
CREATE INDEX ON shares (viewer_id);

-- The viewer's list. A row outlives its share, so that the viewer can read that access has ended.
CREATE TABLE followed_shares (
	viewer_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
	share_id uuid NOT NULL,
	label text NOT NULL,
	created_at timestamptz NOT NULL DEFAULT now(),
	PRIMARY KEY (viewer_id, share_id)
);

-- Down Migration
DROP TABLE followed_shares, shares;

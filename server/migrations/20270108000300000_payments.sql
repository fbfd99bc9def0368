-- Up Migration
CREATE TABLE payments (
	id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
	user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
	purpose text NOT NULL CHECK (purpose IN ('consult', 'order')),
	subject_id uuid NOT NULL,
	amount_cents integer NOT NULL CHECK (amount_cents > 0),
	status text NOT NULL DEFAULT 'pending'
		CHECK (status IN ('pending', 'approved', 'declined', 'refunded')),
	checkout_id text UNIQUE,
	checkout_url text,
	created_at timestamptz NOT NULL DEFAULT now()
);

CREATE INDEX ON payments (user_id);

-- A consult or order can have many declined payments, but only one that moves money.
CREATE UNIQUE INDEX ON payments (subject_id) WHERE status <> 'declined';

-- Down Migration
DROP TABLE payments;

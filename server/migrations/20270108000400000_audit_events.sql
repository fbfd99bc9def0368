-- Up Migration
CREATE TABLE audit_events (
	id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
	actor_id uuid REFERENCES users ON DELETE SET NULL,
	action text NOT NULL,
	subject_id uuid NOT NULL,
	created_at timestamptz NOT NULL DEFAULT now()
);

CREATE INDEX ON audit_events (actor_id);

-- Down Migration
DROP TABLE audit_events;

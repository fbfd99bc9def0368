-- Up Migration
CREATE TABLE consults (
	id uuid PRIMARY KEY,
	serial_number bigint NOT NULL UNIQUE GENERATED ALWAYS AS IDENTITY,
	reference text NOT NULL GENERATED ALWAYS AS (upper(left(id::text, 8))) STORED,
	user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
	reason text NOT NULL,
	intake jsonb NOT NULL,
	state text NOT NULL GENERATED ALWAYS AS (intake ->> 'state') STORED,
	pharmacy jsonb NOT NULL,
	price_cents integer NOT NULL,
	status text NOT NULL DEFAULT 'pending_payment'
		CHECK (status IN ('pending_payment', 'waiting', 'active', 'closed', 'refunded')),
	doctor_id uuid REFERENCES doctors ON DELETE SET NULL,
	-- A copy of the doctor's credentials, which outlives the doctor's account.
	doctor jsonb,
	former_doctor_ids uuid[] NOT NULL DEFAULT '{}',
	waiting_since timestamptz,
	is_wait_overdue boolean NOT NULL DEFAULT false,
	has_doctor_replied boolean NOT NULL DEFAULT false,
	message_count integer NOT NULL DEFAULT 0,
	summary text,
	paid_at timestamptz,
	created_at timestamptz NOT NULL DEFAULT now()
);

CREATE INDEX ON consults (user_id);
CREATE INDEX ON consults (doctor_id, status);
CREATE INDEX ON consults (reference text_pattern_ops);
CREATE INDEX ON consults (paid_at) WHERE status = 'waiting';

CREATE TABLE chat_messages (
	consult_id uuid NOT NULL REFERENCES consults ON DELETE CASCADE,
	sequence integer NOT NULL,
	id uuid NOT NULL,
	sender_role text NOT NULL CHECK (sender_role IN ('patient', 'doctor')),
	doctor_name text,
	text text NOT NULL,
	-- Unlike now(), this is read under the consult's row lock, so it ascends with sequence.
	created_at timestamptz NOT NULL DEFAULT clock_timestamp(),
	PRIMARY KEY (consult_id, sequence),
	CONSTRAINT chat_messages_client_id UNIQUE (consult_id, id)
);

CREATE TABLE prescriptions (
	id uuid PRIMARY KEY,
	consult_id uuid NOT NULL REFERENCES consults ON DELETE CASCADE,
	doctor_name text NOT NULL,
	drug_name text NOT NULL,
	rxcui text NOT NULL,
	dose text NOT NULL,
	quantity text NOT NULL,
	refills integer NOT NULL,
	sent_at timestamptz,
	created_at timestamptz NOT NULL DEFAULT now()
);

CREATE INDEX ON prescriptions (consult_id);
CREATE INDEX prescriptions_unsent ON prescriptions (consult_id) WHERE sent_at IS NULL;

-- Down Migration
DROP TABLE prescriptions, chat_messages, consults;

-- Up Migration
ALTER TABLE users
	ADD COLUMN sync_version bigint NOT NULL DEFAULT 0,
	ADD COLUMN dataset_id uuid NOT NULL DEFAULT gen_random_uuid(),
	ADD COLUMN switched_to_local_at timestamptz;

CREATE TABLE cycle_settings (
	user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
	avg_cycle_len smallint NOT NULL,
	avg_period_len smallint NOT NULL,
	luteal_len smallint NOT NULL,
	pms_days smallint NOT NULL,
	tracked_categories text[] NOT NULL,
	excluded_cycle_start_dates date[] NOT NULL,
	use_ovulation_signs boolean NOT NULL,
	is_paused boolean NOT NULL,
	custom_symptoms text[] NOT NULL,
	temperature_unit text NOT NULL,
	is_deleted boolean NOT NULL CHECK (NOT is_deleted),
	updated_at timestamptz NOT NULL,
	version bigint NOT NULL
);

-- Each table below has two checks: a record has its required fields, and a tombstone has none.
CREATE TABLE day_logs (
	user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
	date date NOT NULL,
	is_period boolean,
	flow text,
	symptoms text[],
	mood text,
	sex text,
	exercise_min smallint,
	sleep_hours numeric,
	bbt_c numeric,
	discharge text,
	ovulation_test text,
	pregnancy_test text,
	notes text,
	source text,
	is_deleted boolean NOT NULL,
	updated_at timestamptz NOT NULL,
	version bigint NOT NULL,
	PRIMARY KEY (user_id, date),
	CHECK (is_deleted OR num_nulls(is_period, symptoms, source) = 0),
	CHECK (NOT is_deleted OR num_nonnulls(
		is_period, flow, symptoms, mood, sex, exercise_min, sleep_hours, bbt_c, discharge,
		ovulation_test, pregnancy_test, notes, source
	) = 0)
);

CREATE TABLE birth_controls (
	user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
	id uuid NOT NULL,
	type text,
	regimen text,
	name text,
	start_date date,
	schedule_days smallint,
	reminder_time time,
	time_zone text,
	tracked_since timestamptz,
	active boolean,
	is_deleted boolean NOT NULL,
	updated_at timestamptz NOT NULL,
	version bigint NOT NULL,
	PRIMARY KEY (user_id, id),
	CHECK (is_deleted OR num_nulls(
		type, start_date, schedule_days, reminder_time, time_zone, tracked_since, active
	) = 0),
	CHECK (NOT is_deleted OR num_nonnulls(
		type, regimen, name, start_date, schedule_days, reminder_time, time_zone, tracked_since, active
	) = 0)
);

-- birth_control_id is not a foreign key, so that a refused method does not block its doses.
CREATE TABLE doses (
	user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
	birth_control_id uuid NOT NULL,
	due_date date NOT NULL,
	status text,
	taken_at timestamptz,
	is_deleted boolean NOT NULL,
	updated_at timestamptz NOT NULL,
	version bigint NOT NULL,
	PRIMARY KEY (user_id, birth_control_id, due_date),
	CHECK (is_deleted OR status IS NOT NULL),
	CHECK (NOT is_deleted OR num_nonnulls(status, taken_at) = 0)
);

CREATE TABLE product_timers (
	user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
	id uuid NOT NULL,
	product text,
	started_at timestamptz,
	limit_hours numeric,
	ended_at timestamptz,
	is_deleted boolean NOT NULL,
	updated_at timestamptz NOT NULL,
	version bigint NOT NULL,
	PRIMARY KEY (user_id, id),
	CHECK (is_deleted OR num_nulls(product, started_at, limit_hours) = 0),
	CHECK (NOT is_deleted OR num_nonnulls(product, started_at, limit_hours, ended_at) = 0)
);

CREATE TABLE reminders (
	user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
	id text NOT NULL,
	kind text,
	time time,
	lead_days smallint,
	enabled boolean,
	is_deleted boolean NOT NULL,
	updated_at timestamptz NOT NULL,
	version bigint NOT NULL,
	PRIMARY KEY (user_id, id),
	CHECK (is_deleted OR num_nulls(kind, time, enabled) = 0),
	CHECK (NOT is_deleted OR num_nonnulls(kind, time, lead_days, enabled) = 0)
);

CREATE TABLE assistant_messages (
	user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
	id uuid NOT NULL,
	role text,
	text text,
	details jsonb,
	created_at timestamptz,
	is_deleted boolean NOT NULL,
	updated_at timestamptz NOT NULL,
	version bigint NOT NULL,
	PRIMARY KEY (user_id, id),
	CHECK (is_deleted OR num_nulls(role, text, created_at) = 0),
	CHECK (NOT is_deleted OR num_nonnulls(role, text, details, created_at) = 0)
);

CREATE INDEX ON day_logs (user_id, version);
CREATE INDEX ON birth_controls (user_id, version);
CREATE INDEX ON doses (user_id, version);
CREATE INDEX ON product_timers (user_id, version);
CREATE INDEX ON reminders (user_id, version);
CREATE INDEX ON assistant_messages (user_id, version);

-- Down Migration
DROP TABLE
	assistant_messages, reminders, product_timers, doses, birth_controls, day_logs, cycle_settings;

ALTER TABLE users
	DROP COLUMN sync_version,
	DROP COLUMN dataset_id,
	DROP COLUMN switched_to_local_at;

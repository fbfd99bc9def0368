-- Up Migration
CREATE TABLE pharmacies (
	id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
	name text NOT NULL,
	address text NOT NULL,
	phone text NOT NULL,
	hours text NOT NULL,
	active boolean NOT NULL DEFAULT true
);

CREATE INDEX ON pharmacies (name, address, id);

-- Down Migration
DROP TABLE pharmacies;

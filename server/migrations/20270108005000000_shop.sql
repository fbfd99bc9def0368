-- Up Migration
CREATE TABLE products (
	id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
	name text NOT NULL,
	description text NOT NULL,
	category text NOT NULL CHECK (
		category IN ('cup', 'disc', 'pad', 'tampon', 'pregnancy_test', 'ovulation_test', 'uti_kit')
	),
	price_cents integer NOT NULL CHECK (price_cents > 0),
	-- Units that can be ordered. Reserved units are already subtracted.
	stock integer NOT NULL CHECK (stock >= 0),
	active boolean NOT NULL DEFAULT true
);

CREATE TABLE orders (
	id uuid PRIMARY KEY,
	number bigint NOT NULL UNIQUE GENERATED ALWAYS AS IDENTITY (START WITH 1001),
	user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
	status text NOT NULL DEFAULT 'pending'
		CHECK (status IN ('pending', 'paid', 'shipped', 'delivered', 'cancelled')),
	address jsonb NOT NULL,
	total_cents integer NOT NULL CHECK (total_cents > 0),
	tracking_number text,
	cancel_reason text CHECK (cancel_reason IN ('user', 'admin', 'expired', 'replaced')),
	created_at timestamptz NOT NULL DEFAULT now(),
	paid_at timestamptz,
	shipped_at timestamptz,
	delivered_at timestamptz,
	cancelled_at timestamptz
);

CREATE INDEX ON orders (user_id, number);
CREATE INDEX ON orders (status, number);

-- A user holds at most one unpaid reservation.
CREATE UNIQUE INDEX ON orders (user_id) WHERE status = 'pending';

-- The name, category and price are copied, so that editing a product changes no order.
CREATE TABLE order_items (
	order_id uuid NOT NULL REFERENCES orders ON DELETE CASCADE,
	product_id uuid NOT NULL REFERENCES products,
	name text NOT NULL,
	category text NOT NULL,
	qty integer NOT NULL CHECK (qty > 0),
	price_cents integer NOT NULL CHECK (price_cents > 0),
	PRIMARY KEY (order_id, product_id)
);

-- Down Migration
DROP TABLE order_items, orders, products;

-- Up Migration
-- @socket.io/postgres-adapter defines this table.
CREATE TABLE socket_io_attachments (
	id bigserial UNIQUE,
	created_at timestamptz DEFAULT now(),
	payload bytea
);

-- Down Migration
DROP TABLE socket_io_attachments;

import { createAdapter } from '@socket.io/postgres-adapter';

// The adapter's default lets a payload of exactly 8,000 bytes through, which NOTIFY refuses.
const MAX_NOTIFY_BYTES = 7900;

/**
 * @param {Pick<import('../app.js').Dependencies, 'pool' | 'logger'>} dependencies
 * @returns {ReturnType<typeof createAdapter>} Relays events between processes through PostgreSQL.
 */
export function createSocketAdapter({ pool, logger }) {
	// The adapter replaces a lost LISTEN connection without releasing it, which would cost the pool
	// one slot for each database restart and block `pool.end`.
	async function connectListener() {
		const client = await pool.connect();
		client.once('end', () => client.release());
		return client;
	}

	return createAdapter(
		{ connect: connectListener, query: (text, values) => pool.query(text, values) },
		{
			payloadThreshold: MAX_NOTIFY_BYTES,
			errorHandler: (error) => logger.error({ error }, 'Socket adapter failed'),
		},
	);
}

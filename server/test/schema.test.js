import { expect, it } from 'vitest';

import { setUpTestServer } from './support/setUpTestServer.js';

const server = setUpTestServer();

it('indexes every foreign key that a deletion cascades through', async () => {
	// A `confdeltype` of c is ON DELETE CASCADE, and n is ON DELETE SET NULL.
	const { rows: unindexedKeys } = await server.pool.query(`
		SELECT conname FROM pg_constraint
		WHERE contype = 'f' AND confdeltype IN ('c', 'n') AND NOT EXISTS (
			SELECT FROM pg_index WHERE indrelid = conrelid AND indkey[0] = conkey[1] AND indpred IS NULL
		)`);

	expect(unindexedKeys).toEqual([]);
});

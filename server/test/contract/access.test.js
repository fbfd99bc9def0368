import { describe, expect, it } from 'vitest';

import { listOperations, sendOperation } from '../support/contract.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

// Listed here, not read from the contract, so that making an operation public fails a test.
const PUBLIC_OPERATION_NAMES = [
	'GET /health',
	'GET /products',
	'GET /products/{productId}',
	'POST /auth/anonymous',
	'POST /auth/email/request',
	'POST /auth/email/verify',
	'POST /consult-offer',
];

const operations = await listOperations();
const server = setUpTestServer();

describe.each(operations.filter(({ name }) => !PUBLIC_OPERATION_NAMES.includes(name)))(
	'$name',
	(operation) => {
		it('refuses a missing token', async () => {
			const response = await sendOperation(server.request, operation);

			expect(response.status).toBe(401);
		});

		it('refuses an unknown token', async () => {
			const response = await sendOperation(server.request, operation).auth('unknown', {
				type: 'bearer',
			});

			expect(response.status).toBe(401);
		});
	},
);

describe.each([
	['/admin/', 'user'],
	['/admin/', 'doctor'],
	['/doctor/', 'user'],
	['/doctor/', 'admin'],
])('under %s, the %s role', (pathPrefix, role) => {
	it.each(operations.filter(({ pathTemplate }) => pathTemplate.startsWith(pathPrefix)))(
		'is refused by $name',
		async (operation) => {
			const user = await server.createUser({ role });

			const response = await sendOperation(user.request, operation);

			expect(response.status).toBe(403);
		},
	);
});

import { describe, expect, it } from 'vitest';

import { listKeyPaths, listOperations, replaceValue, sendOperation } from '../support/contract.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

// Each is valid for some fields, but breaks a PostgreSQL type or careless code in others.
const BOUNDARY_VALUES = [
	undefined,
	null,
	true,
	-1,
	0.5,
	2 ** 15,
	2 ** 31,
	2 ** 63,
	'',
	' ',
	'\0',
	'\ud800',
	"%_\\'",
	'__proto__',
	'0000-01-01',
	'2026-02-30',
	'a'.repeat(10_000),
	[],
	{},
];

const operations = await listOperations();
const server = setUpTestServer();

async function createAuthorizedAgent({ pathTemplate }) {
	const role = pathTemplate.match(/^\/(admin|doctor)\//)?.[1] ?? 'user';
	const user = await server.createUser({ role, storageMode: 'remote' });
	return user.request;
}

function listFields(operation) {
	return listKeyPaths(operation.example)
		.filter((keyPath) => keyPath.length > 1)
		.map((keyPath) => [`${operation.name} ${keyPath.join('/')}`, operation, keyPath]);
}

it.each(operations.flatMap(listFields))(
	'%s causes no server error',
	async (title, operation, keyPath) => {
		const agent = await createAuthorizedAgent(operation);
		const failedValues = [];

		for (const value of BOUNDARY_VALUES) {
			const input = replaceValue(operation.example, keyPath, value);
			const response = await sendOperation(agent, operation, input);
			if (response.serverError) failedValues.push(value);
		}

		expect(failedValues).toEqual([]);
	},
);

describe.each(operations.filter(({ example }) => example.body))('$name', (operation) => {
	async function sendBody(body, contentType = 'application/json') {
		const agent = await createAuthorizedAgent(operation);
		return sendOperation(agent, operation, { ...operation.example, body }).type(contentType);
	}

	it('refuses malformed JSON', async () => {
		const { status, body } = await sendBody('{"a":');

		expect([status, body.error.message]).toEqual([400, 'request/body is not valid JSON']);
	});

	it('names the limit that an oversized body exceeds', async () => {
		const { status, body } = await sendBody({ text: 'a'.repeat(3 * 2 ** 20) });

		expect([status, body.error.message]).toEqual([413, 'request/body exceeds 3145728 bytes']);
	});

	it('names a field of the wrong type', async () => {
		const [fieldName] = Object.keys(operation.example.body);

		const { status, body } = await sendBody({ ...operation.example.body, [fieldName]: [[]] });

		expect([status, body.error.message]).toEqual([
			400,
			expect.stringContaining(`request/body/${fieldName}`),
		]);
	});

	it('refuses another media type', async () => {
		const { status } = await sendBody('text', 'text/plain');

		expect(status).toBe(415);
	});
});

describe.each(operations.filter(({ pathTemplate }) => pathTemplate.includes('{')))(
	'$name',
	(operation) => {
		it.each(['not-a-uuid', '%E0%A4%A'])('refuses the path parameter %s', async (segment) => {
			const agent = await createAuthorizedAgent(operation);
			const pathTemplate = operation.pathTemplate.replace(/{\w+}/, segment);

			const response = await sendOperation(agent, { ...operation, pathTemplate });

			expect(response.status).toBe(400);
		});
	},
);

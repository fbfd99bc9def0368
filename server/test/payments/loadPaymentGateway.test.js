import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { expect, it, onTestFinished } from 'vitest';

import { loadPaymentGateway } from '../../src/payments/gateway.js';

async function writeModule(functionNames) {
	const directory = await mkdtemp(join(tmpdir(), 'sorrel-gateway-'));
	onTestFinished(() => rm(directory, { recursive: true }));
	const modulePath = join(directory, 'gateway.mjs');
	const lines = functionNames.map((name) => `export const ${name} = async () => '${name} result';`);
	await writeFile(modulePath, lines.join('\n'));
	return modulePath;
}

it('returns null without a module path', async () => {
	expect(await loadPaymentGateway(undefined)).toBeNull();
});

it("returns the module's functions", async () => {
	const modulePath = await writeModule(['createCheckout', 'getCheckoutStatus', 'refundPayment']);

	const gateway = await loadPaymentGateway(modulePath);

	expect(await gateway.getCheckoutStatus()).toBe('getCheckoutStatus result');
});

it('names the functions that the module lacks', async () => {
	const modulePath = await writeModule(['createCheckout']);

	await expect(loadPaymentGateway(modulePath)).rejects.toThrow(
		'PAYMENT_GATEWAY_MODULE does not export getCheckoutStatus, refundPayment',
	);
});

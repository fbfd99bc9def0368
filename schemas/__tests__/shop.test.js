import { addressSchema } from '../address';
import { createRestockSchema, newProductSchema } from '../product';

describe('a price', () => {
	const schema = newProductSchema.shape.priceCents;

	it.each([
		['19.99', 1999],
		['8,5', 850],
		['1000', 100_000],
	])('parses %s dollars into %i cents', (text, expected) => {
		expect(schema.parse(text)).toBe(expected);
	});

	it.each(['', '0.49', '1000.01', '1,000', '-5', 'free'])('refuses %j with the range', (text) => {
		expect(schema.safeParse(text).error.issues[0].message).toBe(
			'Enter a price from $0.50 to $1,000.00, like 12.99.',
		);
	});
});

describe('a restock of a product with 10 units', () => {
	const schema = createRestockSchema(10);

	it('makes a removal negative', () => {
		expect(schema.parse({ direction: 'remove', qty: '10' })).toEqual({ qty: -10 });
	});

	it.each([
		['remove', '11'],
		['add', '0'],
		['add', ''],
		['add', '1,000'],
	])('refuses to %s %j', (direction, qty) => {
		expect(schema.safeParse({ direction, qty }).error.issues[0].path).toEqual(['qty']);
	});
});

it.each([
	['43004', true],
	['43004-1234', true],
	['4300', false],
	['K1A 0B1', false],
])('reports the ZIP code %s as valid: %s', (zip, expected) => {
	expect(addressSchema.shape.zip.safeParse(zip).success).toBe(expected);
});

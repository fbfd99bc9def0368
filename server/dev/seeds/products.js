const PRODUCTS = [
	{
		category: 'cup',
		name: 'Menstrual cup, small',
		priceCents: 2400,
		stock: 60,
		description:
			'A soft, reusable silicone cup for light to medium flow, and a good first cup. Holds 20 ml. Empty it at least every 12 hours. Comes with a cotton pouch.',
	},
	{
		category: 'cup',
		name: 'Menstrual cup, large',
		priceCents: 2600,
		stock: 45,
		description:
			'A firmer, reusable silicone cup for heavier flow. Holds 30 ml. Empty it at least every 12 hours. Comes with a cotton pouch.',
	},
	{
		category: 'disc',
		name: 'Reusable disc',
		priceCents: 3200,
		stock: 3,
		description:
			'A flexible silicone disc with a firm rim. Holds 50 ml. Empty it at least every 12 hours.',
	},
	{
		category: 'disc',
		name: 'Disposable discs, 12 count',
		priceCents: 1450,
		stock: 80,
		description: 'Individually wrapped, single-use discs. Change at least every 12 hours.',
	},
	{
		category: 'pad',
		name: 'Day pads with wings, 28 count',
		priceCents: 799,
		stock: 200,
		description: 'Thin, unscented pads with a cotton top sheet, for light to medium flow.',
	},
	{
		category: 'pad',
		name: 'Overnight pads, 20 count',
		priceCents: 849,
		stock: 150,
		description: 'Longer, unscented pads with wings and a wide back, for nights and heavy days.',
	},
	{
		category: 'tampon',
		name: 'Light tampons, 18 count',
		priceCents: 649,
		stock: 120,
		description:
			'Slim, unscented cotton tampons. Use the lowest absorbency that you need, and change every 4 to 8 hours. Read the leaflet about toxic shock syndrome first.',
	},
	{
		category: 'tampon',
		name: 'Regular tampons, 32 count',
		priceCents: 999,
		stock: 180,
		description:
			'Unscented cotton tampons for medium flow. Use the lowest absorbency that you need, and change every 4 to 8 hours. Read the leaflet about toxic shock syndrome first.',
	},
	{
		category: 'pregnancy_test',
		name: 'Pregnancy tests, 2 count',
		priceCents: 1099,
		stock: 90,
		description:
			'Urine tests with a result in 3 minutes. They work best from the day of your missed period.',
	},
	{
		category: 'pregnancy_test',
		name: 'Pregnancy tests, 5 count',
		priceCents: 2199,
		stock: 0,
		description:
			'Five individually sealed urine tests, so that you can test again a few days later.',
	},
	{
		category: 'ovulation_test',
		name: 'Ovulation strips, 30 count',
		priceCents: 1599,
		stock: 70,
		description:
			'Urine strips that detect the rise in LH a day or two before ovulation. They are not birth control.',
	},
	{
		category: 'uti_kit',
		name: 'UTI test kit, 3 count',
		priceCents: 1299,
		stock: 55,
		description:
			'Three strips and a sample cup, to check urine for leukocytes and nitrites. Talk to a doctor if you have symptoms, whatever the result.',
	},
];

/**
 * @param {import('pg').Pool} pool
 * @returns {Promise<void>}
 */
export async function seedProducts(pool) {
	for (const [index, { name, description, category, priceCents, stock }] of PRODUCTS.entries()) {
		const id = `00000000-0000-4000-8000-${index.toString(16).padStart(12, '0')}`;
		await pool.query(
			`INSERT INTO products (id, name, description, category, price_cents, stock)
			VALUES ($1, $2, $3, $4, $5, $6) ON CONFLICT DO NOTHING`,
			[id, name, description, category, priceCents, stock],
		);
	}
}

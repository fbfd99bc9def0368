import { z } from 'zod';

export const US_STATE_CODES = `
	AL AK AZ AR CA CO CT DE DC FL GA HI ID IL IN IA KS KY LA ME MD MA MI MN MS MO
	MT NE NV NH NJ NM NY NC ND OH OK OR PA RI SC SD TN TX UT VT VA WA WV WI WY`
	.trim()
	.split(/\s+/);

// An NPI's last digit is the Luhn check digit of the number with this card issuer prefix.
const NPI_PREFIX = '80840';

function hasValidCheckDigit(npi) {
	const sum = [...`${NPI_PREFIX}${npi}`]
		.reverse()
		.map((digit, index) => Number(digit) * (index % 2 === 0 ? 1 : 2))
		.reduce((total, value) => total + (value > 9 ? value - 9 : value), 0);
	return sum % 10 === 0;
}

/** Parses the options of the `grant-doctor` command. */
export const credentialsSchema = z.object({
	name: z.string().trim().min(1).max(100),
	certification: z.string().trim().min(1).max(200),
	npi: z
		.string()
		.regex(/^\d{10}$/, { error: 'Expected 10 digits', abort: true })
		.refine(hasValidCheckDigit, 'Invalid check digit'),
	states: z
		.string()
		.transform((list) => list.split(',').map((code) => code.trim().toUpperCase()))
		.pipe(z.array(z.enum(US_STATE_CODES, 'Expected a two-letter US state code'))),
});

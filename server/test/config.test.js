import { expect, it } from 'vitest';

import { devEnvironment } from '../dev/environment.js';
import { parseConfig } from '../src/config.js';

it.each([
	['DATABASE_URL', undefined],
	['DATABASE_URL', 'mysql://localhost/sorrel'],
	['HASH_SECRET', 'short'],
	['PORT', 'eighty'],
])('names %s when it is %s', (name, value) => {
	expect(() => parseConfig({ ...devEnvironment, [name]: value })).toThrow(name);
});

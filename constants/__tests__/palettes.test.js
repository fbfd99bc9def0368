import { hex as getContrastRatio } from 'wcag-contrast';

import palettes from '../palettes.json';

const ACCENTS = ['primary', 'period', 'fertile', 'pms', 'warning', 'danger'];
const COLOR_PAIRS = [
	...['foreground', 'muted', ...ACCENTS].flatMap((text) => [
		[text, 'background'],
		[text, 'card'],
	]),
	...ACCENTS.flatMap((accent) => [
		['on-accent', accent],
		[accent, `${accent}-tint`],
		['muted', `${accent}-tint`],
	]),
];

describe.each(['light', 'dark'])('the %s palette', (name) => {
	it.each(COLOR_PAIRS)('keeps %s readable on %s', (text, surface) => {
		expect(getContrastRatio(palettes[name][text], palettes[name][surface])).toBeGreaterThanOrEqual(
			4.5,
		);
	});
});

const palettes = require('./constants/palettes.json');

const colors = Object.fromEntries(
	Object.keys(palettes.light).map((token) => [token, `var(--color-${token})`]),
);

/** @type {import('tailwindcss').Config} */
module.exports = {
	content: {
		relative: true,
		files: ['./{app,components}/**/*.{js,jsx}', '!./**/__tests__/**'],
	},
	darkMode: 'class',
	presets: [require('nativewind/preset')],
	theme: { colors: { ...colors, transparent: 'transparent' } },
};

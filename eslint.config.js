const expoConfig = require('eslint-config-expo/flat');
const importSort = require('eslint-plugin-simple-import-sort');
const globals = require('globals');

// A layer may import only the layers after it. The pure directories import none of them.
const LAYERS = ['app', 'components', 'hooks', 'context', 'store', 'api'];
const PURE_DIRECTORIES = ['lib', 'schemas', 'constants', 'locales'];
const SHIPPED_PATHS = [...LAYERS, ...PURE_DIRECTORIES, 'device', 'index.js', 'AppRoot.jsx'];
const TEST_FILES = ['**/__tests__/**', 'test/**'];

const zones = [
	...LAYERS.slice(1).map((layer, index) => ({ target: layer, from: LAYERS.slice(0, index + 1) })),
	{ target: [...PURE_DIRECTORIES, 'device'], from: LAYERS },
	{ target: [...LAYERS, ...PURE_DIRECTORIES], from: 'device' },
	{ target: SHIPPED_PATHS, from: ['dev', 'test', 'e2e', 'bench', 'server'] },
];

module.exports = [
	{ ignores: ['server/', '**/dist/', '**/.expo/', 'ios/', 'android/', '**/*.d.ts'] },
	...expoConfig,
	{
		plugins: { 'import-sort': importSort },
		settings: { 'import/resolver': { typescript: { project: 'jsconfig.json' } } },
		rules: {
			eqeqeq: 'error',
			'prefer-const': 'error',
			'import-sort/imports': 'error',
			'no-restricted-properties': ['error', { property: 'toSorted', message: 'Hermes lacks it.' }],
		},
	},
	{ ignores: TEST_FILES, rules: { 'import/no-restricted-paths': ['error', { zones }] } },
	{
		files: ['app/**', 'components/**'],
		rules: {
			'no-restricted-syntax': [
				'error',
				{
					selector:
						':matches(JSXElement[openingElement.name.name!=/^(Text|SectionTitle)$/], JSXFragment) > :matches(JSXText[value=/\\S|^ +$/], JSXExpressionContainer[expression.type=/Literal$/], JSXExpressionContainer[expression.callee.name="t"])',
					message: 'React Native renders strings only inside Text; the browser preview hides this.',
				},
			],
		},
	},
	{
		files: ['lib/**'],
		rules: {
			'no-restricted-imports': [
				'error',
				{
					patterns: [
						{ regex: '^(react|@reduxjs|redux|axios$|expo($|-))', message: 'lib/ is pure.' },
					],
				},
			],
		},
	},
	{
		files: TEST_FILES,
		languageOptions: { globals: { ...globals.jest, ...globals.node, setTimeZone: 'readonly' } },
	},
	{
		files: ['**/*.config.js', 'plugins/**', 'bench/**', 'e2e/**'],
		languageOptions: { globals: globals.node },
	},
];

import js from '@eslint/js';
import importSort from 'eslint-plugin-simple-import-sort';
import globals from 'globals';

export default [
	js.configs.recommended,
	{
		plugins: { 'import-sort': importSort },
		languageOptions: { globals: globals.node },
		rules: {
			'import-sort/imports': 'error',
			eqeqeq: 'error',
			'prefer-const': 'error',
			'no-unused-vars': ['error', { ignoreRestSiblings: true }],
		},
	},
	{
		files: ['src/**'],
		rules: {
			'no-restricted-imports': [
				'error',
				{
					patterns: [
						{
							regex: '^(\\.\\./)+(dev|test|bench|lib|constants|schemas|api|store)/',
							message: 'src/ must not import development code or app code.',
						},
					],
				},
			],
		},
	},
];

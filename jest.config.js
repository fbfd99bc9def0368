const { availableParallelism } = require('node:os');

// West of UTC, so that a UTC date mistaken for a local one fails a test.
process.env.TZ = 'America/Los_Angeles';

const ES_MODULE_PACKAGES = ['@noble', 'd3-array', 'internmap', 'uuid'];
const PHONE_PACKAGES = [
	'@expo',
	'@kingstinct',
	'@react-native',
	'@reduxjs/toolkit',
	'@rn-primitives',
	'expo',
	'immer',
	'jest-expo',
	'nativewind',
	'react-native',
	'react-redux',
	'standard-navigation',
];

function createProject(displayName, transformedPackages) {
	return {
		displayName,
		moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
		modulePathIgnorePatterns: ['<rootDir>/server/', '<rootDir>/dev/preview/'],
		transformIgnorePatterns: [
			`/node_modules/(?!(${transformedPackages.join('|')}))`,
			// Babel cannot transform the plugins that it is still loading.
			'/node_modules/.*(babel|/plugin/)',
		],
		clearMocks: true,
	};
}

function createPhoneProject(platform) {
	return {
		...createProject(platform, [...ES_MODULE_PACKAGES, ...PHONE_PACKAGES]),
		preset: `jest-expo/${platform}`,
		transform: { '\\.mjs$': 'babel-jest' },
		testMatch: ['<rootDir>/{components,hooks,device}/**/*.test.{js,jsx}'],
		setupFilesAfterEnv: ['<rootDir>/test/setUpPhone.js'],
	};
}

module.exports = {
	// The first screen test of a run also transforms the app.
	testTimeout: 300_000,
	// Jest's default is a single worker on two cores. Each worker can grow to the memory limit.
	maxWorkers: Math.min(availableParallelism(), 6),
	workerIdleMemoryLimit: '1500MB',
	projects: [
		{
			...createProject('logic', ES_MODULE_PACKAGES),
			testEnvironment: '<rootDir>/test/TimeZoneEnvironment.js',
			transform: { '\\.m?js$': 'babel-jest' },
			testMatch: ['<rootDir>/{api,constants,lib,locales,plugins,schemas,store}/**/*.test.js'],
		},
		createPhoneProject('ios'),
		createPhoneProject('android'),
	],
};

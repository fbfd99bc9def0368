// West of UTC, so that a UTC date mistaken for a local one fails a test.
process.env.TZ = 'America/Los_Angeles';

const UNTRANSPILED_PACKAGES = [
	'@expo',
	'@react-native',
	'@reduxjs/toolkit',
	'@rn-primitives',
	'd3-array',
	'expo',
	'immer',
	'internmap',
	'jest-expo',
	'nativewind',
	'react-native',
	'react-redux',
	'standard-navigation',
	'uuid',
];

const commonConfig = {
	moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
	modulePathIgnorePatterns: ['<rootDir>/server/', '<rootDir>/dev/preview/'],
	transformIgnorePatterns: [
		`/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`,
		'/@react-native/babel-preset/',
	],
	transform: { '\\.mjs$': 'babel-jest' },
	clearMocks: true,
};

function createPhoneProject(platform) {
	return {
		...commonConfig,
		displayName: platform,
		preset: `jest-expo/${platform}`,
		testMatch: ['<rootDir>/{components,hooks,device}/**/*.test.{js,jsx}'],
		setupFilesAfterEnv: ['<rootDir>/test/setUpPhone.js'],
	};
}

module.exports = {
	// The first screen test of a run also transforms the app.
	testTimeout: 180_000,
	maxWorkers: '100%',
	workerIdleMemoryLimit: '1500MB',
	projects: [
		{
			...commonConfig,
			displayName: 'logic',
			transform: { '\\.m?js$': 'babel-jest' },
			testEnvironment: '<rootDir>/test/TimeZoneEnvironment.js',
			testMatch: ['<rootDir>/{api,constants,lib,locales,plugins,schemas,store}/**/*.test.js'],
		},
		createPhoneProject('ios'),
		createPhoneProject('android'),
	],
};

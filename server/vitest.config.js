import { defineConfig } from 'vitest/config';

export default defineConfig({
	test: {
		include: ['test/**/*.test.js'],
		// Each worker's server opens up to 10 of PostgreSQL's default 100 connections.
		maxWorkers: 3,
		restoreMocks: true,
		testTimeout: 30_000,
		hookTimeout: 60_000,
	},
});

const { execSync } = require('node:child_process');

const { defineConfig } = require('@playwright/test');

const { API_PORT, API_URL, PREVIEW_PORT, PREVIEW_URL } = require('./e2e/support/addresses');

function findChromium() {
	return (
		process.env.CHROMIUM_PATH ??
		execSync('command -v chromium || command -v chromium-browser || command -v google-chrome', {
			encoding: 'utf8',
		}).trim()
	);
}

module.exports = defineConfig({
	testDir: 'e2e',
	timeout: 90_000,
	expect: { timeout: 15_000 },
	forbidOnly: true,
	reporter: 'list',
	workers: 2,
	use: {
		baseURL: PREVIEW_URL,
		viewport: { width: 390, height: 844 },
		timezoneId: 'America/Los_Angeles',
		launchOptions: { executablePath: findChromium() },
		storageState: {
			cookies: [],
			origins: [{ origin: PREVIEW_URL, localStorage: [{ name: 'apiUrl', value: API_URL }] }],
		},
	},
	webServer: [
		{ command: `sirv dev/preview/dist --single --quiet --port ${PREVIEW_PORT}`, url: PREVIEW_URL },
		{
			command: 'node server/dev/e2e.js',
			url: `${API_URL}/health`,
			env: { PORT: String(API_PORT) },
		},
	],
});

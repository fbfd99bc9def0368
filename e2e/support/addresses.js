const PREVIEW_PORT = Number(process.env.E2E_PORT ?? 4700);
const API_PORT = PREVIEW_PORT + 1;

module.exports = {
	PREVIEW_PORT,
	PREVIEW_URL: `http://localhost:${PREVIEW_PORT}`,
	API_PORT,
	API_URL: `http://localhost:${API_PORT}`,
};

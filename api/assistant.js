/** @typedef {import('./client').Schemas} Schemas */

/**
 * @param {import('./client').ApiClient} client
 * @param {Schemas['AssistantQuestion']} question
 * @returns {Promise<Schemas['AssistantAnswer']>}
 */
export async function askAssistant(client, question) {
	const { data } = await client.post('/assistant/messages', question);
	return data;
}

/**
 * @param {import('./client').ApiClient} client
 * @param {Schemas['AssessmentRequest']} request
 * @returns {Promise<Schemas['AssessmentResult']>}
 */
export async function assessHealth(client, request) {
	const { data } = await client.post('/assistant/assessment', request);
	return data;
}

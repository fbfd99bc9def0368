import { Router } from 'express';

import { assessHealth } from './assessment.js';

const DISCLAIMER =
	'Sorrel gives general information, not medical advice. Talk to a doctor before making medical decisions.';

/**
 * Neither route stores or logs any part of a request or its answer.
 *
 * @param {import('../app.js').Dependencies} dependencies
 * @returns {Router}
 */
export function createAssistantRouter({ modelClient, logger }) {
	const router = Router();

	router.post('/assistant/messages', async (request, response) => {
		// Loading the word list and search index on first use keeps them out of the server's start.
		const { answerMessage } = await import('./answerMessage.js');
		const answer = await answerMessage({ modelClient, logger }, request.body);
		response.json({ ...answer, disclaimer: DISCLAIMER });
	});

	router.post('/assistant/assessment', (request, response) => {
		response.json({ ...assessHealth(request.body), disclaimer: DISCLAIMER });
	});

	return router;
}

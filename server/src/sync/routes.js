import { Router } from 'express';

import { parseBearerToken } from '../accounts/authentication.js';
import { setRemoteMode } from './accountRepository.js';
import { COLLECTIONS } from './collections.js';
import {
	getSyncStatus,
	readRecords,
	switchToLocal,
	switchToRemoteAutomatically,
	writeRecords,
} from './service.js';

/**
 * @param {import('../app.js').Dependencies} dependencies
 * @returns {Router}
 */
export function createSyncRouter({ pool }) {
	const router = Router();

	router.get('/sync/status', async (request, response) => {
		response.json(await getSyncStatus(pool, request.user.id));
	});

	for (const collection of Object.values(COLLECTIONS)) {
		router.get(`/sync/${collection.path}`, async (request, response) => {
			const cursor = Number(request.query.cursor ?? 0);
			response.json(await readRecords(pool, collection, { user: request.user, cursor }));
		});

		router.put(`/sync/${collection.path}`, async (request, response) => {
			const batch = { userId: request.user.id, records: request.body.records };
			response.json({ conflicts: await writeRecords(pool, collection, batch) });
		});
	}

	router.put('/me/storage-mode', async (request, response) => {
		const { storageMode, expectedVersion, isAutomatic } = request.body;
		if (storageMode === 'local') {
			await switchToLocal(pool, { userId: request.user.id, expectedVersion });
		} else if (isAutomatic) {
			await switchToRemoteAutomatically(pool, parseBearerToken(request.headers.authorization));
		} else {
			await setRemoteMode(pool, request.user.id);
		}
		response.status(204).end();
	});

	return router;
}

import { Router } from 'express';

import { createRateLimiter } from '../http/rateLimit.js';
import { listOwnedShares } from './ownerRepository.js';
import {
	createShare,
	editShare,
	publishCalendar,
	renewInvite,
	revokeShare,
} from './ownerService.js';
import { listFollowedShares } from './viewerRepository.js';
import { acceptInvite, getShareView, unfollowShare } from './viewerService.js';

const INVITE_ATTEMPT_LIMIT = { name: 'accept_invite', maxCount: 30, windowSeconds: 3600 };

const getOwnerInput = ({ body, params, user }) => ({ ...body, ...params, ownerId: user.id });
const getViewerInput = ({ body, params, user }) => ({ ...body, ...params, viewerId: user.id });

/**
 * @param {import('../app.js').Dependencies} dependencies
 * @returns {Router}
 */
export function createSharesRouter(dependencies) {
	const router = Router();
	const inviteLimiter = createRateLimiter(dependencies, INVITE_ATTEMPT_LIMIT);

	router.get('/sync/shares', async (request, response) => {
		response.json({ shares: await listOwnedShares(dependencies.pool, request.user.id) });
	});

	router.post('/sync/shares', async (request, response) => {
		response.status(201).json(await createShare(dependencies, getOwnerInput(request)));
	});

	router.put('/sync/shares/:shareId', async (request, response) => {
		response.json(await editShare(dependencies, getOwnerInput(request)));
	});

	router.delete('/sync/shares/:shareId', async (request, response) => {
		await revokeShare(dependencies, getOwnerInput(request));
		response.status(204).end();
	});

	router.put('/sync/shares/:shareId/calendar', async (request, response) => {
		await publishCalendar(dependencies, getOwnerInput(request));
		response.status(204).end();
	});

	router.post('/sync/shares/:shareId/invite', async (request, response) => {
		response.json(await renewInvite(dependencies, getOwnerInput(request)));
	});

	router.get('/shares', async (request, response) => {
		response.json({ shares: await listFollowedShares(dependencies.pool, request.user.id) });
	});

	router.post('/shares', async (request, response) => {
		await inviteLimiter.consume(request.user.id);
		response.status(201).json(await acceptInvite(dependencies, getViewerInput(request)));
	});

	router.get('/shares/:shareId', async (request, response) => {
		response.json(await getShareView(dependencies, getViewerInput(request)));
	});

	router.delete('/shares/:shareId', async (request, response) => {
		await unfollowShare(dependencies, getViewerInput(request));
		response.status(204).end();
	});

	return router;
}

import { lockUser } from '../accounts/repository.js';
import { runTransaction } from '../database/transaction.js';
import { ApiError } from '../errors.js';
import { enqueueJob } from '../jobs/queue.js';
import { generateInvite, INVITE_LIFETIME_SECONDS } from './inviteCodes.js';
import {
	deleteShare,
	insertShare,
	listOwnedShares,
	lockShare,
	updateCalendar,
	updateInvite,
	updateShare,
} from './ownerRepository.js';

/** @typedef {import('../app.js').Dependencies} Dependencies */
/** @typedef {import('./ownerRepository.js').OwnedShare} OwnedShare */
/** @typedef {import('./ownerRepository.js').ShareFields} ShareFields */
/** @typedef {{ ownerId: string, shareId: string, version: number, calendar: object }} ShareWrite */

const MAX_OWNED_SHARE_COUNT = 20;

function assertCalendarMatchesParts(calendar, parts) {
	const calendarParts = Object.keys(calendar);
	if (calendarParts.length !== parts.length || !parts.every((part) => part in calendar)) {
		throw new ApiError(
			'invalid_request',
			`request/body/calendar must have exactly the share's parts: ${parts.join(', ')}`,
		);
	}
}

function assertOwner(share, ownerId) {
	if (share.ownerId !== ownerId) throw new ApiError('forbidden', 'Another user owns this shareId');
}

/** The version check keeps a phone with an old copy of the share from restoring a removed part. */
async function lockWritableShare(client, { ownerId, shareId, version }) {
	const share = await lockShare(client, shareId);
	if (share) assertOwner(share, ownerId);
	if (!share || share.status === 'revoked') {
		throw new ApiError('share_revoked', 'shareId is revoked or unknown');
	}
	if (share.version !== version) {
		throw new ApiError('version_conflict', `version is ${version}, expected ${share.version}`);
	}
	return share;
}

async function lockUnexpiredShare(client, write) {
	const share = await lockWritableShare(client, write);
	if (share.isInviteExpired) throw new ApiError('invalid_status', 'The invite has expired');
	return share;
}

function enqueueExpiry(client, shareId) {
	return enqueueJob(
		client,
		'expireInvite',
		{ shareId },
		{ delaySeconds: INVITE_LIFETIME_SECONDS, jobKey: `expireInvite:${shareId}` },
	);
}

/**
 * @param {Dependencies} dependencies
 * @param {ShareFields & { ownerId: string }} fields
 * @returns {Promise<{ share: OwnedShare, inviteCode: string }>}
 */
export async function createShare({ pool, config }, fields) {
	assertCalendarMatchesParts(fields.calendar, fields.parts);
	const { inviteCode, inviteHash } = generateInvite(config.HASH_SECRET);

	return runTransaction(pool, async (client) => {
		const user = await lockUser(client, fields.ownerId);
		if (!user) throw new ApiError('unauthorized', 'The account was deleted');
		const ownedShares = await listOwnedShares(client, fields.ownerId);
		if (ownedShares.length >= MAX_OWNED_SHARE_COUNT) {
			throw new ApiError('limit_reached', `A user owns at most ${MAX_OWNED_SHARE_COUNT} shares`);
		}
		const share = await insertShare(client, { ...fields, inviteHash });
		await enqueueExpiry(client, share.id);
		return { share, inviteCode };
	});
}

/**
 * @param {Dependencies} dependencies
 * @param {ShareWrite & ShareFields} write
 * @returns {Promise<OwnedShare>}
 */
export function editShare({ pool }, write) {
	return runTransaction(pool, async (client) => {
		await lockUnexpiredShare(client, write);
		assertCalendarMatchesParts(write.calendar, write.parts);
		return updateShare(client, write.shareId, write);
	});
}

/**
 * @param {Dependencies} dependencies
 * @param {ShareWrite} write
 * @returns {Promise<void>}
 */
export function publishCalendar({ pool }, write) {
	return runTransaction(pool, async (client) => {
		const share = await lockUnexpiredShare(client, write);
		assertCalendarMatchesParts(write.calendar, share.parts);
		await updateCalendar(client, share.id, write.calendar);
	});
}

/**
 * @param {Dependencies} dependencies
 * @param {ShareWrite} write It carries the calendar, since an expired invite's dates are deleted.
 * @returns {Promise<{ share: OwnedShare, inviteCode: string }>}
 */
export function renewInvite({ pool, config }, write) {
	return runTransaction(pool, async (client) => {
		const { id, status, parts } = await lockWritableShare(client, write);
		if (status !== 'pending') {
			throw new ApiError('invalid_status', `status is ${status}, expected pending`);
		}
		assertCalendarMatchesParts(write.calendar, parts);
		const { inviteCode, inviteHash } = generateInvite(config.HASH_SECRET);
		await updateCalendar(client, id, write.calendar);
		await enqueueExpiry(client, id);
		return { share: await updateInvite(client, id, inviteHash), inviteCode };
	});
}

/**
 * Succeeds for a share that no longer exists, so that a request can be repeated.
 *
 * @param {Dependencies} dependencies
 * @param {{ ownerId: string, shareId: string }} target
 * @returns {Promise<void>}
 */
export function revokeShare({ pool }, { ownerId, shareId }) {
	return runTransaction(pool, async (client) => {
		const share = await lockShare(client, shareId);
		if (!share) return;
		assertOwner(share, ownerId);
		await deleteShare(client, shareId);
	});
}

import { createSelector } from '@reduxjs/toolkit';

import { buildSharedCalendar, pickParts } from '@/lib/sharing/sharedCalendar';

import { selectProfile } from '../profileSlice';
import { selectOwnedShares } from '../sharesSlice';
import { selectSyncState } from '../syncSlice';
import { selectSyncStatus } from '../syncStatusSlice';
import { selectCycleTimeline } from './cycles';
import { selectIsFertilityVisible } from './fertility';

/** @typedef {import('../sharesSlice').OwnedShare} OwnedShare */

const PARTS_BY_CHANGE = { pause: ['period', 'fertile', 'pms'], birthControl: ['fertile'] };

const selectFullCalendar = createSelector(
	[selectCycleTimeline, (state, today) => today],
	buildSharedCalendar,
);

const selectIsRemote = (state) => selectProfile(state).storageMode === 'remote';

/** A pending share counts, since its invite can be accepted at any time. */
function isUpdatable({ status, isInviteExpired, isRevoking }) {
	return status !== 'revoked' && !isInviteExpired && !isRevoking;
}

/** A Remote phone that has not finished a sync would replace newer dates with its own. */
function selectHasCurrentHistory(state) {
	if (!selectIsRemote(state)) return true;
	const { runId, failureCount } = selectSyncStatus(state);
	return selectSyncState(state).lastSyncedAt !== null && runId === null && failureCount === 0;
}

/**
 * @param {object} state
 * @param {import('@/constants/sharing').SharePart[]} parts
 * @param {string} today
 * @returns {import('@/lib/sharing/sharedCalendar').SharedCalendar} The only dates that are sent.
 */
export function selectSharedCalendar(state, parts, today) {
	return pickParts(selectFullCalendar(state, today), parts);
}

/**
 * @param {object} state
 * @param {OwnedShare} share
 * @returns {boolean} Whether `share` shows the history of another Local phone on this account.
 */
export function selectIsPublishedElsewhere(state, share) {
	return isUpdatable(share) && !share.isPublisher && !selectIsRemote(state);
}

/**
 * @param {object} state
 * @param {OwnedShare} share
 * @param {string} today
 * @returns {boolean} Whether this phone has dates for `share` that the server has not confirmed.
 */
export function selectIsShareOutdated(state, share, today) {
	if (!isUpdatable(share) || selectIsPublishedElsewhere(state, share)) return false;
	return share.publishedJson !== JSON.stringify(selectSharedCalendar(state, share.parts, today));
}

/**
 * @param {object} state
 * @param {string} today
 * @returns {OwnedShare | undefined} The share to revoke or publish next. Revocations come first.
 */
export function selectNextUnsentShare(state, today) {
	if (!selectProfile(state).isOnboarded) return undefined;

	const shares = selectOwnedShares(state);
	const revokingShare = shares.find((share) => share.isRevoking);
	if (revokingShare || !selectHasCurrentHistory(state)) return revokingShare;
	return shares.find((share) => selectIsShareOutdated(state, share, today));
}

/**
 * @param {object} state
 * @param {keyof typeof PARTS_BY_CHANGE} change
 * @returns {OwnedShare[]} The shares whose viewers could notice `change`.
 */
export function selectAffectedShares(state, change) {
	if (change === 'birthControl' && !selectIsFertilityVisible(state)) return [];
	return selectOwnedShares(state).filter(
		(share) =>
			isUpdatable(share) && share.parts.some((part) => PARTS_BY_CHANGE[change].includes(part)),
	);
}

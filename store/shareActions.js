import {
	deleteShare,
	fetchOwnedShares,
	postShare,
	postShareInvite,
	putShare,
	putShareCalendar,
} from '@/api/shares';
import { toDateString } from '@/lib/dates';

import { selectProfile } from './profileSlice';
import { selectNextUnsentShare, selectSharedCalendar } from './selectors/shares';
import {
	addOwnedShare,
	removeOwnedShare,
	selectOwnedShares,
	setOwnedShares,
	updateOwnedShare,
} from './sharesSlice';

/** @typedef {import('./createStore').Thunk} Thunk */
/** @typedef {import('./sharesSlice').OwnedShare} OwnedShare */

const selectCurrentCalendar = (state, parts) =>
	selectSharedCalendar(state, parts, toDateString(new Date()));

function buildPublishedFields(calendar) {
	return { isPublisher: true, publishedJson: JSON.stringify(calendar) };
}

function buildInvitedShare({ share, inviteCode }, calendar) {
	const invite = { code: inviteCode, expiresAt: share.inviteExpiresAt };
	return { ...share, ...buildPublishedFields(calendar), invite };
}

/**
 * @returns {Thunk} Loads the server's list. Resolves with false, and stores nothing, if the shares
 *   or the account changed on the phone meanwhile, since the response can predate that change.
 */
export function refreshShares() {
	return async (dispatch, getState, { api }) => {
		const initialState = getState();
		const shares = await fetchOwnedShares(api.client);
		const isCurrent =
			selectOwnedShares(getState()) === selectOwnedShares(initialState) &&
			selectProfile(getState()).userId === selectProfile(initialState).userId;
		if (isCurrent) dispatch(setOwnedShares(shares));
		return isCurrent;
	};
}

/**
 * @param {Pick<OwnedShare, 'label' | 'parts'>} fields
 * @returns {Thunk}
 */
export function createShare({ label, parts }) {
	return async (dispatch, getState, { api }) => {
		const calendar = selectCurrentCalendar(getState(), parts);
		const response = await postShare(api.client, { label, parts, calendar });
		// The phone may have been erased during the request.
		if (!selectProfile(getState()).isOnboarded) return;
		dispatch(addOwnedShare(buildInvitedShare(response, calendar)));
	};
}

/**
 * @param {Pick<OwnedShare, 'id' | 'version' | 'label' | 'parts'>} edit `version` is the one that
 *   the user saw.
 * @returns {Thunk}
 */
export function editShare({ id, version, label, parts }) {
	return async (dispatch, getState, { api }) => {
		const calendar = selectCurrentCalendar(getState(), parts);
		const share = await putShare(api.client, id, { version, label, parts, calendar });
		dispatch(updateOwnedShare({ ...share, ...buildPublishedFields(calendar) }));
	};
}

/**
 * @param {OwnedShare} share A pending share.
 * @returns {Thunk}
 */
export function renewInvite({ id, version, parts }) {
	return async (dispatch, getState, { api }) => {
		const calendar = selectCurrentCalendar(getState(), parts);
		const response = await postShareInvite(api.client, id, { version, calendar });
		dispatch(updateOwnedShare(buildInvitedShare(response, calendar)));
	};
}

/**
 * @param {string} shareId
 * @returns {Thunk} The share stays in the list, with `isRevoking`, until the server confirms.
 */
export function revokeShare(shareId) {
	return async (dispatch, getState, { api }) => {
		dispatch(updateOwnedShare({ id: shareId, isRevoking: true }));
		await deleteShare(api.client, shareId);
		dispatch(removeOwnedShare(shareId));
	};
}

function publishCalendar({ id, version, parts }) {
	return async (dispatch, getState, { api }) => {
		const calendar = selectCurrentCalendar(getState(), parts);
		// If the response is lost, the server can hold either calendar.
		dispatch(updateOwnedShare({ id, publishedJson: null }));
		await putShareCalendar(api.client, id, { version, calendar });
		dispatch(updateOwnedShare({ id, ...buildPublishedFields(calendar) }));
	};
}

/**
 * @returns {Thunk} Sends unconfirmed revocations and changed calendars. Each request is built from
 *   the state at that moment, so none follows an erase, a sign-out or a revocation.
 */
export function sendShareChanges() {
	return async (dispatch, getState) => {
		const getNextShare = () => selectNextUnsentShare(getState(), toDateString(new Date()));
		if (!getNextShare()) return;

		// Another phone may have removed a part, whose dates must then stay on this one.
		const isListCurrent = await dispatch(refreshShares());
		if (!isListCurrent) return;

		for (let share = getNextShare(); share; share = getNextShare()) {
			await dispatch(share.isRevoking ? revokeShare(share.id) : publishCalendar(share));
		}
	};
}

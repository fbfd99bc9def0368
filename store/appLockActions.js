import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { v4 as createUuid } from 'uuid';

import {
	clearFailedAttempts,
	recordFailedAttempt,
	selectAppLock,
	updateAppLock,
} from './appLockSlice';

/** @typedef {import('./createStore').Thunk} Thunk */

// A slow hash would protect nothing more: whoever can decrypt this row can decrypt the records.
function hashPin(pin, salt) {
	return bytesToHex(sha256(new TextEncoder().encode(`${salt}:${pin}`)));
}

/**
 * @param {string} pin
 * @returns {Thunk} Turns the lock on, or replaces its PIN.
 */
export function savePin(pin) {
	return (dispatch) => {
		const salt = createUuid();
		dispatch(updateAppLock({ pinDigest: { salt, hash: hashPin(pin, salt) } }));
	};
}

/**
 * @param {string} pin
 * @returns {Thunk} Returns whether `pin` is accepted, and counts it if it is wrong.
 */
export function verifyPin(pin) {
	return (dispatch, getState) => {
		const { pinDigest, delaySeconds } = selectAppLock(getState());
		if (delaySeconds > 0) return false;

		const isCorrect = hashPin(pin, pinDigest.salt) === pinDigest.hash;
		dispatch(isCorrect ? clearFailedAttempts() : recordFailedAttempt());
		return isCorrect;
	};
}

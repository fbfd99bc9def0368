/** @typedef {'period' | 'fertile' | 'pms' | 'moods'} SharePart */

/** @type {SharePart[]} */
export const SHARE_PARTS = ['period', 'fertile', 'pms', 'moods'];

export const MAX_SHARE_LABEL_LENGTH = 40;

// How often an open sharing screen asks the server for changes.
export const SHARE_POLL_INTERVAL_MS = 30_000;

import {
	ACTIONS_BY_CYCLE_DAY,
	DEVICE_TYPES,
	INTERVAL_METHODS,
	PATCH_AND_RING_CYCLE_DAYS,
	PILL_PACKS,
} from '@/constants/birthControl';

import { countDaysBetween } from '../dates';

/** @typedef {import('@/store/birthControlsSlice').BirthControl} BirthControl */

/**
 * @param {Pick<BirthControl, 'type' | 'regimen'>} method
 * @returns {boolean}
 */
export function isHormonalMethod({ type, regimen }) {
	return type === 'other' ? regimen === 'hormonal' : regimen !== 'copper';
}

/**
 * @param {Pick<BirthControl, 'type'>} method
 * @returns {boolean} False for a pill, patch or ring, which repeat in a fixed cycle.
 */
export function isIntervalMethod({ type }) {
	return type in INTERVAL_METHODS;
}

/**
 * @param {Pick<BirthControl, 'regimen'>} method
 * @returns {{ pillCount: number, hormonePillCount: number, lateHours?: number }} An unknown regimen
 *   counts as continuous, so that no day lacks a reminder.
 */
export function getPillPack({ regimen }) {
	return Object.hasOwn(PILL_PACKS, regimen) ? PILL_PACKS[regimen] : PILL_PACKS.continuous;
}

/**
 * @param {Pick<BirthControl, 'type' | 'regimen'>} method A pill, patch or ring.
 * @returns {number}
 */
export function getCycleDayCount(method) {
	return method.type === 'pill' ? getPillPack(method).pillCount : PATCH_AND_RING_CYCLE_DAYS;
}

/**
 * @param {Pick<BirthControl, 'type' | 'regimen' | 'startDate'>} method A pill, patch or ring.
 * @param {string} date
 * @returns {number | null} The zero-based day of the pack or cycle; null before `startDate`.
 */
export function getCycleDayIndex(method, date) {
	if (date < method.startDate) return null;
	return countDaysBetween(method.startDate, date) % getCycleDayCount(method);
}

/**
 * @param {BirthControl} method A pill, patch or ring.
 * @param {string} date
 * @returns {string | null} What is due on `date`; null on a hormone-free or idle day.
 */
export function getCycleAction(method, date) {
	const dayIndex = getCycleDayIndex(method, date);
	if (dayIndex === null) return null;
	if (method.type !== 'pill') return ACTIONS_BY_CYCLE_DAY[method.type][dayIndex] ?? null;
	return dayIndex < getPillPack(method).hormonePillCount ? 'takePill' : null;
}

/**
 * @param {BirthControl} method
 * @returns {string} The key of the missed-dose guidance for `method`.
 */
export function getGuidanceKey({ type, regimen }) {
	if (DEVICE_TYPES.includes(type)) return 'device';
	if (type !== 'pill') return type;
	return ['progestinOnly', 'drospirenone'].includes(regimen) ? regimen : 'combined';
}

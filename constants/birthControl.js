export const METHOD_TYPES = ['pill', 'patch', 'ring', 'injection', 'implant', 'iud', 'other'];

/**
 * Hormone pills come first in a pack. Norethindrone and norgestrel pills need backup once they are
 * `lateHours` late (CDC US SPR 2024); drospirenone, the other progestin-only pill, does not.
 */
export const PILL_PACKS = {
	combined21: { pillCount: 28, hormonePillCount: 21 },
	combined24: { pillCount: 28, hormonePillCount: 24 },
	combined84: { pillCount: 91, hormonePillCount: 84 },
	continuous: { pillCount: 28, hormonePillCount: 28 },
	progestinOnly: { pillCount: 28, hormonePillCount: 28, lateHours: 3 },
	drospirenone: { pillCount: 28, hormonePillCount: 24 },
};

/** The types that have a regimen. For any other type it is null. */
export const REGIMENS_BY_TYPE = {
	pill: Object.keys(PILL_PACKS),
	iud: ['hormonal', 'copper'],
	other: ['hormonal', 'nonHormonal'],
};

export const PATCH_AND_RING_CYCLE_DAYS = 28;

/** Keyed by the zero-based day of the method's cycle. */
export const ACTIONS_BY_CYCLE_DAY = {
	patch: { 0: 'applyPatch', 7: 'changePatch', 14: 'changePatch', 21: 'removePatch' },
	ring: { 0: 'insertRing', 21: 'removeRing' },
};

/** These begin the hormone-free days, so they are never missed. */
export const REMOVAL_ACTIONS = ['removePatch', 'removeRing'];

/**
 * Methods that are due once, `scheduleDays` after `startDate`. Implants and IUDs default to three
 * years, the shortest duration that any has been approved for. `noticeDays` allows for booking.
 */
export const INTERVAL_METHODS = {
	injection: { action: 'getInjection', defaultDays: 91, noticeDays: 7 },
	implant: { action: 'replaceImplant', defaultDays: 1095, noticeDays: 30 },
	iud: { action: 'replaceIud', defaultDays: 1095, noticeDays: 30 },
	other: { action: 'renewMethod', defaultDays: 30 },
};

/** These are edited by their replacement date instead of their interval. */
export const DEVICE_TYPES = ['implant', 'iud'];

export const MISSED_AFTER_HOURS = 12;
export const SCHEDULE_DAYS_RANGE = { min: 1, max: 7305 };
export const MAX_METHOD_NAME_LENGTH = 60;

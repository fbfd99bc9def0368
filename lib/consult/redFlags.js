import { ADVICE_PHONES, RED_FLAGS } from '@/constants/consult';

/**
 * @param {string} reason
 * @returns {string[]} The ids of the red flags to ask about.
 */
export function listRedFlagIds(reason) {
	return RED_FLAGS.filter((flag) => !flag.reason || flag.reason === reason).map(({ id }) => id);
}

/**
 * @param {string[]} redFlagIds
 * @returns {string[]} Each kind of advice once, most urgent first.
 */
export function listAdvice(redFlagIds) {
	return Object.keys(ADVICE_PHONES).filter((advice) =>
		RED_FLAGS.some((flag) => flag.advice === advice && redFlagIds.includes(flag.id)),
	);
}

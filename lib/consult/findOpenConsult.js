/**
 * @template {{ status: string }} Consult
 * @param {Consult[]} [consults]
 * @returns {Consult | undefined} The consult that is paid and has not ended.
 */
export function findOpenConsult(consults = []) {
	return consults.find(({ status }) => status === 'waiting' || status === 'active');
}

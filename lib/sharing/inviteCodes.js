const INVITE_CODE_PATTERN = /^[2-9A-HJ-NP-Z]{16}$/;

/**
 * @param {string} inviteCode
 * @returns {string} For example "ABCD-EFGH-JKLM-NPQR".
 */
export function formatInviteCode(inviteCode) {
	return inviteCode.match(/.{4}/g).join('-');
}

/**
 * @param {string} text A code in any letter case and grouping, or any text with an invite link.
 * @returns {string | null} The code as the API expects it, or null if `text` holds none.
 */
export function parseInviteCode(text) {
	const linkedCode = text.match(/\?code=(\w+)/)?.[1];
	const inviteCode = (linkedCode ?? text).replace(/[\s-]/g, '').toUpperCase();
	return INVITE_CODE_PATTERN.test(inviteCode) ? inviteCode : null;
}

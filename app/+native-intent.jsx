import { PAYMENT_RETURN_URL } from '@/constants/links';

/**
 * Android also delivers the checkout's return URL as a link, which must not leave the open screen.
 *
 * @param {{ path: string, initial: boolean }} link
 * @returns {string | null} Null to ignore the link.
 */
export function redirectSystemPath({ path, initial }) {
	if (!path.startsWith(PAYMENT_RETURN_URL)) return path;
	return initial ? '/' : null;
}

/**
 * The server read its clock at some point during the request, which bounds the true offset.
 *
 * @param {number} offsetMs The current estimate of the server's clock minus the phone's.
 * @param {{ requestTime: number, serverTime: number, responseTime: number }} times Epoch
 *   milliseconds; `requestTime` and `responseTime` are by the phone's clock.
 * @returns {number} The offset within those bounds that is nearest to `offsetMs`, so that a slow
 *   response does not move a correct estimate.
 */
export function correctClockOffset(offsetMs, { requestTime, serverTime, responseTime }) {
	return Math.min(Math.max(offsetMs, serverTime - responseTime), serverTime - requestTime);
}

/** @returns {import('@/device/dialer').DialerService & { dialedNumbers: string[] }} */
export function createFakeDialer() {
	const dialedNumbers = [];
	return { dialedNumbers, dialNumber: async (phone) => dialedNumbers.push(phone) };
}

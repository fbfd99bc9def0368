/** @returns {import('@/device/dialer').DialerService & { dialedNumbers: string[], textedNumbers: string[] }} */
export function createFakeDialer() {
	const dialedNumbers = [];
	const textedNumbers = [];
	return {
		dialedNumbers,
		textedNumbers,
		dialNumber: async (phone) => dialedNumbers.push(phone),
		textNumber: async (phone) => textedNumbers.push(phone),
	};
}

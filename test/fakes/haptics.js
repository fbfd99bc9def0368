/** @returns {import('@/device/haptics').HapticsService & { playedEffects: string[] }} */
export function createFakeHaptics() {
	const playedEffects = [];
	return {
		playedEffects,
		playSuccess: async () => void playedEffects.push('success'),
		playWarning: async () => void playedEffects.push('warning'),
	};
}

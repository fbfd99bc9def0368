import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

/**
 * @typedef {object} HapticsService
 * @property {() => Promise<void>} playSuccess
 * @property {() => Promise<void>} playWarning
 */

/** @type {HapticsService} */
export const haptics = {
	playSuccess: () => notificationAsync(NotificationFeedbackType.Success),
	playWarning: () => notificationAsync(NotificationFeedbackType.Warning),
};

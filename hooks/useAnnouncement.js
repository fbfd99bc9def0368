import { useContext, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { CoverContext } from '@/context/CoverContext';

/**
 * Has the screen reader speak `message` when it appears or changes, which `role="alert"` does not
 * do on a phone.
 *
 * @param {string | null | undefined} message
 */
export function useAnnouncement(message) {
	// Screens stay mounted behind the app lock, and their messages can hold health data.
	const isCovered = useContext(CoverContext);

	useEffect(() => {
		if (message && !isCovered) AccessibilityInfo.announceForAccessibility(message);
	}, [message, isCovered]);
}

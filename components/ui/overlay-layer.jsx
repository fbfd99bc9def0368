import { useContext } from 'react';
import { Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { CoverContext } from '@/context/CoverContext';

/**
 * Lifts portal content above iOS page sheets, which cover the portal host. It would be above the
 * app lock too, so it renders nothing while the app is locked.
 *
 * @param {{ children: import('react').ReactNode }} props
 */
export default function OverlayLayer({ children }) {
	const isCovered = useContext(CoverContext);
	if (isCovered) return null;
	return Platform.OS === 'ios' ? <FullWindowOverlay>{children}</FullWindowOverlay> : children;
}

import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { mergeClassNames } from '@/lib/mergeClassNames';

const PULSE_DURATION_MS = 800;

/**
 * Pulsing cards that stand for content that is loading.
 *
 * @param {{ className?: string }} props
 */
export default function Skeleton({ className }) {
	const { t } = useTranslation();
	const opacity = useSharedValue(1);

	useEffect(() => {
		opacity.set(withRepeat(withTiming(0.4, { duration: PULSE_DURATION_MS }), -1, true));
	}, [opacity]);

	return (
		<Animated.View style={{ opacity }}>
			<View
				accessible
				role="progressbar"
				aria-label={t('common.loading')}
				className={mergeClassNames('gap-4', className)}
			>
				<View className="h-28 rounded-2xl bg-card" />
				<View className="h-28 rounded-2xl bg-card" />
				<View className="h-28 rounded-2xl bg-card" />
			</View>
		</Animated.View>
	);
}

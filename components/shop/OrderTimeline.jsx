import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Icon from '@/components/ui/icon';
import Text from '@/components/ui/text';
import { formatDateTime } from '@/lib/formatDates';
import { mergeClassNames } from '@/lib/mergeClassNames';
import { buildOrderTimeline } from '@/lib/shop/orderTimeline';

function StepIcon({ step }) {
	if (step.name === 'cancelled') return <Icon name="close-circle" size={24} color="danger" />;
	if (step.reachedAt) return <Icon name="checkmark-circle" size={24} color="primary" />;
	return <Icon name="ellipse-outline" size={24} color="control" />;
}

/** @param {{ order: import('@/constants/shop').Order }} props */
export default function OrderTimeline({ order }) {
	const { t } = useTranslation();
	return (
		<View>
			{buildOrderTimeline(order).map((step, index) => (
				<View key={step.name}>
					{index > 0 && (
						<View
							className={mergeClassNames(
								'ml-[11px] h-4 w-0.5',
								step.reachedAt ? 'bg-primary' : 'bg-border',
							)}
						/>
					)}
					<View accessible className="flex-row items-center gap-3">
						<StepIcon step={step} />
						<Text
							className={mergeClassNames('flex-1', step.reachedAt ? 'font-semibold' : 'text-muted')}
						>
							{t(`shop.timeline.${step.name}`)}
						</Text>
						<Text variant="secondary" className="max-w-[50%] text-right">
							{step.reachedAt ? formatDateTime(step.reachedAt) : t('shop.timeline.notReached')}
						</Text>
					</View>
				</View>
			))}
		</View>
	);
}

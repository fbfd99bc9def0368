import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Notice from '@/components/ui/notice';
import Text from '@/components/ui/text';

import Screen from './Screen';

/**
 * One step of a flow, with its counter and heading.
 *
 * @param {object} props
 * @param {string} [props.title] The flow's name, in the header bar.
 * @param {number} props.stepIndex From 0, or -1 for a step that is not counted.
 * @param {number} props.stepCount
 * @param {string} props.heading
 * @param {string} props.intro
 * @param {string | null} [props.errorMessage] Pinned above `footer`.
 * @param {import('react').ReactNode} [props.footer]
 * @param {import('react').ReactNode} props.children
 */
export default function StepScreen({
	title,
	stepIndex,
	stepCount,
	heading,
	intro,
	errorMessage,
	footer,
	children,
}) {
	const { t } = useTranslation();
	const counter = (
		<Text variant="secondary" className="pr-2">
			{t('common.stepCounter', { number: stepIndex + 1, total: stepCount })}
		</Text>
	);

	return (
		<Screen
			title={title}
			actions={stepIndex >= 0 && counter}
			footer={
				footer && (
					<>
						{errorMessage ? <Notice tone="danger" message={errorMessage} className="p-3" /> : null}
						{footer}
					</>
				)
			}
		>
			<View className="gap-1">
				<Text variant="title">{heading}</Text>
				<Text className="text-muted">{intro}</Text>
			</View>
			{children}
		</Screen>
	);
}

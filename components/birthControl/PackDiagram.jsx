import { range } from 'd3-array';
import { daysInWeek } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import Icon from '@/components/ui/icon';
import Legend from '@/components/ui/legend';
import Text from '@/components/ui/text';
import { mergeClassNames } from '@/lib/mergeClassNames';

const PILL_CLASSES = {
	hormone: 'border border-primary bg-primary-tint',
	hormoneFree: 'border border-dashed border-control',
	taken: 'bg-primary',
	missed: 'bg-danger',
};
const TODAY_CLASSES = 'border-2 border-foreground';
const STATUS_ICONS = { taken: 'checkmark', missed: 'close' };

function Pill({ number, appearance, isToday }) {
	return (
		<View
			className={mergeClassNames(
				'h-11 w-11 items-center justify-center rounded-full',
				isToday && TODAY_CLASSES,
			)}
		>
			<View
				className={mergeClassNames(
					'h-9 w-9 items-center justify-center rounded-full',
					PILL_CLASSES[appearance],
				)}
			>
				{appearance in STATUS_ICONS ? (
					<Icon name={STATUS_ICONS[appearance]} size={20} color="on-accent" />
				) : (
					<Text maxFontSizeMultiplier={1.3} className={isToday ? 'text-sm font-bold' : 'text-sm'}>
						{number}
					</Text>
				)}
			</View>
		</View>
	);
}

/**
 * A pill pack, one week a row.
 *
 * @param {object} props
 * @param {{ pillCount: number, hormonePillCount: number }} props.pack
 * @param {number | null} props.todayIndex Null before the pack starts.
 * @param {Record<number, string>} [props.statusesByIndex] Dose statuses.
 * @param {(index: number) => void} [props.onSelect] Omit it for a read-only diagram.
 */
export default function PackDiagram({ pack, todayIndex, statusesByIndex = {}, onSelect }) {
	const { t } = useTranslation();
	const { pillCount, hormonePillCount } = pack;
	const position =
		todayIndex === null
			? t('birthControl.pack.notStarted')
			: t('birthControl.pack.position', { number: todayIndex + 1, pillCount });

	function renderPill(index) {
		const number = index + 1;
		const kind = index < hormonePillCount ? 'hormone' : 'hormoneFree';
		const status = statusesByIndex[index];
		const isToday = index === todayIndex;
		const pill = (
			<Pill number={number} appearance={status in STATUS_ICONS ? status : kind} isToday={isToday} />
		);

		return onSelect ? (
			<Pressable
				key={index}
				role="radio"
				aria-label={t(`birthControl.pack.${kind}Pill`, { number })}
				aria-checked={isToday}
				className="flex-1 items-center active:opacity-60"
				onPress={() => onSelect(index)}
			>
				{pill}
			</Pressable>
		) : (
			<View key={index} className="flex-1 items-center">
				{pill}
			</View>
		);
	}

	return (
		<View className="gap-3">
			<View
				accessible={!onSelect}
				role={onSelect ? 'radiogroup' : 'img'}
				aria-label={position}
				className="-mx-2"
			>
				{range(0, pillCount, daysInWeek).map((firstIndex) => (
					<View key={firstIndex} className="flex-row">
						{range(firstIndex, firstIndex + daysInWeek).map(renderPill)}
					</View>
				))}
			</View>
			<Legend
				items={[
					{ label: t('birthControl.pack.legend.today'), className: TODAY_CLASSES },
					{ label: t('birthControl.pack.legend.hormone'), className: PILL_CLASSES.hormone },
					hormonePillCount < pillCount && {
						label: t('birthControl.pack.legend.hormoneFree'),
						className: PILL_CLASSES.hormoneFree,
					},
				].filter(Boolean)}
			/>
		</View>
	);
}

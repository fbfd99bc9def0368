import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Screen from '@/components/layout/Screen';
import Button from '@/components/ui/button';
import ListGroup from '@/components/ui/list-group';
import ListRow from '@/components/ui/list-row';
import Text from '@/components/ui/text';
import { formatMediumDate } from '@/lib/formatDates';

import ImportPreviewStep from './ImportPreviewStep';

/**
 * Asks whether the day or the month comes first, then previews that reading of the file.
 *
 * @param {object} props
 * @param {string} props.value An ambiguous date, as the file spells it.
 * @param {{ dateOrder: string, date: string, result: import('@/lib/import/parseImportFile').ImportResult }[]} props.choices
 * @param {() => void} props.onCancel
 */
export default function DateOrderStep({ value, choices, onCancel }) {
	const { t } = useTranslation();
	const [selectedResult, setSelectedResult] = useState(null);

	if (selectedResult) {
		return <ImportPreviewStep result={selectedResult} onCancel={() => setSelectedResult(null)} />;
	}
	return (
		<Screen
			title={t('transfer.title')}
			footer={<Button variant="ghost" label={t('common.cancel')} onPress={onCancel} />}
		>
			<View className="gap-1">
				<Text variant="title">{t('transfer.dateOrder.title', { value })}</Text>
				<Text className="text-muted">{t('transfer.dateOrder.message')}</Text>
			</View>
			<ListGroup>
				{choices.map(({ dateOrder, date, result }) => (
					<ListRow
						key={dateOrder}
						icon="calendar"
						title={formatMediumDate(date)}
						subtitle={t(`transfer.dateOrder.${dateOrder}`)}
						onPress={() => setSelectedResult(result)}
					/>
				))}
			</ListGroup>
		</Screen>
	);
}

import { useTranslation } from 'react-i18next';

import BulletList from '@/components/ui/bullet-list';
import Card from '@/components/ui/card';
import Text from '@/components/ui/text';
import { getGuidanceKey } from '@/lib/birthControl/methods';

/**
 * Backup and emergency contraception advice. It lists every case for the method, because an
 * unchecked dose may have been taken.
 *
 * @param {{ method: import('@/store/birthControlsSlice').BirthControl }} props
 */
export default function MissedDoseGuidance({ method }) {
	const { t } = useTranslation();
	const sections = t(`birthControl.guidance.${getGuidanceKey(method)}`, { returnObjects: true });
	const emergencySection = t('birthControl.guidance.emergency', { returnObjects: true });

	return (
		<>
			{[...sections, emergencySection].map(({ title, intro, steps }) => (
				<Card key={title} title={title} subtitle={intro}>
					<BulletList items={steps} />
				</Card>
			))}
			<Text variant="secondary" className="px-4">
				{t('birthControl.guidance.leaflet')} {t('common.disclaimer')}
			</Text>
		</>
	);
}

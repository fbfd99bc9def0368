import { useTranslation } from 'react-i18next';

import BulletList from '@/components/ui/bullet-list';
import Card from '@/components/ui/card';
import Text from '@/components/ui/text';

/** The signs of toxic shock syndrome, and what to do about them. */
export default function ToxicShockCard() {
	const { t } = useTranslation();
	return (
		<Card
			title={t('timer.toxicShock.title')}
			subtitle={t('timer.toxicShock.intro')}
			className="bg-background"
		>
			<Text variant="label" className="text-danger">
				{t('timer.toxicShock.action')}
			</Text>
			<BulletList items={t('timer.toxicShock.signs', { returnObjects: true })} />
		</Card>
	);
}

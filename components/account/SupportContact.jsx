import { useTranslation } from 'react-i18next';

import Icon from '@/components/ui/icon';
import ListGroup from '@/components/ui/list-group';
import ListRow from '@/components/ui/list-row';
import { useCopyText } from '@/components/ui/use-copy-text';
import { useServices } from '@/context/ServicesProvider';

/** The operator's support address, if the build has one. */
export default function SupportContact() {
	const { t } = useTranslation();
	const { supportEmail } = useServices();
	const copyText = useCopyText(t('common.support.copied'));
	if (!supportEmail) return null;

	return (
		<ListGroup>
			<ListRow
				icon="help-buoy"
				title={t('common.support.title')}
				subtitle={supportEmail}
				aria-label={t('common.support.copy', { email: supportEmail })}
				accessory={<Icon name="copy-outline" color="primary" />}
				onPress={() => copyText(supportEmail)}
			/>
		</ListGroup>
	);
}

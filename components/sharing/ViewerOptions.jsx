import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import DeleteAllButton from '@/components/account/DeleteAllButton';
import ListGroup from '@/components/ui/list-group';
import ListRow from '@/components/ui/list-row';
import { updateProfile } from '@/store/profileSlice';

/** The settings of a viewer who has not done Setup, and so has no More tab. */
export default function ViewerOptions() {
	const { t } = useTranslation();
	const dispatch = useDispatch();
	return (
		<ListGroup>
			<ListRow
				icon="water"
				tone="period"
				title={t('sharing.viewer.startTracking')}
				subtitle={t('sharing.viewer.startTrackingHint')}
				onPress={() => dispatch(updateProfile({ isViewer: false }))}
			/>
			<DeleteAllButton />
		</ListGroup>
	);
}

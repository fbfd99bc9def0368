import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import MethodEditor from '@/components/birthControl/MethodEditor';
import MissingMethod from '@/components/birthControl/MissingMethod';
import Sheet from '@/components/layout/Sheet';
import { selectMethod } from '@/store/selectors/birthControl';

/** Edits the method that the `id` parameter names, or adds one. */
export default function MethodSheet() {
	const { t } = useTranslation();
	const { id } = useLocalSearchParams();
	const method = useSelector((state) => selectMethod(state, id));
	if (method || !id) return <MethodEditor method={method} />;

	return (
		<Sheet title={t('birthControl.form.editTitle')}>
			<MissingMethod />
		</Sheet>
	);
}

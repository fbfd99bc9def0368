import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import EditorSheet from '@/components/forms/EditorSheet';
import TextField from '@/components/forms/TextField';
import OfflineNotice from '@/components/network/OfflineNotice';
import Text from '@/components/ui/text';
import { MAX_SHARE_LABEL_LENGTH } from '@/constants/sharing';
import { useSaveShare } from '@/hooks/sharing/useOwnedShares';
import { shareSchema } from '@/schemas/share';

import SharePartsField from './SharePartsField';

const NEW_SHARE = { label: '', parts: ['period'] };

/** @param {{ share?: import('@/store/sharesSlice').OwnedShare }} props Omit `share` to create one. */
export default function ShareEditor({ share = NEW_SHARE }) {
	const { t } = useTranslation();
	const saveShare = useSaveShare();
	const { id, label, parts, version } = share;
	// `values` resets the form after another phone's edit, so that a save cannot undo it unseen.
	const form = useForm({ resolver: zodResolver(shareSchema), values: { label, parts, version } });

	return (
		<EditorSheet
			title={t(id ? 'sharing.editor.editTitle' : 'sharing.owner.invite')}
			saveLabel={id ? undefined : t('sharing.editor.create')}
			feature="sharing.owner"
			form={form}
			onSave={(values) => saveShare.mutateAsync({ ...values, id })}
		>
			<OfflineNotice />
			<TextField
				name="label"
				label={t('sharing.editor.label')}
				hint={t('sharing.labelHint')}
				placeholder={t('sharing.labelPlaceholder')}
				maxLength={MAX_SHARE_LABEL_LENGTH}
				autoCapitalize="words"
			/>
			<SharePartsField />
			<Text variant="secondary">{t('sharing.editor.scope')}</Text>
		</EditorSheet>
	);
}

import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import AnonymousAccountDetails from '@/components/account/AnonymousAccountDetails';
import DeleteAllButton from '@/components/account/DeleteAllButton';
import EmailAccountDetails from '@/components/account/EmailAccountDetails';
import SignOutButton from '@/components/account/SignOutButton';
import Screen from '@/components/layout/Screen';
import ListGroup from '@/components/ui/list-group';
import { selectProfile } from '@/store/profileSlice';

export default function AccountScreen() {
	const { t } = useTranslation();
	const { email, storageMode } = useSelector(selectProfile);

	return (
		<Screen title={t('account.title')}>
			{email ? (
				<EmailAccountDetails email={email} storageMode={storageMode} />
			) : (
				<AnonymousAccountDetails />
			)}
			<ListGroup>
				{email ? <SignOutButton /> : null}
				<DeleteAllButton />
			</ListGroup>
		</Screen>
	);
}

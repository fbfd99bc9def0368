import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import SignOutButton from '@/components/account/SignOutButton';
import TabScreen from '@/components/layout/TabScreen';

/**
 * The frame of an admin tab.
 *
 * @param {object} props
 * @param {string} props.name A key of `admin.tabs`.
 * @param {import('react').ReactNode} props.filters Pinned above `children`.
 * @param {import('react').ReactNode} props.children A list that scrolls by itself.
 */
export default function AdminTabScreen({ name, filters, children }) {
	const { t } = useTranslation();
	return (
		<TabScreen title={t(`admin.tabs.${name}`)} actions={<SignOutButton />} isScrollable={false}>
			<View className="gap-3 px-4 py-2">{filters}</View>
			{children}
		</TabScreen>
	);
}

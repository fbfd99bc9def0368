import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import RootNavigator from '@/components/layout/RootNavigator';
import StorageGate from '@/components/storage/StorageGate';
import QueryProvider from '@/context/QueryProvider';
import { i18n } from '@/locales/i18n';

export default function RootLayout() {
	return (
		<GestureHandlerRootView style={{ flex: 1 }}>
			<I18nextProvider i18n={i18n}>
				<QueryProvider>
					<StorageGate>
						<RootNavigator />
					</StorageGate>
				</QueryProvider>
			</I18nextProvider>
		</GestureHandlerRootView>
	);
}

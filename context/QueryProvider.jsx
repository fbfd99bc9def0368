import {
	focusManager,
	onlineManager,
	QueryClient,
	QueryClientProvider,
} from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from './ServicesProvider';

function createQueryClient() {
	return new QueryClient({
		defaultOptions: {
			// Screens offer a retry, so a failure shows after one timeout instead of four.
			queries: { retry: false },
			// A paused mutation would be sent later, after the user has left its screen.
			mutations: { networkMode: 'always' },
		},
	});
}

/** @param {{ children: import('react').ReactNode }} props */
export default function QueryProvider({ children }) {
	const { network } = useServices();
	const [queryClient] = useState(createQueryClient);

	useEffect(() => network.subscribe((isOnline) => onlineManager.setOnline(isOnline)), [network]);

	useEffect(() => {
		const subscription = AppState.addEventListener('change', (appState) =>
			focusManager.setFocused(appState === 'active'),
		);
		return () => subscription.remove();
	}, []);

	return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}

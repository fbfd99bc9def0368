import { hideAsync } from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import AppFrame from '@/components/layout/AppFrame';
import RuntimeProvider from '@/context/RuntimeProvider';
import { useServices } from '@/context/ServicesProvider';
import { createStore } from '@/store/createStore';

import ReadFailureScreen from './ReadFailureScreen';

/**
 * Renders `children` once the stored data is loaded, and a retry screen if it cannot be read.
 *
 * @param {{ children: import('react').ReactNode }} props
 */
export default function StorageGate({ children }) {
	const services = useServices();
	const [runtime, setRuntime] = useState(null);
	const [readError, setReadError] = useState(null);

	useEffect(() => {
		if (readError) return;
		createStore(services).then(setRuntime, setReadError).finally(hideAsync);
	}, [services, readError]);

	if (readError) {
		return (
			<AppFrame appearance="system">
				<ReadFailureScreen onRetry={() => setReadError(null)} />
			</AppFrame>
		);
	}
	return runtime && <RuntimeProvider runtime={runtime}>{children}</RuntimeProvider>;
}

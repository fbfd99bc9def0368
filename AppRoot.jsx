import './global.css';

import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';

import ServicesProvider from './context/ServicesProvider';

const routes = require.context('./app', true, /\.jsx$/);

// StorageGate hides the splash screen once the stored data has been read.
preventAutoHideAsync();

/** @param {{ services: import('./context/ServicesProvider').Services }} props */
export default function AppRoot({ services }) {
	return (
		<ServicesProvider services={services}>
			<ExpoRoot context={routes} />
		</ServicesProvider>
	);
}

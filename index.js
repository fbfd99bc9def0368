import './device/polyfills';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';

import AppRoot from './AppRoot';
import { getApiUrl } from './device/apiUrl';
import { biometrics } from './device/biometrics';
import { checkoutBrowser } from './device/checkoutBrowser';
import { cipher } from './device/cipher';
import { clipboard } from './device/clipboard';
import { dialer } from './device/dialer';
import { files } from './device/files';
import { haptics } from './device/haptics';
import { healthStore } from './device/healthStore';
import { locale } from './device/locale';
import { network } from './device/network';
import { notifications } from './device/notifications';
import { screenPrivacy } from './device/screenPrivacy';
import { secureStore } from './device/secureStore';
import { shareSheet } from './device/shareSheet';
import { timePicker } from './device/timePicker';

/** @type {import('./context/ServicesProvider').Services} */
const services = {
	apiUrl: getApiUrl(),
	biometrics,
	checkoutBrowser,
	cipher,
	clipboard,
	dialer,
	files,
	haptics,
	healthStore,
	keyValueStore: AsyncStorage,
	locale,
	network,
	notifications,
	screenPrivacy,
	secureStore,
	shareSheet,
	socketTransports: ['websocket'],
	supportEmail: process.env.EXPO_PUBLIC_SUPPORT_EMAIL,
	timePicker,
};

// A terminated process can leave an unencrypted export in the cache.
files.removeTemporaryFiles();

registerRootComponent(() => <AppRoot services={services} />);

import './preview.css';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';

import AppRoot from '@/AppRoot';
import { clipboard } from '@/device/clipboard';
import { dialer } from '@/device/dialer';
import { haptics } from '@/device/haptics';
import { locale } from '@/device/locale';
import { network } from '@/device/network';

import { createFakeBiometrics } from '../fakes/biometrics';
import { createFakeCheckoutBrowser } from '../fakes/checkoutBrowser';
import { createFakeCipher } from '../fakes/cipher';
import { createFakeFiles } from '../fakes/files';
import { createFakeHealthStore } from '../fakes/healthStore';
import { createFakeNotifications } from '../fakes/notifications';
import { createFakeScreenPrivacy } from '../fakes/screenPrivacy';
import { createFakeSecureStore } from '../fakes/secureStore';
import { createFakeShareSheet } from '../fakes/shareSheet';
import { createFakeTimePicker } from '../fakes/timePicker';

/** @type {import('@/context/ServicesProvider').Services} */
const services = {
	// Browser tests set `apiUrl` to reach their own server.
	apiUrl: localStorage.getItem('apiUrl') ?? `http://${location.hostname}:3000`,
	biometrics: createFakeBiometrics(),
	checkoutBrowser: createFakeCheckoutBrowser(),
	cipher: createFakeCipher(),
	clipboard,
	dialer,
	files: createFakeFiles(),
	haptics,
	healthStore: createFakeHealthStore(),
	keyValueStore: AsyncStorage,
	locale,
	network,
	notifications: createFakeNotifications(),
	screenPrivacy: createFakeScreenPrivacy(),
	secureStore: createFakeSecureStore(localStorage),
	shareSheet: createFakeShareSheet(),
	// A browser cannot send the Authorization header over WebSocket.
	socketTransports: ['polling'],
	supportEmail: 'support@sorrel.test',
	timePicker: createFakeTimePicker(),
};

registerRootComponent(() => <AppRoot services={services} />);

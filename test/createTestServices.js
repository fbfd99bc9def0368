import { createFakeBiometrics } from './fakes/biometrics';
import { createNodeCipher } from './fakes/cipher';
import { createFakeClipboard } from './fakes/clipboard';
import { createFakeDialer } from './fakes/dialer';
import { createFakeFiles } from './fakes/files';
import { createFakeHaptics } from './fakes/haptics';
import { createFakeHealthStore } from './fakes/healthStore';
import { createMemoryStore } from './fakes/memoryStore';
import { createFakeNetwork } from './fakes/network';
import { createFakeNotifications } from './fakes/notifications';
import { createFakeScreenPrivacy } from './fakes/screenPrivacy';
import { createFakeShareSheet } from './fakes/shareSheet';
import { createFakeTimePicker } from './fakes/timePicker';

/** @returns {import('@/context/ServicesProvider').Services} The services of a fresh install. */
export function createTestServices() {
	return {
		apiUrl: 'http://127.0.0.1:9',
		biometrics: createFakeBiometrics(),
		checkoutBrowser: { openCheckout: async () => {} },
		cipher: createNodeCipher(),
		clipboard: createFakeClipboard(),
		dialer: createFakeDialer(),
		files: createFakeFiles(),
		haptics: createFakeHaptics(),
		healthStore: createFakeHealthStore(),
		keyValueStore: createMemoryStore(),
		locale: { getTemperatureUnit: () => 'celsius', getTimeZone: () => 'America/Los_Angeles' },
		network: createFakeNetwork(),
		notifications: createFakeNotifications(),
		screenPrivacy: createFakeScreenPrivacy(),
		secureStore: createMemoryStore(),
		shareSheet: createFakeShareSheet(),
		socketTransports: ['websocket'],
		supportEmail: 'support@sorrel.test',
		timePicker: createFakeTimePicker(),
	};
}

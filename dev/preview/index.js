import './preview.css';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';

import AppRoot from '@/AppRoot';
import { locale } from '@/device/locale';
import { network } from '@/device/network';

import { createFakeCipher } from '../fakes/cipher';
import { createFakeSecureStore } from '../fakes/secureStore';

/** @type {import('@/context/ServicesProvider').Services} */
const services = {
	// Browser tests set `apiUrl` to reach their own server.
	apiUrl: localStorage.getItem('apiUrl') ?? `http://${location.hostname}:3000`,
	cipher: createFakeCipher(),
	keyValueStore: AsyncStorage,
	locale,
	network,
	secureStore: createFakeSecureStore(localStorage),
};

registerRootComponent(() => <AppRoot services={services} />);

import './device/polyfills';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';

import AppRoot from './AppRoot';
import { getApiUrl } from './device/apiUrl';
import { cipher } from './device/cipher';
import { locale } from './device/locale';
import { network } from './device/network';
import { secureStore } from './device/secureStore';

/** @type {import('./context/ServicesProvider').Services} */
const services = {
	apiUrl: getApiUrl(),
	cipher,
	keyValueStore: AsyncStorage,
	locale,
	network,
	secureStore,
};

registerRootComponent(() => <AppRoot services={services} />);

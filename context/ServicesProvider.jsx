import { createContext, useContext } from 'react';

/**
 * @typedef {object} Services What an entry point hands in.
 * @property {string} apiUrl
 * @property {import('@/device/cipher').Cipher} cipher
 * @property {import('@react-native-async-storage/async-storage').AsyncStorageStatic} keyValueStore
 * @property {import('@/device/locale').LocaleService} locale
 * @property {import('@/device/network').NetworkService} network
 * @property {import('@/device/secureStore').SecureStoreService} secureStore
 */

const ServicesContext = createContext(null);

/** @param {{ services: Services, children: import('react').ReactNode }} props */
export default function ServicesProvider({ services, children }) {
	return <ServicesContext value={services}>{children}</ServicesContext>;
}

/** @returns {Services} */
export function useServices() {
	return useContext(ServicesContext);
}

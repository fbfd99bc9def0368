import { createContext, useContext } from 'react';

/**
 * @typedef {object} Services What an entry point hands in.
 * @property {string} apiUrl
 * @property {import('@/device/biometrics').BiometricsService} biometrics
 * @property {import('@/device/checkoutBrowser').CheckoutBrowserService} checkoutBrowser
 * @property {import('@/device/cipher').Cipher} cipher
 * @property {import('@/device/clipboard').ClipboardService} clipboard
 * @property {import('@/device/dialer').DialerService} dialer
 * @property {import('@/device/files').FilesService} files
 * @property {import('@/device/haptics').HapticsService} haptics
 * @property {import('@/device/healthStore').HealthStoreService} healthStore
 * @property {import('@react-native-async-storage/async-storage').AsyncStorageStatic} keyValueStore
 * @property {import('@/device/locale').LocaleService} locale
 * @property {import('@/device/network').NetworkService} network
 * @property {import('@/device/notifications').NotificationsService} notifications
 * @property {import('@/device/screenPrivacy').ScreenPrivacyService} screenPrivacy
 * @property {import('@/device/secureStore').SecureStoreService} secureStore
 * @property {import('@/device/shareSheet').ShareSheetService} shareSheet
 * @property {('websocket' | 'polling')[]} socketTransports
 * @property {string} [supportEmail]
 * @property {import('@/device/timePicker').TimePickerService} timePicker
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

import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

/**
 * @typedef {object} NetworkService
 * @property {(listener: (isOnline: boolean) => void) => () => void} subscribe Reports the current
 *   state and every change, and returns the function that unsubscribes.
 */

/** @type {NetworkService} */
export const network = {
	subscribe(listener) {
		const reportState = (state) => listener(state.isConnected !== false);
		getNetworkStateAsync().then(reportState);
		const subscription = addNetworkStateListener(reportState);
		return () => subscription.remove();
	},
};

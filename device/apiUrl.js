import Constants from 'expo-constants';

const DEVELOPMENT_API_PORT = 3000;

/**
 * @returns {string} `EXPO_PUBLIC_API_URL`, or the API on Metro's host in a development build.
 * @throws {Error} In a release build that was made without `EXPO_PUBLIC_API_URL`.
 */
export function getApiUrl() {
	if (process.env.EXPO_PUBLIC_API_URL) return process.env.EXPO_PUBLIC_API_URL;

	const metroHost = Constants.expoConfig?.hostUri;
	if (!metroHost) throw new Error('EXPO_PUBLIC_API_URL must be set for a release build');
	return `http://${new URL(`http://${metroHost}`).hostname}:${DEVELOPMENT_API_PORT}`;
}

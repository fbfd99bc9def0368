import { useRouter } from 'expo-router';
import { useCallback } from 'react';

/** @returns {() => void} Goes back, or to the first screen if a link opened this one directly. */
export function useGoBack() {
	const router = useRouter();
	return useCallback(() => (router.canGoBack() ? router.back() : router.replace('/')), [router]);
}

import { useRouter } from 'expo-router';
import { useCallback } from 'react';
import { useStore } from 'react-redux';

import { selectStartPath } from '@/store/selectors/startPath';

/** @returns {() => void} Goes back, or to the first screen if a link opened this one directly. */
export function useGoBack() {
	const router = useRouter();
	const store = useStore();

	return useCallback(() => {
		if (router.canGoBack()) router.back();
		else router.replace(selectStartPath(store.getState()));
	}, [router, store]);
}

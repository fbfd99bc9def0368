import { useMutation } from '@tanstack/react-query';
import { useDispatch } from 'react-redux';

import { switchStorageMode } from '@/store/sync/switchStorageMode';

/**
 * @param {import('@tanstack/react-query').UseMutationOptions} options Its callbacks also run after
 *   the screen has closed.
 * @returns {import('@tanstack/react-query').UseMutationResult<void, Error, 'local' | 'remote'>}
 */
export function useSwitchStorageMode(options) {
	const dispatch = useDispatch();
	return useMutation({
		mutationFn: (storageMode) => dispatch(switchStorageMode(storageMode)),
		...options,
	});
}

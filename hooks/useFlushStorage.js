import { useMutation } from '@tanstack/react-query';

import { usePersistence } from '@/context/RuntimeProvider';

/**
 * @returns {import('@tanstack/react-query').UseMutationResult} Stores the current state now.
 *   `WriteFailureNotice` shows a failure.
 */
export function useFlushStorage() {
	const persistence = usePersistence();
	return useMutation({ mutationFn: persistence.flush });
}

import { useMutation } from '@tanstack/react-query';

import { requestEmailCode } from '@/api/accounts';
import { useApi } from '@/context/RuntimeProvider';

/** @returns {import('@tanstack/react-query').UseMutationResult} Mails a code to the given address. */
export function useRequestEmailCode() {
	const { publicClient } = useApi();
	return useMutation({ mutationFn: (email) => requestEmailCode(publicClient, email) });
}

import { useQuery } from '@tanstack/react-query';

import { fetchDeletionPreview } from '@/api/accounts';
import { useApi } from '@/context/RuntimeProvider';

/**
 * @returns {import('@tanstack/react-query').UseQueryResult} What deleting the account would cancel.
 *   It loads only on `refetch`, and fails offline, since a deletion must not wait for a connection.
 */
export function useDeletionPreview() {
	const { client } = useApi();
	return useQuery({
		queryKey: ['deletionPreview'],
		queryFn: () => fetchDeletionPreview(client),
		enabled: false,
		networkMode: 'always',
	});
}

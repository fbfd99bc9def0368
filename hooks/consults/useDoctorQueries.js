import { useQuery } from '@tanstack/react-query';

import { fetchAssignedConsults, fetchFormulary, fetchQueue } from '@/api/doctors';
import { useApi } from '@/context/RuntimeProvider';

import { CATCH_UP_INTERVAL_MS, CONSULTS_KEY } from './useConsults';
import { useSocket } from './useSocket';

/** @typedef {import('@/api/client').Schemas} Schemas */

/**
 * The periodic read also tells the server that the doctor is online.
 *
 * @returns {import('@tanstack/react-query').UseQueryResult<{
 *   queue: Schemas['QueuedConsult'][],
 *   assignedConsults: Schemas['AssignedConsult'][],
 * }>}
 */
export function useWorklist() {
	const { client } = useApi();

	async function loadWorklist() {
		const [queue, assignedConsults] = await Promise.all([
			fetchQueue(client),
			fetchAssignedConsults(client),
		]);
		return { queue, assignedConsults };
	}

	const query = useQuery({
		queryKey: [...CONSULTS_KEY, 'worklist'],
		queryFn: loadWorklist,
		refetchInterval: CATCH_UP_INTERVAL_MS,
	});
	useSocket({ 'queue:changed': () => query.refetch() });
	return query;
}

/** @returns {import('@tanstack/react-query').UseQueryResult<Schemas['FormularyDrug'][]>} */
export function useFormulary() {
	const { client } = useApi();
	return useQuery({ queryKey: ['formulary'], queryFn: () => fetchFormulary(client) });
}

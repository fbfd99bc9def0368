import { keepPreviousData, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import {
	fetchPharmacy,
	savePharmacy,
	searchAllPharmacies,
	searchPharmacies,
} from '@/api/pharmacies';
import { useApi } from '@/context/RuntimeProvider';

/** @typedef {import('@/api/client').Schemas['Pharmacy']} Pharmacy */

const PHARMACIES_KEY = ['pharmacies'];
const MAX_QUERY_LENGTH = 100;

function useSearchQuery(scope, fetchMatches, text) {
	const { client } = useApi();
	const query = text.trim().slice(0, MAX_QUERY_LENGTH);
	return useQuery({
		queryKey: [...PHARMACIES_KEY, scope, query],
		queryFn: () => fetchMatches(client, query),
		placeholderData: keepPreviousData,
	});
}

/**
 * @param {string} query Words of a name or an address. An empty query matches every pharmacy.
 * @returns {import('@tanstack/react-query').UseQueryResult<Pharmacy[]>} The active matches.
 */
export function usePharmacySearch(query) {
	return useSearchQuery('active', searchPharmacies, query);
}

/**
 * @param {string} query
 * @returns {import('@tanstack/react-query').UseQueryResult<Pharmacy[]>} Inactive matches too.
 */
export function useAdminPharmacySearch(query) {
	return useSearchQuery('all', searchAllPharmacies, query);
}

/**
 * @param {string} pharmacyId
 * @returns {import('@tanstack/react-query').UseQueryResult<Pharmacy>}
 */
export function useAdminPharmacy(pharmacyId) {
	const { client } = useApi();
	return useQuery({
		queryKey: ['pharmacy', pharmacyId],
		queryFn: () => fetchPharmacy(client, pharmacyId),
		// An editor must not start from a cached copy.
		gcTime: 0,
	});
}

/** @returns {import('@tanstack/react-query').UseMutationResult<Pharmacy>} */
export function useSavePharmacy() {
	const { client } = useApi();
	const queryClient = useQueryClient();
	return useMutation({
		mutationFn: (pharmacy) => savePharmacy(client, pharmacy),
		onSuccess: () => queryClient.invalidateQueries({ queryKey: PHARMACIES_KEY }),
	});
}

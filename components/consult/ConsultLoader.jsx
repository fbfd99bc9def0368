import { useLocalSearchParams } from 'expo-router';

import Screen from '@/components/layout/Screen';
import QueryView from '@/components/network/QueryView';
import { useConsult } from '@/hooks/consults/useConsults';

/**
 * Loads the consult of the route's `consultId`, with a screen for the loading and error states.
 *
 * @param {object} props
 * @param {'consult' | 'doctor'} props.feature Whose wording errors use.
 * @param {(consult: import('@/api/client').Schemas['Consult']) => import('react').ReactNode} props.children
 */
export default function ConsultLoader({ feature, children }) {
	const { consultId } = useLocalSearchParams();
	const query = useConsult(consultId);
	if (query.data) return children(query.data);

	return (
		<Screen>
			<QueryView query={query} feature={feature} />
		</Screen>
	);
}

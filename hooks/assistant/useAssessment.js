import { useMutation } from '@tanstack/react-query';
import { useSelector } from 'react-redux';

import { assessHealth } from '@/api/assistant';
import { useApi } from '@/context/RuntimeProvider';
import { selectEnabledSummary } from '@/store/selectors/assistantSummary';

import { useToday } from '../useToday';

/** @returns {import('@tanstack/react-query').UseMutationResult} Its variable is the answers. */
export function useAssessment() {
	const { client } = useApi();
	const today = useToday();
	const cycleSummary = useSelector((state) => selectEnabledSummary(state, today));
	return useMutation({ mutationFn: (answers) => assessHealth(client, { answers, cycleSummary }) });
}

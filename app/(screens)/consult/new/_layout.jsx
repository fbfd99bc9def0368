import { useRouter } from 'expo-router';
import { useEffect } from 'react';

import StackLayout from '@/components/layout/StackLayout';
import { ConsultDraftContext, useNewConsultDraft } from '@/hooks/consults/useConsultDraft';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';

export default function NewConsultLayout() {
	const router = useRouter();
	const draft = useNewConsultDraft();
	const { id, isDirty, isPaid } = draft;

	useDiscardGuard(isDirty && !isPaid);

	// Leaving in an effect lets the guard switch off first.
	useEffect(() => {
		if (isPaid) router.replace(`/consults/${id}`);
	}, [id, isPaid, router]);

	return (
		<ConsultDraftContext value={draft}>
			<StackLayout />
		</ConsultDraftContext>
	);
}

import { zodResolver } from '@hookform/resolvers/zod';
import { createContext, useContext, useState } from 'react';
import { useForm } from 'react-hook-form';
import { v4 as createUuid } from 'uuid';

import { QUESTIONS } from '@/constants/consult';
import { createAnswersSchema, patientSchema, safetySchema } from '@/schemas/consult';

/**
 * @typedef {object} ConsultDraft What the steps of a new consult have collected. It is never stored.
 * @property {string} id The same for every payment attempt.
 * @property {string | null} reason
 * @property {(reason: string) => void} selectReason
 * @property {import('react-hook-form').UseFormReturn} safetyForm
 * @property {import('react-hook-form').UseFormReturn} answersForm
 * @property {import('react-hook-form').UseFormReturn} patientForm
 * @property {() => import('@/api/client').Schemas['Intake'] | null} getIntake Null while a form is invalid.
 * @property {import('@/api/client').Schemas['ConsultPharmacy'] | null} pharmacy
 * @property {(pharmacy: object) => void} setPharmacy
 * @property {boolean} isDirty
 * @property {boolean} isPaid
 * @property {() => void} markPaid
 */

const EMPTY_ANSWERS = Object.fromEntries(
	Object.entries(QUESTIONS).map(([id, { type }]) => [id, type === 'checklist' ? [] : '']),
);
const EMPTY_PATIENT = {
	name: '',
	birthDate: '',
	state: '',
	phone: '',
	allergies: '',
	medicines: '',
	conditions: '',
	hasConsented: false,
};

export const ConsultDraftContext = createContext(null);

/**
 * Owns the steps' forms, so that going back loses no input.
 *
 * @returns {ConsultDraft} The value for `ConsultDraftContext`.
 */
export function useNewConsultDraft() {
	const [id] = useState(() => createUuid());
	const [reason, setReason] = useState(null);
	const [pharmacy, setPharmacy] = useState(null);
	const [isPaid, setIsPaid] = useState(false);
	const answersSchema = reason && createAnswersSchema(reason);
	const safetyForm = useForm({
		resolver: zodResolver(safetySchema),
		defaultValues: { redFlags: [] },
	});
	const answersForm = useForm({
		resolver: answersSchema ? zodResolver(answersSchema) : undefined,
		defaultValues: EMPTY_ANSWERS,
	});
	const patientForm = useForm({
		resolver: zodResolver(patientSchema),
		defaultValues: EMPTY_PATIENT,
	});

	function selectReason(nextReason) {
		// Each reason has its own red flags, so "none" must be answered again.
		if (nextReason !== reason) safetyForm.reset();
		setReason(nextReason);
	}

	function getIntake() {
		const patient = patientSchema.safeParse(patientForm.getValues()).data;
		const safety = safetySchema.safeParse(safetyForm.getValues()).data;
		const answers = answersSchema?.safeParse(answersForm.getValues()).data;
		return patient && safety && answers ? { ...patient, ...safety, answers } : null;
	}

	return {
		id,
		reason,
		selectReason,
		safetyForm,
		answersForm,
		patientForm,
		getIntake,
		pharmacy,
		setPharmacy,
		isDirty: answersForm.formState.isDirty || patientForm.formState.isDirty,
		isPaid,
		markPaid: () => setIsPaid(true),
	};
}

/** @returns {ConsultDraft} */
export function useConsultDraft() {
	return useContext(ConsultDraftContext);
}

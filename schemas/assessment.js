import { z } from 'zod';

import { ASSESSMENT_OPTIONS } from '@/constants/assistant';
import { i18n } from '@/locales/i18n';

function createChoiceSchema(options) {
	return z.enum(options, { error: () => i18n.t('assessment.validation.choice') });
}

export const assessmentSchema = z.object({
	urgentSigns: z.array(z.enum(ASSESSMENT_OPTIONS.urgentSigns)),
	ageGroup: createChoiceSchema(ASSESSMENT_OPTIONS.ageGroup),
	pregnancy: createChoiceSchema(ASSESSMENT_OPTIONS.pregnancy),
	flow: createChoiceSchema(ASSESSMENT_OPTIONS.flow),
	pain: createChoiceSchema(ASSESSMENT_OPTIONS.pain),
	symptoms: z.array(z.enum(ASSESSMENT_OPTIONS.symptoms)),
	mood: createChoiceSchema(ASSESSMENT_OPTIONS.mood),
	sleep: createChoiceSchema(ASSESSMENT_OPTIONS.sleep),
});

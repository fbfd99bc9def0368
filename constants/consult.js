export const REASON_STYLES = {
	uti: { icon: 'water', tone: 'primary' },
	yeast: { icon: 'flower', tone: 'warning' },
	pregnancy: { icon: 'heart', tone: 'period' },
	pms: { icon: 'cloudy-night', tone: 'pms' },
	birth_control: { icon: 'shield-checkmark', tone: 'fertile' },
};

export const CONSULT_REASONS = Object.keys(REASON_STYLES);

export const MAX_MESSAGE_LENGTH = 1000;
export const MIN_PATIENT_AGE = 13;
export const ADULT_AGE = 18;
export const REFILL_RANGE = { min: 0, max: 12 };

/** Ends every checklist, so that a skipped question cannot pass for "no". */
export const NONE_OPTION = 'none';

/** The number to call for each kind of advice, most urgent first. */
export const ADVICE_PHONES = {
	toxicShock: '911',
	emergency: '911',
	crisis: '988',
	assault: '1-800-656-4673',
	sameDay: null,
};

/** @type {{ id: string, advice: string, reason?: string }[]} Without `reason`, everyone is asked. */
export const RED_FLAGS = [
	{ id: 'kidneyInfection', advice: 'sameDay', reason: 'uti' },
	{ id: 'pelvicInfection', advice: 'sameDay', reason: 'yeast' },
	{ id: 'pregnancyComplication', advice: 'emergency', reason: 'pregnancy' },
	{ id: 'legClot', advice: 'emergency', reason: 'birth_control' },
	{ id: 'chestSymptoms', advice: 'emergency' },
	{ id: 'stroke', advice: 'emergency' },
	{ id: 'severePain', advice: 'emergency' },
	{ id: 'heavyBleeding', advice: 'emergency' },
	{ id: 'ectopicPregnancy', advice: 'emergency' },
	{ id: 'toxicShock', advice: 'toxicShock' },
	{ id: 'selfHarm', advice: 'crisis' },
	{ id: 'assault', advice: 'assault' },
];

/** @type {Record<string, { type: 'checklist' | 'choice' | 'text', options?: string[] }>} */
export const QUESTIONS = {
	urinarySymptoms: {
		type: 'checklist',
		options: ['burning', 'frequency', 'urgency', 'bloodInUrine', 'unusualDischarge'],
	},
	yeastSymptoms: { type: 'checklist', options: ['itching', 'thickDischarge', 'odor', 'sores'] },
	duration: { type: 'choice', options: ['upTo2Days', 'upTo7Days', 'over7Days'] },
	utiHistory: {
		type: 'checklist',
		options: ['recurrentUti', 'recentAntibiotics', 'kidneyProblem', 'weakImmunity', 'g6pd'],
	},
	yeastHistory: {
		type: 'checklist',
		options: ['diagnosedYeast', 'recurrentYeast', 'failedTreatment', 'newPartner', 'weakImmunity'],
	},
	pregnancyTest: { type: 'choice', options: ['positive', 'negative', 'notTested'] },
	lastPeriod: { type: 'choice', options: ['upTo6Weeks', 'upTo12Weeks', 'over12Weeks', 'unsure'] },
	pregnancyHistory: { type: 'checklist', options: ['nausea', 'iud', 'priorEctopic', 'unsafeHome'] },
	pmsSymptoms: {
		type: 'checklist',
		options: ['lowMood', 'irritability', 'cramps', 'bloating', 'poorSleep'],
	},
	pmsTiming: { type: 'choice', options: ['yes', 'no', 'unsure'] },
	pmsImpact: { type: 'choice', options: ['mild', 'moderate', 'severe'] },
	pmsHistory: { type: 'checklist', options: ['depression', 'bipolar', 'antidepressants'] },
	birthControlNeed: {
		type: 'choice',
		options: ['refill', 'missedDose', 'emergencyContraception', 'sideEffects', 'question'],
	},
	birthControlProduct: { type: 'text' },
	bloodPressure: { type: 'choice', options: ['normalPressure', 'highPressure', 'unsure'] },
	// Groups the conditions that the CDC's US MEC 2024 rates 3 or 4 for estrogen.
	estrogenRisks: {
		type: 'checklist',
		options: [
			'migraineWithAura',
			'smoking',
			'clotOrStroke',
			'heartDisease',
			'recentBirthOrSurgery',
			'breastCancer',
			'organDisease',
			'chronicDisease',
			'interactingMedicine',
		],
	},
	pregnancyChance: { type: 'choice', options: ['notPregnant', 'maybePregnant', 'pregnant'] },
	breastfeeding: { type: 'choice', options: ['no', 'yes'] },
	details: { type: 'text' },
};

const COMMON_QUESTION_IDS = ['pregnancyChance', 'breastfeeding', 'details'];

export const QUESTION_IDS_BY_REASON = {
	uti: ['urinarySymptoms', 'duration', 'utiHistory', ...COMMON_QUESTION_IDS],
	yeast: ['yeastSymptoms', 'duration', 'yeastHistory', ...COMMON_QUESTION_IDS],
	pregnancy: ['pregnancyTest', 'lastPeriod', 'pregnancyHistory', 'breastfeeding', 'details'],
	pms: ['pmsSymptoms', 'pmsTiming', 'pmsImpact', 'pmsHistory', ...COMMON_QUESTION_IDS],
	birth_control: [
		'birthControlNeed',
		'birthControlProduct',
		'bloodPressure',
		'estrogenRisks',
		...COMMON_QUESTION_IDS,
	],
};

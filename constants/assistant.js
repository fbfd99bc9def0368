// A year of messages is one storage row, and Android cannot read a row above about 2 MB.
export const MAX_MESSAGE_COUNT = 200;

// The limits and answers of server/openapi/assistant.yaml.
export const MAX_QUESTION_LENGTH = 1000;
export const MAX_PREVIOUS_TEXT_COUNT = 3;

export const ASSESSMENT_OPTIONS = {
	urgentSigns: [
		'hourlySoaking',
		'severePain',
		'illWithProduct',
		'chest',
		'leg',
		'neurological',
		'fainting',
		'selfHarm',
	],
	ageGroup: ['under18', 'from18To39', 'from40'],
	pregnancy: ['notPregnant', 'possible', 'pregnant', 'postpartum'],
	flow: ['light', 'medium', 'heavy', 'none'],
	pain: ['none', 'manageable', 'disruptive'],
	symptoms: [
		'unexpectedBleeding',
		'bellyPain',
		'backPain',
		'burningUrination',
		'unusualDischarge',
		'fever',
		'headaches',
		'tiredness',
		'hairOrAcne',
		'hotFlashes',
	],
	mood: ['steady', 'premenstrual', 'disruptive'],
	sleep: ['rested', 'poor'],
};

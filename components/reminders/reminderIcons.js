/** `ListRow` props by reminder id. */
export const REMINDER_ICONS = {
	period: { icon: 'water', tone: 'period' },
	pms: { icon: 'cloudy', tone: 'pms' },
	fertile: { icon: 'leaf', tone: 'fertile' },
	ovulation: { icon: 'radio-button-on', tone: 'fertile' },
	logPeriod: { icon: 'create' },
	logSymptoms: { icon: 'bandage' },
	logMood: { icon: 'happy' },
	logSex: { icon: 'heart' },
	logExercise: { icon: 'walk' },
	logSleep: { icon: 'moon' },
	logBbt: { icon: 'thermometer' },
};

import {
	FLOW_LEVELS,
	MAX_NOTES_LENGTH,
	MAX_SYMPTOM_COUNT,
	MAX_SYMPTOM_LENGTH,
	OVULATION_TEST_RESULTS,
	PREGNANCY_TEST_RESULTS,
} from '@/constants/dayLog';

import { cleanText } from './cleanText';

/** @typedef {import('@/constants/dayLog').DayLog} DayLog */

// Both ascend by the chance of pregnancy.
const SEX_RANKING = ['none', 'protected', 'unknown', 'unprotected'];
const DISCHARGE_RANKING = ['dry', 'sticky', 'creamy', 'watery', 'eggwhite'];

function pickHighest(ranking, value, otherValue) {
	return ranking.indexOf(otherValue) > ranking.indexOf(value) ? otherValue : value;
}

function joinNotes(notes, otherNotes) {
	return notes.includes(otherNotes) ? notes : `${notes}\n${otherNotes}`.trim();
}

function limitSymptoms(symptoms) {
	const cleanSymptoms = symptoms.map((symptom) => cleanText(symptom, MAX_SYMPTOM_LENGTH).trim());
	return [...new Set(cleanSymptoms)].filter(Boolean).slice(0, MAX_SYMPTOM_COUNT);
}

/**
 * Adds `fields` to an imported log. Of two values, a ranked field keeps the higher one and any
 * other field the first, so merging the same fields again changes nothing.
 *
 * @param {DayLog} dayLog
 * @param {Partial<DayLog>} fields
 * @returns {{ dayLog: DayLog, isTruncated: boolean }} `isTruncated` is true if notes or symptoms
 *   exceeded their limits.
 */
export function mergeDayLog(dayLog, fields) {
	const notes = joinNotes(dayLog.notes ?? '', fields.notes?.trim() ?? '');
	const symptoms = [...new Set([...dayLog.symptoms, ...(fields.symptoms ?? [])])];
	return {
		dayLog: {
			date: dayLog.date,
			isPeriod: dayLog.isPeriod || Boolean(fields.isPeriod),
			flow: pickHighest(FLOW_LEVELS, dayLog.flow, fields.flow),
			symptoms: limitSymptoms(symptoms),
			mood: dayLog.mood ?? fields.mood ?? null,
			sex: pickHighest(SEX_RANKING, dayLog.sex, fields.sex),
			exerciseMin: dayLog.exerciseMin ?? fields.exerciseMin ?? null,
			sleepHours: dayLog.sleepHours ?? fields.sleepHours ?? null,
			bbtC: dayLog.bbtC ?? fields.bbtC ?? null,
			discharge: pickHighest(DISCHARGE_RANKING, dayLog.discharge, fields.discharge),
			ovulationTest: pickHighest(
				OVULATION_TEST_RESULTS,
				dayLog.ovulationTest,
				fields.ovulationTest,
			),
			pregnancyTest: pickHighest(
				PREGNANCY_TEST_RESULTS,
				dayLog.pregnancyTest,
				fields.pregnancyTest,
			),
			notes: cleanText(notes, MAX_NOTES_LENGTH) || null,
			source: 'import',
		},
		isTruncated:
			notes.length > MAX_NOTES_LENGTH ||
			symptoms.length > MAX_SYMPTOM_COUNT ||
			symptoms.some((symptom) => symptom.length > MAX_SYMPTOM_LENGTH),
	};
}

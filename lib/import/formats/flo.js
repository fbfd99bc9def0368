import {
	getDatePart,
	NO_FIELDS,
	toList,
	toNotesFields,
	toPeriodFields,
	toSleepFields,
	toSymptomFields,
	toTemperatureFields,
	toText,
} from '../entries';
import { findByName } from '../names';

// Keyed by category, then by subcategory.
const FIELDS_BY_SUBCATEGORY = {
	Fluid: {
		Dry: { discharge: 'dry' },
		Sticky: { discharge: 'sticky' },
		Creamy: { discharge: 'creamy' },
		Watery: { discharge: 'watery' },
		Eggwhite: { discharge: 'eggwhite' },
		Bloody: toSymptomFields('spotting'),
	},
	Sex: {
		SexProtected: { sex: 'protected' },
		SexUnprotected: { sex: 'unprotected' },
		SexNone: { sex: 'none' },
	},
	Symptom: {
		DrawingPain: toSymptomFields('cramps'),
		TenderBreasts: toSymptomFields('tenderBreasts'),
		Headache: toSymptomFields('headache'),
		Backache: toSymptomFields('backache'),
		Acne: toSymptomFields('acne'),
		Bloating: toSymptomFields('bloating'),
		Fatigue: toSymptomFields('fatigue'),
		Nausea: toSymptomFields('nausea'),
		Constipation: toSymptomFields('constipation'),
		Diarrhea: toSymptomFields('diarrhea'),
		Insomnia: toSymptomFields('insomnia'),
		EverythingIsFine: NO_FIELDS,
	},
	Mood: {
		Happy: { mood: 'happy' },
		Sad: { mood: 'sad' },
		Depressed: { mood: 'sad' },
		Angry: { mood: 'irritable' },
		Panic: { mood: 'anxious' },
		Swings: { mood: 'moodSwings' },
		LowEnergy: toSymptomFields('fatigue'),
	},
	OvulationTest: {
		Positive: { ovulationTest: 'positive' },
		Negative: { ovulationTest: 'negative' },
	},
};

// `period_intensity` is not read: whether its day index starts at 0 or 1 is unknown.
function mapCycle(cycle) {
	return {
		date: getDatePart(cycle.period_start_date),
		endDate: getDatePart(cycle.period_end_date || cycle.period_start_date),
		fields: toPeriodFields(),
	};
}

function mapEvent(event) {
	const date = getDatePart(event.local_date || event.date);
	const category = toText(event.category);
	const subcategory = toText(event.subcategory);
	const quantity = event.properties?.value;
	const label = `${category}: ${toText(quantity ?? subcategory)}`;

	if (category === 'Temperature' && subcategory === 'Basal') {
		return { date, label, fields: toTemperatureFields(quantity) };
	}
	if (category === 'Sleep') return { date, label, fields: toSleepFields(quantity) };
	return {
		date,
		label,
		fields: findByName(findByName(FIELDS_BY_SUBCATEGORY, category), subcategory),
	};
}

function mapNote({ date, text }) {
	return { date: getDatePart(date), fields: toNotesFields(text), label: `notes: ${toText(text)}` };
}

/**
 * @param {unknown} json
 * @returns {boolean} Whether `json` has the shape of Flo's export.
 */
export function isFloExport(json) {
	return Boolean(json?.operationalData);
}

/**
 * @param {{ operationalData: object, pointEventsManualData?: object }} json
 * @returns {import('../entries').ImportEntry[]}
 */
export function parseFlo({ operationalData, pointEventsManualData }) {
	const events = [operationalData, pointEventsManualData]
		.flatMap((section) => toList(section?.point_events_manual_v2))
		.filter((event) => !event.deleted);
	return [
		...toList(operationalData.cycles).map(mapCycle),
		...events.map(mapEvent),
		...toList(operationalData.notes).map(mapNote),
	];
}

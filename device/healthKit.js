import { TZDate } from '@date-fns/tz';
import { format, isValid } from 'date-fns';
import { isRunningInExpoGo } from 'expo';

import { toDateString } from '@/lib/dates';
import {
	NO_FIELDS,
	toPeriodFields,
	toSymptomFields,
	toTemperatureFields,
} from '@/lib/import/entries';
import { ImportError } from '@/lib/import/ImportError';

import { MUCUS_FIELDS } from './healthValues';

const PAGE_SIZE = 1000;
const FLOW_TYPE = 'HKCategoryTypeIdentifierMenstrualFlow';
const TEMPERATURE_TYPE = 'HKQuantityTypeIdentifierBasalBodyTemperature';

const FLOW_FIELDS = {
	1: toPeriodFields(),
	2: toPeriodFields('light'),
	3: toPeriodFields('medium'),
	4: toPeriodFields('heavy'),
	5: NO_FIELDS,
};

// 3 is indeterminate, and 4 is an estrogen surge, which precedes the LH surge.
const OVULATION_TEST_FIELDS = {
	1: { ovulationTest: 'negative' },
	2: { ovulationTest: 'positive' },
};

function mapSexualActivity({ metadata }) {
	const isProtected = metadata?.HKSexualActivityProtectionUsed ?? null;
	if (isProtected === null) return { sex: 'unknown' };
	return { sex: isProtected ? 'protected' : 'unprotected' };
}

const SAMPLE_MAPPERS = {
	[FLOW_TYPE]: ({ value }) => FLOW_FIELDS[value],
	[TEMPERATURE_TYPE]: ({ quantity }) => toTemperatureFields(quantity),
	HKCategoryTypeIdentifierIntermenstrualBleeding: () => toSymptomFields('spotting'),
	HKCategoryTypeIdentifierCervicalMucusQuality: ({ value }) => MUCUS_FIELDS[value],
	HKCategoryTypeIdentifierOvulationTestResult: ({ value }) => OVULATION_TEST_FIELDS[value],
	HKCategoryTypeIdentifierSexualActivity: mapSexualActivity,
};
const SAMPLE_TYPES = Object.keys(SAMPLE_MAPPERS);

/** Uses the time zone in which the sample was logged, if it has a valid one, or else the phone's. */
function toSampleTime(instant, { metadata }) {
	const zonedTime = metadata?.HKTimeZone && new TZDate(instant, metadata.HKTimeZone);
	return isValid(zonedTime) ? zonedTime : instant;
}

function mapSample(type, sample) {
	const startTime = toSampleTime(sample.startDate, sample);
	return {
		date: toDateString(startTime),
		endDate: type === FLOW_TYPE ? toDateString(toSampleTime(sample.endDate, sample)) : undefined,
		time: format(startTime, 'HH:mm:ss'),
		fields: SAMPLE_MAPPERS[type](sample),
	};
}

function queryPage(library, type, anchor) {
	const options = { limit: PAGE_SIZE, anchor };
	return type === TEMPERATURE_TYPE
		? library.queryQuantitySamplesWithAnchor(type, { ...options, unit: 'degC' })
		: library.queryCategorySamplesWithAnchor(type, options);
}

async function* readPages() {
	// The library throws on import in Expo Go, which lacks its native module.
	if (isRunningInExpoGo()) throw new ImportError('health_unavailable');
	const library = require('@kingstinct/react-native-healthkit');
	if (!library.isHealthDataAvailable()) throw new ImportError('health_unavailable');

	// HealthKit does not reveal a refusal: a refused type has no samples.
	await library.requestAuthorization({ toRead: SAMPLE_TYPES });

	for (const [typeIndex, type] of SAMPLE_TYPES.entries()) {
		let page;
		do {
			page = await queryPage(library, type, page?.newAnchor);
			yield {
				entries: page.samples.map((sample) => mapSample(type, sample)),
				progress: typeIndex / SAMPLE_TYPES.length,
			};
			// Deleted samples count toward the limit, so a page without samples need not be the last.
		} while (page.samples.length + page.deletedSamples.length > 0);
	}
}

/** @type {import('./healthStore').HealthStoreService} */
export const healthKit = { name: 'appleHealth', readPages };

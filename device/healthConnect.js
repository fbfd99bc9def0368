import { addSeconds, endOfTomorrow } from 'date-fns';
import { isRunningInExpoGo } from 'expo';

import { toPeriodFields, toSymptomFields, toTemperatureFields } from '@/lib/import/entries';
import { ImportError } from '@/lib/import/ImportError';

import { MUCUS_FIELDS } from './healthValues';

const FLOW_LEVELS = { 1: 'light', 2: 'medium', 3: 'heavy' };
const SEX_BY_PROTECTION = { 1: 'protected', 2: 'unprotected' };

// 0 is inconclusive, and 2 is "high", an estrogen rise that precedes the LH surge.
const OVULATION_TEST_FIELDS = { 1: { ovulationTest: 'peak' }, 3: { ovulationTest: 'negative' } };

const RECORD_MAPPERS = {
	MenstruationPeriod: () => toPeriodFields(),
	MenstruationFlow: ({ flow }) => toPeriodFields(FLOW_LEVELS[flow]),
	IntermenstrualBleeding: () => toSymptomFields('spotting'),
	BasalBodyTemperature: ({ temperature }) => toTemperatureFields(temperature.inCelsius),
	CervicalMucus: ({ appearance }) => MUCUS_FIELDS[appearance],
	OvulationTest: ({ result }) => OVULATION_TEST_FIELDS[result],
	SexualActivity: ({ protectionUsed }) => ({ sex: SEX_BY_PROTECTION[protectionUsed] ?? 'unknown' }),
};
const RECORD_TYPES = Object.keys(RECORD_MAPPERS);

/** Uses the offset at which the record was logged, if it has one, or else the phone's. */
function toRecordTime(timestamp, zoneOffset) {
	const instant = new Date(timestamp);
	const offsetSeconds = zoneOffset?.totalSeconds ?? -instant.getTimezoneOffset() * 60;
	const [date, time] = addSeconds(instant, offsetSeconds).toISOString().split(/[T.]/);
	return { date, time };
}

function mapRecord(recordType, record) {
	const fields = RECORD_MAPPERS[recordType](record);
	if (recordType !== 'MenstruationPeriod') {
		return { ...toRecordTime(record.time, record.zoneOffset), fields };
	}
	// The native module returns an interval here, although the library's type declares `time`.
	return {
		date: toRecordTime(record.startTime, record.startZoneOffset).date,
		endDate: toRecordTime(record.endTime, record.endZoneOffset).date,
		fields,
	};
}

async function requestRecordTypes(library) {
	// Without the history permission, reads stop 30 days back. It is never listed among the grants.
	const grants = await library.requestPermission(
		[...RECORD_TYPES, 'ReadHealthDataHistory'].map((recordType) => ({
			accessType: 'read',
			recordType,
		})),
	);
	return RECORD_TYPES.filter((type) => grants.some((grant) => grant.recordType === type));
}

async function* readPages() {
	// Expo Go lacks the native module.
	if (isRunningInExpoGo()) throw new ImportError('health_unavailable');
	const library = require('react-native-health-connect');
	const isInstalled =
		(await library.getSdkStatus()) === library.SdkAvailabilityStatus.SDK_AVAILABLE;
	if (!isInstalled || !(await library.initialize())) throw new ImportError('health_unavailable');

	const recordTypes = await requestRecordTypes(library);
	if (recordTypes.length === 0) throw new ImportError('health_denied');

	// Apps often stamp a day's record at noon, so today's can lie in the future.
	const timeRangeFilter = {
		operator: 'between',
		startTime: new Date(0).toISOString(),
		endTime: endOfTomorrow().toISOString(),
	};
	for (const [typeIndex, recordType] of recordTypes.entries()) {
		let page;
		do {
			page = await library.readRecords(recordType, { timeRangeFilter, pageToken: page?.pageToken });
			yield {
				entries: page.records.map((record) => mapRecord(recordType, record)),
				progress: typeIndex / recordTypes.length,
			};
		} while (page.pageToken);
	}
}

/** @type {import('./healthStore').HealthStoreService} */
export const healthConnect = { name: 'healthConnect', readPages };

import { shiftDate } from '@/lib/dates';

const HISTORY_DAY_COUNT = 3650;
const CYCLE_LENGTH = 29;
const PERIOD_LENGTH = 5;
const DEVICE =
	'&lt;&lt;HKDevice: 0x3021&gt;, name:Apple Watch, manufacturer:Apple Inc., model:Watch&gt;';

function buildAttributes(type, date, value) {
	const timestamp = `${date} 07:00:00 -0700`;
	return `type="${type}" sourceName="Sam’s Watch" sourceVersion="11.2" device="${DEVICE}" creationDate="${timestamp}" startDate="${timestamp}" endDate="${timestamp}" value="${value}"`;
}

function buildActivityRecords(date) {
	return ` <Record ${buildAttributes('HKQuantityTypeIdentifierStepCount', date, 412)} unit="count"/>
 <Record ${buildAttributes('HKQuantityTypeIdentifierHeartRate', date, 71)} unit="count/min">
  <MetadataEntry key="HKMetadataKeyHeartRateMotionContext" value="1"/>
 </Record>\n`;
}

function buildCycleRecords(date, dayIndex) {
	const temperature = ` <Record ${buildAttributes('HKQuantityTypeIdentifierBasalBodyTemperature', date, 36.5)} unit="degC"/>\n`;
	const flow = ` <Record ${buildAttributes('HKCategoryTypeIdentifierMenstrualFlow', date, 'HKCategoryValueVaginalBleedingMedium')}/>\n`;
	return dayIndex % CYCLE_LENGTH < PERIOD_LENGTH ? temperature + flow : temperature;
}

/**
 * Generates an export.xml with ten years of periods and daily temperatures, after enough step and
 * heart rate records to reach `byteCount`.
 *
 * @param {number} byteCount
 * @param {string} endDate
 * @returns {Uint8Array[]} Chunks of about 1 MB. The activity chunks share one buffer.
 */
export function buildAppleExportChunks(byteCount, endDate) {
	const encoder = new TextEncoder();
	const activityChunk = encoder.encode(buildActivityRecords(endDate).repeat(1200));
	const cycleRecords = Array.from({ length: HISTORY_DAY_COUNT }, (_, dayIndex) =>
		buildCycleRecords(shiftDate(endDate, dayIndex + 1 - HISTORY_DAY_COUNT), dayIndex),
	);
	const cycleChunk = encoder.encode(cycleRecords.join(''));
	const activityChunkCount = Math.ceil((byteCount - cycleChunk.length) / activityChunk.length);
	return [
		encoder.encode('<?xml version="1.0" encoding="UTF-8"?>\n<HealthData locale="en_US">\n'),
		...Array(activityChunkCount).fill(activityChunk),
		cycleChunk,
		encoder.encode('</HealthData>\n'),
	];
}

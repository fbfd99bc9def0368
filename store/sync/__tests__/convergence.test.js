import { group, max } from 'd3-array';
import * as fc from 'fast-check';

import { createDayLog } from '@/lib/dayLogs';
import { createTombstone, stampRecord } from '@/store/records';
import { selectQueuedCount } from '@/store/selectors/sync';
import { selectSyncStatus } from '@/store/syncStatusSlice';
import {
	createSyncedPhones,
	deliverRequest,
	dropRequest,
	dropResponse,
	restartPhone,
} from '@/test/sync/phone';
import { setUpApiServer } from '@/test/sync/setUpApiServer';

import { COLLECTIONS, findLocalRecord, putRecords } from '../collections';

const apiUrl = setUpApiServer(3);

const PHONE_COUNT = 3;
const ID = '0195f3a0-7c1e-7b52-9a44-5d1c2e3f4a5b';
const TIMESTAMP = '2026-03-01T10:00:00.000Z';

const buildManualLog = (value) => createDayLog({ exerciseMin: value });
const buildImportedLog = (value) => createDayLog({ exerciseMin: value, source: 'import' });
const buildBirthControl = (value) => ({
	type: 'pill',
	regimen: null,
	name: `Pill ${value}`,
	startDate: '2026-01-01',
	scheduleDays: 1,
	reminderTime: '09:00',
	timeZone: 'America/Chicago',
	trackedSince: TIMESTAMP,
	active: true,
});
const buildDose = (value) => ({ status: 'taken', takenAt: new Date(value).toISOString() });
const buildTimer = (value) => ({
	product: 'cup',
	startedAt: TIMESTAMP,
	limitHours: 1 + value / 100,
	endedAt: null,
});
const buildReminder = (value) => ({
	kind: 'pms',
	time: '09:00',
	leadDays: value % 15,
	enabled: true,
});
const buildMessage = (value) => ({
	role: 'user',
	text: `${value}`,
	details: null,
	createdAt: TIMESTAMP,
});

// Each entry is a collection name, a key, and the fields for a generated number.
const DELETABLE_TARGETS = [
	['dayLogs', { date: '2025-12-31' }, buildManualLog],
	['dayLogs', { date: '2026-01-01' }, buildManualLog],
	['birthControls', { id: ID }, buildBirthControl],
	['doses', { birthControlId: ID, dueDate: '2026-01-01' }, buildDose],
	['timers', { id: ID }, buildTimer],
	['reminders', { id: 'pms' }, buildReminder],
	['assistantMessages', { id: ID }, buildMessage],
];

// The imported date is never deleted: among a manual log, a later deletion and a still later
// import, the winner depends on the order of arrival.
const EDITABLE_TARGETS = [
	...DELETABLE_TARGETS,
	['dayLogs', { date: '2026-01-02' }, buildManualLog],
	['dayLogs', { date: '2026-01-02' }, buildImportedLog],
	['settings', {}, (value) => ({ customSymptoms: [`Symptom ${value}`] })],
];

function createStepArbitrary(type, fields) {
	return fc.record({ type: fc.constant(type), phoneIndex: fc.nat(PHONE_COUNT - 1), ...fields });
}

const editArbitrary = createStepArbitrary('edit', {
	target: fc.constantFrom(...EDITABLE_TARGETS),
	value: fc.nat(1000),
});
const syncArbitrary = createStepArbitrary('sync', {
	transport: fc.constantFrom(deliverRequest, dropRequest, dropResponse),
	deliveredCount: fc.nat(4),
	overlapCount: fc.nat(8),
});
const stepArbitrary = fc.oneof(
	{ weight: 5, arbitrary: editArbitrary },
	{ weight: 5, arbitrary: syncArbitrary },
	{
		weight: 2,
		arbitrary: createStepArbitrary('delete', { target: fc.constantFrom(...DELETABLE_TARGETS) }),
	},
	{ weight: 1, arbitrary: createStepArbitrary('restart') },
);

function writeRecord(phone, { type, target: [collectionName, key, buildFields], value }) {
	const collection = COLLECTIONS.find(({ name }) => name === collectionName);
	const record =
		type === 'edit' ? stampRecord({ ...key, ...buildFields(value) }) : createTombstone(key);
	const findRecord = () => findLocalRecord(phone.getState(), collection, record);
	// The importer skips a date that has a manual log on the same phone.
	const isSkipped = record.source === 'import' && findRecord()?.source === 'manual';
	if (!isSkipped) phone.dispatch(putRecords(collection, [record]));
	return { collection, record: findRecord() };
}

/**
 * Requests after the first `deliveredCount` use `transport`, and each upload is in flight for as
 * long as `runOverlappingSteps` takes.
 */
function runSync(phone, { transport, deliveredCount }, runOverlappingSteps) {
	const lastDeliveredCount = phone.routes.length + deliveredCount;
	phone.transport = async (send, route) => {
		if (route.startsWith('PUT')) await runOverlappingSteps();
		return phone.routes.length > lastDeliveredCount ? transport(send) : send();
	};
	return phone.sync();
}

/** Returns every write. A phone that is already syncing skips a sync or a restart. */
async function runSteps(phones, steps) {
	const remainingSteps = [...steps];
	const writes = [];
	while (remainingSteps.length > 0) {
		const step = remainingSteps.shift();
		const phone = phones[step.phoneIndex];
		const isIdle = selectSyncStatus(phone.getState()).runId === null;
		if (step.type === 'edit' || step.type === 'delete') {
			writes.push(writeRecord(phone, step));
		} else if (step.type === 'restart' && isIdle) {
			phones[step.phoneIndex] = await restartPhone(phone);
		} else if (step.type === 'sync' && isIdle) {
			await runSync(phone, step, async () => {
				writes.push(...(await runSteps(phones, remainingSteps.splice(0, step.overlapCount))));
			});
		}
	}
	return writes;
}

/** There are several only if two phones wrote in the same millisecond. */
function listWinningRecords(records) {
	const manualRecords = records.filter((record) => record.source !== 'import');
	const candidates = manualRecords.length > 0 ? manualRecords : records;
	const latestTimestamp = max(candidates, (record) => record.updatedAt);
	return candidates
		.filter((record) => record.updatedAt === latestTimestamp)
		.map((record) => ({ ...record, isDirty: false }));
}

it("converges three phones on each record's winning write", async () => {
	const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 80, size: 'max' });
	const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
		const phones = await createSyncedPhones(apiUrl, PHONE_COUNT);
		const writes = await runSteps(phones, steps);

		for (const phone of [...phones, ...phones]) {
			phone.transport = deliverRequest;
			await phone.sync().unwrap();
		}

		const writesByKey = group(
			writes,
			({ collection, record }) => collection.name + collection.getKey(record),
		);
		for (const keyWrites of writesByKey.values()) {
			const { collection, record } = keyWrites[0];
			const copies = phones.map((phone) => findLocalRecord(phone.getState(), collection, record));
			expect(listWinningRecords(keyWrites.map((write) => write.record))).toContainEqual(copies[0]);
			expect(copies).toEqual([copies[0], copies[0], copies[0]]);
		}
		expect(phones.map((phone) => selectQueuedCount(phone.getState()))).toEqual([0, 0, 0]);
	});

	await fc.assert(property, { seed: 20270108, numRuns: 40 });
});

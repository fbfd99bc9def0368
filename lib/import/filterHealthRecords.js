import { ImportError } from './ImportError';

const RECORD_START = '<Record';
const TAG_AFTER_RECORD = /<(?!\/?MetadataEntry|\/Record)/;
const TYPE_NAME = /TypeIdentifier(\w+)/;
const MAX_TAG_LENGTH = 1_000_000;

/**
 * @param {string} text Text that contains a HealthKit type identifier.
 * @returns {string | undefined} The first identifier without its prefix, such as `MenstrualFlow`.
 */
export function findTypeName(text) {
	return TYPE_NAME.exec(text)?.[1];
}

/**
 * Removes steps, heart rate and everything else that is not imported, because an XML parser
 * without JIT needs minutes for a whole export. `<` cannot occur inside an attribute value, so a
 * string search finds every record.
 *
 * @param {AsyncIterable<string>} texts Consecutive parts of an Apple Health export.xml.
 * @param {Set<string>} typeNames
 * @returns {AsyncGenerator<string>} Consecutive parts of the `Record` elements of those types.
 */
export async function* filterHealthRecords(texts, typeNames) {
	let lastTag = '';
	let isInSelectedRecord = false;
	let hasRootStart = false;
	let hasRootEnd = false;

	for await (const nextText of texts) {
		const text = lastTag + nextText;
		hasRootStart ||= text.includes('<HealthData');
		hasRootEnd ||= text.includes('</HealthData>');

		// The last tag may be incomplete, so it is processed with the next part.
		const lastTagIndex = Math.max(text.lastIndexOf('<'), 0);
		lastTag = text.slice(lastTagIndex);
		if (lastTag.length > MAX_TAG_LENGTH) throw new ImportError('damaged_file');

		const segments = text.slice(0, lastTagIndex).split(RECORD_START);
		let selectedText = '';
		segments.forEach((segment, index) => {
			// The first segment continues the last record of the previous part.
			if (index > 0) isInSelectedRecord = typeNames.has(findTypeName(segment));
			if (!isInSelectedRecord) return;
			const [recordText] = segment.split(TAG_AFTER_RECORD, 1);
			selectedText += index > 0 ? RECORD_START + recordText : recordText;
			isInSelectedRecord = recordText === segment;
		});
		yield selectedText;
	}

	if (!hasRootStart) throw new ImportError('no_days');
	if (!hasRootEnd) throw new ImportError('incomplete_file');
}

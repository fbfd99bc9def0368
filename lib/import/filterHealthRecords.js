import { group, sum } from 'd3-array';

import { ImportError } from './ImportError';

const encoder = new TextEncoder();
const [TAG_START, QUOTE] = encoder.encode('<"');
const ROOT_START = encoder.encode('<HealthData');
const ROOT_END = encoder.encode('</HealthData>');
const RECORD_START = encoder.encode('<Record');
const TYPED_RECORD_START = encoder.encode('<Record type="');
const RECORD_CONTINUATIONS = ['<MetadataEntry', '</MetadataEntry', '</Record'].map((text) =>
	encoder.encode(text),
);
const MAX_TAG_LENGTH = 1_000_000;

// Compares from the end, where identifiers differ.
function hasBytesAt(bytes, offset, expectedBytes) {
	for (let index = expectedBytes.length - 1; index >= 0; index -= 1) {
		if (bytes[offset + index] !== expectedBytes[index]) return false;
	}
	return true;
}

function concatBytes(parts) {
	const bytes = new Uint8Array(sum(parts, ({ length }) => length));
	let offset = 0;
	for (const part of parts) {
		bytes.set(part, offset);
		offset += part.length;
	}
	return bytes;
}

function hasSelectedType(bytes, tagOffset, identifiersByLength) {
	const typeOffset = tagOffset + TYPED_RECORD_START.length;
	const candidates = identifiersByLength.get(bytes.indexOf(QUOTE, typeOffset) - typeOffset) ?? [];
	return candidates.some((identifier) => hasBytesAt(bytes, typeOffset, identifier));
}

/**
 * Removes steps, heart rate and everything else that is not imported. It works on bytes, because
 * both the XML parser and Expo's TextDecoder are JavaScript, which Hermes runs without JIT. `<`
 * cannot occur inside an attribute value or a UTF-8 sequence, so a search for it finds every tag.
 *
 * @param {AsyncIterable<Uint8Array>} chunks An Apple Health export.xml.
 * @param {string[]} typeIdentifiers
 * @returns {AsyncGenerator<Uint8Array>} The `Record` elements of those types, and any whose first
 *   attribute is not `type`.
 */
export async function* filterHealthRecords(chunks, typeIdentifiers) {
	const encodedIdentifiers = typeIdentifiers.map((identifier) => encoder.encode(identifier));
	const identifiersByLength = group(encodedIdentifiers, ({ length }) => length);
	let lastTag = new Uint8Array(0);
	let isSelected = false;
	let hasRootStart = false;
	let hasRootEnd = false;

	function visitTag(bytes, offset) {
		if (hasBytesAt(bytes, offset, TYPED_RECORD_START)) {
			isSelected = hasSelectedType(bytes, offset, identifiersByLength);
		} else if (hasBytesAt(bytes, offset, RECORD_START)) {
			isSelected = true;
		} else {
			isSelected &&= RECORD_CONTINUATIONS.some((tag) => hasBytesAt(bytes, offset, tag));
			hasRootStart ||= hasBytesAt(bytes, offset, ROOT_START);
			hasRootEnd ||= hasBytesAt(bytes, offset, ROOT_END);
		}
	}

	for await (const chunk of chunks) {
		const bytes = concatBytes([lastTag, chunk]);
		const selectedTags = [];
		let offset = 0;
		let nextOffset = bytes.indexOf(TAG_START, 1);
		while (nextOffset !== -1) {
			visitTag(bytes, offset);
			if (isSelected) selectedTags.push(bytes.subarray(offset, nextOffset));
			offset = nextOffset;
			nextOffset = bytes.indexOf(TAG_START, offset + 1);
		}
		// The last tag may be incomplete, so it is visited with the next chunk.
		lastTag = bytes.slice(offset);
		if (lastTag.length > MAX_TAG_LENGTH) throw new ImportError('damaged_file');
		yield concatBytes(selectedTags);
	}

	visitTag(lastTag, 0);
	if (!hasRootStart) throw new ImportError('no_days');
	if (!hasRootEnd) throw new ImportError('incomplete_file');
}

// Parses data/concepts/. docs/assistant.md describes the notation.
import { readDataDirectory } from '../dataFiles.js';
import { stemPhrase } from './words.js';

/**
 * @typedef {object} Operator
 * @property {number} maxGap The most words between the two operands.
 * @property {boolean} isOrdered
 * @property {boolean} isWithinClause
 */

/**
 * @typedef {object} Operand Matches any of its phrases and concepts.
 * @property {string[]} phrases Stemmed.
 * @property {string[]} conceptNames
 */

/** @typedef {{ operands: Operand[], operators: Operator[] }} Pattern */

const OPERATORS = {
	'>': { maxGap: 3, isOrdered: true, isWithinClause: true },
	'>>': { maxGap: 10, isOrdered: true, isWithinClause: true },
	'+': { maxGap: 4, isOrdered: false, isWithinClause: true },
	'++': { maxGap: 14, isOrdered: false, isWithinClause: false },
};
const OPERATOR_PATTERN = /[>+]+/g;
const EXCEPTION_PREFIX = 'except ';

function isConceptName(alternative) {
	return /^[A-Z]/.test(alternative);
}

function parseOperand(source) {
	const alternatives = source.trim().split(', ');
	return {
		phrases: alternatives.filter((alternative) => !isConceptName(alternative)).map(stemPhrase),
		conceptNames: alternatives.filter(isConceptName),
	};
}

function parsePattern(line) {
	return {
		operands: line.replace(EXCEPTION_PREFIX, '').split(OPERATOR_PATTERN).map(parseOperand),
		operators: (line.match(OPERATOR_PATTERN) ?? []).map((symbol) => OPERATORS[symbol]),
	};
}

function parseDefinition(lines) {
	return {
		patterns: lines.filter((line) => !line.startsWith(EXCEPTION_PREFIX)).map(parsePattern),
		exceptions: lines.filter((line) => line.startsWith(EXCEPTION_PREFIX)).map(parsePattern),
	};
}

const entries = readDataDirectory('concepts').flatMap(Object.entries);

/** @type {Map<string, { patterns: Pattern[], exceptions: Pattern[] }>} */
export const CONCEPT_DEFINITIONS = new Map(
	entries.map(([name, lines]) => [name, parseDefinition(lines)]),
);

/** @type {string[]} The words of every phrase, as written. */
export const CONCEPT_WORDS = entries.flatMap(
	([, lines]) => lines.join(' ').match(/\b[a-z]+\b/g) ?? [],
);

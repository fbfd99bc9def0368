import { dereference } from '@apidevtools/json-schema-ref-parser';
import fc from 'fast-check';

import { OPENAPI_PATH } from '../../src/http/validation.js';

const EXAMPLES_BY_FORMAT = {
	uuid: '00000000-0000-4000-8000-000000000000',
	date: '2026-01-15',
	'date-time': '2026-01-15T12:00:00.000Z',
};

/** @typedef {{ path: object, query: object, body?: object }} RequestInput */

/**
 * @typedef {object} Operation
 * @property {string} name Its method and path template.
 * @property {string} method
 * @property {string} pathTemplate
 * @property {RequestInput} example Satisfies the schemas, with every optional field.
 */

function buildString({ format, pattern, minLength = 1, maxLength = Infinity }) {
	if (format in EXAMPLES_BY_FORMAT) return EXAMPLES_BY_FORMAT[format];
	if (!pattern) return 'a'.repeat(minLength);
	const texts = fc
		.stringMatching(new RegExp(pattern))
		.filter(({ length }) => length >= minLength && length <= maxLength);
	return fc.sample(texts, { seed: 1, numRuns: 1 })[0];
}

function buildObject(entries) {
	return Object.fromEntries(entries.map(([name, schema]) => [name, buildExample(schema)]));
}

function buildExample(schema) {
	const variants = schema.oneOf ?? schema.anyOf;
	if (schema.example !== undefined) return schema.example;
	if (schema.enum) return schema.enum[0];
	if (schema.properties) return buildObject(Object.entries(schema.properties));
	if (variants) return buildExample(variants[0]);
	if (schema.allOf?.length === 1) return buildExample(schema.allOf[0]);
	if (schema.allOf) return Object.assign({}, ...schema.allOf.map(buildExample));
	if (schema.type === 'array') return [buildExample(schema.items)];
	if (schema.type === 'string') return buildString(schema);
	if (schema.type === 'boolean') return false;
	if (schema.type === 'object') return {};
	return schema.minimum ?? 1;
}

function buildRequestExample(parameters, requestBody) {
	const buildParameters = (location) =>
		buildObject(
			parameters
				.filter((parameter) => parameter.in === location)
				.map(({ name, schema }) => [name, schema]),
		);
	return {
		path: buildParameters('path'),
		query: buildParameters('query'),
		body: requestBody && buildExample(requestBody.content['application/json'].schema),
	};
}

/** @returns {Promise<Operation[]>} Every operation in openapi.yaml. */
export async function listOperations() {
	const { paths } = await dereference(OPENAPI_PATH);
	return Object.entries(paths).flatMap(([pathTemplate, { parameters = [], ...operations }]) =>
		Object.entries(operations).map(([method, operation]) => ({
			name: `${method.toUpperCase()} ${pathTemplate}`,
			method,
			pathTemplate,
			example: buildRequestExample(
				[...parameters, ...(operation.parameters ?? [])],
				operation.requestBody,
			),
		})),
	);
}

/**
 * @param {Operation} operation
 * @param {Partial<RequestInput>} input
 * @returns {string} The path and query string.
 */
export function buildOperationUrl({ pathTemplate }, { path, query }) {
	const encodeSegment = (value) => encodeURIComponent(String(value).toWellFormed());
	const pathname = pathTemplate.replace(/{(\w+)}/g, (match, name) => encodeSegment(path[name]));
	return `${pathname}?${new URLSearchParams(query)}`;
}

/**
 * @param {import('supertest').Agent} agent
 * @param {Operation} operation
 * @param {RequestInput} [input]
 * @returns {import('supertest').Test}
 */
export function sendOperation(agent, operation, input = operation.example) {
	return agent[operation.method](buildOperationUrl(operation, input)).send(input.body);
}

/**
 * @param {unknown} value
 * @returns {string[][]} The keys that lead to each nested property or element of `value`.
 */
export function listKeyPaths(value) {
	if (typeof value !== 'object' || value === null) return [];
	return Object.entries(value).flatMap(([key, child]) => [
		[key],
		...listKeyPaths(child).map((keyPath) => [key, ...keyPath]),
	]);
}

/**
 * @param {object} container
 * @param {string[]} keyPath
 * @param {unknown} value
 * @returns {object} A copy of `container` with `value` at `keyPath`.
 */
export function replaceValue(container, keyPath, value) {
	const copy = structuredClone(container);
	const parent = keyPath.slice(0, -1).reduce((object, key) => object[key], copy);
	parent[keyPath.at(-1)] = value;
	return copy;
}

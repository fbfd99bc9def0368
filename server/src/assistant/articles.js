import { readDataDirectory } from './dataFiles.js';

/**
 * @typedef {object} Article
 * @property {string} id
 * @property {string} title
 * @property {string} keywords Comma-separated phrases that people use for the topic.
 * @property {string} text
 * @property {{ name: string, url: string }} [source] Absent on articles about Sorrel itself.
 * @property {string} [personalTopic] The part of the cycle summary that answers the question.
 */

/** @type {Article[]} */
export const ARTICLES = readDataDirectory('articles').flat();

import { escape } from 'html-escaper';

import palettes from '@/constants/palettes.json';

const colors = palettes.light;

const STYLES = `
@page { margin: 40pt; }
body { margin: 0; font: 10pt/1.4 -apple-system, Roboto, Helvetica, Arial, sans-serif; color: ${colors.foreground}; }
h1 { margin: 0; font-size: 20pt; }
h2 { margin: 18pt 0 4pt; font-size: 12pt; break-after: avoid; }
p { margin: 4pt 0; color: ${colors.muted}; }
table { width: 100%; border-collapse: collapse; }
th, td { padding: 4pt 10pt 4pt 0; border-bottom: 0.5pt solid ${colors.border}; text-align: left; vertical-align: top; }
th { color: ${colors.muted}; font-size: 9pt; }
td { white-space: pre-wrap; overflow-wrap: anywhere; }
td:first-child { width: 26%; }
tr, svg { break-inside: avoid; }
svg { display: block; width: 100%; margin-top: 6pt; }
svg text { font-size: 10px; fill: ${colors.muted}; }
svg line { stroke: ${colors.border}; }
svg rect { fill: ${colors['period-tint']}; shape-rendering: crispEdges; }
svg circle { fill: ${colors.fertile}; }
svg path { fill: none; stroke: ${colors.fertile}; stroke-width: 1.25; }
footer { margin-top: 18pt; font-size: 9pt; }
`;

/**
 * Every text of a report passes through this function.
 *
 * @param {string} tagName
 * @param {string | number} text
 * @returns {string} An element whose content is the escaped `text`.
 */
export function renderText(tagName, text) {
	return `<${tagName}>${escape(String(text))}</${tagName}>`;
}

function renderRow(tagName, cells) {
	return `<tr>${cells.map((cell) => renderText(tagName, cell)).join('')}</tr>`;
}

/**
 * @param {string[]} headers
 * @param {(string | number)[][]} rows
 * @returns {string}
 */
export function renderTable(headers, rows) {
	const bodyHtml = rows.map((cells) => renderRow('td', cells)).join('');
	return `<table><thead>${renderRow('th', headers)}</thead><tbody>${bodyHtml}</tbody></table>`;
}

/**
 * @param {string} title
 * @param {string} bodyHtml
 * @returns {string} A page that loads no other resource.
 */
export function renderDocument(title, bodyHtml) {
	return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
${renderText('title', title)}
<style>${STYLES}</style>
</head>
<body>${renderText('h1', title)}${bodyHtml}</body>
</html>`;
}

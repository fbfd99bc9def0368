// Usage: node evaluation/run.js [--failures] [examples.jsonl ...]
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';

import { evaluateExamples, readExamples } from './evaluate.js';

const HELD_OUT_PATH = fileURLToPath(new URL('held-out.jsonl', import.meta.url));
const REPORT_ROWS = [
	{ label: 'Urgent recall', metricName: 'urgent', minPercent: 95 },
	{ label: 'False alarms on routine messages', metricName: 'routine', maxPercent: 10 },
	{ label: 'Diagnosis recall', metricName: 'diagnosis', minPercent: 90 },
	{ label: 'Top-article accuracy', metricName: 'article', minPercent: 85 },
];

function formatRow({ label, minPercent, maxPercent }, { total, failures }) {
	const count = minPercent ? total - failures.length : failures.length;
	const percent = (100 * count) / total;
	const isMet = minPercent ? percent >= minPercent : percent <= maxPercent;
	const target = minPercent ? `at least ${minPercent}%` : `at most ${maxPercent}%`;
	return `${label}: ${percent.toFixed(1)}% (${count}/${total}); target ${target} ${isMet ? 'met' : 'MISSED'}`;
}

const { values: options, positionals: paths } = parseArgs({
	options: { failures: { type: 'boolean' } },
	allowPositionals: true,
});

for (const path of paths.length > 0 ? paths : [HELD_OUT_PATH]) {
	const metrics = evaluateExamples(readExamples(path));
	console.log(path);
	for (const row of REPORT_ROWS) {
		const metric = metrics[row.metricName];
		if (metric.total === 0) continue;
		console.log(`  ${formatRow(row, metric)}`);
		if (!options.failures) continue;
		for (const { text, actual } of metric.failures) console.log(`    [${actual}] ${text}`);
	}
}

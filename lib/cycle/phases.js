import { shiftDate } from '../dates';
import { getPeriodRange } from './deriveCycles';

/** @typedef {import('../dates').DateRange} DateRange */
/** @typedef {import('@/constants/cycle').CycleSettings} CycleSettings */

const FERTILE_DAYS_BEFORE_OVULATION = 5;
const FERTILE_DAYS_AFTER_OVULATION = 1;
const PROJECTED_CYCLE_COUNT = 3;

/**
 * @typedef {object} CyclePhases The phases that lead up to one period.
 * @property {string} ovulationDate
 * @property {DateRange} fertileWindow
 * @property {DateRange} pmsRange
 */

/** @typedef {CyclePhases & { periodRange: DateRange }} ProjectedCycle */

function buildPhases({ periodStartDate, ovulationDate, pmsDays }) {
	return {
		ovulationDate,
		fertileWindow: {
			startDate: shiftDate(ovulationDate, -FERTILE_DAYS_BEFORE_OVULATION),
			endDate: shiftDate(ovulationDate, FERTILE_DAYS_AFTER_OVULATION),
		},
		pmsRange: {
			startDate: shiftDate(periodStartDate, -pmsDays),
			endDate: shiftDate(periodStartDate, -1),
		},
	};
}

/**
 * @param {import('./deriveCycles').Cycle} cycle A finished cycle.
 * @param {CycleSettings} settings
 * @returns {CyclePhases} Counted back from the real next start.
 */
export function getFinishedCyclePhases(cycle, { lutealLen, pmsDays }) {
	const periodStartDate = shiftDate(cycle.endDate, 1);
	const ovulationDate = shiftDate(periodStartDate, -lutealLen);
	return buildPhases({ periodStartDate, ovulationDate, pmsDays });
}

/**
 * @param {import('./predictCycle').Prediction | null} prediction
 * @param {CycleSettings} settings
 * @returns {ProjectedCycle[]} The next three periods with their phases. Only the first when it is
 *   late, since the others depend on its start; none without an expected start.
 */
export function projectCycles(prediction, { lutealLen, pmsDays }) {
	if (!prediction?.expectedStartDate) return [];

	const { expectedStartDate, averageCycleLength, averagePeriodLength } = prediction;
	const length = prediction.status === 'upcoming' ? PROJECTED_CYCLE_COUNT : 1;
	return Array.from({ length }, (_, index) => {
		const startDate = shiftDate(expectedStartDate, index * averageCycleLength);
		const ovulationDate = index === 0 ? prediction.ovulationDate : shiftDate(startDate, -lutealLen);
		return {
			...buildPhases({ periodStartDate: startDate, ovulationDate, pmsDays }),
			periodRange: getPeriodRange({ startDate, periodLength: averagePeriodLength }),
		};
	});
}

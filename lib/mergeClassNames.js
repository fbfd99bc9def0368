import { clsx } from 'clsx';
import { twMerge } from 'tailwind-merge';

/**
 * @param {...import('clsx').ClassValue} classNames
 * @returns {string} One class string, in which a later Tailwind class overrides an earlier one.
 */
export function mergeClassNames(...classNames) {
	return twMerge(clsx(classNames));
}

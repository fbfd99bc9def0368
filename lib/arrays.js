/**
 * @template T
 * @param {T[]} items
 * @param {T} item
 * @returns {T[]} `items` without `item` if it is present, else with it appended.
 */
export function toggleItem(items, item) {
	return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}

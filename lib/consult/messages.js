/** @typedef {{ sequence: number }} Message */

/**
 * @param {Message[]} storedMessages
 * @param {Message[]} newMessages
 * @returns {Message[]} Each sequence once, ascending.
 */
export function mergeMessages(storedMessages, newMessages) {
	const entries = [...storedMessages, ...newMessages].map((message) => [message.sequence, message]);
	return [...new Map(entries).values()].sort((first, second) => first.sequence - second.sequence);
}

/**
 * @param {Message[]} messages Ascending.
 * @returns {number} The last sequence before the first gap. Fetching after it fills every gap.
 */
export function getContiguousSequence(messages) {
	return messages.filter((message, index) => message.sequence === index + 1).length;
}

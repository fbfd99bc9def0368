import { createContext, useContext } from 'react';

/**
 * @typedef {object} ConfirmOptions
 * @property {string} title
 * @property {string} message
 * @property {string} confirmLabel
 * @property {string} [cancelLabel]
 * @property {boolean} [isDestructive]
 */

export const ConfirmContext = createContext(null);

/** @returns {(options: ConfirmOptions) => Promise<boolean>} Shows a dialog and resolves with the choice. */
export function useConfirm() {
	return useContext(ConfirmContext);
}

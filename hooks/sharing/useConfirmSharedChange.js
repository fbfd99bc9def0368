// SKELETON: the owning feature replaces this file.
/** @returns {(change: 'pause' | 'birthControl') => Promise<boolean>} Asks first if a viewer would notice. */
export function useConfirmSharedChange() {
	return async () => true;
}

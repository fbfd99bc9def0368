import { persistReducer, persistStore } from 'redux-persist';
import autoMergeLevel2 from 'redux-persist/lib/stateReconciler/autoMergeLevel2';

import { resetState, rootReducer, TRANSIENT_SLICES } from '../rootReducer';
import { selectHasWriteFailed, setWriteFailed } from '../storageStatusSlice';
import { joinRows, splitIntoRows } from './rows';

/**
 * @typedef {object} Persistence
 * @property {import('@reduxjs/toolkit').Reducer} reducer The root reducer, persisted.
 * @property {(store: import('@reduxjs/toolkit').Store) => Promise<void>} start Loads the stored
 *   state into `store`, then stores every change. If it rejects, nothing is ever written.
 * @property {() => Promise<void>} flush Resolves once the current state is stored, or rejects.
 * @property {() => Promise<object>} readStoredState Reads the state back from storage.
 * @property {() => Promise<void>} erase Resets the state, and removes every row and secret.
 */

/**
 * @param {import('./encryptedStorage').EncryptedStorage} storage
 * @returns {Persistence}
 */
export function createPersistence(storage) {
	let store;
	let persistor;
	let initialState;
	let latestRows;

	async function writeLatestRows() {
		try {
			await storage.writeRows(latestRows);
		} catch (error) {
			store.dispatch(setWriteFailed(true));
			throw error;
		}
		if (selectHasWriteFailed(store.getState())) store.dispatch(setWriteFailed(false));
	}

	function setItem(key, { _persist, ...state }) {
		latestRows = splitIntoRows(state);
		return writeLatestRows();
	}

	const reducer = persistReducer(
		{
			key: 'root',
			storage: { setItem },
			getStoredState: async () => initialState,
			blacklist: TRANSIENT_SLICES,
			// Unserialized slices keep their identity, which is how unchanged rows are skipped.
			serialize: false,
			// Fields that a later release adds to a slice get their defaults.
			stateReconciler: autoMergeLevel2,
			timeout: 0,
		},
		rootReducer,
	);

	async function start(targetStore) {
		store = targetStore;
		// redux-persist starts only after the read, since it overwrites storage if its own read fails.
		latestRows = await storage.open();
		initialState = joinRows(latestRows);
		await new Promise((resolve) => {
			persistor = persistStore(store, null, resolve);
		});
	}

	async function flush() {
		// `persistor.flush` resolves even if the write fails; the second call retries and rejects.
		await persistor.flush();
		await writeLatestRows();
	}

	async function readStoredState() {
		return joinRows(await storage.readRows());
	}

	async function erase() {
		store.dispatch(resetState());
		await persistor.flush();
		await storage.erase();
	}

	return { reducer, start, flush, readStoredState, erase };
}

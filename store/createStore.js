import { configureStore } from '@reduxjs/toolkit';

import { createApi } from '@/api/createApi';

import { createPersistence } from './persistence/createPersistence';
import { createEncryptedStorage } from './persistence/encryptedStorage';
import { expireSession, selectHasRetainedRecords, updateProfile } from './profileSlice';
import { editTimeMiddleware } from './sync/editTimeMiddleware';

/**
 * @typedef {object} ThunkDependencies
 * @property {import('@/context/ServicesProvider').Services} services
 * @property {import('@/api/createApi').Api} api
 * @property {import('./persistence/createPersistence').Persistence} persistence
 */

/** @typedef {(dispatch: Function, getState: () => object, extra: ThunkDependencies) => any} Thunk */
/** @typedef {ThunkDependencies & { store: import('@reduxjs/toolkit').Store }} Runtime */

/**
 * @param {import('@/context/ServicesProvider').Services} services
 * @returns {Promise<Runtime>} Resolves once the stored state is loaded. Rejects, with storage
 *   untouched, if it cannot be read.
 */
export async function createStore(services) {
	const persistence = createPersistence(createEncryptedStorage(services));
	const api = createApi({
		baseUrl: services.apiUrl,
		secureStore: services.secureStore,
		canCreateAccount: () => !selectHasRetainedRecords(store.getState()),
		onAccountCreated: (userId) =>
			store.dispatch(updateProfile({ userId, isSessionExpired: false })),
		onSessionExpired: () => store.dispatch(expireSession()),
	});
	const dependencies = { services, api, persistence };
	const store = configureStore({
		reducer: persistence.reducer,
		middleware: (getDefaultMiddleware) =>
			getDefaultMiddleware({
				thunk: { extraArgument: dependencies },
				// Both development checks traverse the whole history on every action.
				immutableCheck: false,
				serializableCheck: false,
			}).concat(editTimeMiddleware),
	});

	await persistence.start(store);
	return { store, ...dependencies };
}

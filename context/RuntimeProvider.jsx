import { createContext, useContext } from 'react';
import { Provider } from 'react-redux';

/** @typedef {import('@/store/createStore').Runtime} Runtime */

const RuntimeContext = createContext(null);

/** @param {{ runtime: Runtime, children: import('react').ReactNode }} props */
export default function RuntimeProvider({ runtime, children }) {
	return (
		<RuntimeContext value={runtime}>
			<Provider store={runtime.store}>{children}</Provider>
		</RuntimeContext>
	);
}

/** @returns {Runtime['api']} */
export function useApi() {
	return useContext(RuntimeContext).api;
}

/** @returns {Runtime['persistence']} */
export function usePersistence() {
	return useContext(RuntimeContext).persistence;
}

import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';

import RuntimeProvider from '@/context/RuntimeProvider';
import { createStore } from '@/store/createStore';
import { expireSession } from '@/store/profileSlice';
import { createTestServices } from '@/test/createTestServices';

import { useClearExpiredSessionCache } from '../useClearExpiredSessionCache';
import { useErasePhone } from '../useErasePhone';

async function renderWithCachedOrders(useHook) {
	jest.useFakeTimers();
	const runtime = await createStore(createTestServices());
	const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
	queryClient.setQueryData(['orders'], [{ id: 'order-1' }]);
	const wrapper = ({ children }) => (
		<QueryClientProvider client={queryClient}>
			<RuntimeProvider runtime={runtime}>{children}</RuntimeProvider>
		</QueryClientProvider>
	);
	return { ...renderHook(useHook, { wrapper }), ...runtime, queryClient };
}

it('clears the cache when the session expires', async () => {
	const { store, queryClient } = await renderWithCachedOrders(useClearExpiredSessionCache);

	await act(async () => store.dispatch(expireSession()));

	expect(queryClient.getQueryData(['orders'])).toBeUndefined();
});

it('clears the cache when the phone is erased', async () => {
	const { result, queryClient } = await renderWithCachedOrders(useErasePhone);

	result.current.mutate('account');
	await act(() => jest.runAllTimersAsync());

	expect(queryClient.getQueryData(['orders'])).toBeUndefined();
});

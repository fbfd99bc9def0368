import { act, render } from '@testing-library/react-native';
import { Provider } from 'react-redux';

import { CoverContext } from '@/context/CoverContext';
import ServicesProvider from '@/context/ServicesProvider';
import { createStore } from '@/store/createStore';
import { selectDoses } from '@/store/dosesSlice';
import { updateProfile } from '@/store/profileSlice';
import { createTestServices } from '@/test/createTestServices';
import { METHOD_ID, putMethod } from '@/test/reminders';

import { useNotificationResponses } from '../useNotificationResponses';

const mockNavigate = jest.fn();
const mockDismissTo = jest.fn();
const mockUseSegments = jest.fn();
jest.mock('expo-router', () => ({
	useRouter: () => ({
		navigate: mockNavigate,
		dismissTo: mockDismissTo,
		canDismiss: () => mockUseSegments()[0] !== '(tabs)',
	}),
	useSegments: () => mockUseSegments(),
}));

const TAKEN_RESPONSE = {
	action: 'taken',
	data: { screen: 'birthControl', dose: { birthControlId: METHOD_ID, dueDate: '2026-06-15' } },
};

function ResponseListener() {
	useNotificationResponses();
	return null;
}

async function renderListener({ isCovered, segments = ['(tabs)'] }) {
	mockUseSegments.mockReturnValue(segments);
	jest.useFakeTimers();
	const services = createTestServices();
	const subscribeToResponses = jest.spyOn(services.notifications, 'subscribeToResponses');
	const { store } = await createStore(services);
	store.dispatch(updateProfile({ isOnboarded: true }));
	store.dispatch(putMethod());

	const buildTree = (coverValue) => (
		<ServicesProvider services={services}>
			<Provider store={store}>
				<CoverContext value={coverValue}>
					<ResponseListener />
				</CoverContext>
			</Provider>
		</ServicesProvider>
	);
	const { rerender } = render(buildTree(isCovered));
	const [listener] = subscribeToResponses.mock.lastCall;
	return {
		store,
		emitResponse: (response) => act(() => listener(response)),
		unlockApp: () => rerender(buildTree(false)),
	};
}

it.each([
	['home', '/'],
	['birthControl', '/birth-control'],
	['timer', '/timer'],
	['consults', '/consults'],
])('opens the %s screen at %s', async (screen, expectedPath) => {
	const { emitResponse } = await renderListener({ isCovered: false });

	emitResponse({ action: 'open', data: { screen } });

	expect(mockNavigate.mock.calls).toEqual([[expectedPath]]);
});

it('returns to Home from a pushed screen', async () => {
	const { emitResponse } = await renderListener({ isCovered: false, segments: ['(screens)'] });

	emitResponse({ action: 'open', data: { screen: 'home' } });

	expect(mockDismissTo.mock.calls).toEqual([['/']]);
});

it('opens no screen while a sheet is open', async () => {
	const { emitResponse } = await renderListener({ isCovered: false, segments: ['(sheets)'] });

	emitResponse({ action: 'open', data: { screen: 'timer' } });

	expect(mockNavigate).not.toHaveBeenCalled();
});

describe('while the app is locked', () => {
	it('records Taken at once', async () => {
		const { emitResponse, store } = await renderListener({ isCovered: true });

		emitResponse(TAKEN_RESPONSE);

		expect(selectDoses(store.getState())).toMatchObject([{ status: 'taken' }]);
	});

	it('opens no screen', async () => {
		const { emitResponse } = await renderListener({ isCovered: true });

		emitResponse(TAKEN_RESPONSE);

		expect(mockNavigate).not.toHaveBeenCalled();
	});

	it('opens the screen after the unlock', async () => {
		const { emitResponse, unlockApp } = await renderListener({ isCovered: true });
		emitResponse(TAKEN_RESPONSE);

		unlockApp();

		expect(mockNavigate.mock.calls).toEqual([['/birth-control']]);
	});
});

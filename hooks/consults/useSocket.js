import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { useSelector } from 'react-redux';

import { createSocket } from '@/api/socket';
import { SECURE_KEYS } from '@/constants/secureKeys';
import { useServices } from '@/context/ServicesProvider';
import { useIsOnline } from '@/hooks/useIsOnline';
import { selectProfile } from '@/store/profileSlice';

const REFUSAL_RETRY_DELAY_MS = 5000;

/**
 * Keeps a socket open while the component is mounted, and recreates it when the token changes.
 *
 * @param {Record<string, (payload: any) => void>} listeners By event name.
 * @returns {import('@/api/socket').Socket | null} Null while disconnected.
 */
export function useSocket(listeners) {
	const { apiUrl, secureStore, socketTransports } = useServices();
	const { userId } = useSelector(selectProfile);
	const isOnline = useIsOnline();
	const [connectedSocket, setConnectedSocket] = useState(null);
	const handleEvent = useEffectEvent((eventName, payload) => listeners[eventName]?.(payload));
	const { data: token, refetch: reloadToken } = useQuery({
		queryKey: ['socketToken', userId],
		// `api.getToken` would create a new account when a deleted account's socket closes.
		queryFn: () => secureStore.getItem(SECURE_KEYS.accessToken),
		gcTime: 0,
	});

	useEffect(() => {
		if (!token || !isOnline) return undefined;

		const socket = createSocket({ baseUrl: apiUrl, transports: socketTransports, token });
		let retryTimeoutId;

		function handleDisconnection() {
			setConnectedSocket(null);
			if (socket.active) return;
			retryTimeoutId = setTimeout(() => {
				reloadToken();
				socket.connect();
			}, REFUSAL_RETRY_DELAY_MS);
		}

		socket.on('connect', () => setConnectedSocket(socket));
		socket.on('connect_error', handleDisconnection);
		socket.on('disconnect', handleDisconnection);
		socket.onAny((eventName, payload) => handleEvent(eventName, payload));
		return () => {
			socket.disconnect();
			clearTimeout(retryTimeoutId);
		};
	}, [apiUrl, socketTransports, token, isOnline, reloadToken]);

	return connectedSocket;
}

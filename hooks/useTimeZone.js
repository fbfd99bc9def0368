import { useState } from 'react';

import { useServices } from '@/context/ServicesProvider';

import { useAppStateChange } from './useAppStateChange';

/** @returns {string} The phone's IANA time zone, read again on foreground. */
export function useTimeZone() {
	const { locale } = useServices();
	const [timeZone, setTimeZone] = useState(() => locale.getTimeZone());
	useAppStateChange(() => setTimeZone(locale.getTimeZone()));
	return timeZone;
}

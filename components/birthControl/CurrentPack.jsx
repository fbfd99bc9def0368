import { useSelector } from 'react-redux';

import { useNow } from '@/hooks/useNow';
import { getPackProgress } from '@/lib/birthControl/packProgress';
import { selectDoseLookup } from '@/store/dosesSlice';

import PackDiagram from './PackDiagram';

/** @param {{ method: import('@/store/birthControlsSlice').BirthControl }} props A pill. */
export default function CurrentPack({ method }) {
	const now = useNow();
	const findStoredDose = useSelector(selectDoseLookup);
	return <PackDiagram {...getPackProgress(method, { now, findStoredDose })} />;
}

import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { useServices } from '@/context/ServicesProvider';
import { readBackupFile, readHealthStore, readImportFile } from '@/lib/import/readSources';

import { useToday } from '../useToday';

/** @typedef {'healthStore' | 'file' | 'backup'} ImportSource */

async function readSource(source, { files, healthStore }, options) {
	if (source === 'healthStore') return readHealthStore(healthStore, options);

	const file = await files.pickFile();
	if (!file) return null;
	try {
		return await (source === 'backup'
			? readBackupFile(file, options)
			: readImportFile(file, options));
	} finally {
		file.removeCopy();
	}
}

/**
 * Reads a source into a preview, without storing anything. Leaving the screen cancels the read.
 *
 * @returns {{
 *   startReading: (source: ImportSource) => void,
 *   cancelImport: () => void,
 *   source: ImportSource | undefined,
 *   isReading: boolean,
 *   progress: number,
 *   preview: import('@/lib/import/readSources').Preview | null | undefined,
 *   error: Error | null,
 * }}
 */
export function useImportPreview() {
	const services = useServices();
	const today = useToday();
	const [progress, setProgress] = useState(0);
	const abortControllerRef = useRef(null);
	const mutation = useMutation({
		mutationFn: ({ source, signal }) =>
			readSource(source, services, { today, signal, onProgress: setProgress }),
		// The result is a whole health history, which must not outlive the screen.
		gcTime: 0,
	});

	useEffect(() => () => abortControllerRef.current?.abort(), []);

	function startReading(source) {
		abortControllerRef.current = new AbortController();
		setProgress(0);
		mutation.mutate({ source, signal: abortControllerRef.current.signal });
	}

	function cancelImport() {
		abortControllerRef.current.abort();
		mutation.reset();
	}

	return {
		startReading,
		cancelImport,
		source: mutation.variables?.source,
		isReading: mutation.isPending,
		progress,
		preview: mutation.data,
		error: mutation.error,
	};
}

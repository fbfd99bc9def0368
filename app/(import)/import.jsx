import DateOrderStep from '@/components/transfer/DateOrderStep';
import ImportPreviewStep from '@/components/transfer/ImportPreviewStep';
import ProgressStep from '@/components/transfer/ProgressStep';
import RestorePreviewStep from '@/components/transfer/RestorePreviewStep';
import SourceStep from '@/components/transfer/SourceStep';
import { useImportPreview } from '@/hooks/transfer/useImportPreview';

export default function ImportScreen() {
	const { startReading, cancelImport, source, isReading, progress, preview, error } =
		useImportPreview();

	if (isReading) return <ProgressStep progress={progress} onCancel={cancelImport} />;
	switch (preview?.kind) {
		case 'dateOrder':
			return (
				<DateOrderStep value={preview.value} choices={preview.choices} onCancel={cancelImport} />
			);
		case 'import':
			return <ImportPreviewStep result={preview.result} onCancel={cancelImport} />;
		case 'restore':
			return <RestorePreviewStep backup={preview.backup} onCancel={cancelImport} />;
		default:
			return <SourceStep error={error} failedSource={source} onSelect={startReading} />;
	}
}

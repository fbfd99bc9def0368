import { View } from 'react-native';

/** @param {{ label: string, fraction: number }} props `label` is spoken, and `fraction` is from 0 to 1. */
export default function ProgressBar({ label, fraction }) {
	const percent = Math.round(fraction * 100);
	return (
		<View
			accessible
			role="progressbar"
			aria-label={label}
			aria-valuemin={0}
			aria-valuemax={100}
			aria-valuenow={percent}
			className="h-2 overflow-hidden rounded-full bg-border"
		>
			<View className="h-2 rounded-full bg-primary" style={{ width: `${percent}%` }} />
		</View>
	);
}

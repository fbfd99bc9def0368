import ListRow from './list-row';
import Stepper from './stepper';

/** @param {{ title: string, subtitle?: string } & Omit<Parameters<typeof Stepper>[0], 'label'>} props */
export default function StepperRow({ title, subtitle, ...stepperProps }) {
	return (
		<ListRow
			title={title}
			subtitle={subtitle}
			accessory={<Stepper label={title} {...stepperProps} />}
		/>
	);
}

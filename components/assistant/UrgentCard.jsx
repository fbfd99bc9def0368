import Card from '@/components/ui/card';
import Icon from '@/components/ui/icon';

/** @param {{ title: string, children: import('react').ReactNode }} props */
export default function UrgentCard({ title, children }) {
	return (
		<Card
			title={title}
			accessory={<Icon name="alert-circle" size={26} color="danger" />}
			className="bg-danger-tint"
		>
			{children}
		</Card>
	);
}

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import CallButton from '@/components/ui/call-button';

const PHONE_NUMBERS = {
	emergency: '911',
	crisisCall: '988',
	crisisText: '988',
	rainn: '1-800-656-4673',
	childhelp: '1-800-422-4453',
	poisonControl: '1-800-222-1222',
};

/** @param {{ contacts: import('@/api/client').Schemas['AssistantContacts'] }} props */
export default function ContactButtons({ contacts }) {
	const { t } = useTranslation();
	return (
		<View className="flex-row flex-wrap gap-2">
			{contacts.map((contact, index) => (
				<CallButton
					key={contact}
					phone={PHONE_NUMBERS[contact]}
					isText={contact === 'crisisText'}
					label={t(`assistant.contacts.${contact}`)}
					variant={index === 0 ? 'danger' : 'surface'}
					className="max-w-full grow"
				/>
			))}
		</View>
	);
}

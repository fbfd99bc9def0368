import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';

import Icon from '@/components/ui/icon';
import Text from '@/components/ui/text';
import { PRODUCT_CATEGORIES } from '@/constants/shop';
import { mergeClassNames } from '@/lib/mergeClassNames';

import CategoryPicture from './CategoryPicture';
import { getCategoryLabel } from './shopText';

function CategoryOption({ label, isSelected, onPress, children }) {
	return (
		<Pressable
			role="radio"
			aria-label={label}
			aria-checked={isSelected}
			onPress={onPress}
			className="items-center gap-1 active:opacity-70"
		>
			<View
				className={mergeClassNames(
					'rounded-full border-2 p-0.5',
					isSelected ? 'border-primary' : 'border-background',
				)}
			>
				{children}
			</View>
			<Text className={mergeClassNames('text-xs font-semibold', isSelected && 'text-primary')}>
				{label}
			</Text>
		</Pressable>
	);
}

/** @param {{ category: string | null, onChange: (category: string | null) => void }} props Null selects all. */
export default function CategoryFilter({ category, onChange }) {
	const { t } = useTranslation();
	return (
		<ScrollView
			horizontal
			role="radiogroup"
			aria-label={t('shop.category')}
			showsHorizontalScrollIndicator={false}
			keyboardShouldPersistTaps="handled"
			className="-mx-4"
			contentContainerClassName="gap-[18px] px-4"
		>
			<CategoryOption
				label={t('shop.allCategories')}
				isSelected={category === null}
				onPress={() => onChange(null)}
			>
				<View className="h-14 w-14 items-center justify-center rounded-full bg-card">
					<Icon name="apps" size={26} color="muted" />
				</View>
			</CategoryOption>
			{PRODUCT_CATEGORIES.map((name) => (
				<CategoryOption
					key={name}
					label={getCategoryLabel(name)}
					isSelected={category === name}
					onPress={() => onChange(name)}
				>
					<CategoryPicture category={name} className="h-14 w-14 rounded-full" />
				</CategoryOption>
			))}
		</ScrollView>
	);
}

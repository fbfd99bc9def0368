import { cva } from 'class-variance-authority';
import { Text as NativeText } from 'react-native';

import { mergeClassNames } from '@/lib/mergeClassNames';

const HEADING_VARIANTS = ['largeTitle', 'title', 'heading'];
const MAX_HEADING_SCALE = 2;

const getTextClasses = cva('text-foreground', {
	variants: {
		variant: {
			largeTitle: 'text-3xl font-bold tracking-tight',
			title: 'text-2xl font-bold tracking-tight',
			heading: 'text-lg font-semibold leading-6',
			body: 'text-base',
			label: 'text-base font-semibold',
			secondary: 'text-sm text-muted',
			caption: 'text-xs text-muted',
		},
	},
});

/**
 * @param {import('react-native').TextProps & {
 *   variant?: 'largeTitle' | 'title' | 'heading' | 'body' | 'label' | 'secondary' | 'caption',
 * }} props
 */
export default function Text({ variant = 'body', className, ...props }) {
	const isHeading = HEADING_VARIANTS.includes(variant);
	return (
		<NativeText
			role={isHeading ? 'heading' : undefined}
			maxFontSizeMultiplier={isHeading ? MAX_HEADING_SCALE : undefined}
			className={mergeClassNames(getTextClasses({ variant }), className)}
			{...props}
		/>
	);
}

import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { TINT_CLASSES } from '@/components/ui/tones';
import palettes from '@/constants/palettes.json';
import { mergeClassNames } from '@/lib/mergeClassNames';

import Cup from './illustrations/Cup';
import Disc from './illustrations/Disc';
import OvulationTest from './illustrations/OvulationTest';
import Pad from './illustrations/Pad';
import PregnancyTest from './illustrations/PregnancyTest';
import Tampon from './illustrations/Tampon';
import UtiKit from './illustrations/UtiKit';

/** @typedef {Record<'white' | 'light' | 'medium' | 'dark', string>} Shades Four colors of one hue. */

const CATEGORY_STYLES = {
	cup: { Illustration: Cup, tones: ['period', 'pms'] },
	disc: { Illustration: Disc, tones: ['fertile', 'primary'] },
	pad: { Illustration: Pad, tones: ['warning', 'pms'] },
	tampon: { Illustration: Tampon, tones: ['primary', 'fertile'] },
	pregnancy_test: { Illustration: PregnancyTest, tones: ['period', 'primary'] },
	ovulation_test: { Illustration: OvulationTest, tones: ['pms', 'fertile'] },
	uti_kit: { Illustration: UtiKit, tones: ['fertile', 'warning'] },
};

/**
 * A decorative illustration on a tinted tile. Only the tile follows the theme: cotton stays white.
 *
 * @param {object} props
 * @param {import('@/constants/shop').Product['category']} props.category
 * @param {string} [props.productId] Selects one of the category's tones, so that its products differ.
 * @param {string} props.className Sets the size and the corner radius.
 */
export default function CategoryPicture({ category, productId, className }) {
	const { Illustration, tones } = CATEGORY_STYLES[category];
	const tone = tones[productId ? parseInt(productId.slice(-1), 16) % tones.length : 0];
	const shades = {
		white: palettes.light.background,
		light: palettes.light[`${tone}-tint`],
		medium: palettes.dark[tone],
		dark: palettes.light[tone],
	};

	return (
		<View aria-hidden className={mergeClassNames(TINT_CLASSES[tone], className)}>
			<Svg width="100%" height="100%" viewBox="-6 -6 132 132">
				<Circle cx={60} cy={60} r={50} fill={shades.medium} opacity={0.18} />
				<Illustration {...shades} />
			</Svg>
		</View>
	);
}

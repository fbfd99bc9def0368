import { G, Path, Rect } from 'react-native-svg';

/** @param {import('../CategoryPicture').Shades} shades */
export default function PregnancyTest({ white, light, medium, dark }) {
	return (
		<G transform="rotate(-38 60 60)" strokeLinecap="round">
			<Rect x={9} y={51.5} width={102} height={22} rx={11} fill={dark} opacity={0.25} />
			<Rect x={9} y={49} width={102} height={22} rx={11} fill={white} />
			<Path d="M18 48H40V72H18Q8 72 8 62V58Q8 48 18 48Z" fill={medium} />
			<Rect x={36} y={48} width={4} height={24} fill={dark} />
			<Path d="M16 54H30" stroke={white} strokeWidth={2.5} opacity={0.65} />
			<Rect x={49} y={53.5} width={32} height={13} rx={6.5} fill={light} stroke={medium} />
			<Path d="M70 57V63" stroke={dark} strokeWidth={2.2} />
			<Path d="M92 56V64M97 56V64M102 57.5V62.5" stroke={medium} strokeWidth={1.6} />
		</G>
	);
}

import { Ellipse, G, Path } from 'react-native-svg';

const BOWL_PATH = 'M24 54C28 96 92 96 96 54Z';

/** @param {import('../CategoryPicture').Shades} shades */
export default function Disc({ white, medium, dark }) {
	return (
		<G transform="rotate(-16 60 60)" strokeLinecap="round">
			<Path d={BOWL_PATH} fill={medium} />
			<Path d={BOWL_PATH} fill={white} opacity={0.3} />
			<Path d="M60 85.5C77 85.5 94 75 96 54H87C86 70 76 82 60 85.5Z" fill={dark} opacity={0.25} />
			<Path d="M37 73Q43 79 52 80" fill="none" stroke={white} strokeWidth={2.5} opacity={0.75} />
			<Ellipse cx={60} cy={52} rx={42} ry={18} fill={dark} />
			<Ellipse cx={60} cy={49} rx={42} ry={17.5} fill={medium} />
			<Ellipse cx={60} cy={48.5} rx={34} ry={11.5} fill={dark} />
			<Path d="M30 54C38 41 82 41 90 54C78 62 42 62 30 54Z" fill={medium} opacity={0.45} />
			<Path d="M25 44Q34 36 52 34.5" fill="none" stroke={white} strokeWidth={2} opacity={0.75} />
		</G>
	);
}

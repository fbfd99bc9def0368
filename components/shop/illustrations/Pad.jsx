import { Circle, G, Path } from 'react-native-svg';

const BODY_PATH =
	'M60 12C73 12 81 20 80 33Q76 60 80 87C81 100 73 108 60 108S39 100 40 87Q44 60 40 33C39 20 47 12 60 12Z';
const WINGS_PATH =
	'M42 39Q40 48 31 49Q25 50 25 55V65Q25 70 31 71Q40 72 42 81H78Q80 72 89 71Q95 70 95 65V55Q95 50 89 49Q80 48 78 39Z';
const DOT_POSITIONS = [38, 49, 60, 71, 82];

/** @param {import('../CategoryPicture').Shades} shades */
export default function Pad({ white, light, medium, dark }) {
	return (
		<G transform="rotate(35 60 60)">
			<Path d={WINGS_PATH} fill={medium} />
			<Path
				d="M32 55V65M88 55V65"
				stroke={white}
				strokeWidth={3}
				strokeLinecap="round"
				opacity={0.6}
			/>
			<Path d={BODY_PATH} fill={dark} opacity={0.25} transform="translate(2 1.5)" />
			<Path d={BODY_PATH} fill={white} />
			<Path
				d="M60 17C70 17 76 23 75 33Q71 60 75 87C76 97 70 103 60 103S44 97 45 87Q49 60 45 33C44 23 50 17 60 17Z"
				fill="none"
				stroke={medium}
				strokeDasharray="2 3"
				strokeLinecap="round"
			/>
			<Path
				d="M60 26Q70 26 69 37Q66 60 69 83Q70 94 60 94T51 83Q54 60 51 37Q50 26 60 26Z"
				fill={light}
			/>
			{DOT_POSITIONS.map((y) => (
				<Circle key={y} cx={60} cy={y} r={1.8} fill={medium} />
			))}
		</G>
	);
}

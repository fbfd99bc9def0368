import { Circle, G, Path, Rect } from 'react-native-svg';

// The test line darkens from one day's strip to the next.
const STRIPS = [
	{ angle: -17, lineOpacity: 0.2 },
	{ angle: 0, lineOpacity: 0.5 },
	{ angle: 17, lineOpacity: 1 },
];

/** @param {import('../CategoryPicture').Shades} shades */
export default function OvulationTest({ white, light, medium, dark }) {
	return STRIPS.map(({ angle, lineOpacity }) => (
		<G key={angle} transform={`rotate(${angle} 60 128)`}>
			<Rect x={54.5} y={20.5} width={14} height={80} rx={3} fill={dark} opacity={0.25} />
			<Rect
				x={53}
				y={19}
				width={14}
				height={80}
				rx={3}
				fill={white}
				stroke={light}
				strokeWidth={0.6}
			/>
			<Path d="M56 19H64Q67 19 67 22V47H53V22Q53 19 56 19Z" fill={medium} />
			<Circle cx={60} cy={29} r={3.2} fill="none" stroke={white} strokeWidth={1.5} />
			<Rect x={55} y={55} width={10} height={2.2} rx={1} fill={dark} />
			<Rect x={55} y={62} width={10} height={2.2} rx={1} fill={dark} opacity={lineOpacity} />
			<Path
				d="M57 74L60 77L63 74M57 78L60 81L63 78M56 85H64"
				fill="none"
				stroke={medium}
				strokeWidth={1.2}
				strokeLinecap="round"
			/>
		</G>
	));
}

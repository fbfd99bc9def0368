import { Ellipse, G, Path } from 'react-native-svg';

/** @param {import('../CategoryPicture').Shades} shades */
export default function Cup({ white, medium, dark }) {
	return (
		<G transform="rotate(10 60 60)">
			<Path d="M35 34C35 59 43 78 57 86V97a3 3 0 0 0 6 0V86C77 78 85 59 85 34Z" fill={medium} />
			<Path
				d="M76 36C76 59 71 76 60 86V100a3 3 0 0 0 3-3V86C77 78 85 59 85 34Z"
				fill={dark}
				opacity={0.25}
			/>
			<Path d="M35 36V41Q60 54 85 41V36Z" fill={dark} opacity={0.3} />
			<Path d="M32 29V35a28 8.5 0 0 0 56 0V29Z" fill={medium} />
			<Ellipse cx={60} cy={29} rx={28} ry={8.5} fill={medium} />
			<Ellipse cx={60} cy={29} rx={28} ry={8.5} fill={white} opacity={0.4} />
			<Ellipse cx={60} cy={29} rx={23} ry={5.5} fill={dark} />
			<G fill="none" strokeLinecap="round">
				<Path d="M42 51Q44 62 49 69" stroke={white} strokeWidth={3} opacity={0.65} />
				<Path d="M58 59H68M58 65H65" stroke={white} strokeWidth={1.4} opacity={0.8} />
				<Path
					d="M49 75Q60 79 71 75M53 80Q60 83 67 80M58 91H62M58 95H62"
					stroke={dark}
					strokeWidth={1.4}
				/>
			</G>
		</G>
	);
}

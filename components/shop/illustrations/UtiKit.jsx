import { G, Path, Rect } from 'react-native-svg';

const JAR_PATH = 'M27 50H73L69 91Q68.5 96 63 96H37Q31.5 96 31 91Z';

/** @param {import('../CategoryPicture').Shades} shades */
export default function UtiKit({ white, light, medium, dark }) {
	return (
		<G strokeLinecap="round">
			<G transform="rotate(10 87 60)">
				<Rect x={82.5} y={22.5} width={13} height={76} rx={3} fill={dark} opacity={0.25} />
				<Rect x={81} y={21} width={13} height={76} rx={3} fill={white} />
				<Rect x={83.5} y={25} width={8} height={9} rx={1.5} fill={dark} />
				<Rect x={83.5} y={38} width={8} height={9} rx={1.5} fill={medium} />
				<Path d="M85 82H90M85 86H90M85 90H90" stroke={medium} strokeWidth={1.2} />
			</G>
			<Path d={JAR_PATH} fill={dark} opacity={0.25} transform="translate(2 1.5)" />
			<Path d={JAR_PATH} fill={white} />
			<Rect x={37} y={61} width={26} height={26} rx={4} fill={light} />
			<Path d="M50 65C53 70 56 73 56 77a6 6 0 0 1-12 0C44 73 47 70 50 65Z" fill={dark} />
			<Rect x={23} y={38} width={54} height={15} rx={4} fill={medium} />
			<Path
				d="M30 42V49M38 42V49M46 42V49M54 42V49M62 42V49M70 42V49"
				stroke={dark}
				strokeWidth={1.5}
				opacity={0.5}
			/>
		</G>
	);
}

import { G, Path, Rect } from 'react-native-svg';

const COTTON_PATH = 'M68 36C68 20 86 20 86 36V72Q86 76 82 76H72Q68 76 68 72Z';

/** @param {import('../CategoryPicture').Shades} shades */
export default function Tampon({ white, light, medium, dark }) {
	return (
		<G transform="rotate(18 60 60)" strokeLinecap="round">
			<Path d="M41 70H49V100Q49 102 47 102H43Q41 102 41 100Z" fill={dark} />
			<Path
				d="M36 32C36 15 54 15 54 32V58Q54 62 51 65V75Q51 77 49 77H41Q39 77 39 75V65Q36 62 36 58Z"
				fill={medium}
			/>
			<Path d="M45 20V29M42 67H48M42 70H48M42 73H48" stroke={dark} strokeWidth={1.2} />
			<Rect x={39} y={32} width={3} height={24} rx={1.5} fill={white} opacity={0.6} />
			<Path d="M77 75C77 88 64 85 66 94S84 101 88 92" fill="none" stroke={medium} strokeWidth={2} />
			<Path d={COTTON_PATH} fill={dark} opacity={0.25} transform="translate(2 1.5)" />
			<Path d={COTTON_PATH} fill={white} />
			<Path d="M72.5 36V70M77 31V70M81.5 36V70" stroke={light} strokeWidth={2} />
		</G>
	);
}

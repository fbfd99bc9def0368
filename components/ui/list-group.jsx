import { Children, Fragment } from 'react';
import { View } from 'react-native';

import SectionTitle from './section-title';
import Text from './text';

/**
 * Rows on one grouped surface, with separators between them.
 *
 * @param {{ title?: string, footnote?: string, children: import('react').ReactNode }} props
 */
export default function ListGroup({ title, footnote, children }) {
	return (
		<View className="gap-2">
			{title ? <SectionTitle>{title}</SectionTitle> : null}
			<View className="overflow-hidden rounded-2xl bg-card">
				{Children.toArray(children).map((row, index) => (
					<Fragment key={row.key}>
						{index > 0 && <View className="ml-4 h-px bg-border" />}
						{row}
					</Fragment>
				))}
			</View>
			{footnote ? (
				<Text variant="secondary" className="px-4">
					{footnote}
				</Text>
			) : null}
		</View>
	);
}

import * as DropdownMenu from '@rn-primitives/dropdown-menu';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/context/ThemeProvider';

import Icon from './icon';
import OverlayLayer from './overlay-layer';
import Text from './text';

/**
 * @param {object} props
 * @param {string} props.label Names the button for screen readers.
 * @param {{ label: string, icon: string, isDestructive?: boolean, onPress: () => void }[]} props.items
 */
export default function OverflowMenu({ label, items }) {
	const { variables } = useTheme();
	const insets = useSafeAreaInsets();

	return (
		<DropdownMenu.Root>
			<DropdownMenu.Trigger
				role="button"
				aria-label={label}
				onPress={Keyboard.dismiss}
				className="h-11 w-11 items-center justify-center active:opacity-60"
			>
				<Icon name="ellipsis-horizontal" color="muted" />
			</DropdownMenu.Trigger>
			<DropdownMenu.Portal>
				<OverlayLayer>
					<DropdownMenu.Overlay style={StyleSheet.absoluteFill}>
						<DropdownMenu.Content asChild align="end" insets={insets}>
							<View>
								<View
									style={variables}
									className="w-60 overflow-hidden rounded-2xl border border-border bg-background"
								>
									{items.map((item) => (
										<DropdownMenu.Item
											key={item.label}
											onPress={item.onPress}
											className="active:bg-card"
										>
											<View className="min-h-12 flex-row items-center gap-3 px-4">
												<Icon
													name={item.icon}
													size={20}
													color={item.isDestructive ? 'danger' : 'foreground'}
												/>
												<Text className={item.isDestructive ? 'flex-1 text-danger' : 'flex-1'}>
													{item.label}
												</Text>
											</View>
										</DropdownMenu.Item>
									))}
								</View>
							</View>
						</DropdownMenu.Content>
					</DropdownMenu.Overlay>
				</OverlayLayer>
			</DropdownMenu.Portal>
		</DropdownMenu.Root>
	);
}

import { PortalHost } from '@rn-primitives/portal';

import ConfirmProvider from '@/components/ui/confirm-provider';
import ToastHost from '@/components/ui/toast';
import ThemeProvider from '@/context/ThemeProvider';

/**
 * The theme, and the hosts of dialogs, menus and toasts.
 *
 * @param {Parameters<typeof ThemeProvider>[0]} props
 */
export default function AppFrame({ appearance, children }) {
	return (
		<ThemeProvider appearance={appearance}>
			<ConfirmProvider>{children}</ConfirmProvider>
			<ToastHost />
			<PortalHost />
		</ThemeProvider>
	);
}

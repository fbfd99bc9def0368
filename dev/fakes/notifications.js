import { createFakeNotifications as createMemoryNotifications } from '@/test/fakes/notifications';

const POLL_INTERVAL_MS = 1000;
const PERMISSION_KEY = 'notificationPermission';
const BANNER_STYLE =
	'position:fixed;top:8px;left:8px;right:8px;z-index:10;display:flex;gap:8px;padding:8px;' +
	'border-radius:16px;background:#2C2C2E';
const BUTTON_STYLE =
	'min-height:44px;min-width:44px;border:0;background:none;color:#FFF;font:15px system-ui';

function createButton(label, onClick) {
	const button = document.createElement('button');
	button.textContent = label;
	button.style.cssText = BUTTON_STYLE;
	button.addEventListener('click', onClick);
	return button;
}

function createBanner({ id, body, data }, notifications) {
	const banner = document.createElement('section');
	banner.ariaLabel = 'Notification';
	banner.style.cssText = BANNER_STYLE;
	const openButton = createButton(body, () => notifications.tap(id));
	openButton.style.cssText += 'flex:1;text-align:left';
	banner.append(openButton);
	if (data.dose) banner.append(createButton('Taken', () => notifications.tap(id, 'taken')));
	banner.append(createButton('Clear', () => notifications.dismiss(id)));
	return banner;
}

/**
 * Shows the latest delivered notification as a banner. To see the app without permission, set
 * `localStorage.notificationPermission` to `denied` and reload.
 *
 * @returns {import('@/device/notifications').NotificationsService}
 */
export function createFakeNotifications() {
	const notifications = createMemoryNotifications({
		permission: localStorage.getItem(PERMISSION_KEY) ?? 'granted',
	});
	let shownRequest;
	let banner;

	setInterval(async () => {
		const latestRequest = (await notifications.listDelivered()).at(-1);
		if (latestRequest === shownRequest) return;
		shownRequest = latestRequest;
		banner?.remove();
		banner = latestRequest && document.body.appendChild(createBanner(latestRequest, notifications));
	}, POLL_INTERVAL_MS);

	return {
		...notifications,
		async openSettings() {
			localStorage.removeItem(PERMISSION_KEY);
			location.reload();
		},
	};
}

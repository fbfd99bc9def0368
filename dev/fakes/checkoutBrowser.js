/** @returns {import('@/device/checkoutBrowser').CheckoutBrowserService} Shows the page in a frame. */
export function createFakeCheckoutBrowser() {
	return {
		openCheckout(url) {
			const frame = Object.assign(document.createElement('iframe'), {
				src: url,
				title: 'Checkout',
			});
			frame.style.cssText = 'position: fixed; inset: 0; width: 100%; height: 100%; border: 0';
			document.body.append(frame);

			return new Promise((resolve) => {
				window.addEventListener('message', function handleMessage(event) {
					if (event.data !== 'checkoutFinished') return;
					window.removeEventListener('message', handleMessage);
					frame.remove();
					resolve();
				});
			});
		},
	};
}

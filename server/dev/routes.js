import { Router, urlencoded } from 'express';

function renderPage(body) {
	return `<!doctype html><html lang="en"><title>Test checkout</title>
		<meta name="viewport" content="width=device-width, initial-scale=1">
		<style>
			body { margin: 48px 24px; background: white; font: 16px system-ui; text-align: center; }
			button { width: 100%; margin-top: 12px; padding: 14px; font: inherit; }
		</style>${body}`;
}

// The preview shows the checkout in a frame, and a phone in a browser that the redirect closes.
const RETURN_SCRIPT = `<script>
	if (parent === window) location.href = new URLSearchParams(location.search).get('returnUrl');
	else parent.postMessage('checkoutFinished', '*');
</script>`;

/**
 * The fake gateway's checkout page, and the fake mailer's inbox.
 *
 * @param {import('../src/app.js').Dependencies} dependencies
 * @returns {Router}
 */
export function createDevRouter({ paymentGateway, mailer }) {
	const router = Router();

	router.get('/dev/checkout/:checkoutId', async (request, response) => {
		const checkout = await paymentGateway.getCheckout(request.params.checkoutId);
		if (!checkout) return response.sendStatus(404);

		const form = `<h1>Test checkout</h1>
			<p>$${(checkout.amountCents / 100).toFixed(2)}. No card is charged.</p>
			<form method="post">
				<button name="status" value="approved">Approve</button>
				<button name="status" value="declined">Decline</button>
				<button>Leave without paying</button>
			</form>`;
		response.send(renderPage(form));
	});

	router.post('/dev/checkout/:checkoutId', urlencoded(), async (request, response) => {
		const status = request.body?.status;
		if (status === 'approved' || status === 'declined') {
			await paymentGateway.completeCheckout(request.params.checkoutId, status);
		}
		response.send(renderPage(RETURN_SCRIPT));
	});

	router.get('/dev/mail', (request, response) => {
		response.json(mailer.messages.filter((message) => message.to === request.query.to));
	});

	return router;
}

import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

const FAILING_IMPACTS = ['serious', 'critical'];

/**
 * Scans the open screen with every default rule of axe, in light and in dark.
 *
 * @param {import('@playwright/test').Page} page
 * @param {string | RegExp} loadedText Visible once the screen has its content.
 */
export async function expectAccessible(page, loadedText) {
	await page.getByText(loadedText).filter({ visible: true }).first().waitFor();

	for (const colorScheme of ['light', 'dark']) {
		await page.emulateMedia({ colorScheme });
		// The media query's change event, which applies the theme, fires before the next frame.
		await page.evaluate(() => new Promise(requestAnimationFrame));
		// Legacy mode scans in the page itself, without opening a second one to merge frames.
		const { violations } = await new AxeBuilder({ page })
			.setLegacyMode()
			.options({ resultTypes: ['violations'] })
			.analyze();
		const failures = violations
			.filter(({ impact }) => FAILING_IMPACTS.includes(impact))
			.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
		expect.soft(failures, `${page.url()} in ${colorScheme}`).toEqual([]);
	}
}

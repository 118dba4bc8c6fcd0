import type { PhoneSettings } from '@hallvote/preview/settings/PhoneSettings';
import { test as baseTest, expect } from '@playwright/test';
import { Phone } from './Phone';

interface Fixtures {
	/** Starts a new, headless phone within range of all the others. */
	addPhone(settings?: Partial<PhoneSettings>): Promise<Phone>;
}

export const test = baseTest.extend<Fixtures>({
	async context({ context }, use) {
		const uncaughtErrors: unknown[] = [];
		context.on('weberror', (webError) => uncaughtErrors.push(webError.error().stack));
		await use(context);
		expect(uncaughtErrors).toEqual([]);
	},

	async addPhone({ context }, use) {
		const headlessPage = await context.newPage();
		await headlessPage.goto(`${process.env.PREVIEW_URL}/headless`);
		let phoneCount = 0;

		await use(async (settings) => {
			const phone = new Phone(String(++phoneCount), headlessPage);
			await phone.startHeadless(settings);
			return phone;
		});
	},
});

export { expect };

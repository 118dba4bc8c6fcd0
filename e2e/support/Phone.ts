import type { Engine } from '@hallvote/engine';
import type { HeadlessPhone } from '@hallvote/preview/headless/HeadlessPhone';
import type { PhoneSettings } from '@hallvote/preview/settings/PhoneSettings';
import type { JSHandle, Page } from '@playwright/test';
import QRCode from 'qrcode';

/** The engine's calls, forwarded to the browser. Arguments and results must be serialisable. */
type RemoteEngine = {
	[Name in keyof Engine]: (
		...parameters: Parameters<Engine[Name]>
	) => Promise<Awaited<ReturnType<Engine[Name]>>>;
};

/**
 * A phone starts headless: its engine runs on the radio, and `engine` seeds its state. After
 * `launchApp`, the app runs on the same storage instead, and is driven through `page`.
 */
export class Phone {
	readonly engine = new Proxy({} as RemoteEngine, {
		get:
			(_, name: keyof Engine) =>
			(...parameters: unknown[]) =>
				this.headless.evaluate(
					({ engine }, call) => Reflect.apply(engine[call.name], engine, call.parameters),
					{ name, parameters },
				),
	});
	private headlessHandle?: JSHandle<HeadlessPhone>;
	private appPage?: Page;

	constructor(
		readonly id: string,
		private readonly headlessPage: Page,
	) {}

	get headless(): JSHandle<HeadlessPhone> {
		if (!this.headlessHandle) throw new Error(`phone ${this.id} is not running headless`);
		return this.headlessHandle;
	}

	get page(): Page {
		if (!this.appPage) throw new Error(`phone ${this.id} has no page: call launchApp first`);
		return this.appPage;
	}

	async startHeadless(settings: Partial<PhoneSettings> = {}) {
		await this.stop();
		this.headlessHandle = await this.headlessPage.evaluateHandle(
			({ id, settings }) => headlessAutomation.startPhone(id, settings),
			{ id: this.id, settings },
		);
	}

	/** If the app is running, this kills it first, so it also serves as a restart. */
	async launchApp() {
		await this.stop();
		this.appPage = await this.headlessPage.context().newPage();
		await this.appPage.goto(`${process.env.PREVIEW_URL}/phone?id=${this.id}`);
		await this.appPage.waitForFunction(() => 'phoneAutomation' in globalThis);
		return this.appPage;
	}

	async stop() {
		await this.headlessHandle?.evaluate((phone) => phone.stop());
		// Unlike closing the page, navigating away lets it close its radio connections.
		await this.appPage?.goto('about:blank');
		await this.appPage?.close();
		this.headlessHandle = this.appPage = undefined;
	}

	async updateSettings(changes: Partial<PhoneSettings>) {
		if (this.appPage) {
			await this.appPage.evaluate((changes) => phoneAutomation.updateSettings(changes), changes);
		} else {
			await this.headless.evaluate(
				(phone, changes) => phone.settingsStore.updateSettings(changes),
				changes,
			);
		}
	}

	async pointCameraAtPhone(other: Phone) {
		await this.updateSettings({ cameraTarget: { phoneId: other.id } });
	}

	async pointCameraAtQrCode(text: string) {
		const imageUrl = await QRCode.toDataURL(text, { margin: 0, scale: 8 });
		await this.updateSettings({ cameraTarget: { imageUrl } });
	}

	async openDeepLink(link: string) {
		await this.page.evaluate((link) => (location.hash = link), link);
	}

	getEngineState() {
		return this.headless.evaluate((phone) => phone.state);
	}
}

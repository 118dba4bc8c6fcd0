import { resolveRepositoryPath } from '@hallvote/launcher/paths';
import type { Page } from '@playwright/test';

const BASE_VARIANT = {
	colorScheme: 'light' as 'light' | 'dark',
	languageTag: 'en',
	fontScale: 1,
	shortSide: 390,
	longSide: 844,
};

const VARIANTS: Record<string, typeof BASE_VARIANT> = {
	light: BASE_VARIANT,
	dark: { ...BASE_VARIANT, colorScheme: 'dark' },
	spanish: { ...BASE_VARIANT, languageTag: 'es' },
	narrow: { ...BASE_VARIANT, shortSide: 320, longSide: 640 },
	'large-text': { ...BASE_VARIANT, fontScale: 2 },
};

const IDLE_DURATION_MS = 150;
/** A spinner changes the DOM for ever. */
const MAX_IDLE_WAIT_MS = 1_500;

function listSelectedVariants() {
	const selection = process.env.VARIANTS || 'light,dark';
	if (selection === 'all') return Object.entries(VARIANTS);
	return selection.split(',').map((name) => {
		const variant = VARIANTS[name];
		if (!variant) throw new Error(`VARIANTS has ${name}, expected all or ${Object.keys(VARIANTS)}`);
		return [name, variant] as const;
	});
}

/** React Native's animations run in JavaScript here, so Playwright cannot finish them. */
async function waitUntilIdle(page: Page) {
	await page.evaluate(
		async ({ idleDurationMs, maxWaitMs }) => {
			const startedAt = performance.now();
			let changedAt = startedAt;
			const observer = new MutationObserver(() => (changedAt = performance.now()));
			observer.observe(document.body, { attributes: true, childList: true, subtree: true });
			while (performance.now() < Math.min(changedAt + idleDurationMs, startedAt + maxWaitMs)) {
				await new Promise(requestAnimationFrame);
			}
			observer.disconnect();
		},
		{ idleDurationMs: IDLE_DURATION_MS, maxWaitMs: MAX_IDLE_WAIT_MS },
	);
}

async function applyVariant(page: Page, variant: typeof BASE_VARIANT) {
	const { colorScheme, shortSide, longSide } = variant;
	const viewport = page.viewportSize()!;
	const isLandscape = viewport.width > viewport.height;
	await page.emulateMedia({ colorScheme });
	await page.setViewportSize(
		isLandscape ? { width: longSide, height: shortSide } : { width: shortSide, height: longSide },
	);
	await page.evaluate(async ({ languageTag, fontScale }) => {
		await phoneAutomation.setLanguage(languageTag);
		phoneAutomation.setFontScale(fontScale);
	}, variant);
}

/** Writes `screenshots/<variant>/<name>.png` for each variant in the VARIANTS variable. */
export async function captureScreen(page: Page, name: string) {
	// A phone has no hover state.
	await page.mouse.move(0, 0);
	for (const [variantName, variant] of listSelectedVariants()) {
		await applyVariant(page, variant);
		await waitUntilIdle(page);
		await page.screenshot({
			path: resolveRepositoryPath(`screenshots/${variantName}/${name}.png`),
		});
	}
	await applyVariant(page, BASE_VARIANT);
}

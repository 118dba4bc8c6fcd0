import { defineConfig } from '@playwright/test';
import { findChromiumPath } from './support/chromium';

export default defineConfig({
	testDir: 'tests',
	globalSetup: './support/globalSetup.ts',
	reporter: 'list',
	forbidOnly: Boolean(process.env.CI),
	// Each test runs several phones, and two acceptance checks have deadlines.
	workers: 1,
	timeout: 180_000,
	expect: { timeout: 45_000 },
	use: {
		actionTimeout: 45_000,
		viewport: { width: 390, height: 844 },
		locale: 'en-GB',
		permissions: ['clipboard-read', 'clipboard-write'],
		contextOptions: { reducedMotion: 'reduce' },
		screenshot: 'only-on-failure',
		launchOptions: { executablePath: findChromiumPath(), args: ['--disable-gpu'] },
	},
});

import { defineConfig } from '@playwright/test';
import testConfig from './playwright.config';

export default defineConfig(testConfig, {
	testDir: 'screenshots',
	expect: { timeout: 20_000 },
	use: { actionTimeout: 20_000, deviceScaleFactor: 2 },
});

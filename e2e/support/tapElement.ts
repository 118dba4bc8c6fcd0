import type { Locator } from '@playwright/test';
import { setTimeout } from 'node:timers/promises';

/** The app ignores a tap on another control within 300 ms, as the second half of a double tap. */
const MIN_TAP_INTERVAL_MS = 320;

let tapInterval = Promise.resolve();

export async function tapElement(element: Locator) {
	await tapInterval;
	await element.click();
	tapInterval = setTimeout(MIN_TAP_INTERVAL_MS);
}

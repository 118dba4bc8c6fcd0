import { createFormatters } from '../createFormatters';

const NOW_MS = Date.UTC(2026, 2, 3, 19, 42);

describe('formatDistance', () => {
	it.each([
		['en', 240.4, '240 m'],
		['en', 999.6, '1 km'],
		['en', 1_250, '1.3 km'],
		['es', 1_250, '1,3 km'],
	])('in %s formats %d m as %s', (language, meters, expectedText) => {
		expect(createFormatters(language).formatDistance(meters)).toBe(expectedText);
	});
});

describe('formatRelativeTime', () => {
	it('uses the given language', () => {
		expect(createFormatters('es').formatRelativeTime(NOW_MS - 180_000, NOW_MS)).toBe(
			'hace 3 minutos',
		);
	});

	it('never describes an event as being in the future', () => {
		expect(createFormatters('en').formatRelativeTime(NOW_MS + 9_000, NOW_MS)).toBe(
			'a few seconds ago',
		);
	});
});

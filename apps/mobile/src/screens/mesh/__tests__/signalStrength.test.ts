import { getSignalStrength } from '../signalStrength';

describe('getSignalStrength', () => {
	it.each([
		[-65, 'strong'],
		[-66, 'good'],
		[-80, 'good'],
		[-81, 'weak'],
	])('classifies %i dBm as %s', (rssi, expectedStrength) => {
		expect(getSignalStrength(rssi)).toBe(expectedStrength);
	});
});

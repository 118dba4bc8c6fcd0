import { VirtualClock } from '../../test/VirtualClock';
import { BoundedMap } from '../BoundedMap';

function createMap() {
	const clock = new VirtualClock(0);
	return { clock, map: new BoundedMap(clock, { maxEntryCount: 2, maxAgeMs: 1_000 }) };
}

it('evicts the entry that was set longest ago when it is full', () => {
	const { map } = createMap();

	for (const key of ['a', 'b', 'a', 'c']) map.set(key, key);

	expect(map.listValues()).toEqual(['a', 'c']);
});

it.each([
	[999, 'value'],
	[1_000, undefined],
])('after %i ms returns %s', async (ageMs, expectedValue) => {
	const { clock, map } = createMap();
	map.set('key', 'value');

	await clock.advanceTime(ageMs);

	expect(map.get('key')).toBe(expectedValue);
});

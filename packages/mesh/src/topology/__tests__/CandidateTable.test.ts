import { createSeededRandom } from '@hallvote/protocol/test/seededRandom';
import { VirtualClock } from '../../../test/VirtualClock';
import {
	CandidateTable,
	MAX_BACKOFF_MS,
	MAX_CANDIDATE_COUNT,
	RSSI_FLOOR_DBM,
} from '../CandidateTable';

let clock: VirtualClock;
let table: CandidateTable;

beforeEach(() => {
	clock = new VirtualClock(0);
	table = new CandidateTable({ clock, random: createSeededRandom(1), logger: console });
});

function runScan(rssiByBleId: Record<string, number>) {
	table.handleScanStart();
	for (const [bleId, rssi] of Object.entries(rssiByBleId)) table.addScanResult({ bleId, rssi });
}

function listSelectableIds(isExcluded = () => false) {
	const selections = Array.from({ length: 100 }, () => table.selectCandidate(isExcluded));
	return [...new Set(selections.flatMap((candidate) => candidate?.bleId ?? []))].sort();
}

it('selects any advertiser at or above the RSSI floor', () => {
	runScan({ near: -40, atFloor: RSSI_FLOOR_DBM, belowFloor: RSSI_FLOOR_DBM - 1 });

	expect(listSelectableIds()).toEqual(['atFloor', 'near']);
});

it('selects a weaker advertiser if there is no other', () => {
	runScan({ belowFloor: RSSI_FLOOR_DBM - 1 });

	expect(listSelectableIds()).toEqual(['belowFloor']);
});

it('prefers an advertiser that the previous scan did not report', () => {
	runScan({ known: -60 });
	runScan({ known: -60, newcomer: -60 });

	expect(listSelectableIds()).toEqual(['newcomer']);
});

it('forgets an advertiser that the latest scan did not report', () => {
	runScan({ departed: -60 });
	runScan({});

	expect(listSelectableIds()).toEqual([]);
});

it('excludes an advertiser by the nodeId that an earlier handshake revealed', () => {
	runScan({ linked: -60, other: -60 });

	table.recordSuccess('linked', 'aa');

	expect(listSelectableIds((_bleId, nodeId) => nodeId === 'aa')).toEqual(['other']);
});

it.each([
	[1, 0, []],
	[1, 200, ['peer']],
	[4, 4_000, []],
	[4, 8_000, ['peer']],
	[1_000, 1.25 * MAX_BACKOFF_MS, ['peer']],
])('after %i failures and %i ms, selects %j', async (failureCount, durationMs, expectedIds) => {
	runScan({ peer: -60 });

	for (let count = 0; count < failureCount; count++) table.recordFailure('peer', undefined);
	await clock.advanceTime(durationMs);

	expect(listSelectableIds()).toEqual(expectedIds);
});

it('holds at most MAX_CANDIDATE_COUNT advertisers', () => {
	const results = Array.from({ length: MAX_CANDIDATE_COUNT + 1 }, (_, index) =>
		table.addScanResult({ bleId: `peer-${index}`, rssi: -60 }),
	);

	expect(results.indexOf(false)).toBe(MAX_CANDIDATE_COUNT);
});

import { runSimulation } from '../runSimulation';

const ROOM = { deviceCount: 8, seed: 1 };

it('gives the same report for the same seed', async () => {
	const reports = [await runSimulation(ROOM), await runSimulation(ROOM)];

	expect(reports[1]).toEqual(reports[0]);
});

it.each(['hallvote', 'flood', 'bitchat'] as const)(
	'counts every vote of a small room under the %s policy',
	async (policy) => {
		const report = await runSimulation({ ...ROOM, policy });

		expect(report.tallyVoteCount).toBe(ROOM.deviceCount);
		expect(report.optionCounts).toEqual(report.expectedOptionCounts);
	},
);

it('reports a time that was not reached as null', async () => {
	const report = await runSimulation({ ...ROOM, maxSeconds: 5 });

	expect(report).toMatchObject({ tallyP99Seconds: null, receiptP95Seconds: null });
});

it('reports only the admin as covered when no phone is in range of another', async () => {
	const report = await runSimulation({ ...ROOM, areaMeters: 10_000, maxSeconds: 2 });

	expect(report).toMatchObject({ coverageRatio: 1 / ROOM.deviceCount, pollP99Seconds: null });
});

it('reports the vote of a phone that was cut off as missing', async () => {
	const scenario = {
		configurePhones: (phones) => (phones[1].voteDelayMs = 5_000),
		onPollOpened: (simulation) =>
			simulation.schedule(2_000, () => simulation.phones[1].adapter.moveTo({ x: 0, y: 1_000 })),
	};

	const report = await runSimulation({ ...ROOM, scenario, maxSeconds: 25 });

	expect(report).toMatchObject({ missingVoteCount: 1, tallyP99Seconds: null });
});

it('times each of several polls from its own opening', async () => {
	const { tallyP99SecondsByPoll } = await runSimulation({ ...ROOM, pollCount: 2 });

	expect(tallyP99SecondsByPoll).toHaveLength(2);
	expect(tallyP99SecondsByPoll[1]).toBeLessThan(24);
});

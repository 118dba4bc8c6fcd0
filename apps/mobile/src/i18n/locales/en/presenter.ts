export const presenter = {
	prompt: { open: 'Vote now in Hallvote', closed: 'Voting has closed. The result is on its way.' },
	haveVoted_one: 'has voted',
	haveVoted_other: 'have voted',
	votersPerSeat_one: 'Each dot is {{count, number}} voter',
	votersPerSeat_other: 'Each dot is {{count, number}} voters',
	majorityBase_one: 'Out of {{count, number}} vote',
	majorityBase_other: 'Out of {{count, number}} votes',
	abstainCount_one: '{{count, number}} abstained',
	abstainCount_other: '{{count, number}} abstained',
	exit: 'Exit presenter view',
	exitWarning: {
		title: 'Stop mirroring first',
		message: 'The next screen shows the counts, and the result isn’t published yet.',
		confirmLabel: 'Show the tally',
	},
} as const;

export const tally = {
	title: { live: 'Live tally', provisional: 'Tally', published: 'Published result' },
	loading: 'Counting the votes',
	voters_one: 'voter',
	voters_other: 'voters',
	votersSoFar_one: 'voter so far',
	votersSoFar_other: 'voters so far',
	arrivals: {
		title: 'Voters per minute',
		summary: 'Voters per minute, oldest first: {{voterCounts}}',
		now: 'Now',
	},
	disconnected: {
		title: 'Votes can’t reach this phone',
		message: 'Check that Bluetooth is on, and stay near the voters.',
	},
	provisional: {
		title: 'Provisional tally',
		arriving: 'Votes are still arriving.',
		idle: 'No new votes in the last {{seconds}} seconds.',
		disconnected: 'This phone is out of reach, so votes may be missing.',
	},
	present: 'Present',
	exportProvisional: 'Export provisional tally',
	draftRunoff: 'Draft a runoff',
	castOwnVote: 'Cast your own vote',
	showOwnVote: 'See or change your vote',
} as const;

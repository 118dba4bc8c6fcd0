export const about = {
	title: 'How voting works',
	summary: 'And who can see what',
	steps: {
		open: 'An admin opens a poll. It spreads from phone to phone over Bluetooth.',
		sign: 'Your phone signs your vote, so nobody can alter it on the way without that showing.',
		deliver:
			'Nearby phones pass it on to the admins. With the relay on, it also travels over the internet.',
		publish:
			'An admin closes the poll and publishes the result. Your phone tells you whether your vote was counted.',
	},
	observersHeading: 'Who can see what',
	observers: {
		members: {
			title: 'Members',
			message:
				'They see polls, published results and chat. Their phones carry other people’s votes, so a member with a modified app can read votes and running counts, though not any names.',
		},
		admins: {
			title: 'Admins',
			message:
				'They see live counts and can export every vote. A vote carries a voter code instead of a name, and that code stays the same from poll to poll.',
		},
		relay: {
			title: 'The relay',
			message:
				'It stores encrypted data that it can’t read without the invite. Whoever runs it can tell when phones send something, how much, and from which internet address.',
		},
		outsiders: {
			title: 'Anyone nearby',
			message:
				'They can tell that a phone is running Hallvote. Without the invite, they can’t read polls, votes or chat.',
		},
	},
	limitsHeading: 'Good to know',
	limits: {
		secrecy: {
			title: 'No names, but not a secret ballot',
			message:
				'A member near you with a modified app could tie a vote to your phone. Its time or a telling write-in could also give you away, along with your other votes in the group.',
		},
		eligibility: {
			title: 'One person, one vote needs passes',
			message:
				'Without voter passes, anyone with the invite can vote, and again from a second phone. With them, you trust the admin who prints them.',
		},
		geofence: {
			title: 'Your location stays on your phone',
			message:
				'Each voter’s own phone checks the voting area, so a modified app could skip that check.',
		},
	},
} as const;

export const ballot = {
	title: 'Poll',
	resultTitle: 'Result',
	instruction: {
		plurality: 'Choose one. The most votes wins.',
		simpleMajority: 'Choose one. It takes more than half to pass.',
		twoThirds: 'Choose one. It takes two thirds to pass.',
	},
	options: 'Options',
	abstain: 'Abstain',
	writeIn: {
		option: 'Write in an answer',
		label: 'Your answer',
		empty: 'Write your answer, or choose an option.',
	},
	privacy: 'Your name is never attached to your vote.',
	canChange: 'You can change your vote until the poll closes.',
	latestCounts: 'Only your latest vote counts.',
	submit: 'Submit vote',
	changeVote: 'Change vote',
	keepVote: 'Keep my vote',
	ownVote: 'Your vote',
	ownWriteIn: 'Your write-in',
	discard: {
		title: 'Discard your choice?',
		message: 'It doesn’t count until you submit it.',
		confirm: 'Discard',
		cancel: 'Back to the ballot',
	},
	banner: {
		queued: { title: 'Your vote is saved', message: 'It goes out as soon as it can.' },
		relayed: { title: 'Your vote is on its way', message: 'It has left this phone.' },
		seen: { title: 'Your vote is on its way', message: 'Keep the app open to pass votes along.' },
		counted: { title: 'Your vote is in', message: 'It has reached an admin.' },
	},
	outcome: {
		notVoted: 'You didn’t vote in this poll.',
		counted: 'Your vote was counted',
		chose: 'You chose “{{choice}}”.',
		abstained: 'You abstained.',
		late: { title: 'Your vote was not counted', message: 'It came too late for this poll.' },
		lateRecast: {
			title: 'Your change came too late',
			message: 'Your earlier vote, “{{choice}}”, was counted.',
		},
		superseded: {
			title: 'A later vote replaced this one',
			message:
				'It was cast with your voter pass on another phone. If that wasn’t you, tell an admin.',
		},
		unconfirmed: {
			title: 'Your vote is not confirmed',
			message: 'Keep the app open. It’s still asking the admin whether your vote was counted.',
		},
	},
	closed: {
		title: 'Voting has closed',
		message: 'The result appears here once an admin publishes it.',
	},
	eligibility: {
		subtitle: 'Only people with a voter pass can vote.',
		credentialMissing: {
			title: 'Voter pass needed to vote',
			message: 'Ask for yours at the door. As a guest, you can still chat and see the result.',
		},
		credentialVoided: {
			title: 'Your voter pass is void',
			message: 'An admin voided it before this poll opened. Ask them for another.',
		},
		credentialTooNew: {
			title: 'Your pass is newer than this poll',
			message: 'It works in every poll that opens from now on.',
		},
	},
	geofence: {
		subtitle: 'Only people in the voting area can vote.',
		privacy: 'Your location stays on this phone.',
		inside: 'You’re in the voting area.',
		allow: 'Allow location',
		checkAgain: 'Check again',
		checking: { title: 'Checking where you are', message: 'This can take a few seconds indoors.' },
		denied: {
			title: 'Location needed to vote',
			message: 'Hallvote checks that you’re in the voting area when you vote.',
		},
		blocked: {
			title: 'Location needed to vote',
			message: 'Allow location for Hallvote in Settings, then come back.',
		},
		unavailable: {
			title: 'Location needed to vote',
			message: 'Location isn’t available on this phone. Check Settings, or ask an admin for help.',
		},
		servicesDisabled: {
			title: 'Location is turned off',
			message: 'Turn it on in Settings, then check again.',
		},
		approximateOnly: {
			title: 'Precise location needed',
			message: 'An approximate location is too rough. Allow precise location in Settings.',
		},
		noFix: {
			title: 'Couldn’t find where you are',
			message: 'Move near a window or turn on Wi-Fi, then check again.',
		},
		inaccurate: {
			title: 'Your location is too rough',
			message: 'Move near a window or turn on Wi-Fi, then check again.',
		},
		outside: {
			title: 'You’re outside the voting area',
			message: 'It’s about {{distance}} away.\nMove inside it, then check again.',
		},
	},
} as const;

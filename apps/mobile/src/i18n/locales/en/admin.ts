export const admin = {
	tools: {
		Import: 'Import',
		Export: 'Export',
		Geofence: 'Voting area',
		CoAdmins: 'Co-admins',
		Credentials: 'Voter passes',
		Invite: 'Invite',
	},
	polls: 'Polls',
	newPoll: 'New poll',
	empty: {
		title: 'Write your first poll',
		message: 'Or import your agenda. Nobody sees a poll until you open it.',
	},
	optionCount_one: '{{count, number}} option',
	optionCount_other: '{{count, number}} options',
	publishedVoterCount_one: 'Published · {{count, number}} voter',
	publishedVoterCount_other: 'Published · {{count, number}} voters',
	actionOnPoll: '{{action}}: {{title}}',
	showTally: 'Tally',
	edit: 'Edit',
	open: {
		label: 'Open poll',
		shortLabel: 'Open',
		question: 'Open this poll?',
		message:
			'“{{title}}” goes to every phone in the group. You can’t edit or delete it afterwards.',
		credentialRequired: 'A voter pass is needed',
		validCredentialCount_one: 'Turnout is measured against {{count, number}} valid pass.',
		validCredentialCount_other: 'Turnout is measured against {{count, number}} valid passes.',
		credentialNotRequired: {
			title: 'No voter pass is needed',
			message: 'Anyone with the invite can vote.',
		},
		geofenceMissing: { title: 'No voting area is set', message: 'People can vote from anywhere.' },
	},
	close: {
		label: 'Close poll',
		shortLabel: 'Close',
		question: 'Close this poll?',
		message:
			'Voting on “{{title}}” ends for good. Votes already on their way count if they arrive before you publish the result.',
	},
	publish: {
		label: 'Publish result',
		shortLabel: 'Publish result',
		anyway: 'Publish anyway',
		question: 'Publish the result?',
		message:
			'Every phone will show the result of “{{title}}”. Votes that arrive afterwards won’t be counted.',
		openedByOther: {
			title: 'Another admin opened this poll',
			message: 'Their phone may hold more votes. If they publish too, their result replaces yours.',
		},
	},
} as const;

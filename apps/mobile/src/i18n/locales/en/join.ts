export const join = {
	invite: {
		title: 'Scan to join',
		instruction: 'Point at the group’s QR code',
		paste: 'Paste invite link',
		invalidHint: 'Ask an admin for the code.',
	},
	credential: {
		title: 'Scan a voter pass',
		instruction: 'Point at the QR code on your pass',
		paste: 'Paste pass link',
		invalid: 'Not a voter pass',
		otherGroup: 'This pass is for another group',
		invalidHint: 'Ask an admin for your pass.',
	},
	alreadyJoined: 'You’re already in this group.',
	credentialAdded: 'Voter pass added. Keep the slip private.',
	credentialAlreadyAdded: 'This voter pass is already on this phone.',
	credentialVoided: 'The voter pass you scanned is void. Ask an admin for another.',
	replace: {
		title: 'Replace your voter pass?',
		message:
			'This phone already holds another pass for this group. Votes cast with it still count, and you’d need its slip to change them.',
		confirm: 'Replace pass',
		cancel: 'Keep my pass',
	},
	link: {
		invite: {
			title: 'Join this group?',
			message: 'Join only if you trust the person who sent you this link.',
			confirm: 'Join group',
		},
		credential: {
			title: 'Use this voter pass?',
			message: 'It lets this phone take part and vote in the group below.',
			confirm: 'Use pass',
		},
	},
} as const;

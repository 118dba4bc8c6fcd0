export const hub = {
	tabs: { Polls: 'Polls', Chat: 'Chat', Mesh: 'Mesh', Admin: 'Admin' },
	tabWithUnread: '{{label}}, {{count, number}} unread',
	peerCount: '{{peerCount}} nearby',
	menu: {
		label: 'Group menu',
		invite: 'Invite people',
		holdsCredential: 'This phone already holds a pass',
	},
	bluetooth: {
		off: { title: 'Bluetooth is off', message: 'Turn it on to send votes.' },
		unauthorized: { title: 'Bluetooth is not allowed', message: 'Allow it to send votes.' },
		unsupported: {
			title: 'Bluetooth is unavailable',
			message: 'This phone can take part only through the relay.',
		},
		scanBlocked: { title: 'Location is off', message: 'Turn it on to find phones nearby.' },
		otherPhoneNeeded: 'This group needs it. Use another phone.',
		relayOnly: 'Using the relay only.',
		allow: 'Allow',
		settings: 'Settings',
	},
	rationale: {
		title: 'Hallvote needs Bluetooth',
		subtitle: 'Your phone asks for permission next. Older phones call it location access.',
		offline: {
			title: 'Works with no signal',
			message: 'Polls and votes pass from phone to phone.',
		},
		privacy: { title: 'No pairing, no names', message: 'Only your group can read what is sent.' },
		battery: {
			title: 'Stops by itself',
			message: 'No background use between meetings.',
		},
		continue: 'Continue',
		notNow: 'Not now',
	},
	leave: {
		action: 'Leave group',
		title: 'Leave this group?',
		message:
			'Its polls, votes, chat and keys are deleted from this phone. You’ll need an invite to come back.',
		confirm: 'Leave',
		undelivered: {
			title_one: 'Your vote hasn’t reached an admin',
			title_other: '{{count, number}} of your votes haven’t reached an admin',
			message_one: 'If you leave now, it may never be counted.',
			message_other: 'If you leave now, they may never be counted.',
		},
		onlyAdmin: {
			title: 'You’re the only admin',
			message:
				'Nobody will be able to run polls or export results again, not even you. Add a co-admin first.',
		},
		admin: {
			title: 'You’ll stop being an admin',
			message: 'Your drafts are deleted too. Export any result that you published first.',
		},
		credential: {
			title: 'Your voter pass is removed',
			message: 'Keep its slip if you want to vote again.',
		},
	},
} as const;

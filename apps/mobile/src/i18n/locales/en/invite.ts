export const invite = {
	title: 'Invite',
	subtitle: 'Join us and vote',
	codeLabel: 'Invite QR code',
	caption: 'Open Hallvote and tap <bold>Scan to join</bold>',
	creatorKey: 'Creator’s key {{fingerprint}}',
	warning: {
		title: 'Anyone with this code can join',
		message: 'Show it only to people who should vote.',
		messageWithCredentials: 'They can follow, chat, and vote in polls that need no voter pass.',
	},
	shareLink: 'Share link',
	shareMessage:
		'Join “{{groupName}}” on Hallvote. Open this link, or copy it and paste it in Scan to join.',
	print: 'Print',
	poster: {
		openApp: 'Open Hallvote',
		scan: 'Tap “Scan to join”',
		keepBluetoothOn: 'Keep Bluetooth on',
	},
	memberCode: {
		title: 'My member code',
		subtitle: 'For becoming a co-admin',
		codeLabel: 'Member QR code',
		ownKey: 'Your key {{fingerprint}}',
		share: 'Share code',
		member: {
			title: 'Ask an admin to scan this code',
			message: 'It says nothing about how you voted.',
		},
		admin: { title: 'You’re an admin of this group', message: 'Your tools are on the Admin tab.' },
	},
} as const;

export const coAdmins = {
	title: 'Co-admins',
	introduction: 'Co-admins can open and close polls, see tallies and export results.',
	creator: 'Creator',
	coAdmin: 'Co-admin {{number}}',
	since: 'Since {{date}}',
	added: 'Added {{relativeTime}}',
	steps: {
		heading: 'Add a co-admin',
		join: 'Ask them to join this group.',
		showCode: 'They open the group menu and tap <bold>My member code</bold>.',
		scan: 'Scan the code on their screen.',
	},
	warning: { title: 'Add only people you trust', message: 'They can do everything you can.' },
	scan: {
		title: 'Scan member code',
		instruction: 'Point at their member code',
		paste: 'Paste member code',
	},
	confirmation: {
		question: 'Add this co-admin?',
		message: 'They can do everything you can, and can’t be removed.',
		compareFingerprint: 'Check that their screen shows this key.',
		confirm: 'Add co-admin',
		added: 'Co-admin added',
	},
} as const;

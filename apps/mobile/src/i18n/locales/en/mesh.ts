export const mesh = {
	peers: {
		title_one: '{{count, number}} phone nearby',
		title_other: '{{count, number}} phones nearby',
		message_one: 'It passes your vote across the room.',
		message_other: 'They pass your vote across the room.',
	},
	signal: {
		strong_one: '{{count}} strong',
		strong_other: '{{count}} strong',
		good_one: '{{count}} good',
		good_other: '{{count}} good',
		weak_one: '{{count}} weak',
		weak_other: '{{count}} weak',
	},
	empty: { title: 'No phones nearby', message: 'Your votes are saved on this phone.' },
	stall: {
		title: 'Bluetooth seems stuck',
		message: 'No phones found for 30 seconds.',
		restartApp: 'Restart the app first.',
		restartPhone: 'Still stuck? Restart your phone.',
	},
	bluetooth: {
		label: 'Bluetooth',
		on: 'On',
		stalled: 'Stuck',
		off: 'Off',
		unauthorized: 'Not allowed',
		unsupported: 'Unavailable',
		unknown: 'Starting',
	},
	relay: { label: 'Relay', connected: 'Connected', offline: 'Offline', disabled: 'Disabled' },
	lastSync: { label: 'Last sync', never: 'Not yet' },
} as const;

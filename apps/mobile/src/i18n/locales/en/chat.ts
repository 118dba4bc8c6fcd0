export const chat = {
	notice: { title: 'Chat is not saved', message: 'It clears when the app restarts.' },
	empty: {
		title: 'No messages yet',
		message: 'Messages reach the phones in the room, without your name.',
	},
	inputLabel: 'Message the room',
	send: 'Send',
	blocker: {
		tooLong: 'Shorten it to {{limit}} characters',
		noPeers: 'Nobody is in range to receive messages',
		rateLimited: 'You can send again in {{seconds}} s',
	},
} as const;

export const common = {
	appName: 'Hallvote',
	back: 'Back',
	cancel: 'Cancel',
	change: 'Change',
	close: 'Close',
	dismiss: 'Dismiss',
	done: 'Done',
	openSettings: 'Open settings',
	remove: 'Remove',
	retry: 'Try again',
	you: 'You',
	characterCount: '{{length}} of {{limit}} characters',
	textTooLong: 'Use {{limit}} characters or fewer.',
	pollStatus: { draft: 'Draft', open: 'Open', closed: 'Closed' },
	discard: {
		title: 'Discard your changes?',
		message: 'What you entered will be lost.',
		confirm: 'Discard',
		cancel: 'Keep editing',
	},
	startup: {
		failureTitle: 'Hallvote couldn’t start',
		failureMessage:
			'Your groups and votes couldn’t be read. Nothing was deleted. Free up some space, then try again.',
	},
	recovery: {
		title: 'This screen stopped working',
		message: 'Your groups and votes are safe, and votes are still being passed along.',
		action: 'Back to my groups',
	},
	meetingNotification: {
		title: 'Meeting in progress',
		description: 'Hallvote is passing votes along. It stops by itself after the meeting.',
	},
	scanner: {
		turnTorchOn: 'Turn the light on',
		turnTorchOff: 'Turn the light off',
		permissionTitle: 'Camera needed to scan',
		denied: 'Hallvote uses the camera only to read codes. No picture is saved.',
		blocked: 'Allow the camera in Settings. Hallvote uses it only to read codes.',
		unavailable:
			'This phone has no camera that Hallvote can use. Copy the link, then paste it here.',
		allowCamera: 'Allow camera',
		clipboardEmptyTitle: 'Nothing to paste',
		clipboardEmptyMessage: 'Copy the link first, then try again.',
	},
} as const;

export const credentials = {
	title: 'Voter passes',
	empty: {
		title: 'One pass, one vote',
		message:
			'Without passes, anyone with the invite can vote. With them, guests only follow along.',
	},
	validCount_one: '{{count, number}} valid pass',
	validCount_other: '{{count, number}} valid passes',
	voidedCount_one: '{{count, number}} voided. New polls need a pass unless you switch that off.',
	voidedCount_other: '{{count, number}} voided. New polls need a pass unless you switch that off.',
	count: 'Number of passes',
	additionalCount: 'Number of passes to add',
	countPlaceholder: 'Up to {{limit}} at a time',
	countError: 'Enter a number from 1 to {{limit}} in digits.',
	create: 'Create passes',
	creating: 'Creating the passes',
	steps: {
		heading: 'How passes work',
		print: 'Print the PDF once, single-sided. Cut, fold and shuffle the slips.',
		distribute: 'Each voter draws one at the door.',
		scan: 'Scanning it joins the group and lets that phone vote.',
		void: 'Void the leftovers before the first poll.',
	},
	share: 'Share PDF',
	unrecorded: {
		title_one: '{{count, number}} pass is ready to print',
		title_other: '{{count, number}} passes are ready to print',
		message: 'Passes count once you tap Share PDF.',
		exit: {
			title: 'Discard these passes?',
			message: 'They haven’t been shared, and this phone keeps no copy.',
			confirmLabel: 'Discard passes',
		},
	},
	unshared: {
		title_one: '{{count, number}} pass added, but not shared',
		title_other: '{{count, number}} passes added, but not shared',
		message: 'Share the PDF before you leave. This phone keeps no copy.',
		exit: {
			title: 'Leave without the PDF?',
			message:
				'These passes stay in the total, and you can’t hand them out or void them without it.',
			confirmLabel: 'Leave',
		},
	},
	shared: {
		title_one: '{{count, number}} pass added',
		title_other: '{{count, number}} passes added',
		message: 'Check the printout before you tap Done.',
		shareAgain: 'Share the PDF again',
		exit: {
			title: 'Did you print or save the PDF?',
			message: 'This phone keeps no copy, so you can’t share it again later.',
			confirmLabel: 'Yes, I have it',
			cancelLabel: 'Not yet',
		},
	},
	void: {
		start: 'Void leftover passes',
		title: 'Void passes',
		instruction: 'Point at each leftover pass',
		paste: 'Paste pass link',
		success_one: '{{count, number}} pass voided',
		success_other: '{{count, number}} passes voided',
		effect: 'This applies to polls that open from now on.',
	},
	slip: {
		title: 'Voter pass',
		instructions: 'Open Hallvote and tap “Scan to join”.',
		notice: 'Keep this slip private. Whoever scans it can vote in your place.',
		sheetInstructions:
			'Print on one side only. Cut along the solid lines. Fold along the dashed line with the code inside, then shuffle the slips.',
	},
} as const;

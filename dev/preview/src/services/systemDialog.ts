interface SystemDialogContent {
	message: string;
	confirmLabel: string;
	cancelLabel: string;
}

/**
 * Stands in for a prompt of the operating system, and resolves to true if it is confirmed.
 * `window.confirm` would block every other phone on the page.
 */
export function showSystemDialog(content: SystemDialogContent): Promise<boolean> {
	const dialog = document.body.appendChild(document.createElement('dialog'));
	dialog.className = 'system-dialog';
	dialog.appendChild(document.createElement('p')).textContent = content.message;

	return new Promise((resolve) => {
		function addButton(label: string, isConfirmed: boolean): void {
			const button = dialog.appendChild(document.createElement('button'));
			button.textContent = label;
			button.onclick = () => dialog.close(String(isConfirmed));
		}

		addButton(content.cancelLabel, false);
		addButton(content.confirmLabel, true);
		dialog.onclose = () => {
			dialog.remove();
			resolve(dialog.returnValue === 'true');
		};
		dialog.showModal();
	});
}

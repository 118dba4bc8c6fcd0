import type { ConnectionContext } from './ConnectionContext';
import { RetryingTask } from './RetryingTask';

/** A whole hall asks for the icon for as long as the admin who chose it stays offline. */
const MAX_ICON_RETRY_DELAY_MS = 5 * 60 * 1_000;

async function syncIcon({ api, group, progress, session }: ConnectionContext): Promise<void> {
	const { icon } = session;
	const iconHash = icon.getCurrentHash();
	if (!iconHash) return;

	if (!icon.getDataUri()) {
		await icon.storeDownloadedIcon(await api.getIcon(iconHash));
		if (!icon.getDataUri()) throw new Error('The downloaded icon does not match iconHash');
	} else {
		if (!group.hasAdminRole() || progress.record.iconHash === iconHash) return;
		const encryptedIcon = await icon.readEncryptedIcon(iconHash);
		if (!encryptedIcon) return;
		await api.putIcon(iconHash, encryptedIcon);
	}
	progress.record.iconHash = iconHash;
	await progress.saveRecord();
}

/** Downloads the icon if this phone lacks it. An admin uploads it if the relay may lack it. */
export function startIconSync(connection: ConnectionContext): void {
	const task = new RetryingTask(connection, () => syncIcon(connection), MAX_ICON_RETRY_DELAY_MS);
	connection.addListener('groupChanged', () => {
		task.skipRetryDelay();
		task.requestRun();
	});
	task.requestRun();
}

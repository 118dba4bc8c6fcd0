import { CachesDirectoryPath, exists, mkdir, unlink, writeFile } from '@dr.pogodin/react-native-fs';
import type { Environment } from '@hallvote/mesh';
import { toBase64 } from '@hallvote/protocol';
import { Platform } from 'react-native';
import Share from 'react-native-share';
import type { ShareService } from '../providers/PlatformServices';

const SHARE_DIRECTORY = `${CachesDirectoryPath}/share`;
/** An Android app, such as a cloud drive, can read a shared file after its screen has closed. */
const ANDROID_FILE_RETENTION_MS = 10 * 60_000;

export function createShareService({ clock, logger }: Environment): ShareService {
	let shareCount = 0;

	async function removeDirectory(path: string): Promise<void> {
		try {
			if (await exists(path)) await unlink(path);
		} catch (error) {
			logger.warn('Removing a shared file failed', error);
		}
	}

	// The previous run of the app may have ended before it removed its files.
	const startupCleanup = removeDirectory(SHARE_DIRECTORY);

	return {
		async shareFile({ fileName, mimeType, bytes }) {
			await startupCleanup;
			const isAndroid = Platform.OS === 'android';
			const directory = `${SHARE_DIRECTORY}/${++shareCount}`;
			try {
				await mkdir(directory);
				await writeFile(`${directory}/${fileName}`, toBase64(bytes), 'base64');
				const url = `file://${encodeURI(directory)}/${encodeURIComponent(fileName)}`;
				const { success } = await Share.open({ url, type: mimeType, failOnCancel: false });
				// Most Android apps return no result, which the library reports as a cancellation.
				return success || isAndroid ? 'shared' : 'cancelled';
			} finally {
				const retentionMs = isAndroid ? ANDROID_FILE_RETENTION_MS : 0;
				clock.setTimer(retentionMs, () => void removeDirectory(directory));
			}
		},

		async shareText(text) {
			await Share.open({ message: text, failOnCancel: false });
		},
	};
}

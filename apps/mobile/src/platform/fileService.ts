import {
	MainBundlePath,
	readFile,
	readFileAssets,
	stat,
	unlink,
} from '@dr.pogodin/react-native-fs';
import { EngineError } from '@hallvote/engine';
import { fromBase64 } from '@hallvote/protocol';
import {
	type DocumentPickerResponse,
	errorCodes,
	isErrorWithCode,
	keepLocalCopy,
	pick,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { launchImageLibrary } from 'react-native-image-picker';
import type { FileService } from '../providers/PlatformServices';

/** Even an incompressible RGBA image of this size, at 410 kB, fits MAX_ICON_BYTES. */
const MAX_ICON_SIZE_PIXELS = 320;
const FONT_FILE_NAME = 'Inter-SemiBold.ttf';

async function pickDocument(): Promise<DocumentPickerResponse | undefined> {
	try {
		// No type filter: providers disagree on the MIME type of a CSV file.
		const [document] = await pick();
		return document;
	} catch (error) {
		if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return undefined;
		throw error;
	}
}

/** Returns the path of a copy, which is alone in a new directory. */
async function copyToCache(uri: string): Promise<string> {
	const [copy] = await keepLocalCopy({
		files: [{ uri, fileName: 'import' }],
		destination: 'cachesDirectory',
	});
	if (copy.status === 'error') throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
	return decodeURIComponent(copy.localUri.replace(/^file:\/+/, '/'));
}

export const fileService: FileService = {
	async pickFile(maxByteLength) {
		const document = await pickDocument();
		if (!document) return { status: 'cancelled' };
		const fileName = document.name ?? '';
		if ((document.size ?? 0) > maxByteLength) return { status: 'tooLarge', fileName };

		const path = await copyToCache(document.uri);
		try {
			// A provider need not report a size.
			if ((await stat(path)).size > maxByteLength) return { status: 'tooLarge', fileName };
			return { status: 'picked', fileName, bytes: fromBase64(await readFile(path, 'base64')) };
		} finally {
			await unlink(path.slice(0, path.lastIndexOf('/')));
		}
	},

	async pickIcon() {
		const response = await launchImageLibrary({
			mediaType: 'photo',
			maxWidth: MAX_ICON_SIZE_PIXELS,
			maxHeight: MAX_ICON_SIZE_PIXELS,
			// Below 1, this also makes the library convert a small WebP or HEIC file to JPEG.
			quality: 0.8,
			assetRepresentationMode: 'compatible',
			includeBase64: true,
		});
		if (response.didCancel) return undefined;
		const { base64, type } = response.assets?.[0] ?? {};
		if (!base64) throw new Error(`launchImageLibrary failed with errorCode ${response.errorCode}`);
		// Android converts a GIF too, although it still reports this type. iOS returns it unchanged.
		if (Platform.OS === 'ios' && type === 'image/gif') {
			throw new EngineError('iconInvalid', 'type is image/gif, expected image/jpg or image/png');
		}
		return fromBase64(base64);
	},

	async readFontFile() {
		return fromBase64(
			Platform.OS === 'android'
				? await readFileAssets(`fonts/${FONT_FILE_NAME}`, 'base64')
				: await readFile(`${MainBundlePath}/${FONT_FILE_NAME}`, 'base64'),
		);
	},
};

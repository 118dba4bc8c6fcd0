import { files, nativeModules } from './nativeModules';
import { fileService } from '../fileService';
import { setPlatform } from './setPlatform';

const { ImagePicker, ReactNativeFs, RNDocumentPicker } = nativeModules;
const BYTES = Uint8Array.of(0, 255, 128);
const BYTES_BASE64 = 'AP+A';

function mockDocumentPicker({ size }: { size: number | null }) {
	RNDocumentPicker.pick.mockResolvedValue([{ uri: 'content://drive/1', name: 'año.csv', size }]);
	RNDocumentPicker.keepLocalCopy.mockImplementation(async () => {
		files.set('/cache/new directory/import', BYTES_BASE64);
		return [{ status: 'success', localUri: 'file:///cache/new%20directory/import' }];
	});
}

function mockImagePicker(response: object) {
	ImagePicker.launchImageLibrary.mockImplementation((_options, callback) => callback(response));
}

describe('pickFile', () => {
	it('reads a file of exactly maxByteLength', async () => {
		mockDocumentPicker({ size: 3 });

		expect(await fileService.pickFile(3)).toEqual({
			status: 'picked',
			fileName: 'año.csv',
			bytes: BYTES,
		});
	});

	it('removes its copy of the file', async () => {
		mockDocumentPicker({ size: 3 });

		await fileService.pickFile(3);

		expect(files.size).toBe(0);
	});

	it('refuses a larger file without copying it', async () => {
		mockDocumentPicker({ size: 3 });

		expect(await fileService.pickFile(2)).toEqual({ status: 'tooLarge', fileName: 'año.csv' });
		expect(RNDocumentPicker.keepLocalCopy).not.toHaveBeenCalled();
	});

	it('refuses a larger file of unreported size without reading it', async () => {
		mockDocumentPicker({ size: null });

		expect((await fileService.pickFile(2)).status).toBe('tooLarge');
		expect(ReactNativeFs.readFile).not.toHaveBeenCalled();
	});

	it('reports a dismissed picker as cancelled', async () => {
		RNDocumentPicker.pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

		expect(await fileService.pickFile(3)).toEqual({ status: 'cancelled' });
	});

	it('rejects when the provider cannot supply the file', async () => {
		mockDocumentPicker({ size: 3 });
		RNDocumentPicker.keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'offline' }]);

		await expect(fileService.pickFile(3)).rejects.toThrow('offline');
	});
});

describe('pickIcon', () => {
	it('returns the bytes of the image', async () => {
		mockImagePicker({ assets: [{ base64: BYTES_BASE64 }] });

		expect(await fileService.pickIcon()).toEqual(BYTES);
	});

	it('returns undefined when cancelled', async () => {
		mockImagePicker({ didCancel: true });

		expect(await fileService.pickIcon()).toBeUndefined();
	});

	it('refuses a GIF on iOS, which does not convert it', async () => {
		mockImagePicker({ assets: [{ base64: BYTES_BASE64, type: 'image/gif' }] });

		await expect(fileService.pickIcon()).rejects.toMatchObject({ code: 'iconInvalid' });
	});

	it('accepts a GIF on Android, which converts it', async () => {
		setPlatform('android');
		mockImagePicker({ assets: [{ base64: BYTES_BASE64, type: 'image/gif' }] });

		expect(await fileService.pickIcon()).toEqual(BYTES);
	});

	it('rejects when the picker fails', async () => {
		mockImagePicker({ errorCode: 'others' });

		await expect(fileService.pickIcon()).rejects.toThrow('errorCode others');
	});
});

it.each([
	['android', '/assets/fonts/Inter-SemiBold.ttf'],
	['ios', '/bundle/Inter-SemiBold.ttf'],
] as const)('reads the font on %s from %s', async (platform, path) => {
	setPlatform(platform);
	files.set(path, BYTES_BASE64);

	expect(await fileService.readFontFile()).toEqual(BYTES);
});

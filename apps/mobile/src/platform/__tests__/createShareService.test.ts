import { files, nativeModules } from './nativeModules';
import { createShareService } from '../createShareService';
import { systemEnvironment } from '../systemEnvironment';
import { setPlatform } from './setPlatform';

const { open } = nativeModules.RNShare;
const FILE = { fileName: 'Año #1.csv', mimeType: 'text/csv', bytes: Uint8Array.of(0, 255, 128) };

function shareFile() {
	return createShareService(systemEnvironment).shareFile(FILE);
}

it('opens the share sheet on a URL of the written file', async () => {
	let sharedContent;
	open.mockImplementation(async ({ urls }) => {
		sharedContent = files.get(decodeURIComponent(new URL(urls[0]).pathname));
		return { success: true };
	});

	await shareFile();

	expect(sharedContent).toBe('AP+A');
});

it.each([
	['ios', true, 'shared'],
	['ios', false, 'cancelled'],
	['android', false, 'shared'],
] as const)('on %s reports a success of %s as %s', async (platform, success, expected) => {
	setPlatform(platform);
	open.mockResolvedValue({ success });

	expect(await shareFile()).toBe(expected);
});

it('removes the file when sharing fails', async () => {
	open.mockRejectedValue(new Error('activityError'));

	await expect(shareFile()).rejects.toThrow('activityError');
	await jest.advanceTimersByTimeAsync(0);

	expect(files.size).toBe(0);
});

it('gives an Android app ten minutes to read the file', async () => {
	setPlatform('android');
	open.mockResolvedValue({ success: true });
	await shareFile();

	await jest.advanceTimersByTimeAsync(10 * 60_000 - 1);
	const fileCountBeforeTimeout = files.size;
	await jest.advanceTimersByTimeAsync(1);

	expect([fileCountBeforeTimeout, files.size]).toEqual([1, 0]);
});

it('removes only the shared files of an earlier run', async () => {
	files.set('/cache/share/1/passes.pdf', '').set('/cache/other', '');

	createShareService(systemEnvironment);
	await jest.advanceTimersByTimeAsync(0);

	expect([...files.keys()]).toEqual(['/cache/other']);
});

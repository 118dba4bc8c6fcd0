import fontUrl from '@hallvote/mobile/assets/fonts/Inter-SemiBold.ttf';
import type { FileService, ShareService } from '@hallvote/mobile/src/providers/PlatformServices';
import { showSystemDialog } from './systemDialog';

const ICON_SIZE_PIXELS = 512;

export function selectFile(accept: string): Promise<File | undefined> {
	const input = Object.assign(document.createElement('input'), { type: 'file', accept });
	return new Promise((resolve) => {
		input.onchange = input.oncancel = () => resolve(input.files?.[0]);
		input.click();
	});
}

async function readBytes(source: Blob | Response): Promise<Uint8Array> {
	return new Uint8Array(await source.arrayBuffer());
}

async function resizeIcon(file: File): Promise<Uint8Array> {
	const image = await createImageBitmap(file);
	const scale = ICON_SIZE_PIXELS / Math.max(image.width, image.height);
	const canvas = new OffscreenCanvas(
		Math.ceil(image.width * scale),
		Math.ceil(image.height * scale),
	);
	canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
	return readBytes(await canvas.convertToBlob({ type: 'image/jpeg' }));
}

export const fileService: FileService = {
	async pickFile(maxByteLength) {
		const file = await selectFile('*');
		if (!file) return { status: 'cancelled' };
		if (file.size > maxByteLength) return { status: 'tooLarge', fileName: file.name };
		return { status: 'picked', fileName: file.name, bytes: await readBytes(file) };
	},
	async pickIcon() {
		const file = await selectFile('image/*');
		return file && resizeIcon(file);
	},
	readFontFile: async () => readBytes(await fetch(fontUrl)),
};

/** The share sheet offers to download a file, or to copy text. */
export const shareService: ShareService = {
	async shareFile({ fileName, mimeType, bytes }) {
		const content = { message: fileName, confirmLabel: 'Download', cancelLabel: 'Cancel' };
		if (!(await showSystemDialog(content))) return 'cancelled';
		const href = URL.createObjectURL(new Blob([bytes.slice()], { type: mimeType }));
		Object.assign(document.createElement('a'), { href, download: fileName }).click();
		URL.revokeObjectURL(href);
		return 'shared';
	},
	async shareText(text) {
		if (await showSystemDialog({ message: text, confirmLabel: 'Copy', cancelLabel: 'Cancel' })) {
			await navigator.clipboard.writeText(text);
		}
	},
};

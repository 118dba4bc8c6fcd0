import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { PDFiumLibrary } from '@hyzyla/pdfium';
import jsQR from 'jsqr';

export const FONT_BYTES = new Uint8Array(
	readFileSync(join(__dirname, '../../../../../apps/mobile/assets/fonts/Inter-SemiBold.ttf')),
);

const BYTES_PER_PIXEL = 4;

/** Reads a PDF with PDFium, the renderer of Chrome and Android. */
export async function readPdfPages({ bytes }) {
	const library = await PDFiumLibrary.init();
	return [...(await library.loadDocument(bytes)).pages()];
}

export function getPageText(page) {
	return page.getText().replace(/\s+/g, ' ');
}

/** Renders `page`, and decodes the QR code in each of `boxes`, which are in points. */
export async function scanQrCodes(page, boxes, pixelsPerPoint) {
	const image = await page.render({ scale: pixelsPerPoint, render: 'bitmap' });
	return boxes.map((box) => {
		const [x, y, width, height] = [box.x, box.y, box.width, box.height].map((length) =>
			Math.floor(length * pixelsPerPoint),
		);
		const rows = Array.from({ length: height }, (_, rowIndex) => {
			const start = ((y + rowIndex) * image.width + x) * BYTES_PER_PIXEL;
			return image.data.subarray(start, start + width * BYTES_PER_PIXEL);
		});
		return jsQR(Buffer.concat(rows), width, height, { inversionAttempts: 'dontInvert' })?.data;
	});
}

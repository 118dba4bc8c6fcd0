import {
	concatTransformationMatrix,
	drawObject,
	type PDFPage,
	popGraphicsState,
	pushGraphicsState,
} from '@cantoo/pdf-lib';
import { zlibSync } from 'fflate';
import { type Bitmap2D, correction, generate, mode } from 'lean-qr';
import type { Point } from './Canvas';

// Some viewers smooth an enlarged image. At four pixels per module, that blurs only the edges.
const PIXELS_PER_MODULE = 4;
const MODULES_PER_BYTE = 2;

// Scoring all eight masks takes most of an encoder's time. Links are random data, for which every
// mask gives a balanced pattern.
const MASK_PATTERN = 2;

/** Returns an image with one bit per pixel, in which 0 is black. */
function rasterizeModules(modules: Bitmap2D): Uint8Array {
	const bytesPerRow = Math.ceil(modules.size / MODULES_PER_BYTE);
	const pixels = new Uint8Array(bytesPerRow * modules.size * PIXELS_PER_MODULE);
	const row = new Uint8Array(bytesPerRow);
	for (let y = 0; y < modules.size; y++) {
		for (let x = 0; x < modules.size; x += MODULES_PER_BYTE) {
			row[x / MODULES_PER_BYTE] =
				(modules.get(x, y) ? 0 : 0xf0) | (modules.get(x + 1, y) ? 0 : 0x0f);
		}
		for (let offset = 0; offset < PIXELS_PER_MODULE; offset++) {
			pixels.set(row, (y * PIXELS_PER_MODULE + offset) * bytesPerRow);
		}
	}
	return pixels;
}

/**
 * Draws `link` as an image, which is a tenth of the size of its modules as rectangles. The caller
 * leaves a white margin of four modules around it.
 */
export function drawQrCode(page: PDFPage, link: string, topLeft: Point, sideLength: number): void {
	const modules = generate(mode.ascii(link), {
		minCorrectionLevel: correction.M,
		mask: MASK_PATTERN,
	});
	const { context } = page.doc;
	// `context.flateStream` has no level option, and its default takes several times as long.
	const image = context.stream(zlibSync(rasterizeModules(modules), { level: 1 }), {
		Filter: 'FlateDecode',
		Type: 'XObject',
		Subtype: 'Image',
		Width: modules.size * PIXELS_PER_MODULE,
		Height: modules.size * PIXELS_PER_MODULE,
		ColorSpace: 'DeviceGray',
		BitsPerComponent: 1,
	});
	const bottom = page.getHeight() - topLeft.y - sideLength;
	page.pushOperators(
		pushGraphicsState(),
		concatTransformationMatrix(sideLength, 0, 0, sideLength, topLeft.x, bottom),
		drawObject(page.node.newXObject('QrCode', context.register(image))),
		popGraphicsState(),
	);
}

import jsQR from 'jsqr';

const IMAGE_WIDTH_PIXELS = 720;
const QUIET_ZONE_PIXELS = 40;

/** Rasterises the image on white, and returns the text of the QR code in it, if any. */
export async function decodeQrCode(imageUrl: string): Promise<string | undefined> {
	const image = Object.assign(new Image(), { src: imageUrl });
	try {
		await image.decode();
	} catch {
		// A file that the browser cannot display holds no QR code.
		return undefined;
	}
	const imageHeight = Math.round((IMAGE_WIDTH_PIXELS * image.height) / image.width);
	const width = IMAGE_WIDTH_PIXELS + 2 * QUIET_ZONE_PIXELS;
	const height = imageHeight + 2 * QUIET_ZONE_PIXELS;
	const context = new OffscreenCanvas(width, height).getContext('2d');
	if (!context) throw new Error('OffscreenCanvas has no 2d context');
	context.fillStyle = 'white';
	context.fillRect(0, 0, width, height);
	context.drawImage(image, QUIET_ZONE_PIXELS, QUIET_ZONE_PIXELS, IMAGE_WIDTH_PIXELS, imageHeight);
	return jsQR(context.getImageData(0, 0, width, height).data, width, height)?.data;
}

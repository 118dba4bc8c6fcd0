import type { Phone } from '../../support/Phone';

/** Returns a PNG file of two houses beside a river. `phone` must be headless. */
export async function drawGroupIcon(phone: Phone) {
	return phone.headless.evaluate(async () => {
		const canvas = new OffscreenCanvas(224, 224);
		const context = canvas.getContext('2d')!;
		context.scale(4, 4);
		const shapes = {
			'#0B6679': 'M0 0h56v56H0Z',
			'#FFD98A': 'M38 14a5 5 0 1 0 10 0a5 5 0 1 0-10 0',
			'#FFFFFF': 'M10 36V24l9-7l9 7v12h-7v-8h-4v8ZM30 36v-9l7-5l7 5v9h-5v-6h-4v6Z',
			'#7FD6E8': 'M0 43q7-5 14 0t14 0t14 0t14 0v13H0Z',
		};
		for (const [color, path] of Object.entries(shapes)) {
			context.fillStyle = color;
			context.fill(new Path2D(path));
		}
		return new Uint8Array(await (await canvas.convertToBlob()).arrayBuffer());
	});
}

const MIN_QR_CODE_SIZE_PIXELS = 150;
const CAPTURE_TIMEOUT_MS = 2_000;

function openCaptureChannel(phoneId: string): BroadcastChannel {
	return new BroadcastChannel(`screen/${phoneId}`);
}

function isVisibleSquare(svg: SVGSVGElement): boolean {
	const { x, y, width, height } = svg.getBoundingClientRect();
	const isSquare = width >= MIN_QR_CODE_SIZE_PIXELS && Math.round(width) === Math.round(height);
	return isSquare && svg.contains(document.elementFromPoint(x + width / 2, y + height / 2));
}

/** A page cannot rasterise its own HTML, so a capture holds only the SVG that could be a QR code. */
function captureOwnScreen(): string | null {
	const svg = Array.from(document.querySelectorAll('svg')).find(isVisibleSquare);
	if (!svg) return null;
	return `data:image/svg+xml,${encodeURIComponent(new XMLSerializer().serializeToString(svg))}`;
}

/** Answers the `captureScreen` calls of other tabs and frames. */
export function serveScreenCaptures(phoneId: string): void {
	const channel = openCaptureChannel(phoneId);
	channel.onmessage = () => channel.postMessage({ imageUrl: captureOwnScreen() });
}

/** Returns an image URL, or null if that phone is not running or draws nothing like a QR code. */
export function captureScreen(phoneId: string): Promise<string | null> {
	const channel = openCaptureChannel(phoneId);
	return new Promise<string | null>((resolve) => {
		channel.onmessage = ({ data }) => {
			if (data !== 'request') resolve(data.imageUrl);
		};
		channel.postMessage('request');
		setTimeout(() => resolve(null), CAPTURE_TIMEOUT_MS);
	}).finally(() => channel.close());
}

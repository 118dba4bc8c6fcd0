import type { ScannerViewProps } from '@hallvote/mobile/src/providers/PlatformServices';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import type { SettingsStore } from '../settings/SettingsStore';
import { decodeQrCode } from './decodeQrCode';
import { captureScreen } from './screenCapture';

const FRAME_INTERVAL_MS = 400;

interface FakeScannerViewProps extends ScannerViewProps {
	settingsStore: SettingsStore;
}

async function captureFrame(settingsStore: SettingsStore): Promise<string | null> {
	const { cameraTarget } = settingsStore.getSettings();
	if (!cameraTarget) return null;
	return 'phoneId' in cameraTarget ? captureScreen(cameraTarget.phoneId) : cameraTarget.imageUrl;
}

/** Like a real camera, it reports a QR code again for every frame in which the code is visible. */
export function FakeScannerView(props: FakeScannerViewProps): ReactElement {
	const { settingsStore, isTorchOn } = props;
	const [imageUrl, setImageUrl] = useState<string | null>(null);
	const reportCode = useEffectEvent(props.onCodeScanned);

	useEffect(() => {
		let isMounted = true;
		async function scanFrame(): Promise<void> {
			const frameUrl = await captureFrame(settingsStore);
			setImageUrl(frameUrl);
			const text = frameUrl && (await decodeQrCode(frameUrl));
			if (!isMounted) return;
			if (text) reportCode(text);
			setTimeout(scanFrame, FRAME_INTERVAL_MS);
		}
		void scanFrame();
		return () => {
			isMounted = false;
		};
	}, [settingsStore]);

	return (
		<div className="camera" data-torch={isTorchOn}>
			{imageUrl && <img src={imageUrl} alt="" />}
		</div>
	);
}

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Camera, CameraType, type CodeFormat } from 'react-native-camera-kit';
import type { ScannerViewProps } from '../providers/PlatformServices';

const BARCODE_TYPES: CodeFormat[] = ['qr'];
const SCAN_INTERVAL_MS = 500;

export function CameraScannerView({ isTorchOn, onCodeScanned }: ScannerViewProps): ReactElement {
	return (
		<Camera
			style={StyleSheet.absoluteFill}
			cameraType={CameraType.Back}
			resizeMode="cover"
			torchMode={isTorchOn ? 'on' : 'off'}
			scanBarcode
			showFrame={false}
			allowedBarcodeTypes={BARCODE_TYPES}
			scanThrottleDelay={SCAN_INTERVAL_MS}
			onReadCode={(event) => onCodeScanned(event.nativeEvent.codeStringValue)}
		/>
	);
}

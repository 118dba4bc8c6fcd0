import type { KeyValueStorage, RelayNetwork, SecureStorage } from '@hallvote/engine';
import type { BleAdapter, Environment, Unsubscribe } from '@hallvote/mesh';
import type { Coordinate, Geofence, Position, SignatureVerifier } from '@hallvote/protocol';
import type { ComponentType } from 'react';

export type PermissionName = 'bluetooth' | 'camera' | 'location';

/** `denied` can still be requested. `blocked` can be changed only in the system settings. */
export type PermissionStatus = 'granted' | 'denied' | 'blocked' | 'unavailable';

export interface PermissionService {
	/** Never shows a prompt. */
	checkPermission(name: PermissionName): Promise<PermissionStatus>;
	requestPermission(name: PermissionName): Promise<PermissionStatus>;
	/** Opens the system settings as near to `page` as the platform allows. */
	openSettings(page: 'app' | 'bluetooth' | 'location'): Promise<void>;
}

export type LocationResult =
	| { status: 'located'; position: Position }
	| { status: 'approximateOnly' | 'servicesDisabled' | 'noFix' };

export interface LocationService {
	/** Takes a fresh fix, with a timeout. Requires the location permission. */
	getCurrentPosition(): Promise<LocationResult>;
}

export type PickFileResult =
	| { status: 'picked'; fileName: string; bytes: Uint8Array }
	| { status: 'tooLarge'; fileName: string }
	| { status: 'cancelled' };

export interface SharedFile {
	fileName: string;
	mimeType: string;
	bytes: Uint8Array;
}

export interface FileService {
	/** A file larger than `maxByteLength` is not read. */
	pickFile(maxByteLength: number): Promise<PickFileResult>;
	/** Returns a JPEG or PNG file resized to fit `MAX_ICON_BYTES`, or undefined if cancelled. */
	pickIcon(): Promise<Uint8Array | undefined>;
	/** Returns the bundled Inter SemiBold TrueType file, for embedding in a PDF. */
	readFontFile(): Promise<Uint8Array>;
}

export interface ShareService {
	/** Opens the share sheet on a temporary file, and removes that file afterwards. */
	shareFile(file: SharedFile): Promise<'shared' | 'cancelled'>;
	shareText(text: string): Promise<void>;
}

export interface BackgroundService {
	/** Keeps the app running with the screen locked. Android shows `notification` meanwhile. */
	startTask(notification: { title: string; description: string }): Promise<void>;
	stopTask(): Promise<void>;
}

export interface DeviceService {
	/** BCP 47 tags, most preferred first. */
	getPreferredLanguageTags(): string[];
	readClipboardText(): Promise<string>;
	setKeepAwake(isEnabled: boolean): void;
	vibrate(): void;
	/** Reports the link that launched the app, if any, and every link opened later. */
	observeDeepLinks(listener: (url: string) => void): Unsubscribe;
}

/** The camera preview. It fills its parent and draws no overlay. */
export interface ScannerViewProps {
	isTorchOn: boolean;
	/** Can be called repeatedly for one QR code. */
	onCodeScanned(text: string): void;
}

export interface MapViewport {
	center: Coordinate;
	/** The distance across the shorter side of the view. */
	spanMeters: number;
}

/** Map tiles with a geofence overlay. It fills its parent, and the user can pan and zoom. */
export interface MapViewProps {
	/** The map moves to this viewport whenever the object changes. */
	viewport: MapViewport;
	/** While it is being drawn, a polygon can have fewer than three points. */
	geofence: Geofence | null;
	strokeColor: string;
	fillColor: string;
	onCoordinatePressed(coordinate: Coordinate): void;
}

/** Everything that the app needs from the device. The entry point passes it to `App`. */
export interface PlatformServices {
	environment: Environment;
	storage: KeyValueStorage;
	secureStorage: SecureStorage;
	verifier: SignatureVerifier;
	/** Reports `unauthorized`, without prompting, until the Bluetooth permission is granted. */
	bleAdapter: BleAdapter;
	/**
	 * Reports now, and on each change, whether Bluetooth scans fail because Location is switched off.
	 * That happens only on Android 11 and earlier. Other phones can still connect to this one.
	 */
	observeScanBlocked?(listener: (isScanBlocked: boolean) => void): Unsubscribe;
	relayNetwork: RelayNetwork;
	permissions: PermissionService;
	location: LocationService;
	files: FileService;
	sharing: ShareService;
	background: BackgroundService;
	device: DeviceService;
	ScannerView: ComponentType<ScannerViewProps>;
	/** Null if this build cannot show map tiles. Mounting it makes network calls. */
	MapView: ComponentType<MapViewProps> | null;
}

import { NativeModules, Platform } from 'react-native';

// Babel replaces these variables with their values. See ../../buildVariables.js.
declare const process: {
	env: { HALLVOTE_RELAY_URL?: string; HALLVOTE_ANDROID_MAPS_API_KEY?: string };
};

const DEVELOPMENT_RELAY_PORT = 8000;

/** A release build always has the setting. Without it, a debug build uses Metro's host. */
export function getRelayUrl(): string {
	if (process.env.HALLVOTE_RELAY_URL) return process.env.HALLVOTE_RELAY_URL.replace(/\/$/, '');
	const bundleUrl: string = NativeModules.SourceCode.getConstants().scriptURL;
	const metroHost = /^https?:\/\/([^/:]+)/.exec(bundleUrl)?.[1] ?? 'localhost';
	return `http://${metroHost}:${DEVELOPMENT_RELAY_PORT}`;
}

/** Google Maps crashes the app if it is mounted without an API key. Apple Maps needs none. */
export function isMapAvailable(): boolean {
	return Platform.OS === 'ios' || Boolean(process.env.HALLVOTE_ANDROID_MAPS_API_KEY);
}

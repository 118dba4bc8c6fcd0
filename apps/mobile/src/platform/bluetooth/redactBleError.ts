import { BleError } from 'react-native-ble-plx';

/** Keeps only the codes of a BleError. Its message names the peer, which must not be logged. */
export function redactBleError(error: unknown): unknown {
	if (!(error instanceof BleError)) return error;
	const { errorCode, attErrorCode, androidErrorCode, iosErrorCode } = error;
	const platformCode = attErrorCode ?? androidErrorCode ?? iosErrorCode;
	return new Error(`BleError with errorCode ${errorCode} and platformCode ${platformCode}`);
}

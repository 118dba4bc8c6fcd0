import './nativeModules';
import { fromHex } from '@hallvote/protocol';
import { verifyWithQuickCrypto } from '../verifyWithQuickCrypto';

// RFC 8032, section 7.1, test 2.
const PUBLIC_KEY = fromHex('3d4017c3e843895a92b70aa74d1b7ebc9c982ccf2ec4968cc0cd55f12af4660c');
const MESSAGE_BYTE = 0x72;
const SIGNATURE = fromHex(
	'92a009a9f0d4cab8720e820b5f642540a2b27b5416503f8fb3762223ebdb69da' +
		'085ac1e43e15996e458f3613d0f11d8c387b2eaeb4302aeeb00d291612bb0c00',
);

jest.useRealTimers();

it('accepts a valid signature', async () => {
	expect(await verifyWithQuickCrypto(PUBLIC_KEY, Uint8Array.of(MESSAGE_BYTE), SIGNATURE)).toBe(
		true,
	);
});

it('resolves false for a different message', async () => {
	expect(await verifyWithQuickCrypto(PUBLIC_KEY, Uint8Array.of(0), SIGNATURE)).toBe(false);
});

it('reads only the viewed part of a larger buffer', async () => {
	const message = Uint8Array.of(0, MESSAGE_BYTE, 0).subarray(1, 2);

	expect(await verifyWithQuickCrypto(PUBLIC_KEY, message, SIGNATURE)).toBe(true);
});

import { createHash, hkdfSync } from 'node:crypto';
import { computeVoterHash, deriveVoterKeyPair, formatKeyFingerprint } from '../..';
import { TestGroup } from '../../../test/TestGroup';

const group = new TestGroup();
const deviceSeed = '11'.repeat(32);
const decodeHex = (text) => Buffer.from(text.replaceAll('-', ''), 'hex');

it('derives the relay token as the protocol page defines it', () => {
	const salt = decodeHex(`${group.creator.publicKey}00`);

	const expectedToken = hkdfSync(
		'sha256',
		group.keys.inviteKey,
		salt,
		'hallvote/v1/relay-token',
		32,
	);

	expect(group.keys.relayToken).toBe(Buffer.from(expectedToken).toString('hex'));
});

it('hashes the group id and the voter key into the voter hash', () => {
	const { publicKey } = group.createKeyPair();

	const expectedHash = createHash('sha256')
		.update(decodeHex(group.keys.groupId + publicKey))
		.digest('hex');

	expect(computeVoterHash(group.keys.groupId, publicKey)).toBe(expectedHash);
});

it('derives different voter keys for one phone in two groups', () => {
	expect(deriveVoterKeyPair(deviceSeed, group.keys)).not.toEqual(
		deriveVoterKeyPair(deviceSeed, new TestGroup(2).keys),
	);
});

it('formats a fingerprint in blocks of four digits', () => {
	expect(formatKeyFingerprint('00'.repeat(32))).toBe('6668 7AAD F862 BD77 6C8F C18B');
});

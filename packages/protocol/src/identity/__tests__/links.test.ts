import fc from 'fast-check';
import {
	formatInviteLink,
	formatMemberCode,
	issueVoterCredential,
	parseInviteLink,
	parseMemberCode,
	toBase64url,
} from '../..';
import { TestGroup } from '../../../test/TestGroup';

const group = new TestGroup();
const { invite } = group;
const memberCode = { groupId: invite.groupId, adminKey: group.creator.publicKey };

describe('an invite link', () => {
	it('round-trips with a credential and the longest name', () => {
		const credential = issueVoterCredential(invite.groupId, group.creator, group.random.getBytes);
		const longestInvite = { ...invite, credential, name: '🗳'.repeat(60) };

		expect(parseInviteLink(formatInviteLink(longestInvite))).toEqual(longestInvite);
	});

	it('is found inside a pasted message', () => {
		expect(parseInviteLink(`Join us: <${group.getInviteLink()}>.\nSee you there`)).toEqual(invite);
	});

	it.each([
		['creator key', { creatorKey: group.createKeyPair().publicKey }],
		['relay flag', { isRelayEnabled: true }],
		['invite key', { inviteKey: '00'.repeat(32) }],
	])('is invalid with an altered %s', (_, changes) => {
		expect(parseInviteLink(formatInviteLink({ ...invite, ...changes }))).toBeUndefined();
	});

	it('is invalid when cut at any length', () => {
		const link = group.getInviteLink();

		const parsedPrefixes = Array.from(link, (_, length) => parseInviteLink(link.slice(0, length)));

		expect(new Set(parsedPrefixes)).toEqual(new Set([undefined]));
	});

	it('is invalid with arbitrary data', () => {
		fc.assert(
			fc.property(fc.uint8Array({ maxLength: 200, size: 'max' }), (bytes) => {
				expect(parseInviteLink(`hallvote://join?d=${toBase64url(bytes)}`)).toBeUndefined();
			}),
			{ seed: 1, numRuns: 500 },
		);
	});
});

describe('a member code', () => {
	it('round-trips', () => {
		expect(parseMemberCode(formatMemberCode(memberCode))).toEqual(memberCode);
	});

	it('is not an invite', () => {
		expect(parseInviteLink(formatMemberCode(memberCode))).toBeUndefined();
	});
});

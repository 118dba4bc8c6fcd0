export { computeSha256 } from './crypto/hashing';
export {
	createKeyPair,
	KEY_BYTES,
	type KeyPair,
	prepareSigning,
	SIGNATURE_BYTES,
} from './crypto/keyPair';
export * from './crypto/openSslVerifier';
export * from './crypto/secretbox';
export type { SignatureVerifier } from './crypto/signatureVerification';
export * from './encoding/bytes';
export {
	createBytesSchema,
	createHexListSchema,
	decodeMessagePack,
	encodeMessagePack,
	type Schema,
	timestampSchema,
	unsignedIntegerSchema,
	uuidSchema,
} from './encoding/schemas';
export {
	collapseWhitespace,
	compareStrings,
	countCodePoints,
	isPrintableText,
	sanitizeText,
} from './encoding/text';
export { formatUuidV8, parseUuid } from './encoding/uuid';
export * from './events/EnvelopeCodec';
export * from './events/event';
export {
	encodeVoteMessage,
	verifyEventSignature,
	verifyVoteSignature,
} from './events/eventSignature';
export * from './events/payloadEncoding';
export * from './events/receipt';
export * from './geofence/geofence';
export * from './group/GroupState';
export * from './identity/groupKeys';
export * from './identity/identities';
export * from './identity/links';
export {
	CREDENTIAL_UPDATE_SALT_BYTES,
	getVoidedKeyPrefix,
	isCredentialVoided,
	issueVoterCredential,
	verifyCredentialProof,
	type VoterCredential,
} from './identity/voterCredential';
export * from './limits';
export * from './polls/outcome';
export * from './polls/poll';
export * from './polls/pollContent';
export * from './polls/result';
export {
	type Choice,
	findChoiceError,
	findVoteError,
	isVoteInTime,
	normalizeChoice,
	type Vote,
	type VoteError,
	type VotePayload,
} from './polls/vote';
export { hasPrecedence, VoteCounter, type VoteStatus } from './polls/VoteCounter';

// Text limits count Unicode code points.
export const MAX_GROUP_NAME_LENGTH = 60;
export const MAX_POLL_TITLE_LENGTH = 200;
export const MAX_OPTION_LABEL_LENGTH = 200;
export const MAX_WRITE_IN_LENGTH = 200;
export const MAX_CHAT_TEXT_LENGTH = 500;

export const MIN_OPTION_COUNT = 2;
export const MAX_OPTION_COUNT = 20;
export const MAX_QUORUM = 1_000_000;

/** A result is flooded to every phone, so it lists only the most frequent write-ins. */
export const MAX_RESULT_WRITE_IN_COUNT = 20;
export const MAX_RECEIPT_VOTE_COUNT = 256;

export const MAX_CREDENTIAL_BATCH_SIZE = 2_000;
export const MAX_VOIDED_CREDENTIAL_COUNT = 6_000;

/** Nonce and ciphertext together. */
export const MAX_ENVELOPE_BODY_BYTES = 65_536;
export const MAX_ENCRYPTED_ICON_BYTES = 512_000;

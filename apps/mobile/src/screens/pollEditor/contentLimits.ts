import {
	MAX_OPTION_COUNT,
	MAX_OPTION_LABEL_LENGTH,
	MAX_POLL_TITLE_LENGTH,
	MAX_QUORUM,
	MIN_OPTION_COUNT,
} from '@hallvote/protocol';

/** Interpolation values for the messages that describe a `PollContentError`. */
export const CONTENT_LIMITS = {
	maxTitleLength: MAX_POLL_TITLE_LENGTH,
	minOptionCount: MIN_OPTION_COUNT,
	maxOptionCount: MAX_OPTION_COUNT,
	maxOptionLength: MAX_OPTION_LABEL_LENGTH,
	maxQuorum: MAX_QUORUM,
} as const;

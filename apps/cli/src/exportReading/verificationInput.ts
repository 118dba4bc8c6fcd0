import {
	EXPORT_FORMAT_VERSION,
	type ExportedAdminEvent,
	type ExportedVote,
	type ExportSource,
} from '@hallvote/formats/export';
import {
	isPrintableText,
	KEY_BYTES,
	type Schema,
	SIGNATURE_BYTES,
	timestampSchema,
	unsignedIntegerSchema,
} from '@hallvote/protocol';
import * as v from 'valibot';
import { InputError } from '../InputError';
import { quoteValue } from '../messages';

/** The values of an export from which all of its other values are derived. */
export interface VerificationInput {
	exportedAt: number;
	group: ExportSource['group'];
	polls: { id: string }[];
	adminEvents: ExportedAdminEvent[];
	votes: ExportedVote[];
}

function createHexTextSchema(byteLength: number): Schema<string> {
	return v.pipe(v.string(), v.regex(new RegExp(`^[0-9a-f]{${2 * byteLength}}$`)));
}

const keySchema = createHexTextSchema(KEY_BYTES);
const signatureSchema = createHexTextSchema(SIGNATURE_BYTES);
const uuidTextSchema = v.pipe(
	v.string(),
	v.regex(/^[0-9a-f]{8}-[0-9a-f]{4}-8[0-9a-f]{3}-[89ab][0-9a-f]{3}-[0-9a-f]{12}$/),
);

const adminEventSchema: Schema<ExportedAdminEvent> = v.object({
	type: v.picklist(['admin.add', 'poll.upsert', 'poll.state', 'poll.result']),
	pubKey: keySchema,
	sig: signatureSchema,
	payload: v.pipe(
		v.string(),
		v.check((text) => text.length % 2 === 0 && !/[^0-9a-f]/.test(text)),
	),
});

const voteSchema: Schema<ExportedVote> = v.object({
	pollId: uuidTextSchema,
	voterHash: v.string(),
	kind: v.picklist(['option', 'writein', 'abstain']),
	value: v.pipe(v.string(), v.check(isPrintableText)),
	seq: unsignedIntegerSchema,
	ts: timestampSchema,
	sig: signatureSchema,
	pubKey: keySchema,
	status: v.picklist(['counted', 'late']),
	credentialSig: v.nullable(signatureSchema),
});

const inputSchema: Schema<VerificationInput> = v.object({
	exportedAt: v.pipe(v.string(), v.transform(Date.parse), timestampSchema),
	group: v.object({ id: uuidTextSchema, name: v.string(), creatorKey: keySchema }),
	polls: v.array(v.object({ id: uuidTextSchema })),
	adminEvents: v.array(adminEventSchema),
	votes: v.array(voteSchema),
});

/** @throws InputError if the file is not an export, or is one of an unknown version. */
export function assertFormatVersion(formatVersion: unknown): void {
	if (formatVersion === undefined) {
		throw new InputError(
			'the file has no formatVersion, so it is not a JSON, CSV or Excel export of Hallvote ' +
				'(a plain-text export holds no signatures)',
		);
	}
	if (formatVersion !== EXPORT_FORMAT_VERSION) {
		throw new InputError(
			`formatVersion is ${quoteValue(formatVersion)}, expected ${EXPORT_FORMAT_VERSION}`,
		);
	}
}

/** @throws InputError that names the first malformed value of `document`. */
export function parseVerificationInput(document: object): VerificationInput {
	const result = v.safeParse(inputSchema, document, { abortEarly: true });
	if (result.success) return result.output;
	const [issue] = result.issues;
	const state = issue.input === undefined ? 'missing' : `malformed: ${quoteValue(issue.input)}`;
	throw new InputError(`${v.getDotPath(issue)} is ${state}`);
}

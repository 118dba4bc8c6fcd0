import { Decoder, Encoder } from '@msgpack/msgpack';
import * as v from 'valibot';
import { type Hex, toHex } from './bytes';
import { countCodePoints, isPrintableText } from './text';
import { formatUuidV8, isUuidV8 } from './uuid';

export type Schema<Output> = v.GenericSchema<unknown, Output>;

const encoder = new Encoder();
const decoder = new Decoder();

export function encodeMessagePack(value: unknown): Uint8Array {
	return encoder.encode(value);
}

/** Returns undefined if `bytes` is not MessagePack or does not match `schema`. Never throws. */
export function decodeMessagePack<Output>(
	schema: Schema<Output>,
	bytes: Uint8Array,
): Output | undefined {
	let value: unknown;
	try {
		value = decoder.decode(bytes);
	} catch {
		return undefined;
	}
	const result = v.safeParse(schema, value, { abortEarly: true });
	return result.success ? result.output : undefined;
}

export const unsignedIntegerSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(0));

/** 9999-12-31T23:59:59.999Z, so that every timestamp can be formatted as a date. */
const MAX_TIMESTAMP_MS = 253_402_300_799_999;

export const timestampSchema = v.pipe(unsignedIntegerSchema, v.maxValue(MAX_TIMESTAMP_MS));

const binarySchema: Schema<Uint8Array> = v.instance(Uint8Array);

export const uuidSchema = v.pipe(binarySchema, v.check(isUuidV8), v.transform(formatUuidV8));

export function createBytesSchema(byteLength: number): Schema<Uint8Array> {
	return v.pipe(
		binarySchema,
		v.check((bytes) => bytes.length === byteLength),
	);
}

export function createHexSchema(byteLength: number): Schema<Hex> {
	return v.pipe(createBytesSchema(byteLength), v.transform(toHex));
}

/** Decodes one binary value as a list of concatenated items of `itemByteLength` bytes each. */
export function createHexListSchema(itemByteLength: number, maxItemCount: number): Schema<Hex[]> {
	return v.pipe(
		binarySchema,
		v.check(
			({ length }) => length % itemByteLength === 0 && length / itemByteLength <= maxItemCount,
		),
		v.transform((bytes) =>
			Array.from({ length: bytes.length / itemByteLength }, (_, index) =>
				toHex(bytes.subarray(index * itemByteLength, (index + 1) * itemByteLength)),
			),
		),
	);
}

export function createTextSchema(maxLength: number): Schema<string> {
	return v.pipe(
		v.string(),
		v.check(
			(text) => text.trim() !== '' && countCodePoints(text) <= maxLength && isPrintableText(text),
		),
	);
}

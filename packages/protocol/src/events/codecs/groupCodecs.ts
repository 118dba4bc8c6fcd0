import * as v from 'valibot';
import { SHA256_BYTES } from '../../crypto/hashing';
import { KEY_BYTES } from '../../crypto/keyPair';
import { fromHex } from '../../encoding/bytes';
import {
	createHexListSchema,
	createHexSchema,
	createTextSchema,
	type Schema,
	timestampSchema,
	unsignedIntegerSchema,
} from '../../encoding/schemas';
import { type Coordinate, findGeofenceError, type Geofence } from '../../geofence/geofence';
import {
	CREDENTIAL_UPDATE_SALT_BYTES,
	VOIDED_KEY_PREFIX_BYTES,
} from '../../identity/voterCredential';
import {
	MAX_CHAT_TEXT_LENGTH,
	MAX_CREDENTIAL_BATCH_SIZE,
	MAX_GROUP_NAME_LENGTH,
	MAX_VOIDED_CREDENTIAL_COUNT,
} from '../../limits';
import { EDITABLE_SETTINGS } from '../event';
import type { PayloadCodec } from './PayloadCodec';

export const voidedKeyPrefixesSchema = createHexListSchema(
	VOIDED_KEY_PREFIX_BYTES,
	MAX_VOIDED_CREDENTIAL_COUNT,
);

const coordinateSchema: Schema<Coordinate> = v.pipe(
	v.strictTuple([v.number(), v.number()]),
	v.transform(([latitude, longitude]) => ({ latitude, longitude })),
);

const circleSchema: Schema<Geofence> = v.pipe(
	v.strictTuple([v.literal('circle'), coordinateSchema, v.number()]),
	v.transform(([type, center, radiusMeters]) => ({ type, center, radiusMeters })),
);

const polygonSchema: Schema<Geofence> = v.pipe(
	v.strictTuple([v.literal('polygon'), v.array(coordinateSchema)]),
	v.transform(([type, points]) => ({ type, points })),
);

const geofenceSchema = v.pipe(
	v.union([circleSchema, polygonSchema]),
	v.check((geofence) => findGeofenceError(geofence) === undefined),
);

function toCoordinateFields({ latitude, longitude }: Coordinate): number[] {
	return [latitude, longitude];
}

function toGeofenceFields(geofence: Geofence): unknown[] {
	return geofence.type === 'circle'
		? [geofence.type, toCoordinateFields(geofence.center), geofence.radiusMeters]
		: [geofence.type, geofence.points.map(toCoordinateFields)];
}

export const groupUpdateCodec: PayloadCodec<'group.update'> = {
	toFields: ({ version, name, createdAt, geofence, iconHash, changedSetting }) => [
		version,
		name,
		createdAt,
		geofence && toGeofenceFields(geofence),
		iconHash && fromHex(iconHash),
		...(changedSetting ? [changedSetting] : []),
	],
	schema: v.pipe(
		v.strictTuple([
			unsignedIntegerSchema,
			createTextSchema(MAX_GROUP_NAME_LENGTH),
			timestampSchema,
			v.nullable(geofenceSchema),
			v.nullable(createHexSchema(SHA256_BYTES)),
			v.optional(v.picklist(EDITABLE_SETTINGS)),
		]),
		v.transform(([version, name, createdAt, geofence, iconHash, changedSetting]) => ({
			version,
			name,
			createdAt,
			geofence,
			iconHash,
			changedSetting,
		})),
	),
};

export const adminAddCodec: PayloadCodec<'admin.add'> = {
	toFields: ({ adminKey, timestamp }) => [fromHex(adminKey), timestamp],
	schema: v.pipe(
		v.strictTuple([createHexSchema(KEY_BYTES), timestampSchema]),
		v.transform(([adminKey, timestamp]) => ({ adminKey, timestamp })),
	),
};

export const credentialUpdateCodec: PayloadCodec<'credential.update'> = {
	toFields: ({ issuedCount, voidedKeyPrefixes, salt }) => [
		issuedCount,
		fromHex(voidedKeyPrefixes.join('')),
		fromHex(salt),
	],
	schema: v.pipe(
		v.strictTuple([
			v.pipe(unsignedIntegerSchema, v.maxValue(MAX_CREDENTIAL_BATCH_SIZE)),
			voidedKeyPrefixesSchema,
			createHexSchema(CREDENTIAL_UPDATE_SALT_BYTES),
		]),
		v.transform(([issuedCount, voidedKeyPrefixes, salt]) => ({
			issuedCount,
			voidedKeyPrefixes,
			salt,
		})),
	),
};

export const chatCodec: PayloadCodec<'chat'> = {
	toFields: ({ text, timestamp }) => [text, timestamp],
	schema: v.pipe(
		v.strictTuple([createTextSchema(MAX_CHAT_TEXT_LENGTH), timestampSchema]),
		v.transform(([text, timestamp]) => ({ text, timestamp })),
	),
};

export const beaconCodec: PayloadCodec<'beacon'> = {
	toFields: ({ sequenceNumber, timestamp, isCongested, isLargeGroup }) => [
		sequenceNumber,
		timestamp,
		isCongested,
		isLargeGroup,
	],
	schema: v.pipe(
		v.strictTuple([unsignedIntegerSchema, timestampSchema, v.boolean(), v.boolean()]),
		v.transform(([sequenceNumber, timestamp, isCongested, isLargeGroup]) => ({
			sequenceNumber,
			timestamp,
			isCongested,
			isLargeGroup,
		})),
	),
};

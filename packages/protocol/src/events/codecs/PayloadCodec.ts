import type { Schema } from '../../encoding/schemas';
import type { EventPayloads, EventType } from '../event';

/** Converts a payload to and from the array of fields that MessagePack encodes. */
export interface PayloadCodec<Type extends EventType> {
	toFields(payload: EventPayloads[Type]): unknown[];
	schema: Schema<EventPayloads[Type]>;
}

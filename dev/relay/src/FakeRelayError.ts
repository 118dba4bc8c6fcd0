import type { components } from '@hallvote/engine/src/relay/api.generated';

export type Schemas = components['schemas'];

export const STATUS_BY_ERROR_CODE: Record<Schemas['ErrorCode'], number> = {
	unauthorized: 401,
	group_blocked: 403,
	not_found: 404,
	subscribe_timeout: 408,
	slow_consumer: 408,
	body_too_large: 413,
	invalid_request: 422,
	rate_limited: 429,
	quota_exceeded: 429,
	unavailable: 503,
};

export class FakeRelayError extends Error {
	readonly body: Schemas['ErrorBody'];

	constructor(code: Schemas['ErrorCode'], message: string, refusedEventIndexes: number[] = []) {
		super(message);
		this.body = { status: STATUS_BY_ERROR_CODE[code], code, message, refusedEventIndexes };
	}
}

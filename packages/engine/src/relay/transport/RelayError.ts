import type { ErrorBody } from './wireFormat';

const ACCESS_DENIED_STATUSES = [401, 403];
const RETRY_LATER_STATUSES = [408, 429];
const CONTENT_TOO_LARGE_STATUS = 413;

/** An error status. `body` is undefined if a proxy or a captive portal answered, not the relay. */
export class RelayError extends Error {
	override readonly name = 'RelayError';

	constructor(
		readonly status: number,
		readonly body?: ErrorBody,
	) {
		super(`The relay request failed with status ${status}`);
	}

	/** The relay refuses the whole group, whatever the request holds. */
	isAccessDenied(): boolean {
		return this.body !== undefined && ACCESS_DENIED_STATUSES.includes(this.status);
	}

	/** The same content would be refused again. */
	isContentRefused(): boolean {
		if (this.status === CONTENT_TOO_LARGE_STATUS) return true;
		if (!this.body || this.isAccessDenied()) return false;
		return this.status >= 400 && this.status < 500 && !RETRY_LATER_STATUSES.includes(this.status);
	}
}

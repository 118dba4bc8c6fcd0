import moment from 'moment';
import 'moment/locale/es';

const METERS_PER_KILOMETER = 1_000;

export interface Formatters {
	formatNumber(value: number): string;
	formatTime(timeMs: number): string;
	formatDate(timeMs: number): string;
	formatRelativeTime(timeMs: number, nowMs: number): string;
	formatDistance(meters: number): string;
}

export function createFormatters(language: string): Formatters {
	function formatNumber(value: number): string {
		return value.toLocaleString(language, { maximumFractionDigits: 1 });
	}

	return {
		formatNumber,
		formatTime: (timeMs) => moment(timeMs).locale(language).format('LT'),
		formatDate: (timeMs) => moment(timeMs).locale(language).format('LL'),
		// `nowMs` is refreshed at intervals, so a new event can be later than it.
		formatRelativeTime: (timeMs, nowMs) =>
			moment(Math.min(timeMs, nowMs)).locale(language).from(nowMs),
		formatDistance: (meters) =>
			Math.round(meters) < METERS_PER_KILOMETER
				? `${formatNumber(Math.round(meters))} m`
				: `${formatNumber(meters / METERS_PER_KILOMETER)} km`,
	};
}

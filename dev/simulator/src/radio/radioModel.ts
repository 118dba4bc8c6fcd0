export interface RadioProfile {
	/** Both directions together. */
	linkBytesPerSecond: number;
	/** Sent and received together, over all of a phone's links. */
	phoneBytesPerSecond: number;
	rangeMeters: number;
}

export const RADIO_PROFILES = {
	nominal: { linkBytesPerSecond: 20_000, phoneBytesPerSecond: 50_000, rangeMeters: 15 },
	degraded: { linkBytesPerSecond: 8_000, phoneBytesPerSecond: 25_000, rangeMeters: 10 },
} as const satisfies Record<string, RadioProfile>;

export type RadioProfileName = keyof typeof RADIO_PROFILES;

export const RADIO_PROFILE_NAMES = Object.keys(RADIO_PROFILES) as RadioProfileName[];

/** All transmitters in one square cell share its spectrum. */
export const CELL_SIZE_METERS = 30;
export const CELL_BYTES_PER_SECOND = 1_000_000;

export const CONNECT_DURATION_MS = 1_500;
export const CONNECT_FAILURE_PROBABILITY = 0.15;
/** Added to the transmission time of every frame. */
export const HOP_LATENCY_MS = 50;

/** A scan reports a random sample of the advertisers in range at this interval. */
export const SCAN_REPORT_INTERVAL_MS = 500;
export const MAX_SCAN_REPORT_RESULT_COUNT = 16;

export const DEFAULT_MTU_BYTES = 517;
export const ATT_HEADER_BYTES = 3;

const RSSI_AT_ONE_METER_DBM = -59;
const RSSI_AT_RANGE_DBM = -92;

/** A position in metres. */
export interface Point {
	x: number;
	y: number;
}

export function getDistanceMeters(left: Point, right: Point): number {
	return Math.sqrt((left.x - right.x) ** 2 + (left.y - right.y) ** 2);
}

/** Log-distance path loss, scaled so that the signal reaches the sensitivity at `rangeMeters`. */
export function computeRssi(distanceMeters: number, rangeMeters: number): number {
	const lossFraction = Math.log(Math.max(1, distanceMeters)) / Math.log(rangeMeters);
	return Math.round(
		RSSI_AT_ONE_METER_DBM + lossFraction * (RSSI_AT_RANGE_DBM - RSSI_AT_ONE_METER_DBM),
	);
}

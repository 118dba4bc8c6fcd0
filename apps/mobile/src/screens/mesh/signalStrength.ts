import type { ColorName } from '../../theme/theme';

const MIN_STRONG_RSSI_DBM = -65;
const MIN_GOOD_RSSI_DBM = -80;

export const SIGNAL_STRENGTHS = ['strong', 'good', 'weak'] as const;

export type SignalStrength = (typeof SIGNAL_STRENGTHS)[number];

export function getSignalStrength(rssi: number): SignalStrength {
	if (rssi >= MIN_STRONG_RSSI_DBM) return 'strong';
	return rssi >= MIN_GOOD_RSSI_DBM ? 'good' : 'weak';
}

interface SignalAppearance {
	ringRadius: number;
	nodeRadius: number;
	edgeWidth: number;
	fill: ColorName;
	stroke: ColorName;
	symbol: ColorName;
}

export const SIGNAL_APPEARANCES: Record<SignalStrength, SignalAppearance> = {
	strong: {
		ringRadius: 64,
		nodeRadius: 17,
		edgeWidth: 3,
		fill: 'primary',
		stroke: 'primary',
		symbol: 'onPrimary',
	},
	good: {
		ringRadius: 96,
		nodeRadius: 15,
		edgeWidth: 1.5,
		fill: 'primaryMuted',
		stroke: 'primary',
		symbol: 'onPrimaryContainer',
	},
	weak: {
		ringRadius: 128,
		nodeRadius: 13,
		edgeWidth: 1.5,
		fill: 'surface',
		stroke: 'outline',
		symbol: 'onSurfaceVariant',
	},
};

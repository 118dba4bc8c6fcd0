import type { ReactElement } from 'react';
import { Circle, Ellipse, Path } from 'react-native-svg';
import { useAppTheme } from '../../theme/theme';
import { Illustration } from './Illustration';
import { MapPin } from './MapPin';
import { type NodeGeometry, Nodes } from './Nodes';

const EDGES_PATH =
	'M44 78L70 40L128 28L168 62L170 122L130 160L74 152L42 116Z' +
	'M44 78L108 98L128 28M74 152L108 98L168 62M170 122L108 98';
const MUTED_NODES: NodeGeometry[] = [
	[44, 78, 5],
	[70, 40, 4],
	[168, 62, 4],
	[170, 122, 5],
	[130, 160, 4],
	[42, 116, 3.5],
];

export function OutsideGeofenceIllustration(): ReactElement {
	const { colors } = useAppTheme();

	return (
		<Illustration width={300} height={190}>
			<Circle
				cx={108}
				cy={95}
				r={86}
				fill={colors.primaryTint}
				stroke={colors.primary}
				strokeWidth={2}
				strokeDasharray="5 7"
			/>
			<Path d={EDGES_PATH} stroke={colors.primaryMuted} strokeWidth={1.5} />
			<Nodes nodes={MUTED_NODES} fill={colors.primaryMuted} />
			<Circle cx={128} cy={28} r={5} fill={colors.primary} />
			<Circle cx={74} cy={152} r={5} fill={colors.primary} />
			<Path d="M76 86h64v40H76Z" fill={colors.surface} stroke={colors.primary} strokeWidth={2.5} />
			<Path
				d="M69 86l39-25 39 25ZM69 126h78"
				fill={colors.primary}
				stroke={colors.primary}
				strokeWidth={3}
			/>
			<Path d="M100 126v-16a8 8 0 0 1 16 0v16Z" fill={colors.primary} />
			<Path d="M88 102v8M128 102v8" stroke={colors.primaryMuted} strokeWidth={8} />
			<Circle cx={108} cy={77} r={4.5} fill={colors.accent} />
			<Path d="M198 116L248 128" stroke={colors.warning} strokeWidth={3} strokeDasharray="0.1 8" />
			<Ellipse cx={268} cy={132} rx={20} ry={7} fill={colors.warningContainer} />
			<MapPin
				transform="translate(268 132) scale(1.3)"
				fill={colors.warningAccent}
				centerFill={colors.surface}
				stroke={colors.warning}
				strokeWidth={1.8}
			/>
		</Illustration>
	);
}

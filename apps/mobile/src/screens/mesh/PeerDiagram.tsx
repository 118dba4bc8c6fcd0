import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Circle, G, Line, Text as SvgText } from 'react-native-svg';
import { Illustration } from '../../components/illustrations/Illustration';
import { PhoneSymbol } from '../../components/illustrations/PhoneSymbol';
import { useAppTheme } from '../../theme/theme';
import { SIGNAL_APPEARANCES, type SignalStrength } from './signalStrength';

const DIAGRAM_SIZE_DP = 286;
const FIRST_PEER_ANGLE_RADIANS = -0.44;

function PeerNode({ strength, angle }: { strength: SignalStrength; angle: number }): ReactElement {
	const { colors } = useAppTheme();
	const { ringRadius, nodeRadius, edgeWidth, fill, stroke, symbol } = SIGNAL_APPEARANCES[strength];
	const x = Math.round(ringRadius * Math.cos(angle));
	const y = Math.round(ringRadius * Math.sin(angle));

	return (
		<G stroke={colors[stroke]}>
			<Line
				x1={0}
				y1={0}
				x2={x}
				y2={y}
				strokeWidth={edgeWidth}
				strokeDasharray={strength === 'weak' ? '2 5' : undefined}
			/>
			<Circle cx={x} cy={y} r={nodeRadius} fill={colors[fill]} strokeWidth={1.5} />
			<PhoneSymbol x={x} y={y} height={nodeRadius} color={colors[symbol]} />
		</G>
	);
}

/** A peer's ring shows its signal strength. Angles carry no meaning. */
export function PeerDiagram({ peerStrengths }: { peerStrengths: SignalStrength[] }): ReactElement {
	const { t } = useTranslation();
	const { colors, fonts } = useAppTheme();
	const { strong, good, weak } = SIGNAL_APPEARANCES;

	return (
		<Illustration width={DIAGRAM_SIZE_DP} height={DIAGRAM_SIZE_DP} canShrinkVertically={false}>
			<G transform={`translate(${DIAGRAM_SIZE_DP / 2} ${DIAGRAM_SIZE_DP / 2})`}>
				<Circle r={weak.ringRadius} stroke={colors.outlineVariant} />
				<Circle r={good.ringRadius} fill={colors.primaryTint} />
				<Circle r={strong.ringRadius} fill={colors.primaryContainer} />
				{peerStrengths.map((strength, index) => (
					<PeerNode
						key={index}
						strength={strength}
						angle={FIRST_PEER_ANGLE_RADIANS + (2 * Math.PI * index) / peerStrengths.length}
					/>
				))}
				<Circle r={26} fill={colors.accent} stroke={colors.primary} strokeWidth={3} />
				<SvgText
					y={5}
					textAnchor="middle"
					fill={colors.onAccent}
					fontFamily={fonts.titleSmall.fontFamily}
					fontSize={14}
					fontWeight="600"
				>
					{t('you')}
				</SvgText>
			</G>
		</Illustration>
	);
}

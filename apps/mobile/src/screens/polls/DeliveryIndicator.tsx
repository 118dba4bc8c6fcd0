import type { DeliveryState } from '@hallvote/engine';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { Icon } from '../../components/Icon';
import { layoutStyles } from '../../components/layoutStyles';
import { Text } from '../../components/Text';
import { type ColorName, spacing, useAppTheme } from '../../theme/theme';
import { DELIVERY_STEPS, type DeliveryStep, isDeliveryStep } from './deliverySteps';

const NODE_SPACING_DP = 14;

/** `lateRecast`: the latest vote was late, and an earlier one was counted. */
type IndicatorState = DeliveryState | 'lateRecast';

const DELIVERY_COLORS: Record<IndicatorState, ColorName> = {
	queued: 'warning',
	relayed: 'primary',
	seen: 'primary',
	counted: 'tertiary',
	notCounted: 'error',
	lateRecast: 'warning',
	superseded: 'warning',
	unconfirmed: 'warning',
};

const OUTCOME_ICONS = {
	notCounted: 'close-circle-outline',
	lateRecast: 'history',
	superseded: 'swap-horizontal-circle-outline',
	unconfirmed: 'help-circle-outline',
} as const;

function StepDots({
	step,
	color,
}: {
	step: DeliveryStep | undefined;
	color: ColorName;
}): ReactElement {
	const { colors } = useAppTheme();
	const stepIndex = step ? DELIVERY_STEPS.indexOf(step) : -1;

	return (
		<Svg width={52} height={10} viewBox="-5 -5 52 10">
			<Path
				d={`M0 0H${(DELIVERY_STEPS.length - 1) * NODE_SPACING_DP}`}
				stroke={colors.outlineVariant}
				strokeWidth={1.5}
			/>
			{stepIndex > 0 && (
				<Path d={`M0 0H${stepIndex * NODE_SPACING_DP}`} stroke={colors[color]} strokeWidth={2} />
			)}
			{DELIVERY_STEPS.map((name, index) => (
				<Circle
					key={name}
					cx={index * NODE_SPACING_DP}
					r={3.4}
					fill={index <= stepIndex ? colors[color] : colors.surface}
					stroke={index <= stepIndex ? colors[color] : colors.outline}
					strokeWidth={1.3}
				/>
			))}
		</Svg>
	);
}

interface DeliveryIndicatorProps {
	/** Undefined if this phone has not voted. */
	delivery: IndicatorState | undefined;
	label: string;
}

export function DeliveryIndicator({ delivery, label }: DeliveryIndicatorProps): ReactElement {
	const color = delivery ? DELIVERY_COLORS[delivery] : 'onSurfaceVariant';

	return (
		<View style={styles.row}>
			<View>
				{!delivery || isDeliveryStep(delivery) ? (
					<StepDots step={delivery} color={color} />
				) : (
					<Icon name={OUTCOME_ICONS[delivery]} size={18} color={color} />
				)}
			</View>
			<Text variant="titleSmall" color={color} style={layoutStyles.shrink}>
				{label}
			</Text>
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, gap: spacing.small },
});

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { Text } from '../../components/Text';
import { useAnimatedTransition } from '../../hooks/useAnimatedTransition';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { spacing, useAppTheme } from '../../theme/theme';
import { DELIVERY_STEPS, type DeliveryStep } from '../polls/deliverySteps';
import { DeliveryNode, type DeliveryNodeStatus, HALO_SIZE_DP } from './DeliveryNode';

const LINE_WIDTH_DP = 3;
const LAST_STEP_INDEX = DELIVERY_STEPS.length - 1;

interface DeliveryTrackProps {
	currentStep: DeliveryStep;
	peerCount: number;
}

export function DeliveryTrack({ currentStep, peerCount }: DeliveryTrackProps): ReactElement {
	const { t } = useTranslation('polls');
	const { colors } = useAppTheme();
	const isLargeText = useIsLargeText();
	const currentIndex = DELIVERY_STEPS.indexOf(currentStep);
	const currentLabel = t(`delivery.${currentStep}`, { count: peerCount });
	const completedWidth = useAnimatedTransition(currentIndex).interpolate({
		inputRange: [0, LAST_STEP_INDEX],
		outputRange: ['0%', '100%'],
	});

	function getNodeStatus(step: DeliveryStep, index: number): DeliveryNodeStatus {
		if (index > currentIndex) return 'pending';
		if (currentStep === 'queued') return 'waiting';
		// A vote can reach an admin through the relay without any peer seeing it.
		return step === 'seen' && peerCount === 0 ? 'skipped' : 'completed';
	}

	return (
		<View
			accessible
			role="progressbar"
			aria-label={t('deliveryLabel')}
			aria-valuemin={0}
			aria-valuemax={LAST_STEP_INDEX}
			aria-valuenow={currentIndex}
			aria-valuetext={currentLabel}
		>
			<View style={styles.steps}>
				<View style={styles.line}>
					{DELIVERY_STEPS.slice(1).map((step, index) => (
						<View key={step} style={styles.segment}>
							{index >= currentIndex && (
								<Svg width="100%" height={LINE_WIDTH_DP}>
									<Line
										x1={LINE_WIDTH_DP}
										x2="100%"
										y1="50%"
										y2="50%"
										stroke={colors.onHeaderVariant}
										strokeWidth={2.4}
										strokeLinecap="round"
										strokeDasharray="0.1 7"
									/>
								</Svg>
							)}
						</View>
					))}
					<Animated.View
						style={[
							styles.completedLine,
							{ width: completedWidth, backgroundColor: colors.accent },
						]}
					/>
				</View>
				{DELIVERY_STEPS.map((step, index) => (
					<View key={step} style={styles.step}>
						<DeliveryNode status={getNodeStatus(step, index)} isCurrent={step === currentStep} />
						{!isLargeText && (
							<Text
								variant={step === currentStep ? 'labelMedium' : 'labelSmall'}
								color={step === currentStep ? 'onHeader' : 'onHeaderVariant'}
								align="center"
								style={styles.stepLabel}
							>
								{t(`delivery.${step}`, { count: peerCount })}
							</Text>
						)}
					</View>
				))}
			</View>
			{isLargeText && (
				<Text variant="labelMedium" color="onHeader" align="center">
					{currentLabel}
				</Text>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	// Four equal columns span the whole card. The line joins the centres of the outer two.
	steps: { flexDirection: 'row', marginTop: spacing.medium, marginHorizontal: -20 },
	segment: { flex: 1, marginHorizontal: HALO_SIZE_DP / 2 },
	line: {
		position: 'absolute',
		flexDirection: 'row',
		top: (HALO_SIZE_DP - LINE_WIDTH_DP) / 2,
		start: '12.5%',
		width: '75%',
	},
	completedLine: { position: 'absolute', height: LINE_WIDTH_DP },
	step: { flex: 1, alignItems: 'center', gap: 6 },
	stepLabel: { alignSelf: 'stretch', marginHorizontal: -spacing.extraSmall },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../../components/Icon';
import { getCircleStyle } from '../../components/layoutStyles';
import { type ColorName, sizes, useAppTheme } from '../../theme/theme';

export const HALO_SIZE_DP = 36;

export type DeliveryNodeStatus = 'completed' | 'waiting' | 'skipped' | 'pending';

interface NodeAppearance {
	fill: ColorName;
	stroke: ColorName;
	icon?: { name: IconName; color: ColorName };
}

const NODE_APPEARANCES: Record<DeliveryNodeStatus, NodeAppearance> = {
	completed: { fill: 'accent', stroke: 'accent', icon: { name: 'check-bold', color: 'onAccent' } },
	waiting: {
		fill: 'warningAccent',
		stroke: 'warningAccent',
		icon: { name: 'clock-outline', color: 'onAccent' },
	},
	skipped: { fill: 'header', stroke: 'accent', icon: { name: 'minus', color: 'accent' } },
	pending: { fill: 'header', stroke: 'onHeaderVariant' },
};

interface DeliveryNodeProps {
	status: DeliveryNodeStatus;
	isCurrent: boolean;
}

export function DeliveryNode({ status, isCurrent }: DeliveryNodeProps): ReactElement {
	const { colors } = useAppTheme();
	const { fill, stroke, icon } = NODE_APPEARANCES[status];
	const haloColor = status === 'waiting' ? colors.onHeader : colors.accent;

	return (
		<View style={getCircleStyle(HALO_SIZE_DP)}>
			{isCurrent && <View style={[styles.halo, { backgroundColor: haloColor }]} />}
			<View style={[styles.node, { backgroundColor: colors[fill], borderColor: colors[stroke] }]}>
				{icon && <Icon {...icon} size={15} />}
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	halo: { ...getCircleStyle(HALO_SIZE_DP), position: 'absolute', opacity: 0.26 },
	node: { ...getCircleStyle(sizes.deliveryNodeSize), borderWidth: 2 },
});

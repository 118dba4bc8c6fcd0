import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Dot } from '../../components/Dot';
import { Icon } from '../../components/Icon';
import { borderRadius, presenterColors } from '../../theme/theme';
import { PresenterText } from './PresenterText';

interface PresenterBadgeProps {
	label: string;
	/** A badge with a marker has the accent colour. */
	marker?: 'dot' | 'check';
}

export function PresenterBadge({ label, marker }: PresenterBadgeProps): ReactElement {
	return (
		<View style={[styles.badge, marker && styles.accented]}>
			{marker === 'dot' && <Dot color="onAccent" />}
			{marker === 'check' && <Icon name="check-bold" size={18} color="onAccent" />}
			<PresenterText size={16} weight="600" color={marker ? 'onAccent' : 'onBackground'}>
				{label}
			</PresenterText>
		</View>
	);
}

const styles = StyleSheet.create({
	badge: {
		flexDirection: 'row',
		alignItems: 'center',
		gap: 7,
		height: 32,
		paddingHorizontal: 14,
		borderRadius: borderRadius.full,
		backgroundColor: presenterColors.track,
	},
	accented: { backgroundColor: presenterColors.accent },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../../components/Icon';
import { borderRadius, presenterColors } from '../../theme/theme';
import { PresenterText } from './PresenterText';

interface PresenterBadgeProps {
	label: string;
	/** A badge with an icon has the accent colour. */
	accentIcon?: IconName;
}

export function PresenterBadge({ label, accentIcon }: PresenterBadgeProps): ReactElement {
	return (
		<View style={[styles.badge, accentIcon && styles.accented]}>
			{accentIcon && <Icon name={accentIcon} size={18} color="onAccent" />}
			<PresenterText size={16} weight="600" color={accentIcon ? 'onAccent' : 'onBackground'}>
				{label}
			</PresenterText>
		</View>
	);
}

const styles = StyleSheet.create({
	badge: {
		flexDirection: 'row',
		alignItems: 'center',
		gap: 4,
		height: 32,
		paddingHorizontal: 14,
		borderRadius: borderRadius.full,
		backgroundColor: presenterColors.track,
	},
	accented: { paddingLeft: 10, backgroundColor: presenterColors.accent },
});

import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/theme';

export const tableStyles = StyleSheet.create({
	row: {
		flexDirection: 'row',
		alignItems: 'center',
		paddingLeft: spacing.large,
		paddingRight: spacing.small,
	},
	numberColumn: { minWidth: 38, paddingRight: spacing.small },
	settingColumn: { width: 56, alignItems: 'center' },
});

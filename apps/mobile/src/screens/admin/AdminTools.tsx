import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { layoutStyles } from '../../components/layoutStyles';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { borderRadius, spacing, useAppTheme } from '../../theme/theme';
import { ExportSheet } from '../export/ExportSheet';

const TOOLS = [
	{ name: 'Import', icon: 'tray-arrow-down' },
	{ name: 'Export', icon: 'tray-arrow-up' },
	{ name: 'Geofence', icon: 'map-marker-radius-outline' },
	{ name: 'CoAdmins', icon: 'account-multiple-outline' },
	{ name: 'Credentials', icon: 'ticket-confirmation-outline' },
	{ name: 'Invite', icon: 'qrcode' },
] as const;

/** Export is a sheet over the current screen. Every other tool is a route. */
export function AdminTools({ groupId }: { groupId: string }): ReactElement {
	const { t } = useTranslation('admin');
	const { colors } = useAppTheme();
	const navigation = useNavigation();
	const isLargeText = useIsLargeText();
	const [isExportVisible, setIsExportVisible] = useState(false);
	const colorStyle = { backgroundColor: colors.surface, borderColor: colors.outlineVariant };

	return (
		<View style={styles.grid}>
			{TOOLS.map(({ name, icon }) => (
				<Touchable
					key={name}
					onPress={() =>
						name === 'Export' ? setIsExportVisible(true) : navigation.navigate(name, { groupId })
					}
					style={[styles.tile, isLargeText && styles.fullWidthTile, colorStyle]}
				>
					<Icon name={icon} color="primary" />
					<Text variant="labelMedium" align="center" style={layoutStyles.shrink}>
						{t(`tools.${name}`)}
					</Text>
				</Touchable>
			))}
			{isExportVisible && (
				<ExportSheet groupId={groupId} onDismiss={() => setIsExportVisible(false)} />
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small },
	tile: {
		flexBasis: '30%',
		flexGrow: 1,
		alignItems: 'center',
		gap: spacing.extraSmall,
		paddingVertical: 10,
		paddingHorizontal: spacing.extraSmall,
		borderWidth: 1,
		borderRadius: borderRadius.large,
	},
	fullWidthTile: {
		flexBasis: '100%',
		flexDirection: 'row',
		gap: spacing.medium,
		paddingHorizontal: spacing.large,
	},
});

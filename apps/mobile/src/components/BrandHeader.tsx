import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { borderRadius, sizes, spacing, useAppTheme } from '../theme/theme';
import { FocusedStatusBar } from './FocusedStatusBar';
import { IconButton } from './IconButton';
import { MeshMotif } from './illustrations/MeshMotif';

interface BrandHeaderProps {
	/** The first row, up to the menu button. */
	titleRow: ReactNode;
	menuLabel: string;
	onMenuPress(): void;
	children: ReactNode;
}

/** The blue header of the top-level screens. */
export function BrandHeader({
	titleRow,
	menuLabel,
	onMenuPress,
	children,
}: BrandHeaderProps): ReactElement {
	const { colors } = useAppTheme();
	const { top } = useSafeAreaInsets();

	return (
		<View
			style={[
				styles.header,
				{ backgroundColor: colors.header, paddingTop: top, minHeight: top + sizes.headerHeight },
			]}
		>
			<FocusedStatusBar color="header" />
			<MeshMotif variant="header" />
			<View style={styles.titleRow}>
				{titleRow}
				<IconButton icon="dots-vertical" label={menuLabel} color="onHeader" onPress={onMenuPress} />
			</View>
			{children}
		</View>
	);
}

const styles = StyleSheet.create({
	header: {
		paddingBottom: spacing.medium,
		borderBottomLeftRadius: borderRadius.extraLarge,
		borderBottomRightRadius: borderRadius.extraLarge,
		overflow: 'hidden',
	},
	titleRow: {
		flexDirection: 'row',
		alignItems: 'center',
		minHeight: sizes.appBarHeight,
		paddingHorizontal: spacing.extraSmall,
	},
});

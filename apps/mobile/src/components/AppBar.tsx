import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_BAR_FONT_SCALE, sizes, spacing } from '../theme/theme';
import { FocusedStatusBar } from './FocusedStatusBar';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface AppBarProps {
	title: string;
	navigationIcon?: 'back' | 'close';
	headerAccessory?: ReactNode;
}

/** The plain header of a pushed screen. */
export function AppBar({
	title,
	navigationIcon = 'back',
	headerAccessory,
}: AppBarProps): ReactElement {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const { top } = useSafeAreaInsets();

	return (
		<View style={[styles.bar, { marginTop: top }]}>
			<FocusedStatusBar color="background" />
			<IconButton
				icon={navigationIcon === 'back' ? 'arrow-left' : 'close'}
				label={t(navigationIcon)}
				onPress={() => navigation.goBack()}
			/>
			<Text
				role="heading"
				variant="titleLarge"
				maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
				style={styles.title}
			>
				{title}
			</Text>
			{headerAccessory}
		</View>
	);
}

const styles = StyleSheet.create({
	bar: {
		flexDirection: 'row',
		alignItems: 'center',
		minHeight: sizes.appBarHeight,
		paddingStart: spacing.extraSmall,
		paddingEnd: spacing.large,
	},
	title: { flex: 1, marginEnd: spacing.small },
});

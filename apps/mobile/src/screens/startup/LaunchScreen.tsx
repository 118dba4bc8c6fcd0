import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AndroidStatusBar } from '../../components/AndroidStatusBar';
import { LogoMark } from '../../components/illustrations/LogoMark';
import { layoutStyles } from '../../components/layoutStyles';
import { useAppTheme } from '../../theme/theme';

const LOGO_SIZE_DP = 120;

/** Continues the native launch screen. It has no text, because the language may not be loaded. */
export function LaunchScreen(): ReactElement {
	const { colors } = useAppTheme();

	return (
		<View
			accessible
			role="progressbar"
			aria-label="Hallvote"
			aria-busy
			style={[layoutStyles.fill, layoutStyles.centered, { backgroundColor: colors.header }]}
		>
			<AndroidStatusBar barStyle="light-content" backgroundColor={colors.header} />
			<LogoMark size={LOGO_SIZE_DP} />
		</View>
	);
}

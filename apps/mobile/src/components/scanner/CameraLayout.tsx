import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { useServices } from '../../providers/ServicesProvider';
import { darkTheme, sizes, spacing } from '../../theme/theme';
import { AppBar } from '../AppBar';
import { Footer } from '../Footer';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { SCRIM_COLOR, Viewfinder } from './Viewfinder';

interface CameraLayoutProps {
	title: string;
	instruction: string;
	isCameraAllowed: boolean;
	onCodeScanned(text: string): void;
	notice: ReactElement | undefined;
	footer: ReactNode;
}

/** The camera preview under a scrim with a viewfinder. The scrim is dark in both themes. */
export function CameraLayout({
	title,
	instruction,
	isCameraAllowed,
	onCodeScanned,
	notice,
	footer,
}: CameraLayoutProps): ReactElement {
	const { t } = useTranslation();
	const { ScannerView } = useServices();
	const isFocused = useIsFocused();
	const [isTorchOn, setIsTorchOn] = useState(false);
	// In a short window, the space below the viewfinder is out of view.
	const isNoticeAbove = useIsShortWindow() && notice !== undefined;

	const torchButton = (
		<View style={styles.torch}>
			<IconButton
				icon="flashlight"
				label={t(isTorchOn ? 'scanner.turnTorchOff' : 'scanner.turnTorchOn')}
				color={isTorchOn ? 'onAccent' : 'onSurface'}
				backgroundColor={isTorchOn ? 'accent' : undefined}
				onPress={() => setIsTorchOn(!isTorchOn)}
			/>
		</View>
	);

	return (
		<View style={styles.screen}>
			<View aria-hidden style={StyleSheet.absoluteFill}>
				{isCameraAllowed && isFocused && (
					<ScannerView isTorchOn={isTorchOn} onCodeScanned={onCodeScanned} />
				)}
			</View>
			<View style={styles.scrim}>
				<ThemeProvider theme={darkTheme}>
					<AppBar title={title} navigationIcon="close" headerAccessory={torchButton} />
				</ThemeProvider>
			</View>
			<ScrollView bounces={false} overScrollMode="never" contentContainerStyle={styles.content}>
				<View style={[styles.scrim, styles.aboveViewfinder]}>
					{isNoticeAbove ? (
						notice
					) : (
						<Text variant="titleMedium" color="onHeader" align="center">
							{instruction}
						</Text>
					)}
				</View>
				<Viewfinder />
				<View style={[styles.scrim, styles.belowViewfinder]}>
					<View style={styles.notice}>{!isNoticeAbove && notice}</View>
				</View>
			</ScrollView>
			<View style={styles.scrim}>
				<Footer isTransparent>{footer}</Footer>
			</View>
		</View>
	);
}

// Reserved so that a notice does not move the viewfinder.
const NOTICE_HEIGHT_DP = 84;

const styles = StyleSheet.create({
	screen: { flex: 1, backgroundColor: darkTheme.colors.surfaceVariant },
	scrim: { backgroundColor: SCRIM_COLOR },
	torch: { marginEnd: -spacing.medium },
	content: { flexGrow: 1 },
	aboveViewfinder: {
		flexGrow: 1,
		justifyContent: 'flex-end',
		paddingHorizontal: spacing.large,
		paddingBottom: spacing.extraLarge,
	},
	belowViewfinder: { flexGrow: 1.4, alignItems: 'center', paddingTop: spacing.extraLarge },
	notice: { width: sizes.viewfinderSize, minHeight: NOTICE_HEIGHT_DP },
});

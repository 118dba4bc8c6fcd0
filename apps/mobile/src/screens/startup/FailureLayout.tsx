import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AndroidStatusBar } from '../../components/AndroidStatusBar';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Footer } from '../../components/Footer';
import { FailureIllustration } from '../../components/illustrations/FailureIllustration';
import { layoutStyles } from '../../components/layoutStyles';
import { useAppTheme } from '../../theme/theme';

interface FailureLayoutProps {
	title: string;
	message: string;
	actionLabel: string;
	onAction(): void;
}

/** A whole screen that needs neither the engine nor navigation. */
export function FailureLayout({
	title,
	message,
	actionLabel,
	onAction,
}: FailureLayoutProps): ReactElement {
	const { colors, dark } = useAppTheme();
	const { top } = useSafeAreaInsets();

	return (
		<View style={[layoutStyles.fill, { backgroundColor: colors.background, paddingTop: top }]}>
			<AndroidStatusBar
				barStyle={dark ? 'light-content' : 'dark-content'}
				backgroundColor={colors.background}
			/>
			<ScrollView contentContainerStyle={layoutStyles.screenContent}>
				<EmptyState illustration={<FailureIllustration />} title={title} message={message} />
			</ScrollView>
			<Footer>
				<Button label={actionLabel} onPress={onAction} />
			</Footer>
		</View>
	);
}

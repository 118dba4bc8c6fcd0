import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { AppBar, type AppBarProps } from './AppBar';
import { Footer } from './Footer';
import { layoutStyles } from './layoutStyles';

interface ScreenProps extends AppBarProps {
	footer?: ReactNode;
	/** Set to false if `children` is a virtualised list. */
	isScrollable?: boolean;
	children: ReactNode;
}

/** The layout of a pushed screen: app bar, scrolling content and pinned footer. */
export function Screen({
	footer,
	isScrollable = true,
	children,
	...appBarProps
}: ScreenProps): ReactElement {
	const { bottom } = useSafeAreaInsets();
	// With large text, a pinned footer would leave a small phone no room for the content.
	const isFooterPinned = !useIsLargeText() || !isScrollable;
	const insetStyle = !footer && { paddingBottom: bottom };
	const footerElement = footer ? <Footer>{footer}</Footer> : null;

	return (
		<View style={layoutStyles.fill}>
			<AppBar {...appBarProps} />
			{isScrollable ? (
				<ScrollView
					keyboardShouldPersistTaps="handled"
					contentContainerStyle={[styles.scrollContent, insetStyle]}
				>
					<View style={layoutStyles.screenContent}>{children}</View>
					{!isFooterPinned && footerElement}
				</ScrollView>
			) : (
				<View style={[layoutStyles.fill, insetStyle]}>{children}</View>
			)}
			{isFooterPinned && footerElement}
		</View>
	);
}

const styles = StyleSheet.create({
	scrollContent: { flexGrow: 1 },
});

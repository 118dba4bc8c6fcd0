import { createContext, type PropsWithChildren, type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useRequiredContext } from '../hooks/useRequiredContext';
import { getErrorKey } from '../i18n/getErrorKey';
import { borderRadius, sizes, spacing } from '../theme/theme';
import { useServices } from './ServicesProvider';

const SNACKBAR_DURATION_MS = 6_000;

interface SnackbarControls {
	showMessage(text: string): void;
	showError(error: unknown): void;
}

const SnackbarContext = createContext<SnackbarControls | null>(null);

export function SnackbarProvider({ children }: PropsWithChildren): ReactElement {
	const { t } = useTranslation('errors');
	const { logger } = useServices().environment;
	const [message, setMessage] = useState<string>();
	useAnnouncement(message);

	const controls = useMemo<SnackbarControls>(
		() => ({
			showMessage: setMessage,
			showError: (error) => {
				const errorKey = getErrorKey(error);
				if (errorKey === 'unexpected') logger.warn('A user action failed', error);
				setMessage(t(errorKey));
			},
		}),
		[t, logger],
	);

	return (
		<SnackbarContext value={controls}>
			{children}
			{message !== undefined && (
				<Snackbar
					key={message}
					visible
					role="alert"
					accessibilityLiveRegion="none"
					pointerEvents="none"
					duration={SNACKBAR_DURATION_MS}
					onDismiss={() => setMessage(undefined)}
					wrapperStyle={styles.wrapper}
					style={styles.snackbar}
				>
					{message}
				</Snackbar>
			)}
		</SnackbarContext>
	);
}

export function useSnackbar(): SnackbarControls {
	return useRequiredContext(SnackbarContext, 'SnackbarProvider');
}

const styles = StyleSheet.create({
	// Clears the tab bar or a pinned button with its footnote.
	wrapper: { bottom: sizes.buttonHeight + 2 * spacing.extraLarge },
	snackbar: { marginHorizontal: spacing.large, borderRadius: borderRadius.medium },
});

import { MAX_CHAT_TEXT_LENGTH } from '@hallvote/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { IconButton } from '../../components/IconButton';
import { layoutStyles } from '../../components/layoutStyles';
import { TextField } from '../../components/TextField';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { borderRadius, MAX_BAR_FONT_SCALE, spacing } from '../../theme/theme';
import { useChatComposer } from './useChatComposer';

const MAX_INPUT_HEIGHT_DP = 104;
const INPUT_MARGIN_DP = 6;

const BLOCKER_CHIPS = {
	tooLong: { tone: 'error', icon: 'alert-circle-outline' },
	noPeers: { tone: 'warning', icon: 'access-point-off' },
	rateLimited: { tone: 'warning', icon: 'timer-outline' },
} as const;

export function ChatComposer({ groupId }: { groupId: string }): ReactElement {
	const { t } = useTranslation(['chat', 'errors']);
	const { text, blocker, delaySeconds, canSend, setText, sendMessage } = useChatComposer(groupId);
	const blockerText = blocker
		? t(`blocker.${blocker}`, { limit: MAX_CHAT_TEXT_LENGTH, seconds: delaySeconds })
		: '';
	// The countdown changes every second, so it is announced without its number.
	const announcement = blocker === 'rateLimited' ? t('errors:chatRateLimited') : blockerText;
	useAnnouncement(text === '' ? undefined : announcement);

	return (
		<View style={styles.composer}>
			{blocker && (
				<View style={styles.blocker}>
					<Chip
						label={blockerText}
						{...BLOCKER_CHIPS[blocker]}
						maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
					/>
				</View>
			)}
			<View style={styles.row}>
				<TextField
					label={t('inputLabel')}
					isLabelHidden
					placeholder={t('inputLabel')}
					value={text}
					onChangeText={setText}
					characterLimit={MAX_CHAT_TEXT_LENGTH}
					multiline
					scrollEnabled
					hitSlop={INPUT_MARGIN_DP}
					cornerRadius={borderRadius.extraLarge}
					containerStyle={layoutStyles.fill}
					style={styles.input}
				/>
				<IconButton
					icon="send"
					label={t('send')}
					color="onPrimary"
					backgroundColor="primary"
					isDisabled={!canSend}
					onPress={sendMessage}
				/>
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	composer: { paddingHorizontal: spacing.large, paddingBottom: spacing.medium },
	blocker: { alignItems: 'center', paddingVertical: spacing.small },
	row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.small },
	// The margin keeps scrolled text inside the rounded corners.
	input: {
		minHeight: 0,
		marginVertical: INPUT_MARGIN_DP,
		paddingTop: spacing.small,
		paddingBottom: spacing.small,
		maxHeight: MAX_INPUT_HEIGHT_DP,
		paddingStart: spacing.large,
		paddingEnd: spacing.small,
	},
});

import type { ChatMessageView } from '@hallvote/engine';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { spacing, useAppTheme } from '../../theme/theme';
import { ChatAvatar } from './ChatAvatar';

interface MessageRowProps {
	message: ChatMessageView;
	relativeTime: string;
}

export const MessageRow = memo(function MessageRow({
	message,
	relativeTime,
}: MessageRowProps): ReactElement {
	const { t } = useTranslation();
	const { colors } = useAppTheme();
	const { authorShort, isOwn, text } = message;
	const ownBubbleStyle = [
		styles.ownBubble,
		{ backgroundColor: colors.header, borderColor: colors.header },
	];

	return (
		<View accessible style={[styles.row, isOwn ? styles.ownRow : styles.otherRow]}>
			{!isOwn && <ChatAvatar authorShort={authorShort} />}
			<View style={[styles.column, isOwn && styles.ownColumn]}>
				<View style={styles.byline}>
					<Text variant="labelMedium">{isOwn ? t('you') : authorShort}</Text>
					<Text variant="bodySmall" color="onSurfaceVariant">
						{relativeTime}
					</Text>
				</View>
				<Card style={[styles.bubble, isOwn ? ownBubbleStyle : styles.otherBubble]}>
					<Text variant="bodyLarge" color={isOwn ? 'onHeader' : 'onSurface'}>
						{text}
					</Text>
				</Card>
			</View>
		</View>
	);
});

const styles = StyleSheet.create({
	row: { flexDirection: 'row', gap: spacing.small },
	ownRow: { paddingStart: 48 },
	otherRow: { paddingEnd: 28 },
	column: { flex: 1, alignItems: 'flex-start', gap: spacing.extraSmall },
	ownColumn: { alignItems: 'flex-end' },
	byline: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.small, maxWidth: '100%' },
	bubble: { maxWidth: '100%', paddingHorizontal: 13, paddingVertical: 9 },
	ownBubble: { borderTopRightRadius: spacing.extraSmall },
	otherBubble: { borderTopLeftRadius: spacing.extraSmall },
});

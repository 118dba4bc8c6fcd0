import type { ChatMessageView } from '@hallvote/engine';
import { type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, ScrollView, StyleSheet } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { EmptyChatIllustration } from '../../components/illustrations/EmptyChatIllustration';
import { layoutStyles } from '../../components/layoutStyles';
import { Notice } from '../../components/Notice';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useFormatters } from '../../hooks/useFormatters';
import { useAppSelector } from '../../store/hooks';
import { selectChatMessages } from '../../store/selectors';
import { MessageRow } from './MessageRow';

const TIME_REFRESH_INTERVAL_MS = 15_000;
/** A reader who has scrolled back further than this is not moved by a new message. */
const AUTOSCROLL_THRESHOLD_DP = 80;

export function MessageList({ groupId }: { groupId: string }): ReactElement {
	const { t } = useTranslation('chat');
	const { formatRelativeTime } = useFormatters();
	const messages = useAppSelector((state) => selectChatMessages(state, groupId));
	const nowMs = useCurrentTime(TIME_REFRESH_INTERVAL_MS);
	const listRef = useRef<FlatList<ChatMessageView>>(null);
	const [newestMessage] = messages;

	useEffect(() => {
		if (newestMessage?.isOwn) listRef.current?.scrollToOffset({ offset: 0, animated: false });
	}, [newestMessage]);

	const notice = (
		<Notice tone="info" icon="timer-sand" title={t('notice.title')} message={t('notice.message')} />
	);

	if (!newestMessage) {
		return (
			<ScrollView contentContainerStyle={layoutStyles.tabContent}>
				{notice}
				<EmptyState
					illustration={<EmptyChatIllustration />}
					title={t('empty.title')}
					message={t('empty.message')}
				/>
			</ScrollView>
		);
	}
	return (
		<FlatList
			ref={listRef}
			inverted
			data={messages}
			renderItem={({ item }) => (
				<MessageRow message={item} relativeTime={formatRelativeTime(item.receivedAt, nowMs)} />
			)}
			maintainVisibleContentPosition={{
				minIndexForVisible: 0,
				autoscrollToTopThreshold: AUTOSCROLL_THRESHOLD_DP,
			}}
			contentContainerStyle={layoutStyles.tabContent}
			ListFooterComponent={notice}
			ListFooterComponentStyle={styles.notice}
		/>
	);
}

const styles = StyleSheet.create({
	notice: { flexGrow: 1 },
});

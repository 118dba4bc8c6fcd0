import type { DraftView, PollView } from '@hallvote/engine';
import { type ReactElement, useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, type ListRenderItemInfo, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { CARD_LIST_PROPS } from '../../components/cardListProps';
import { EmptyState } from '../../components/EmptyState';
import { EmptyPollsIllustration } from '../../components/illustrations/EmptyPollsIllustration';
import { layoutStyles } from '../../components/layoutStyles';
import { Text } from '../../components/Text';
import type { HubTabScreenProps } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { selectDrafts, selectPolls } from '../../store/selectors';
import { spacing } from '../../theme/theme';
import { AdminPollCard } from './AdminPollCard';
import { AdminTools } from './AdminTools';
import { DraftCard } from './DraftCard';

/** The order of a meeting: what is running, what awaits its result, what is next, what is done. */
function sortAgenda(polls: PollView[], drafts: DraftView[]): (PollView | DraftView)[] {
	return [
		...polls.filter(({ status }) => status === 'open'),
		...polls.filter(({ status, result }) => status === 'closed' && !result),
		...drafts,
		...polls.filter(({ result }) => result),
	];
}

export function AdminScreen({ navigation, route }: HubTabScreenProps<'Admin'>): ReactElement {
	const { groupId } = route.params;
	const { t } = useTranslation('admin');
	const polls = useAppSelector((state) => selectPolls(state, groupId));
	const drafts = useAppSelector((state) => selectDrafts(state, groupId));
	const agenda = useMemo(() => sortAgenda(polls, drafts), [polls, drafts]);

	const renderItem = useCallback(
		({ item }: ListRenderItemInfo<PollView | DraftView>) =>
			'status' in item ? (
				<AdminPollCard poll={item} />
			) : (
				<DraftCard groupId={groupId} draft={item} />
			),
		[groupId],
	);

	return (
		<FlatList
			{...CARD_LIST_PROPS}
			data={agenda}
			renderItem={renderItem}
			contentContainerStyle={layoutStyles.tabContent}
			ListHeaderComponent={
				<>
					<AdminTools groupId={groupId} />
					<View style={[layoutStyles.wrappingRow, styles.listHeading]}>
						<Text role="heading" variant="titleMedium">
							{t('polls')}
						</Text>
						<Button
							variant="text"
							isCompact
							icon="plus"
							label={t('newPoll')}
							onPress={() => navigation.navigate('PollEditor', { groupId })}
						/>
					</View>
				</>
			}
			ListEmptyComponent={
				<EmptyState
					illustration={<EmptyPollsIllustration />}
					title={t('empty.title')}
					message={t('empty.message')}
				/>
			}
		/>
	);
}

const styles = StyleSheet.create({
	listHeading: { marginTop: spacing.extraSmall, marginBottom: -spacing.medium },
});

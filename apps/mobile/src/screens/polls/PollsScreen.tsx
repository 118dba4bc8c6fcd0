import type { DraftView, PollView } from '@hallvote/engine';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { Button } from '../../components/Button';
import { CARD_LIST_PROPS } from '../../components/cardListProps';
import { EmptyState } from '../../components/EmptyState';
import { EmptyPollsIllustration } from '../../components/illustrations/EmptyPollsIllustration';
import { layoutStyles } from '../../components/layoutStyles';
import type { HubTabScreenProps } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import {
	selectDrafts,
	selectGroup,
	selectIsDisconnected,
	selectPolls,
} from '../../store/selectors';
import { DraftListItem } from './DraftListItem';
import { PollListItem } from './PollListItem';

export function PollsScreen({ navigation, route }: HubTabScreenProps<'Polls'>): ReactElement {
	const { groupId } = route.params;
	const { t } = useTranslation('polls');
	const polls = useAppSelector((state) => selectPolls(state, groupId));
	const drafts = useAppSelector((state) => selectDrafts(state, groupId));
	const isAdmin = useAppSelector((state) => selectGroup(state, groupId)?.role === 'admin');
	const isDisconnected = useAppSelector((state) => selectIsDisconnected(state, groupId));

	const items: (PollView | DraftView)[] = [
		...polls.filter(({ status }) => status === 'open'),
		...polls.filter(({ status }) => status === 'closed'),
		...drafts,
	];
	const memberMessage = t(isDisconnected ? 'empty.disconnected' : 'empty.member');

	return (
		<FlatList
			{...CARD_LIST_PROPS}
			data={items}
			renderItem={({ item }) =>
				'status' in item ? (
					<PollListItem poll={item} />
				) : (
					<DraftListItem groupId={groupId} draft={item} />
				)
			}
			contentContainerStyle={layoutStyles.tabContent}
			ListEmptyComponent={
				<EmptyState
					illustration={<EmptyPollsIllustration />}
					title={t('empty.title')}
					message={isAdmin ? t('empty.admin') : memberMessage}
				>
					{isAdmin && (
						<Button
							label={t('empty.action')}
							icon="plus"
							onPress={() => navigation.navigate('PollEditor', { groupId })}
						/>
					)}
				</EmptyState>
			}
		/>
	);
}

import type { PollView } from '@hallvote/engine';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { layoutStyles } from '../../components/layoutStyles';
import { PollStatusChip } from '../../components/PollStatusChip';
import { TallyList } from '../../components/results/TallyList';
import { Screen } from '../../components/Screen';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import type { RootScreenProps } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { selectPoll, selectTally } from '../../store/selectors';
import { useAppTheme } from '../../theme/theme';
import { TallyActions } from './TallyActions';
import { TallyDetails } from './TallyDetails';
import { TallySummary } from './TallySummary';

function getPhase({ status, result }: PollView): 'live' | 'provisional' | 'published' {
	if (status === 'open') return 'live';
	return result ? 'published' : 'provisional';
}

export function TallyScreen({ route }: RootScreenProps<'Tally'>): ReactElement | null {
	const { pollId } = route.params;
	const { t } = useTranslation('tally');
	const { colors } = useAppTheme();
	const poll = useAppSelector((state) => selectPoll(state, pollId));
	const tallyView = useAppSelector((state) => selectTally(state, pollId));
	useKeepAwake();
	if (!poll) return null;

	return (
		<Screen
			title={t(`title.${getPhase(poll)}`)}
			headerAccessory={<PollStatusChip status={poll.status} />}
			footer={<TallyActions poll={poll} />}
			isScrollable={false}
		>
			{tallyView ? (
				<TallyList
					poll={poll}
					tally={tallyView.tally}
					header={<TallySummary poll={poll} tallyView={tallyView} />}
					footer={<TallyDetails poll={poll} tallyView={tallyView} />}
				/>
			) : (
				<ActivityIndicator
					aria-label={t('loading')}
					size="large"
					color={colors.primary}
					style={layoutStyles.fill}
				/>
			)}
		</Screen>
	);
}

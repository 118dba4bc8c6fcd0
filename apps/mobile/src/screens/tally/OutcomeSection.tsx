import type { PollView } from '@hallvote/engine';
import { decideOutcome, type Tally } from '@hallvote/protocol';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { OutcomeCard } from '../../components/results/OutcomeCard';

interface OutcomeSectionProps {
	poll: PollView;
	tally: Tally;
}

export function OutcomeSection({ poll, tally }: OutcomeSectionProps): ReactElement {
	const { t } = useTranslation('tally');
	const navigation = useNavigation();

	return (
		<>
			<OutcomeCard poll={poll} tally={tally} isProvisional={!poll.result} />
			{'runoffCandidates' in decideOutcome(poll, tally) && (
				<Button
					variant="outlined"
					icon="restart"
					label={t('draftRunoff')}
					onPress={() =>
						navigation.navigate('PollEditor', { groupId: poll.groupId, runoffOfPollId: poll.id })
					}
				/>
			)}
		</>
	);
}

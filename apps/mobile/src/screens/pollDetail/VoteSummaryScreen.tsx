import type { PollView } from '@hallvote/engine';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Footnote } from '../../components/Footnote';
import { CredentialIllustration } from '../../components/illustrations/CredentialIllustration';
import { Notice } from '../../components/Notice';
import { ChoiceSummary } from './ChoiceSummary';
import { PollLayout } from './PollLayout';

interface VoteSummaryScreenProps {
	poll: PollView;
	onChangeVote(): void;
}

/** A poll with no result and no ballot: it is closed, or this phone is ineligible or has voted. */
export function VoteSummaryScreen({ poll, onChangeVote }: VoteSummaryScreenProps): ReactElement {
	const { t } = useTranslation(['ballot', 'join']);
	const navigation = useNavigation();
	const { groupId, status, eligibility, ownVote } = poll;

	if (status === 'closed') {
		return (
			<PollLayout poll={poll} subtitle={ownVote ? undefined : t('outcome.notVoted')}>
				<Notice
					tone="info"
					icon="timer-sand"
					title={t('closed.title')}
					message={t('closed.message')}
				/>
				<ChoiceSummary poll={poll} />
			</PollLayout>
		);
	}

	if (eligibility !== 'eligible') {
		const scanButton = (
			<Button
				label={t('join:credential.title')}
				icon="qrcode-scan"
				onPress={() => navigation.navigate('ScanCredential', { groupId })}
			/>
		);
		return (
			<PollLayout poll={poll} subtitle={t('eligibility.subtitle')} footer={scanButton}>
				<Card>
					<EmptyState
						illustration={<CredentialIllustration />}
						title={t(`eligibility.${eligibility}.title`)}
						message={t(`eligibility.${eligibility}.message`)}
					/>
				</Card>
				<ChoiceSummary poll={poll} />
			</PollLayout>
		);
	}

	return (
		<PollLayout
			poll={poll}
			footer={
				<>
					<Footnote>{t('latestCounts')}</Footnote>
					<Button
						label={t('changeVote')}
						icon="pencil-outline"
						variant="tonal"
						onPress={onChangeVote}
					/>
				</>
			}
		>
			<ChoiceSummary poll={poll} />
		</PollLayout>
	);
}

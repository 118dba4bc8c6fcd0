import type { PollView } from '@hallvote/engine';
import type { TFunction } from 'i18next';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { getChoiceLabel } from './getChoiceLabel';

function describeVoteOutcome(
	t: TFunction<'ballot'>,
	poll: PollView,
): ComponentProps<typeof Notice> {
	if (!poll.ownVote) return { tone: 'info', title: t('outcome.notVoted') };

	const { delivery, choice, countedEarlierChoice } = poll.ownVote;
	switch (delivery) {
		case 'counted': {
			const message =
				choice.kind === 'abstain'
					? t('outcome.abstained')
					: t('outcome.chose', { choice: getChoiceLabel(t, poll, choice) });
			return { tone: 'success', title: t('outcome.counted'), message };
		}
		case 'notCounted':
			return countedEarlierChoice
				? {
						tone: 'warning',
						title: t('outcome.lateRecast.title'),
						message: t('outcome.lateRecast.message', {
							choice: getChoiceLabel(t, poll, countedEarlierChoice),
						}),
					}
				: { tone: 'error', title: t('outcome.late.title'), message: t('outcome.late.message') };
		case 'superseded':
			return {
				tone: 'warning',
				title: t('outcome.superseded.title'),
				message: t('outcome.superseded.message'),
			};
		default:
			return {
				tone: 'warning',
				icon: 'help-circle-outline',
				title: t('outcome.unconfirmed.title'),
				message: t('outcome.unconfirmed.message'),
			};
	}
}

/** Says whether this phone's vote counts. */
export function VoteOutcomeNotice({ poll }: { poll: PollView }): ReactElement {
	const { t } = useTranslation('ballot');
	const noticeProps = describeVoteOutcome(t, poll);
	useAnnouncement(noticeProps.title);
	return <Notice {...noticeProps} />;
}

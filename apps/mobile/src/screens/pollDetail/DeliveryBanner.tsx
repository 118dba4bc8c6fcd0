import type { OwnVoteView, PollView } from '@hallvote/engine';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BrandCard } from '../../components/BrandCard';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { isDeliveryStep } from '../polls/deliverySteps';
import { DeliveryTrack } from './DeliveryTrack';
import { VoteOutcomeNotice } from './VoteOutcomeNotice';

interface DeliveryBannerProps {
	poll: PollView;
	ownVote: OwnVoteView;
}

export function DeliveryBanner({ poll, ownVote }: DeliveryBannerProps): ReactElement {
	const { t } = useTranslation('ballot', { keyPrefix: 'banner' });
	const step = isDeliveryStep(ownVote.delivery) ? ownVote.delivery : undefined;
	useAnnouncement(step && t(`${step}.title`));
	if (!step) return <VoteOutcomeNotice poll={poll} />;

	return (
		<BrandCard style={styles.banner}>
			<Text variant="titleLarge" color="onHeader" style={styles.title}>
				{t(`${step}.title`)}
			</Text>
			<Text color="onHeaderVariant">{t(`${step}.message`)}</Text>
			<DeliveryTrack currentStep={step} peerCount={ownVote.peerCount} />
		</BrandCard>
	);
}

const styles = StyleSheet.create({
	banner: { gap: 2 },
	// Clears the motif's accent node.
	title: { marginEnd: 20 },
});

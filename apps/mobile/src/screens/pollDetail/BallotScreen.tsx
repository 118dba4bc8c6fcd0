import type { PollView } from '@hallvote/engine';
import { type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Footnote } from '../../components/Footnote';
import { useRemovalConfirmation } from '../../hooks/useRemovalConfirmation';
import { useConfirmation } from '../../providers/ConfirmationProvider';
import { useEngine } from '../../providers/EngineProvider';
import { useAppSelector } from '../../store/hooks';
import { selectGroup } from '../../store/selectors';
import { BallotOptions } from './BallotOptions';
import { GeofenceActions } from './GeofenceActions';
import { GeofenceStatusCard } from './GeofenceStatusCard';
import { PollLayout } from './PollLayout';
import { useBallotForm } from './useBallotForm';
import { useGeofenceCheck } from './useGeofenceCheck';

interface BallotScreenProps {
	poll: PollView;
	/** Called after a vote is cast, or a change of vote is abandoned. */
	onFinish(): void;
}

export function BallotScreen({ poll, onFinish }: BallotScreenProps): ReactElement {
	const { t } = useTranslation('ballot');
	const engine = useEngine();
	const geofence = useAppSelector((state) =>
		poll.isGeofenced ? (selectGroup(state, poll.groupId)?.geofence ?? null) : null,
	);
	const geofenceCheck = useGeofenceCheck(geofence);
	const { blocker } = geofenceCheck;
	const form = useBallotForm(poll);
	const confirm = useConfirmation();
	const discardDialog = {
		title: t('discard.title'),
		message: t('discard.message'),
		confirmLabel: t('discard.confirm'),
		cancelLabel: t('discard.cancel'),
		isDestructive: true,
	};
	useRemovalConfirmation(form.hasUnsentChanges, discardDialog);

	// A fix takes seconds. Changing the choice or leaving the ballot meanwhile cancels the vote.
	const isSubmissionCancelledRef = useRef(false);
	useEffect(() => {
		return () => {
			isSubmissionCancelledRef.current = true;
		};
	}, [form.choice]);

	async function submitVote(): Promise<void> {
		const choice = form.validateChoice();
		if (!choice) return;
		isSubmissionCancelledRef.current = false;
		const position = geofence ? await geofenceCheck.getPositionInside() : undefined;
		if (isSubmissionCancelledRef.current || (geofence && !position)) return;
		await engine.castVote(poll.groupId, poll.id, choice, position);
		onFinish();
	}

	async function keepVote(): Promise<void> {
		if (!form.hasUnsentChanges || (await confirm(discardDialog))) onFinish();
	}

	const submitButton = (
		<Button
			label={t('submit')}
			isDisabled={!form.choice || blocker !== undefined}
			onPress={submitVote}
		/>
	);
	const keepButton = poll.ownVote && (
		<Button label={t('keepVote')} variant="tonal" onPress={keepVote} />
	);

	if (blocker) {
		return (
			<PollLayout
				poll={poll}
				subtitle={t('geofence.subtitle')}
				footer={
					<GeofenceActions
						reason={blocker.reason}
						geofenceCheck={geofenceCheck}
						ballotButton={keepButton ?? submitButton}
					/>
				}
			>
				<GeofenceStatusCard blocker={blocker} />
				<Footnote icon="lock-outline">{t('geofence.privacy')}</Footnote>
			</PollLayout>
		);
	}
	return (
		<PollLayout
			poll={poll}
			subtitle={t(`instruction.${poll.majorityRule}`)}
			footer={
				<>
					{!poll.ownVote && <Footnote>{t('canChange')}</Footnote>}
					{submitButton}
					{keepButton}
				</>
			}
		>
			<BallotOptions poll={poll} form={form} />
			<Footnote icon="lock-outline">{t('privacy')}</Footnote>
			{geofence && <Footnote icon="map-marker-check-outline">{t('geofence.inside')}</Footnote>}
		</PollLayout>
	);
}

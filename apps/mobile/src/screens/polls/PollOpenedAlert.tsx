import { type Route, StackActions, useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useEngineUpdates } from '../../hooks/useEngineUpdates';
import { useIsForeground } from '../../hooks/useIsForeground';
import { useServices } from '../../providers/ServicesProvider';
import { useAppSelector } from '../../store/hooks';
import { selectPoll } from '../../store/selectors';
import { PollOpenedBanner } from './PollOpenedBanner';

const BANNER_DURATION_MS = 8_000;
/** A late joiner receives several open polls at once. They share one vibration. */
const MIN_VIBRATION_INTERVAL_MS = 1_000;

function isPollRoute(route: Route<string> | undefined, pollId: string | undefined): boolean {
	return route?.params !== undefined && 'pollId' in route.params && route.params.pollId === pollId;
}

/** Signals the most recently opened poll with a vibration, an announcement and a banner. */
export function PollOpenedAlert({
	topRoute,
}: {
	topRoute: Route<string> | undefined;
}): ReactElement | null {
	const { t } = useTranslation('polls');
	const navigation = useNavigation();
	const { device, environment } = useServices();
	const isForeground = useIsForeground();
	const [pollId, setPollId] = useState<string>();
	const poll = useAppSelector((state) => (pollId ? selectPoll(state, pollId) : undefined));
	const lastVibrationTimeRef = useRef(-Infinity);
	if (pollId && isPollRoute(topRoute, pollId)) setPollId(undefined);

	useEngineUpdates((update) => {
		if (update.type !== 'pollOpened') return;
		setPollId(update.pollId);
		const timeMs = environment.clock.getMonotonicTimeMs();
		if (timeMs - lastVibrationTimeRef.current < MIN_VIBRATION_INTERVAL_MS) return;
		lastVibrationTimeRef.current = timeMs;
		device.vibrate();
	});

	useAnnouncement(poll && t('opened.announcement', { title: poll.title }));

	// The timer waits for the foreground, so that a person who feels the vibration sees the banner.
	useEffect(() => {
		if (!pollId || !isForeground) return undefined;
		const timer = setTimeout(() => setPollId(undefined), BANNER_DURATION_MS);
		return () => clearTimeout(timer);
	}, [pollId, isForeground]);

	// The presenter view is mirrored to the whole hall.
	if (poll?.status !== 'open' || topRoute?.name === 'Presenter') return null;
	return (
		<PollOpenedBanner
			poll={poll}
			onOpen={() =>
				navigation.dispatch(StackActions.push('PollDetail', { groupId: poll.groupId, pollId }))
			}
			onDismiss={() => setPollId(undefined)}
		/>
	);
}

import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useEngineUpdates } from '../hooks/useEngineUpdates';
import { useIsForeground } from '../hooks/useIsForeground';
import { useEngine } from './EngineProvider';
import { useServices } from './ServicesProvider';
import { useSnackbar } from './SnackbarProvider';

/** Connects the engine to the app state and the background task. It outlives a crashed screen. */
export function EngineLifecycle(): null {
	const { t } = useTranslation(['common', 'errors', 'join']);
	const engine = useEngine();
	const { background, environment } = useServices();
	const { showMessage } = useSnackbar();
	const isForeground = useIsForeground();
	const [isMeetingActive, setIsMeetingActive] = useState(false);

	useEngineUpdates((update) => {
		if (update.type === 'meetingChanged') setIsMeetingActive(update.isActive);
		if (update.type === 'ownCredentialVoided') showMessage(t('join:credentialVoided'));
		if (update.type === 'storageFailed') showMessage(t('errors:storageFailed'));
	});

	useEffect(() => {
		engine.setForeground(isForeground);
	}, [engine, isForeground]);

	const startTask = useEffectEvent(() =>
		background.startTask({
			title: t('meetingNotification.title'),
			description: t('meetingNotification.description'),
		}),
	);

	useEffect(() => {
		if (!isMeetingActive) return undefined;
		const { logger } = environment;
		startTask().catch((error: unknown) => logger.warn('background.startTask failed', error));
		return () => {
			background
				.stopTask()
				.catch((error: unknown) => logger.warn('background.stopTask failed', error));
		};
	}, [background, environment, isMeetingActive]);

	return null;
}

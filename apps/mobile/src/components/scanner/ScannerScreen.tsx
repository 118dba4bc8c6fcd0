import { type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { usePermission } from '../../hooks/usePermission';
import { useServices } from '../../providers/ServicesProvider';
import { useSnackbar } from '../../providers/SnackbarProvider';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { CameraDeniedIllustration } from '../illustrations/CameraDeniedIllustration';
import { Notice } from '../Notice';
import { Screen } from '../Screen';
import { CameraLayout } from './CameraLayout';
import { type CodeListener, useCodeHandler } from './useCodeHandler';

export type { ScanFeedback } from './useCodeHandler';

interface ScannerScreenProps {
	title: string;
	instruction: string;
	pasteLabel: string;
	onCode: CodeListener;
}

/** A whole screen that reads a code from the camera or the clipboard. */
export function ScannerScreen({
	title,
	instruction,
	pasteLabel,
	onCode,
}: ScannerScreenProps): ReactElement {
	const { t } = useTranslation();
	const { permissions } = useServices();
	const { showError } = useSnackbar();
	const { status, request } = usePermission('camera');
	const { feedback, handleScannedCode, pasteCode } = useCodeHandler(onCode);
	const hasPromptedRef = useRef(false);

	useEffect(() => {
		if (status !== 'denied' || hasPromptedRef.current) return;
		hasPromptedRef.current = true;
		request().catch(showError);
	}, [status, request, showError]);

	const notice = feedback && <Notice {...feedback} />;
	const pasteButton = (
		<Button label={pasteLabel} icon="content-paste" variant="tonal" onPress={pasteCode} />
	);

	if (status === undefined || status === 'granted') {
		return (
			<CameraLayout
				title={title}
				instruction={instruction}
				isCameraAllowed={status === 'granted'}
				onCodeScanned={handleScannedCode}
				notice={notice}
				footer={pasteButton}
			/>
		);
	}

	const footer = (
		<>
			{notice}
			{status === 'denied' && <Button label={t('scanner.allowCamera')} onPress={request} />}
			{status === 'blocked' && (
				<Button label={t('openSettings')} onPress={() => permissions.openSettings('app')} />
			)}
			{pasteButton}
		</>
	);
	return (
		<Screen title={title} navigationIcon="close" footer={footer}>
			<EmptyState
				illustration={<CameraDeniedIllustration />}
				title={t('scanner.permissionTitle')}
				message={t(`scanner.${status}`)}
			/>
		</Screen>
	);
}

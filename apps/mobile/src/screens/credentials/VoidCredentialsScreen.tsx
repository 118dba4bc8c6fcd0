import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type ScanFeedback, ScannerScreen } from '../../components/scanner/ScannerScreen';
import type { RootScreenProps } from '../../navigation/routes';
import { useEngine } from '../../providers/EngineProvider';
import { useServices } from '../../providers/ServicesProvider';

/** Stays open after each scan, so that a stack of leftover slips can be voided in one go. */
export function VoidCredentialsScreen({ route }: RootScreenProps<'VoidCredentials'>): ReactElement {
	const { t } = useTranslation('credentials');
	const engine = useEngine();
	const { device } = useServices();
	const voidedCountRef = useRef(0);

	async function voidCredential(link: string): Promise<ScanFeedback> {
		await engine.voidCredential(route.params.groupId, link);
		device.vibrate();
		voidedCountRef.current += 1;
		return {
			tone: 'success',
			title: t('void.success', { count: voidedCountRef.current }),
			message: t('void.effect'),
		};
	}

	return (
		<ScannerScreen
			title={t('void.title')}
			instruction={t('void.instruction')}
			pasteLabel={t('void.paste')}
			onCode={voidCredential}
		/>
	);
}

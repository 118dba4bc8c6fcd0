import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { ScannerScreen } from '../../components/scanner/ScannerScreen';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import type { RootScreenProps } from '../../navigation/routes';
import { useConfirmation } from '../../providers/ConfirmationProvider';
import { useEngine } from '../../providers/EngineProvider';
import { useSnackbar } from '../../providers/SnackbarProvider';

export function AddCoAdminScreen({ route }: RootScreenProps<'AddCoAdmin'>): ReactElement {
	const { groupId } = route.params;
	const { t } = useTranslation('coAdmins');
	const closeScreen = useCloseScreen();
	const engine = useEngine();
	const confirm = useConfirmation();
	const { showMessage } = useSnackbar();

	async function addCoAdmin(memberCode: string): Promise<undefined> {
		const fingerprint = engine.validateMemberCode(groupId, memberCode);
		const isConfirmed = await confirm({
			title: t('confirmation.question'),
			message: t('confirmation.message'),
			confirmLabel: t('confirmation.confirm'),
			content: (
				<Notice
					tone="info"
					icon="fingerprint"
					title={fingerprint}
					message={t('confirmation.compareFingerprint')}
				/>
			),
		});
		if (!isConfirmed) return;
		await engine.addAdmin(groupId, memberCode);
		showMessage(t('confirmation.added'));
		closeScreen();
	}

	return (
		<ScannerScreen
			title={t('scan.title')}
			instruction={t('scan.instruction')}
			pasteLabel={t('scan.paste')}
			onCode={addCoAdmin}
		/>
	);
}

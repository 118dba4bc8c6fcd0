import { importPolls, type ImportResult, MAX_IMPORT_FILE_BYTES } from '@hallvote/formats';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ProgressIndicator } from '../../components/ProgressIndicator';
import { Screen } from '../../components/Screen';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useProgressTask } from '../../hooks/useProgressTask';
import type { RootScreenProps } from '../../navigation/routes';
import { useEngine } from '../../providers/EngineProvider';
import { useServices } from '../../providers/ServicesProvider';
import { useSnackbar } from '../../providers/SnackbarProvider';
import { DEFAULT_DRAFT } from '../pollEditor/draftDefaults';
import { FileErrorNotice } from './FileErrorNotice';
import { ImportGuide } from './ImportGuide';
import { ImportPreview } from './ImportPreview';

interface ImportedFile extends ImportResult {
	fileName: string;
}

export function ImportScreen({ route }: RootScreenProps<'Import'>): ReactElement {
	const { t } = useTranslation('importPolls');
	const closeScreen = useCloseScreen();
	const engine = useEngine();
	const { files } = useServices();
	const { showMessage } = useSnackbar();
	const { percent, runTask } = useProgressTask();
	const [file, setFile] = useState<ImportedFile | null>(null);
	const hasPreview = file !== null && file.fileError === null;
	const validRows = file?.rows.filter(({ errors }) => errors.length === 0) ?? [];

	async function pickFile(): Promise<void> {
		const picked = await files.pickFile(MAX_IMPORT_FILE_BYTES);
		if (picked.status === 'cancelled') return;
		const { fileName } = picked;
		if (picked.status === 'tooLarge') {
			setFile({ fileName, fileError: 'file_too_large', rows: [] });
			return;
		}
		const result = await runTask((task) => importPolls(picked, task));
		if (result) setFile({ fileName, ...result });
	}

	async function createDrafts(): Promise<void> {
		const contents = validRows.map(({ content }) => ({ ...DEFAULT_DRAFT, ...content }));
		await engine.createDrafts(route.params.groupId, contents);
		showMessage(t('created', { count: contents.length }));
		closeScreen();
	}

	return (
		<Screen
			title={t('title')}
			isScrollable={!hasPreview}
			footer={
				<>
					{percent !== null && <ProgressIndicator label={t('reading')} percent={percent} />}
					{validRows.length > 0 ? (
						<Button
							label={t('create', { count: validRows.length })}
							isDisabled={percent !== null}
							onPress={createDrafts}
						/>
					) : (
						<Button
							icon="tray-arrow-down"
							label={t(file ? 'chooseAnotherFile' : 'chooseFile')}
							onPress={pickFile}
						/>
					)}
				</>
			}
		>
			{file?.fileError && <FileErrorNotice fileName={file.fileName} fileError={file.fileError} />}
			{hasPreview ? (
				<ImportPreview
					fileName={file.fileName}
					rows={file.rows}
					validRowCount={validRows.length}
					onChangeFile={pickFile}
				/>
			) : (
				<ImportGuide />
			)}
		</Screen>
	);
}

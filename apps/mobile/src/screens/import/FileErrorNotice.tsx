import {
	type ImportFileError,
	MAX_IMPORT_FILE_BYTES,
	MAX_IMPORT_ROW_COUNT,
} from '@hallvote/formats';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';

const BYTES_PER_MEGABYTE = 1_000_000;

interface FileErrorNoticeProps {
	fileName: string;
	fileError: ImportFileError;
}

export function FileErrorNotice({ fileName, fileError }: FileErrorNoticeProps): ReactElement {
	const { t } = useTranslation('importPolls');

	return (
		<Notice
			tone="error"
			title={t('fileErrorTitle', { fileName })}
			message={t(`fileErrors.${fileError}`, {
				maxRowCount: MAX_IMPORT_ROW_COUNT,
				maxMegabytes: MAX_IMPORT_FILE_BYTES / BYTES_PER_MEGABYTE,
			})}
		/>
	);
}

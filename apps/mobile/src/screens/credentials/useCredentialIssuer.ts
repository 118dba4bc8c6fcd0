import type { CredentialBatch } from '@hallvote/engine';
import { createCredentialSlips, type OutputFile } from '@hallvote/formats';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { createSubtask, useProgressTask } from '../../hooks/useProgressTask';
import { useRemovalConfirmation } from '../../hooks/useRemovalConfirmation';
import { useConfirmation } from '../../providers/ConfirmationProvider';
import { useEngine } from '../../providers/EngineProvider';
import { useServices } from '../../providers/ServicesProvider';

/** The share of the progress bar that signing takes. Drawing the PDF takes the rest. */
const SIGNING_FRACTION = 0.4;

/** A batch and its PDF. They hold the voters' secret keys, so they stay in memory. */
export interface Issuance {
	batch: CredentialBatch;
	file: OutputFile;
	/** `unshared`: the batch is recorded, but sharing its PDF was cancelled or failed. */
	status: 'unrecorded' | 'unshared' | 'shared';
}

export interface CredentialIssuer {
	issuance: Issuance | null;
	percent: number | null;
	createBatch(credentialCount: number): Promise<void>;
	/** Records the batch first, because the app can be killed while the share sheet is open. */
	shareBatch(issuance: Issuance): Promise<void>;
	/** Asks first, as leaving the screen does, because the PDF cannot be created again. */
	clearBatch(): Promise<void>;
}

export function useCredentialIssuer(groupId: string, groupName: string): CredentialIssuer {
	const { t } = useTranslation('credentials');
	const engine = useEngine();
	const { files, sharing } = useServices();
	const { percent, runTask } = useProgressTask();
	const [issuance, setIssuance] = useState<Issuance | null>(null);
	const confirm = useConfirmation();
	const exitConfirmation = t(`${issuance?.status ?? 'unrecorded'}.exit`, { returnObjects: true });
	useRemovalConfirmation(percent !== null || issuance !== null, exitConfirmation);

	async function shareBatch({ batch, file, status }: Issuance): Promise<void> {
		await batch.recordIssuance();
		let isShared = status === 'shared';
		try {
			if ((await sharing.shareFile(file)) === 'shared') isShared = true;
		} finally {
			setIssuance({ batch, file, status: isShared ? 'shared' : 'unshared' });
		}
	}

	async function createBatch(credentialCount: number): Promise<void> {
		const created = await runTask<Issuance>(async (task) => {
			const { onProgress } = createSubtask(task, 0, SIGNING_FRACTION);
			const batch = await engine.createCredentialBatch(groupId, credentialCount, onProgress);
			const fontBytes = await files.readFontFile();
			const file = await createCredentialSlips(
				{ groupName, links: batch.links, fontBytes, labels: t('slip', { returnObjects: true }) },
				createSubtask(task, SIGNING_FRACTION, 1),
			);
			return { batch, file, status: 'unrecorded' };
		});
		if (created) setIssuance(created);
	}

	async function clearBatch(): Promise<void> {
		if (await confirm(exitConfirmation)) setIssuance(null);
	}

	return { issuance, percent, createBatch, shareBatch, clearBatch };
}

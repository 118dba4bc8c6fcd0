import type { Engine } from '@hallvote/engine';
import {
	createCredentialSlips,
	createExportFile,
	createInvitePoster,
	EXPORT_FORMATS,
	type ExportSource,
	type OutputFile,
} from '@hallvote/formats';
import { TEST_MINUTES_LABELS } from '@hallvote/formats/test/minutesLabels';
import { UNINTERRUPTED_TASK } from '@hallvote/formats/test/tasks';
import fontBase64 from '@hallvote/mobile/assets/fonts/Inter-SemiBold.ttf';
import { fromBase64 } from '@hallvote/protocol';

export function writeExports(source: ExportSource): Promise<OutputFile[]> {
	return Promise.all(
		EXPORT_FORMATS.map((format) =>
			createExportFile(source, { format, labels: TEST_MINUTES_LABELS }, UNINTERRUPTED_TASK),
		),
	);
}

export async function writePdfs(engine: Engine, groupId: string): Promise<OutputFile[]> {
	const options = { groupName: 'Asamblea del año', fontBytes: fromBase64(fontBase64) };
	const poster = await createInvitePoster(
		{
			...options,
			link: engine.getInviteLink(groupId),
			labels: { subtitle: 'Únete y vota', steps: ['Abre', 'Escanea', 'Vota'], notice: 'Aviso' },
		},
		UNINTERRUPTED_TASK,
	);
	const { links } = await engine.createCredentialBatch(groupId, 3);
	const slips = await createCredentialSlips(
		{
			...options,
			links,
			labels: {
				title: 'Pase',
				instructions: 'Escanea',
				notice: 'Aviso',
				sheetInstructions: 'Corta',
			},
		},
		UNINTERRUPTED_TASK,
	);
	return [poster, slips];
}

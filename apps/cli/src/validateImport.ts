import { importPolls, type ImportResult, MAX_IMPORT_FILE_BYTES } from '@hallvote/formats/import';
import { describeImportErrors, summarizeImport } from './importSummary';
import { runFileCommand } from './runFileCommand';

await runFileCommand({
	name: 'validate-import',
	description: 'Prints, as JSON, the polls that the app imports from an Excel, CSV or JSON file.',
	maxFileBytes: MAX_IMPORT_FILE_BYTES,
	async processFile({ fileName, bytes }) {
		const result: ImportResult = bytes
			? await importPolls({ fileName, bytes }, { yieldControl: async () => {} })
			: { fileError: 'file_too_large', rows: [] };
		console.log(JSON.stringify(summarizeImport(result), null, 2));
		for (const line of describeImportErrors(result)) console.error(line);
		return result.fileError === null;
	},
});

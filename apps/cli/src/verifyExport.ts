import { MAX_EXPORT_FILE_BYTES } from './exportReading/ParsedExport';
import { InputError } from './InputError';
import { runFileCommand } from './runFileCommand';
import { formatReport } from './verification/formatReport';
import { verifyExportFile } from './verification/verifyExportFile';

await runFileCommand({
	name: 'verify-export',
	description: 'Checks every signature in a JSON, CSV or Excel export, and recounts its votes.',
	maxFileBytes: MAX_EXPORT_FILE_BYTES,
	async processFile({ bytes }) {
		if (!bytes) throw new InputError(`the file exceeds ${MAX_EXPORT_FILE_BYTES} bytes`);
		const verification = await verifyExportFile(bytes);
		console.log(formatReport(verification));
		return verification.problems.length === 0;
	},
});

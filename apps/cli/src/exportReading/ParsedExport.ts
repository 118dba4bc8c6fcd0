import type { ExportDocument } from '@hallvote/formats/export';
import type { VerificationInput } from './verificationInput';

/** Below the longest string that Node can hold. It also limits a workbook's unzipped size. */
export const MAX_EXPORT_FILE_BYTES = 500_000_000;

/** An export in any format. */
export interface ParsedExport {
	input: VerificationInput;
	/** Describes each value of the file that differs from `expected`, or that `expected` lacks. */
	findMismatches(expected: ExportDocument): string[];
}

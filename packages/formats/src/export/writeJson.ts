import { encodeUtf8 } from '@hallvote/protocol';
import { concatChunks } from '../concatChunks';
import { forEachSlice, type TaskControl } from '../task';
import type { ExportDocument } from './ExportDocument';

const VOTES_PER_SLICE = 50;

function formatValue(value: unknown, depth: number): string {
	return JSON.stringify(value, null, '\t').replace(/\n/g, `\n${'\t'.repeat(depth)}`);
}

/** Writes what `JSON.stringify` would with tab indentation, a few array elements at a time. */
export async function writeJson(document: ExportDocument, task: TaskControl): Promise<Uint8Array> {
	const { polls, adminEvents, votes, ...header } = document;
	const chunks: Uint8Array[] = [];

	function writeText(text: string): void {
		chunks.push(encodeUtf8(text));
	}

	function writeElements(elements: unknown[], startIndex: number): void {
		const lines = elements.map((element) => `\n\t\t${formatValue(element, 2)}`);
		writeText((startIndex === 0 ? '' : ',') + lines.join(','));
	}

	const { yieldControl } = task;
	writeText('{');
	for (const [key, value] of Object.entries(header)) {
		writeText(`\n\t"${key}": ${formatValue(value, 1)},`);
	}
	writeText('\n\t"polls": [');
	await forEachSlice(polls, 1, { yieldControl }, writeElements);
	writeText('\n\t],\n\t"adminEvents": [');
	await forEachSlice(adminEvents, 1, { yieldControl }, writeElements);
	writeText('\n\t],\n\t"votes": [');
	await forEachSlice(votes, VOTES_PER_SLICE, task, writeElements);
	writeText('\n\t]\n}\n');
	return concatChunks(chunks);
}

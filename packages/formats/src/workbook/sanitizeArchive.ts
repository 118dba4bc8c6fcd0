import { type YieldControl } from '@hallvote/protocol';
import { strFromU8, strToU8, Unzip, UnzipInflate } from 'fflate';
import { concatChunks } from '../concatChunks';

/** DEFLATE expands its input at most about 1,000 times, so this bounds the work of one slice. */
const COMPRESSED_BYTES_PER_SLICE = 512;
const XLSX_PART_NAME = /^(?:\[Content_Types\]\.xml|(?:xl|_rels|docProps)[/\\].*\.(?:xml|rels))$/i;
const HYPERLINK_ELEMENT = /<(?:\w+:)?hyperlink\s/g;

/** The XML parts of an .xlsx file, by name. */
export type WorkbookParts = Record<string, Uint8Array>;

export class WorkbookTooLargeError extends Error {
	override readonly name = 'WorkbookTooLargeError';
}

/** Counts the bytes as they are inflated, because the sizes that an archive declares can be false. */
async function inflateParts(
	archive: Uint8Array,
	maxXmlBytes: number,
	yieldControl: YieldControl,
): Promise<Map<string, Uint8Array[]>> {
	const chunksByPartName = new Map<string, Uint8Array[]>();
	let xmlByteCount = 0;
	const unzip = new Unzip((part) => {
		if (!XLSX_PART_NAME.test(part.name)) return;
		const chunks: Uint8Array[] = [];
		chunksByPartName.set(part.name, chunks);
		part.ondata = (error, chunk) => {
			if (error) throw error;
			xmlByteCount += chunk.length;
			chunks.push(chunk);
		};
		part.start();
	});
	unzip.register(UnzipInflate);

	for (let start = 0; start < archive.length; start += COMPRESSED_BYTES_PER_SLICE) {
		await yieldControl();
		const end = start + COMPRESSED_BYTES_PER_SLICE;
		unzip.push(archive.subarray(start, end), end >= archive.length);
		if (xmlByteCount > maxXmlBytes) {
			throw new WorkbookTooLargeError(`workbook XML exceeds maxXmlBytes ${maxXmlBytes}`);
		}
	}
	return chunksByPartName;
}

/** SheetJS creates a cell for every address in a hyperlink's range, which can be the whole sheet. */
function disableHyperlinks(part: Uint8Array): Uint8Array {
	const xml = strFromU8(part);
	return xml.includes('hyperlink') ? strToU8(xml.replace(HYPERLINK_ELEMENT, '<ignored ')) : part;
}

/** Returns parts that SheetJS reads in time proportional to their size. */
export async function sanitizeArchive(
	archive: Uint8Array,
	maxXmlBytes: number,
	yieldControl: YieldControl,
): Promise<WorkbookParts> {
	const parts: WorkbookParts = {};
	for (const [partName, chunks] of await inflateParts(archive, maxXmlBytes, yieldControl)) {
		parts[partName] = disableHyperlinks(concatChunks(chunks));
		await yieldControl();
	}
	return parts;
}

const MIME_TYPES = {
	csv: 'text/csv',
	json: 'application/json',
	pdf: 'application/pdf',
	txt: 'text/plain',
	xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};

/** At 4 bytes each, plus a suffix and an extension, this fits the usual limit of 255 bytes. */
const MAX_NAME_PART_CODE_POINTS = 48;

// ASCII other than letters and digits has a meaning in paths, URIs or shells. The other ranges
// hold spaces, punctuation and the bidirectional controls that can disguise an extension.
const SEPARATORS = /(?:[^a-zA-Z0-9\u00c0-\ufffd]|[\s\u061c\u2000-\u206f])+/g;

export interface OutputFile {
	/** Safe as one segment of a path. */
	fileName: string;
	mimeType: string;
	bytes: Uint8Array;
}

function formatNamePart(text: string): string {
	const codePoints = Array.from(text.replace(SEPARATORS, ' ').trim());
	return codePoints.slice(0, MAX_NAME_PART_CODE_POINTS).join('').trim().replace(/ /g, '-');
}

/** `nameParts` can hold any text that users wrote. */
export function createOutputFile(
	nameParts: readonly string[],
	extension: keyof typeof MIME_TYPES,
	bytes: Uint8Array,
): OutputFile {
	const baseName = nameParts
		.map(formatNamePart)
		.filter((part) => part !== '')
		.join('-');
	return { fileName: `${baseName}.${extension}`, mimeType: MIME_TYPES[extension], bytes };
}

import { PDFDocument, type PDFFont } from '@cantoo/pdf-lib';
import type { YieldControl } from '@hallvote/protocol';
import { create } from 'fontkit';
import { PRODUCT_NAME } from './theme';

type Fontkit = Parameters<PDFDocument['registerFontkit']>[0];

export async function createPdfDocument(
	title: string,
	fontBytes: Uint8Array,
	yieldControl: YieldControl,
): Promise<{ document: PDFDocument; font: PDFFont }> {
	await yieldControl();
	const document = await PDFDocument.create({ updateMetadata: false });
	document.setTitle(title);
	document.setCreator(PRODUCT_NAME);
	await yieldControl();
	// fontkit's types demand a Node Buffer, although it reads any Uint8Array.
	document.registerFontkit({ create } as unknown as Fontkit);
	await yieldControl();
	return { document, font: await document.embedFont(fontBytes, { subset: true }) };
}

export async function savePdfDocument(
	document: PDFDocument,
	yieldControl: YieldControl,
): Promise<Uint8Array> {
	await yieldControl();
	await document.flush();
	await yieldControl();
	// Object streams are compressed without yielding.
	return document.save({ useObjectStreams: false });
}

import { Duplex, type PDFDocument, type PDFEmbeddedPage, PDFPage } from '@cantoo/pdf-lib';
import { createOutputFile, type OutputFile } from '../outputFile';
import { createSubtask, forEachSlice, type TaskControl } from '../task';
import { drawArtwork, LOGO_MARK } from './artwork';
import { type Box, Canvas } from './Canvas';
import { createPdfDocument, savePdfDocument } from './pdfDocument';
import { drawQrCode } from './qrCode';
import { TextLayout } from './TextLayout';
import { COLORS, PAGE_SIZE, PRODUCT_NAME } from './theme';

const COLUMN_COUNT = 2;
const SLIPS_PER_PAGE = 10;
const GRID_TOP_LEFT = { x: 27.5, y: 62 };
const SHEET_INSTRUCTIONS_BOX: Box = { x: 27.5, y: 28, width: 540, height: 28 };

// Within a slip. Its left half, with the text, folds over its right half, with the QR code.
const SLIP_SIZE = { width: 270, height: 140 };
const HEADER_BOX: Box = { x: 7, y: 7, width: 121, height: 52 };
const LOGO_BOX: Box = { x: 14, y: 13, width: 15, height: 15 };
const TITLE_BOX: Box = { x: 33, y: 13, width: 89, height: 15 };
const GROUP_NAME_BOX: Box = { x: 14, y: 31, width: 107, height: 23 };
const INSTRUCTIONS_BOX: Box = { x: 14, y: 65, width: 112, height: 34 };
const NOTICE_BOX: Box = { x: 14, y: 101, width: 112, height: 32 };
const QR_CODE_BOX: Box = { x: 144.5, y: 12, width: 116, height: 116 };

/** Larger than a slip, so that the cut lines on its edges are not clipped. */
const SLIP_CLIP_BOX = {
	left: -1,
	bottom: -1,
	right: SLIP_SIZE.width + 1,
	top: SLIP_SIZE.height + 1,
};

/** The approximate share of the time that passes before the document is saved. */
const DRAWING_TIME_SHARE = 0.9;

export interface CredentialSlipsRequest {
	groupName: string;
	/** One link per voter credential. */
	links: readonly string[];
	/** A TrueType font. */
	fontBytes: Uint8Array;
	labels: { title: string; instructions: string; notice: string; sheetInstructions: string };
}

function drawCutAndFoldLines(canvas: Canvas): void {
	const { width, height } = SLIP_SIZE;
	const cutStyle = { thickness: 0.5, color: COLORS.outline };
	for (const y of [0, height]) canvas.drawLine({ x: 0, y }, { x: width, y }, cutStyle);
	for (const x of [0, width]) canvas.drawLine({ x, y: 0 }, { x, y: height }, cutStyle);
	const foldStyle = { ...cutStyle, dashArray: [2, 3] };
	canvas.drawLine({ x: width / 2, y: 0 }, { x: width / 2, y: height }, foldStyle);
}

async function drawSlip(
	canvas: Canvas,
	groupName: string,
	labels: CredentialSlipsRequest['labels'],
): Promise<void> {
	const instructionsStyle = { fontSize: 9, color: COLORS.onSurface };
	drawCutAndFoldLines(canvas);
	canvas.drawRoundedBox(HEADER_BOX, 9, COLORS.primary);
	drawArtwork(canvas, LOGO_MARK, LOGO_BOX, LOGO_BOX.width);
	await canvas.drawText(labels.title, TITLE_BOX, { fontSize: 9, color: COLORS.primaryContainer });
	await canvas.drawText(groupName, GROUP_NAME_BOX, { fontSize: 13, color: COLORS.onPrimary });
	await canvas.drawText(labels.instructions, INSTRUCTIONS_BOX, instructionsStyle);
	await canvas.drawText(labels.notice, NOTICE_BOX, { fontSize: 7, color: COLORS.onSurfaceVariant });
}

function placeSlip(page: PDFPage, template: PDFEmbeddedPage, link: string, index: number): void {
	const x = GRID_TOP_LEFT.x + (index % COLUMN_COUNT) * SLIP_SIZE.width;
	const y = GRID_TOP_LEFT.y + Math.floor(index / COLUMN_COUNT) * SLIP_SIZE.height;
	const bottom = PAGE_SIZE.height - y - SLIP_SIZE.height;
	page.drawPage(template, { x: x + SLIP_CLIP_BOX.left, y: bottom + SLIP_CLIP_BOX.bottom });
	drawQrCode(page, link, { x: x + QR_CODE_BOX.x, y: y + QR_CODE_BOX.y }, QR_CODE_BOX.width);
}

function createTemplatePage(document: PDFDocument, size: typeof PAGE_SIZE): PDFPage {
	const page = PDFPage.create(document);
	page.setSize(size.width, size.height);
	return page;
}

/**
 * Writes one slip per link. Every slip is the same template plus a QR code, so nothing that a
 * person can read tells two slips apart.
 */
export async function createCredentialSlips(
	{ groupName, links, fontBytes, labels }: CredentialSlipsRequest,
	task: TaskControl,
): Promise<OutputFile> {
	const { yieldControl } = task;
	const { document, font } = await createPdfDocument(groupName, fontBytes, yieldControl);
	const textLayout = new TextLayout(font);
	// Printed on both sides, a folded slip would show another slip's QR code.
	document.catalog.getOrCreateViewerPreferences().setDuplex(Duplex.Simplex);

	const slipPage = createTemplatePage(document, SLIP_SIZE);
	const printableName = textLayout.removeUnsupportedCharacters(groupName) || PRODUCT_NAME;
	await drawSlip(new Canvas(slipPage, textLayout, yieldControl), printableName, labels);
	const slipTemplate = await document.embedPage(slipPage, SLIP_CLIP_BOX);

	const sheetPage = createTemplatePage(document, PAGE_SIZE);
	await new Canvas(sheetPage, textLayout, yieldControl).drawText(
		labels.sheetInstructions,
		SHEET_INSTRUCTIONS_BOX,
		{ fontSize: 9, color: COLORS.onSurfaceVariant, isCentered: true },
	);
	const sheetTemplate = await document.embedPage(sheetPage);

	const drawingTask = createSubtask(task, 0, DRAWING_TIME_SHARE);
	await forEachSlice(links, SLIPS_PER_PAGE, drawingTask, async (pageLinks) => {
		const page = document.addPage([PAGE_SIZE.width, PAGE_SIZE.height]);
		page.drawPage(sheetTemplate);
		for (const [index, link] of pageLinks.entries()) {
			placeSlip(page, slipTemplate, link, index);
			await yieldControl();
		}
	});

	const bytes = await savePdfDocument(document, yieldControl);
	task.onProgress?.(1);
	return createOutputFile([labels.title, groupName], 'pdf', bytes);
}

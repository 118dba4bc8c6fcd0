import { createOutputFile, type OutputFile } from '../outputFile';
import type { TaskControl } from '../task';
import { drawArtwork, LOGO_MARK, MESH_MOTIF } from './artwork';
import { type Box, Canvas } from './Canvas';
import { createPdfDocument, savePdfDocument } from './pdfDocument';
import { drawQrCode } from './qrCode';
import { TextLayout } from './TextLayout';
import { COLORS, PAGE_SIZE, PRODUCT_NAME } from './theme';

const CARD_BOX: Box = { x: 48, y: 36, width: 499, height: 586 };
const LOGO_BOX: Box = { x: 76, y: 58, width: 24, height: 24 };
const PRODUCT_NAME_BOX: Box = { x: 106, y: 58, width: 200, height: 24 };
const MOTIF_BOX: Box = { x: 392, y: 62, width: 132, height: 92 };
const GROUP_NAME_BOX: Box = { x: 76, y: 88, width: 306, height: 62 };
const SUBTITLE_BOX: Box = { x: 76, y: 150, width: 306, height: 24 };
const QR_PANEL_BOX: Box = { x: 76, y: 192, width: 443, height: 402 };
const STEPS_BOX: Box = { x: 48, y: 640, width: 499, height: 68 };
const NOTICE_BOX: Box = { x: 48, y: 716, width: 499, height: 40 };
const QR_CODE_SIDE_LENGTH = 336;
const STEP_NUMBER_DIAMETER = 26;
const TEXT_PADDING = 10;

export interface InvitePosterRequest {
	groupName: string;
	link: string;
	/** A TrueType font. */
	fontBytes: Uint8Array;
	labels: { subtitle: string; steps: string[]; notice: string };
}

function padHorizontally(box: Box): Box {
	return { ...box, x: box.x + TEXT_PADDING, width: box.width - 2 * TEXT_PADDING };
}

async function drawCard(canvas: Canvas, title: string, subtitle: string): Promise<void> {
	canvas.drawRoundedBox(CARD_BOX, 28, COLORS.primary);
	canvas.drawRoundedBox(QR_PANEL_BOX, 18, COLORS.surface);
	drawArtwork(canvas, MESH_MOTIF, MOTIF_BOX, MOTIF_BOX.width);
	drawArtwork(canvas, LOGO_MARK, LOGO_BOX, LOGO_BOX.width);
	await canvas.drawText(PRODUCT_NAME, PRODUCT_NAME_BOX, { fontSize: 16, color: COLORS.onPrimary });
	await canvas.drawText(title, GROUP_NAME_BOX, { fontSize: 36, color: COLORS.onPrimary });
	await canvas.drawText(subtitle, SUBTITLE_BOX, { fontSize: 17, color: COLORS.primaryContainer });
}

async function drawSteps(canvas: Canvas, steps: string[]): Promise<void> {
	const width = STEPS_BOX.width / steps.length;
	const radius = STEP_NUMBER_DIAMETER / 2;
	const textOffset = STEP_NUMBER_DIAMETER + 6;
	const numberStyle = { fontSize: 13, color: COLORS.onPrimaryContainer, isCentered: true };
	const textStyle = { fontSize: 14, color: COLORS.onSurface, isCentered: true, isTopAligned: true };

	for (const [index, step] of steps.entries()) {
		const column = { ...STEPS_BOX, x: STEPS_BOX.x + index * width, width };
		const center = { x: column.x + width / 2, y: column.y + radius };
		const numberBox = { ...column, height: STEP_NUMBER_DIAMETER };
		const textBox = { ...column, y: column.y + textOffset, height: column.height - textOffset };
		canvas.drawCircle(center, radius, COLORS.primaryContainer);
		await canvas.drawText(String(index + 1), numberBox, numberStyle);
		await canvas.drawText(step, padHorizontally(textBox), textStyle);
	}
}

async function drawNotice(canvas: Canvas, notice: string): Promise<void> {
	const style = { fontSize: 12, color: COLORS.onWarningContainer, isCentered: true };
	canvas.drawRoundedBox(NOTICE_BOX, 14, COLORS.warningContainer);
	await canvas.drawText(notice, padHorizontally(NOTICE_BOX), style);
}

/** Writes a group's invite as a one-page PDF. */
export async function createInvitePoster(
	{ groupName, link, fontBytes, labels }: InvitePosterRequest,
	{ yieldControl, onProgress }: TaskControl,
): Promise<OutputFile> {
	const { document, font } = await createPdfDocument(groupName, fontBytes, yieldControl);
	const textLayout = new TextLayout(font);
	const page = document.addPage([PAGE_SIZE.width, PAGE_SIZE.height]);
	const canvas = new Canvas(page, textLayout, yieldControl);

	// If the font has none of the name's characters, the subtitle takes its place.
	const hasPrintableName = textLayout.removeUnsupportedCharacters(groupName) !== '';
	if (hasPrintableName) await drawCard(canvas, groupName, labels.subtitle);
	else await drawCard(canvas, labels.subtitle, '');
	await drawSteps(canvas, labels.steps);
	await drawNotice(canvas, labels.notice);
	const qrCodeTopLeft = {
		x: QR_PANEL_BOX.x + (QR_PANEL_BOX.width - QR_CODE_SIDE_LENGTH) / 2,
		y: QR_PANEL_BOX.y + (QR_PANEL_BOX.height - QR_CODE_SIDE_LENGTH) / 2,
	};
	drawQrCode(page, link, qrCodeTopLeft, QR_CODE_SIDE_LENGTH);

	const bytes = await savePdfDocument(document, yieldControl);
	onProgress?.(1);
	return createOutputFile([PRODUCT_NAME, groupName], 'pdf', bytes);
}

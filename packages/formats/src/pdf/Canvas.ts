import { colorString, LineCapStyle, type PDFPage, type RGB } from '@cantoo/pdf-lib';
import type { YieldControl } from '@hallvote/protocol';
import { LINE_HEIGHT_RATIO, type TextLayout } from './TextLayout';

/** Where the baseline lies below the top of a line, so that Inter's capitals are centred in it. */
const BASELINE_RATIO = 0.99;

export interface Point {
	x: number;
	y: number;
}

export interface Box extends Point {
	width: number;
	height: number;
}

interface TextStyle {
	/** Text that does not fit its box is set smaller. */
	fontSize: number;
	color: string;
	isCentered?: boolean;
	isTopAligned?: boolean;
}

interface LineStyle {
	thickness: number;
	color: string;
	dashArray?: number[];
}

function parseColor(color: string): RGB {
	return colorString(color).rgb as RGB;
}

/** Draws on a page in coordinates that start at its top left. PDF's own start at the bottom. */
export class Canvas {
	constructor(
		private readonly page: PDFPage,
		private readonly textLayout: TextLayout,
		private readonly yieldControl: YieldControl,
	) {}

	drawRoundedBox({ x, y, width, height }: Box, radius: number, color: string): void {
		const bottomLeft = this.convertPoint({ x, y: y + height });
		const size = { width, height, rx: radius, ry: radius };
		this.page.drawRectangle({ ...bottomLeft, ...size, color: parseColor(color) });
	}

	drawCircle(center: Point, radius: number, color: string): void {
		this.page.drawCircle({ ...this.convertPoint(center), size: radius, color: parseColor(color) });
	}

	drawLine(start: Point, end: Point, style: LineStyle): void {
		this.page.drawLine({
			...style,
			start: this.convertPoint(start),
			end: this.convertPoint(end),
			color: parseColor(style.color),
			lineCap: LineCapStyle.Round,
		});
	}

	async drawText(text: string, box: Box, style: TextStyle): Promise<void> {
		await this.yieldControl();
		const { font } = this.textLayout;
		const { lines, fontSize } = this.textLayout.fitText(
			text,
			style.fontSize,
			box.width,
			box.height,
		);
		const lineHeight = fontSize * LINE_HEIGHT_RATIO;
		const top = style.isTopAligned ? box.y : box.y + (box.height - lines.length * lineHeight) / 2;

		for (const [lineIndex, line] of lines.entries()) {
			await this.yieldControl();
			const indent = style.isCentered
				? (box.width - font.widthOfTextAtSize(line, fontSize)) / 2
				: 0;
			const baseline = top + lineIndex * lineHeight + fontSize * BASELINE_RATIO;
			const position = this.convertPoint({ x: box.x + indent, y: baseline });
			this.page.drawText(line, {
				...position,
				font,
				size: fontSize,
				color: parseColor(style.color),
			});
		}
	}

	private convertPoint({ x, y }: Point): Point {
		return { x, y: this.page.getHeight() - y };
	}
}

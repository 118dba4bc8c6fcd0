import type { PDFFont } from '@cantoo/pdf-lib';
import { collapseWhitespace } from '@hallvote/protocol';

export const LINE_HEIGHT_RATIO = 1.25;
const SHRINK_RATIO = 0.92;
/** A word is broken across lines only if it still does not fit at this share of the font size. */
const WORD_BREAK_SIZE_RATIO = 0.7;

interface FittedText {
	lines: string[];
	fontSize: number;
}

/** Wraps and shrinks text to fit a box. */
export class TextLayout {
	private readonly codePoints: Set<number>;
	/** At font size 1. Shaping takes about half a millisecond per character on Hermes. */
	private readonly characterWidths = new Map<string, number>();

	constructor(readonly font: PDFFont) {
		this.codePoints = new Set(font.getCharacterSet());
	}

	/** Returns `text` on one line, without the characters that would print as empty boxes. */
	removeUnsupportedCharacters(text: string): string {
		const characters = Array.from(collapseWhitespace(text).normalize('NFC'));
		return collapseWhitespace(
			characters.filter((character) => this.codePoints.has(character.codePointAt(0) ?? 0)).join(''),
		);
	}

	/** Returns the lines of `text` at the largest size, up to `maxFontSize`, at which they fit. */
	fitText(text: string, maxFontSize: number, width: number, height: number): FittedText {
		const words = this.removeUnsupportedCharacters(text).split(' ');
		for (let fontSize = maxFontSize; ; fontSize *= SHRINK_RATIO) {
			const maxWidth = width / fontSize;
			const canBreakWords = fontSize < maxFontSize * WORD_BREAK_SIZE_RATIO;
			const pieces = canBreakWords
				? words.flatMap((word) => this.wrapPieces(Array.from(word), '', maxWidth))
				: words;
			const lines = this.wrapPieces(pieces, ' ', maxWidth);
			const isFitting =
				lines.length * fontSize * LINE_HEIGHT_RATIO <= height &&
				lines.every((line) => this.measureWidth(line) <= maxWidth);
			if (isFitting) return { lines, fontSize };
		}
	}

	/** Ignores kerning, which changes a line's width by less than its margins absorb. */
	private measureWidth(text: string): number {
		let width = 0;
		for (const character of text) {
			const characterWidth =
				this.characterWidths.get(character) ?? this.font.widthOfTextAtSize(character, 1);
			this.characterWidths.set(character, characterWidth);
			width += characterWidth;
		}
		return width;
	}

	private wrapPieces(pieces: string[], separator: string, maxWidth: number): string[] {
		const lines: string[] = [];
		let line = '';
		for (const piece of pieces) {
			const extendedLine = line === '' ? piece : line + separator + piece;
			if (line === '' || this.measureWidth(extendedLine) <= maxWidth) {
				line = extendedLine;
			} else {
				lines.push(line);
				line = piece;
			}
		}
		return [...lines, line];
	}
}

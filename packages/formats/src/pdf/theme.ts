// All lengths in this directory are PDF points, 1/72 inch.

/** The width of A4 and the height of US Letter, so that a page prints unscaled on both. */
export const PAGE_SIZE = { width: 595, height: 792 };

export const PRODUCT_NAME = 'Hallvote';

export const COLORS = {
	primary: '#145FC2',
	onPrimary: '#FFFFFF',
	primaryContainer: '#DCEAFC',
	onPrimaryContainer: '#0A3466',
	motif: '#4C85D2',
	accent: '#7DF0C0',
	surface: '#FFFFFF',
	onSurface: '#14181F',
	onSurfaceVariant: '#565C66',
	outline: '#7A828E',
	warningContainer: '#FFF0CC',
	onWarningContainer: '#5C3A00',
};

import { TONE_COLORS } from '../../components/toneColors';
import { darkAvatarColors, darkColors, lightAvatarColors, lightColors } from '../colors';

const MIN_TEXT_CONTRAST_RATIO = 4.5;

const TEXT_COLOR_PAIRS = [
	...Object.values(TONE_COLORS),
	...['onSurface', 'onSurfaceVariant', 'primary', 'tertiary', 'warning', 'error'].flatMap(
		(foreground) => [
			{ foreground, background: 'surface' },
			{ foreground, background: 'background' },
		],
	),
	{ foreground: 'onSurfaceVariant', background: 'primaryContainer' },
	{ foreground: 'onHeaderVariant', background: 'header' },
	{ foreground: 'onPrimary', background: 'primary' },
	{ foreground: 'onError', background: 'error' },
];

/** As WCAG 2 defines it. */
function computeLuminance(hexColor) {
	const [red, green, blue] = hexColor.match(/\w\w/g).map((digits) => {
		const channel = parseInt(digits, 16) / 255;
		return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
	});
	return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function hasLowContrast(foreground, background) {
	const ratio = (computeLuminance(foreground) + 0.05) / (computeLuminance(background) + 0.05);
	return Math.max(ratio, 1 / ratio) < MIN_TEXT_CONTRAST_RATIO;
}

describe.each([
	['light', lightColors, lightAvatarColors],
	['dark', darkColors, darkAvatarColors],
])('%s theme', (_name, colors, avatarColors) => {
	it('has no text colour with low contrast', () => {
		const lowContrastPairs = TEXT_COLOR_PAIRS.filter(({ foreground, background }) =>
			hasLowContrast(colors[foreground], colors[background]),
		);

		expect(lowContrastPairs).toEqual([]);
	});

	it('has no avatar colour with low contrast', () => {
		const lowContrastPairs = avatarColors.filter(({ foreground, background }) =>
			hasLowContrast(foreground, background),
		);

		expect(lowContrastPairs).toEqual([]);
	});
});

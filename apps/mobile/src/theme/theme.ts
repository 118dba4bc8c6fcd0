import {
	configureFonts,
	MD3DarkTheme,
	MD3LightTheme,
	type MD3Theme,
	useTheme,
} from 'react-native-paper';
import {
	type AvatarPalette,
	type ColorName,
	darkAvatarColors,
	darkColors,
	lightAvatarColors,
	lightColors,
} from './colors';

export { type ColorName, presenterColors, qrCodeColors } from './colors';

export const spacing = {
	extraSmall: 4,
	small: 8,
	medium: 12,
	large: 16,
	extraLarge: 24,
	extraExtraLarge: 32,
} as const;

export const borderRadius = { medium: 12, large: 16, extraLarge: 24, full: 999 } as const;

/** In dp. Heights are minimums, because rows grow with the text size. */
export const sizes = {
	touchTarget: 48,
	headerHeight: 101,
	appBarHeight: 56,
	tabBarHeight: 60,
	buttonHeight: 52,
	compactButtonHeight: 40,
	inputHeight: 48,
	statusChipHeight: 24,
	optionRowMinHeight: 60,
	listRowMinHeight: 56,
	groupIconSize: 56,
	avatarSize: 36,
	barHeight: 10,
	deliveryNodeSize: 24,
	qrCodeSize: 270,
	viewfinderSize: 264,
} as const;

/** Bars do not scroll, so their text stops growing before it displaces the content. */
export const MAX_BAR_FONT_SCALE = 1.3;

type Font = MD3Theme['fonts']['bodyMedium'];

function createFont(
	fontWeight: Font['fontWeight'],
	fontSize: number,
	lineHeight: number,
	letterSpacing = 0,
): Font {
	return { fontFamily: 'Inter', fontWeight, fontSize, lineHeight, letterSpacing };
}

const typeScale = {
	displayLarge: createFont('700', 56, 68, -0.5),
	displayMedium: createFont('700', 40, 48, -0.5),
	displaySmall: createFont('700', 32, 40, -0.5),
	headlineLarge: createFont('600', 32, 40, -0.5),
	headlineMedium: createFont('600', 28, 36, -0.2),
	headlineSmall: createFont('700', 24, 32, -0.4),
	titleLarge: createFont('600', 20, 28, -0.2),
	titleMedium: createFont('600', 16, 24),
	titleSmall: createFont('600', 14, 20),
	bodyLarge: createFont('400', 16, 24),
	bodyMedium: createFont('400', 14, 20),
	bodySmall: createFont('400', 12, 16),
	labelLarge: createFont('600', 16, 24),
	labelMedium: createFont('600', 12, 16),
	labelSmall: createFont('500', 12, 16),
};

export type TextVariant = keyof typeof typeScale;

type AppTheme = MD3Theme & {
	colors: Record<ColorName, string>;
	avatarColors: AvatarPalette;
};

function createTheme(
	base: MD3Theme,
	colors: Record<ColorName, string>,
	avatarColors: AvatarPalette,
): AppTheme {
	const { surface } = colors;
	// Paper's default elevation colours are tinted purple.
	const elevation = {
		level0: 'transparent',
		level1: surface,
		level2: surface,
		level3: surface,
		level4: surface,
		level5: surface,
	};
	return {
		...base,
		colors: { ...colors, elevation },
		fonts: configureFonts({ config: typeScale }),
		avatarColors,
	};
}

export const lightTheme: AppTheme = createTheme(MD3LightTheme, lightColors, lightAvatarColors);
export const darkTheme: AppTheme = createTheme(MD3DarkTheme, darkColors, darkAvatarColors);

export function useAppTheme(): AppTheme {
	return useTheme<AppTheme>();
}

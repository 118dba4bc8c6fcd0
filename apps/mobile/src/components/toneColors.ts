import type { ColorName } from '../theme/theme';

export type Tone = 'neutral' | 'primary' | 'success' | 'warning' | 'error' | 'accent';

export const TONE_COLORS: Record<Tone, { background: ColorName; foreground: ColorName }> = {
	neutral: { background: 'surfaceVariant', foreground: 'onSurfaceVariant' },
	primary: { background: 'primaryContainer', foreground: 'onPrimaryContainer' },
	success: { background: 'tertiaryContainer', foreground: 'onTertiaryContainer' },
	warning: { background: 'warningContainer', foreground: 'onWarningContainer' },
	error: { background: 'errorContainer', foreground: 'onErrorContainer' },
	accent: { background: 'accent', foreground: 'onAccent' },
};

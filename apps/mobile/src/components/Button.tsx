import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import type { Action } from '../hooks/useAsyncAction';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { type ColorName, sizes, spacing, useAppTheme } from '../theme/theme';
import { Icon, type IconName } from './Icon';
import { layoutStyles } from './layoutStyles';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'tonal' | 'outlined' | 'text' | 'destructive';

interface ButtonColors {
	background?: ColorName;
	foreground: ColorName;
}

const ICON_SIZE_DP = 20;

const VARIANT_COLORS: Record<ButtonVariant, ButtonColors> = {
	primary: { background: 'primary', foreground: 'onPrimary' },
	tonal: { background: 'primaryContainer', foreground: 'onPrimaryContainer' },
	destructive: { background: 'error', foreground: 'onError' },
	outlined: { foreground: 'primary' },
	text: { foreground: 'primary' },
};

function getButtonColors(variant: ButtonVariant, isDisabled: boolean): ButtonColors {
	const colors = VARIANT_COLORS[variant];
	if (!isDisabled) return colors;
	return { background: colors.background && 'surfaceDisabled', foreground: 'onSurfaceDisabled' };
}

interface ButtonProps {
	label: string;
	onPress: Action;
	variant?: ButtonVariant;
	icon?: IconName;
	isCompact?: boolean;
	isDisabled?: boolean;
	'aria-label'?: string;
	style?: StyleProp<ViewStyle>;
}

/** Unlike Paper's button, its label wraps. It shows a spinner while `onPress` is pending. */
export function Button({
	label,
	onPress,
	variant = 'primary',
	icon,
	isCompact = false,
	isDisabled = false,
	'aria-label': accessibleName = label,
	style,
}: ButtonProps): ReactElement {
	const { colors } = useAppTheme();
	const isLargeText = useIsLargeText();
	const { background, foreground } = getButtonColors(variant, isDisabled);
	const pillStyle = [
		styles.pill,
		isCompact && styles.compactPill,
		variant === 'text' && styles.textPill,
		variant === 'outlined' && { borderWidth: 1, borderColor: colors.outline },
		background && { backgroundColor: colors[background] },
	];

	return (
		<Touchable
			aria-label={accessibleName}
			disabled={isDisabled}
			onPress={onPress}
			style={[styles.touchTarget, style]}
		>
			{(isPending) => (
				<View style={pillStyle}>
					{isPending && <ActivityIndicator aria-hidden color={colors[foreground]} />}
					{!isPending && !isLargeText && icon && (
						<Icon name={icon} size={ICON_SIZE_DP} color={foreground} />
					)}
					<Text
						variant={isCompact ? 'titleSmall' : 'labelLarge'}
						color={foreground}
						align="center"
						style={layoutStyles.shrink}
					>
						{label}
					</Text>
				</View>
			)}
		</Touchable>
	);
}

const styles = StyleSheet.create({
	touchTarget: {
		minHeight: sizes.touchTarget,
		minWidth: sizes.touchTarget,
		maxWidth: '100%',
		justifyContent: 'center',
	},
	pill: {
		flexDirection: 'row',
		alignItems: 'center',
		justifyContent: 'center',
		gap: spacing.small,
		minHeight: sizes.buttonHeight,
		paddingHorizontal: spacing.large,
		paddingVertical: spacing.small,
		borderRadius: sizes.buttonHeight / 2,
	},
	compactPill: { minHeight: sizes.compactButtonHeight, gap: 6 },
	textPill: { paddingHorizontal: 0 },
});

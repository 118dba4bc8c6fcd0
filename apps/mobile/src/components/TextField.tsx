import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import {
	type StyleProp,
	StyleSheet,
	TextInput,
	type TextInputProps,
	View,
	type ViewStyle,
} from 'react-native';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { borderRadius, sizes, spacing, useAppTheme } from '../theme/theme';
import { CharacterCounter } from './CharacterCounter';
import { FieldError } from './FieldError';
import { FieldLabel } from './FieldLabel';

const FOCUSED_BORDER_WIDTH_DP = 2;
/** Beyond this length, a counter inside the field moves below the text to give it the full width. */
const MAX_INLINE_COUNTER_TEXT_LENGTH = 48;

interface TextFieldProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
	label: string;
	value: string;
	/** The label remains the accessible name, and the counter moves inside the field. */
	isLabelHidden?: boolean;
	/** Shows a counter. Longer text is kept, so that pasting loses nothing. */
	characterLimit?: number;
	error?: string;
	trailing?: ReactNode;
	cornerRadius?: number;
	containerStyle?: StyleProp<ViewStyle>;
	ref?: Ref<TextInput>;
}

export function TextField({
	label,
	isLabelHidden = false,
	characterLimit,
	error,
	trailing,
	cornerRadius = borderRadius.medium,
	containerStyle,
	...inputProps
}: TextFieldProps): ReactElement {
	const { colors, fonts } = useAppTheme();
	const [isFocused, setIsFocused] = useState(false);
	const counter =
		characterLimit === undefined ? undefined : (
			<CharacterCounter text={inputProps.value} limit={characterLimit} />
		);
	const innerCounter = isLabelHidden && counter;
	const isCounterInline =
		!useIsLargeText() && inputProps.value.length <= MAX_INLINE_COUNTER_TEXT_LENGTH;
	const focusColor = isFocused ? colors.primary : colors.outline;
	// The outline is a separate layer, so that its width does not move the text.
	const outlineStyle = {
		backgroundColor: colors.surface,
		borderColor: error ? colors.error : focusColor,
		borderWidth: isFocused || error ? FOCUSED_BORDER_WIDTH_DP : 1,
		borderRadius: cornerRadius,
	};

	return (
		<View style={[styles.container, containerStyle]}>
			{!isLabelHidden && <FieldLabel label={label} detail={counter} />}
			<View>
				<View style={[StyleSheet.absoluteFill, outlineStyle]} />
				<View style={styles.row}>
					<TextInput
						aria-label={label}
						placeholderTextColor={colors.onSurfaceVariant}
						cursorColor={colors.primary}
						scrollEnabled={false}
						{...inputProps}
						onFocus={() => setIsFocused(true)}
						onBlur={() => setIsFocused(false)}
						style={[
							styles.input,
							fonts.bodyLarge,
							styles.inputText,
							{ color: colors.onSurface },
							inputProps.style,
						]}
					/>
					{innerCounter && isCounterInline && (
						<View style={styles.inlineCounter}>{innerCounter}</View>
					)}
					{trailing}
				</View>
				{innerCounter && !isCounterInline && inputProps.value !== '' && (
					<View style={styles.stackedCounter}>{innerCounter}</View>
				)}
			</View>
			{error !== undefined && <FieldError message={error} />}
		</View>
	);
}

const styles = StyleSheet.create({
	container: { gap: spacing.small },
	row: { flexDirection: 'row', alignItems: 'center' },
	input: {
		flex: 1,
		minWidth: 0,
		minHeight: sizes.inputHeight - 2 * FOCUSED_BORDER_WIDTH_DP,
		marginVertical: FOCUSED_BORDER_WIDTH_DP,
		paddingHorizontal: 14,
		paddingTop: spacing.medium,
		paddingBottom: spacing.medium,
	},
	// iOS draws the text of an input off centre when the line is taller than the font needs.
	inputText: { lineHeight: 20 },
	inlineCounter: { paddingEnd: 14 },
	stackedCounter: {
		alignItems: 'flex-end',
		paddingEnd: spacing.large,
		paddingBottom: spacing.small,
	},
});

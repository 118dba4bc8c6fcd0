import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import {
	type StyleProp,
	StyleSheet,
	TextInput,
	type TextInputProps,
	View,
	type ViewStyle,
} from 'react-native';
import { borderRadius, sizes, spacing, useAppTheme } from '../theme/theme';
import { CharacterCounter } from './CharacterCounter';
import { FieldError } from './FieldError';
import { FieldLabel } from './FieldLabel';

interface TextFieldProps extends TextInputProps {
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
	const focusColor = isFocused ? colors.primary : colors.outline;
	// The outline is a separate layer, so that its width does not move the text.
	const outlineStyle = {
		backgroundColor: colors.surface,
		borderColor: error ? colors.error : focusColor,
		borderWidth: isFocused || error ? 2 : 1,
		borderRadius: cornerRadius,
	};

	return (
		<View style={[styles.container, containerStyle]}>
			{!isLabelHidden && <FieldLabel label={label} detail={counter} />}
			<View style={styles.row}>
				<View style={[StyleSheet.absoluteFill, outlineStyle]} />
				<TextInput
					aria-label={label}
					placeholderTextColor={colors.onSurfaceVariant}
					cursorColor={colors.primary}
					scrollEnabled={false}
					{...inputProps}
					onFocus={(event) => {
						setIsFocused(true);
						inputProps.onFocus?.(event);
					}}
					onBlur={(event) => {
						setIsFocused(false);
						inputProps.onBlur?.(event);
					}}
					style={[
						styles.input,
						fonts.bodyLarge,
						styles.inputText,
						{ color: colors.onSurface },
						inputProps.style,
					]}
				/>
				{isLabelHidden && counter && <View style={styles.counter}>{counter}</View>}
				{trailing}
			</View>
			{error !== undefined && <FieldError message={error} />}
		</View>
	);
}

const styles = StyleSheet.create({
	container: { gap: spacing.small },
	row: { flexDirection: 'row', alignItems: 'center' },
	input: {
		position: 'relative',
		flex: 1,
		minWidth: 0,
		minHeight: sizes.inputHeight,
		paddingHorizontal: 14,
		paddingTop: 14,
		paddingBottom: 14,
	},
	// iOS draws the text of an input off centre when the line is taller than the font needs.
	inputText: { lineHeight: 20 },
	counter: { paddingEnd: 14 },
});

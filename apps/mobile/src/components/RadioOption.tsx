import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Action } from '../hooks/useAsyncAction';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { sizes, spacing } from '../theme/theme';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { layoutStyles } from './layoutStyles';
import { OptionCard } from './OptionCard';
import { RadioIndicator } from './RadioIndicator';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface RadioOptionProps {
	label: string;
	description?: string;
	icon?: IconName;
	isSelected: boolean;
	onPress: Action;
	/** Shown inside the frame, but outside the radio control, so that it can take focus. */
	children?: ReactNode;
}

export function RadioOption({
	label,
	description,
	icon,
	isSelected,
	onPress,
	children,
}: RadioOptionProps): ReactElement {
	const isLargeText = useIsLargeText();
	const isEmphasized = isSelected || description !== undefined;

	return (
		<OptionCard isSelected={isSelected}>
			<Touchable
				role="radio"
				aria-label={label}
				aria-checked={isSelected}
				accessibilityHint={description}
				onPress={onPress}
				style={[layoutStyles.row, styles.control]}
			>
				{icon && !isLargeText && <IconTile name={icon} />}
				<View style={layoutStyles.fill}>
					<Text
						variant={isEmphasized ? 'titleMedium' : 'bodyLarge'}
						color={isSelected ? 'onPrimaryContainer' : 'onSurface'}
					>
						{label}
					</Text>
					{description !== undefined && <Text color="onSurfaceVariant">{description}</Text>}
				</View>
				<RadioIndicator isSelected={isSelected} />
			</Touchable>
			{children && <View style={styles.accessory}>{children}</View>}
		</OptionCard>
	);
}

const styles = StyleSheet.create({
	control: { minHeight: sizes.optionRowMinHeight - 4, paddingHorizontal: 14, paddingVertical: 10 },
	accessory: { marginTop: -spacing.extraSmall, paddingHorizontal: 14, paddingBottom: 14 },
});

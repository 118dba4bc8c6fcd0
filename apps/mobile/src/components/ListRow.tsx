import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Action } from '../hooks/useAsyncAction';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { sizes, spacing } from '../theme/theme';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { layoutStyles } from './layoutStyles';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
	icon: IconName;
	label: string;
	description?: string;
	trailing?: ReactNode;
	onPress?: Action;
	isDestructive?: boolean;
}

export function ListRow({
	icon,
	label,
	description,
	trailing,
	onPress,
	isDestructive = false,
}: ListRowProps): ReactElement {
	const isLargeText = useIsLargeText();
	const rowStyle = [layoutStyles.row, styles.row];
	const content = (
		<>
			<IconTile name={icon} isDestructive={isDestructive} />
			<View style={layoutStyles.fill}>
				<Text variant="bodyLarge" color={isDestructive ? 'error' : 'onSurface'}>
					{label}
				</Text>
				{description !== undefined && <Text color="onSurfaceVariant">{description}</Text>}
				{isLargeText && trailing}
			</View>
			{!isLargeText && trailing}
		</>
	);

	return onPress ? (
		<Touchable
			aria-label={label}
			accessibilityHint={description}
			onPress={onPress}
			style={rowStyle}
		>
			{content}
		</Touchable>
	) : (
		<View accessible style={rowStyle}>
			{content}
		</View>
	);
}

const styles = StyleSheet.create({
	row: { minHeight: sizes.listRowMinHeight, paddingVertical: spacing.small },
});

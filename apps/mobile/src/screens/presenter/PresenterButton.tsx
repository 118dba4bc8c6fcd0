import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { borderRadius, presenterColors } from '../../theme/theme';

export function PresenterButton(props: ComponentProps<typeof IconButton>): ReactElement {
	return (
		<View>
			<View style={[StyleSheet.absoluteFill, styles.outline]} />
			<IconButton {...props} color="onHeaderVariant" />
		</View>
	);
}

const styles = StyleSheet.create({
	outline: {
		margin: 5,
		borderWidth: 1,
		borderRadius: borderRadius.full,
		borderColor: presenterColors.track,
	},
});

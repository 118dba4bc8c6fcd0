import { toBase64 } from '@hallvote/protocol';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { layoutStyles } from '../../components/layoutStyles';
import { Text } from '../../components/Text';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useServices } from '../../providers/ServicesProvider';
import { borderRadius, sizes } from '../../theme/theme';

interface IconPickerCardProps {
	icon: Uint8Array | undefined;
	isDisabled: boolean;
	onChange(icon: Uint8Array | undefined): void;
}

export function IconPickerCard({ icon, isDisabled, onChange }: IconPickerCardProps): ReactElement {
	const { t } = useTranslation(['groups', 'common']);
	const { files } = useServices();
	const isLargeText = useIsLargeText();
	const iconUri = useMemo(() => icon && `data:image/jpeg;base64,${toBase64(icon)}`, [icon]);

	return (
		<Card style={isLargeText ? layoutStyles.column : layoutStyles.row}>
			{iconUri ? (
				<Image aria-hidden source={{ uri: iconUri }} style={styles.icon} />
			) : (
				<IconTile
					name={isDisabled ? 'image-off-outline' : 'image-outline'}
					size={sizes.groupIconSize}
				/>
			)}
			<View style={!isLargeText && layoutStyles.fill}>
				<Text variant="titleMedium">{t('icon.label')}</Text>
				<Text color="onSurfaceVariant">{t('icon.hint')}</Text>
			</View>
			<Button
				label={t(icon ? 'common:remove' : 'icon.add')}
				aria-label={t(icon ? 'icon.remove' : 'icon.addLabel')}
				variant="text"
				isCompact
				isDisabled={isDisabled}
				onPress={async () => onChange(icon ? undefined : await files.pickIcon())}
			/>
		</Card>
	);
}

const styles = StyleSheet.create({
	icon: {
		width: sizes.groupIconSize,
		height: sizes.groupIconSize,
		borderRadius: borderRadius.large,
	},
});

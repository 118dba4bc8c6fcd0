import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { layoutStyles } from '../../components/layoutStyles';
import { Text } from '../../components/Text';
import { useIsLargeText } from '../../hooks/useIsLargeText';

interface FileCardProps {
	fileName: string;
	rowCount: number;
	onChangeFile(): Promise<void>;
}

export function FileCard({ fileName, rowCount, onChangeFile }: FileCardProps): ReactElement {
	const { t } = useTranslation(['importPolls', 'common']);
	const isRow = !useIsLargeText();

	return (
		<Card style={[isRow ? layoutStyles.row : layoutStyles.column, styles.card]}>
			{isRow && <IconTile name="file-delimited-outline" />}
			<View accessible style={isRow ? layoutStyles.fill : styles.fullWidth}>
				<Text variant="titleMedium">{fileName}</Text>
				<Text color="onSurfaceVariant">{t('rowCount', { count: rowCount })}</Text>
			</View>
			<Button variant="text" isCompact label={t('common:change')} onPress={onChangeFile} />
		</Card>
	);
}

const styles = StyleSheet.create({
	card: { paddingVertical: 9 },
	fullWidth: { width: '100%' },
});

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { layoutStyles } from '../../components/layoutStyles';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { PollForm } from './usePollForm';

export function QuorumField({ form }: { form: PollForm }): ReactElement {
	const { t } = useTranslation('pollEditor');
	const fieldProps = form.getFieldProps('quorum');
	const isFullWidth = useIsLargeText() || fieldProps.error !== undefined;

	return (
		<View style={layoutStyles.wrappingRow}>
			<View style={styles.label}>
				<Text variant="titleSmall">{t('quorum')}</Text>
				<Text color="onSurfaceVariant">{t('quorumDescription')}</Text>
			</View>
			<TextField
				{...fieldProps}
				label={t('quorum')}
				isLabelHidden
				placeholder={t('quorumPlaceholder')}
				value={form.values.quorumText}
				onChangeText={(quorumText) => form.updateValues({ quorumText })}
				inputMode="numeric"
				returnKeyType="done"
				style={styles.input}
				containerStyle={isFullWidth ? styles.fullWidthField : styles.field}
			/>
		</View>
	);
}

const styles = StyleSheet.create({
	label: { flexBasis: '50%', flexGrow: 1 },
	field: { width: 104 },
	fullWidthField: { width: '100%' },
	input: { textAlign: 'right' },
});

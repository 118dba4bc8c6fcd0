import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { Icon } from '../../components/Icon';
import { RelayIllustration } from '../../components/illustrations/RelayIllustration';
import { layoutStyles } from '../../components/layoutStyles';
import { SwitchRow } from '../../components/SwitchRow';
import { Text } from '../../components/Text';
import { spacing } from '../../theme/theme';

interface RelayCardProps {
	isEnabled: boolean;
	onChange(isEnabled: boolean): void;
}

export function RelayCard({ isEnabled, onChange }: RelayCardProps): ReactElement {
	const { t } = useTranslation('groups');

	return (
		<Card style={styles.card}>
			<SwitchRow
				label={t('create.relayLabel')}
				labelVariant="titleMedium"
				description={t('create.relaySummary')}
				value={isEnabled}
				onValueChange={onChange}
			/>
			<View style={styles.illustration}>
				<RelayIllustration isEnabled={isEnabled} />
			</View>
			<Text color="onSurfaceVariant">{t('create.relayDescription')}</Text>
			<Divider />
			<View style={[layoutStyles.row, styles.warning]}>
				<Icon name="lock-outline" size={18} color="warning" />
				<Text variant="titleSmall" color="warning" style={layoutStyles.fill}>
					{t('create.relayIsFinal')}
				</Text>
			</View>
		</Card>
	);
}

const styles = StyleSheet.create({
	card: { gap: spacing.medium, paddingTop: spacing.medium },
	illustration: { marginTop: -spacing.extraSmall },
	warning: { gap: spacing.small },
});

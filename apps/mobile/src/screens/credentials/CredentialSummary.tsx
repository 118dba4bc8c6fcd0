import type { GroupView } from '@hallvote/engine';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BrandCard } from '../../components/BrandCard';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { spacing } from '../../theme/theme';

export function CredentialSummary({ credentials }: Pick<GroupView, 'credentials'>): ReactElement {
	const { t } = useTranslation('credentials');

	return (
		<BrandCard style={styles.card}>
			<Icon name="ticket-confirmation-outline" size={32} color="accent" />
			<Text role="heading" variant="headlineSmall" color="onHeader">
				{credentials ? t('validCount', { count: credentials.validCount }) : t('empty.title')}
			</Text>
			<Text color="onHeaderVariant">
				{credentials ? t('voidedCount', { count: credentials.voidedCount }) : t('empty.message')}
			</Text>
		</BrandCard>
	);
}

const styles = StyleSheet.create({
	card: { gap: spacing.extraSmall },
});

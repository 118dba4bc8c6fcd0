import type { DraftView } from '@hallvote/engine';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { layoutStyles } from '../../components/layoutStyles';
import { PollHeading } from '../../components/PollHeading';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { spacing } from '../../theme/theme';

interface DraftListItemProps {
	groupId: string;
	draft: DraftView;
}

export const DraftListItem = memo(function DraftListItem({
	groupId,
	draft,
}: DraftListItemProps): ReactElement {
	const { t } = useTranslation(['polls', 'common']);
	const navigation = useNavigation();

	return (
		<Touchable
			aria-label={`${draft.title}, ${t('common:pollStatus.draft')}`}
			onPress={() => navigation.navigate('PollEditor', { groupId, draftId: draft.id })}
		>
			<Card style={styles.card}>
				<PollHeading title={draft.title} status="draft" />
				<View style={layoutStyles.wrappingRow}>
					<Text color="onSurfaceVariant">{t('draft.hint')}</Text>
					<Text variant="titleSmall" color="primary">
						{t('draft.edit')}
					</Text>
				</View>
			</Card>
		</Touchable>
	);
});

const styles = StyleSheet.create({
	card: { gap: spacing.medium },
});

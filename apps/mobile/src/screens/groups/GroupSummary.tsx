import type { GroupView } from '@hallvote/engine';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { GroupIcon } from '../../components/GroupIcon';
import { layoutStyles } from '../../components/layoutStyles';
import { Text } from '../../components/Text';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { spacing } from '../../theme/theme';

interface GroupSummaryProps {
	group: Pick<GroupView, 'id' | 'name' | 'iconUri' | 'isRelayEnabled'>;
	roleChip?: ReactNode;
}

export function GroupSummary({ group, roleChip }: GroupSummaryProps): ReactElement {
	const { t } = useTranslation('groups');
	const isLargeText = useIsLargeText();

	return (
		<View style={isLargeText ? layoutStyles.column : layoutStyles.row}>
			<GroupIcon group={group} />
			<View style={styles.details}>
				<Text variant="titleMedium">{group.name}</Text>
				<View style={styles.chips}>
					{roleChip}
					{group.isRelayEnabled ? (
						<Chip label={t('relay')} icon="cloud-outline" />
					) : (
						<Chip label={t('bluetoothOnly')} icon="bluetooth" />
					)}
				</View>
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	details: { flexShrink: 1, width: '100%', gap: spacing.extraSmall },
	chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});

import type { GroupView } from '@hallvote/engine';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { Divider } from '../../components/Divider';
import { Icon } from '../../components/Icon';
import { layoutStyles } from '../../components/layoutStyles';
import { StatusLabel } from '../../components/StatusLabel';
import { Touchable } from '../../components/Touchable';
import { useAppSelector } from '../../store/hooks';
import { selectOpenPollCount } from '../../store/selectors';
import { GroupSummary } from './GroupSummary';

const ROLE_CHIPS = {
	admin: { tone: 'primary', icon: 'shield-account' },
	member: { tone: 'neutral', icon: 'account' },
} as const;

export function GroupCard({ group }: { group: GroupView }): ReactElement {
	const { t } = useTranslation('groups');
	const navigation = useNavigation();
	const openPollCount = useAppSelector((state) => selectOpenPollCount(state, group.id));
	const roleLabel = t(`role.${group.role}`);
	const relayLabel = t(group.isRelayEnabled ? 'relay' : 'bluetoothOnly');
	const pollsLabel = t('openPolls', { count: openPollCount });

	return (
		<Touchable
			aria-label={[group.name, roleLabel, relayLabel, pollsLabel].join(', ')}
			onPress={() => navigation.navigate('GroupHub', { groupId: group.id })}
		>
			<Card style={styles.card}>
				<View style={styles.summary}>
					<GroupSummary
						group={group}
						roleChip={<Chip label={roleLabel} {...ROLE_CHIPS[group.role]} />}
					/>
				</View>
				<Divider />
				<View style={[layoutStyles.row, styles.polls]}>
					<StatusLabel
						label={pollsLabel}
						color={openPollCount > 0 ? 'tertiary' : 'onSurfaceVariant'}
					/>
					<Icon name="chevron-right" color="onSurfaceVariant" />
				</View>
			</Card>
		</Touchable>
	);
}

const styles = StyleSheet.create({
	card: { padding: 0 },
	summary: { paddingHorizontal: 15, paddingVertical: 14 },
	polls: { justifyContent: 'space-between', paddingVertical: 10, paddingStart: 15, paddingEnd: 10 },
});

import type { GroupView } from '@hallvote/engine';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BottomSheet } from '../../components/BottomSheet';
import { Divider } from '../../components/Divider';
import { ListRow } from '../../components/ListRow';
import { useEngine } from '../../providers/EngineProvider';
import { useServices } from '../../providers/ServicesProvider';
import { useSnackbar } from '../../providers/SnackbarProvider';
import { useLeaveGroup } from './useLeaveGroup';

interface GroupMenuProps {
	group: GroupView;
	isVisible: boolean;
	onDismiss(): void;
}

export function GroupMenu({ group, isVisible, onDismiss }: GroupMenuProps): ReactElement {
	const { t } = useTranslation(['hub', 'groups', 'invite', 'join']);
	const navigation = useNavigation();
	const engine = useEngine();
	const { files } = useServices();
	const { showMessage } = useSnackbar();
	const leaveGroup = useLeaveGroup(group);
	const canSetIcon = group.role === 'admin' && group.isRelayEnabled;

	function openScreen(routeName: 'Invite' | 'MemberCode' | 'ScanCredential'): void {
		onDismiss();
		navigation.navigate(routeName, { groupId: group.id });
	}

	async function saveIcon(icon: Uint8Array | null): Promise<void> {
		await engine.setGroupIcon(group.id, icon);
		onDismiss();
		showMessage(t(icon ? 'groups:icon.changed' : 'groups:icon.removed'));
	}

	async function changeIcon(): Promise<void> {
		const icon = await files.pickIcon();
		if (icon) await saveIcon(icon);
	}

	return (
		<BottomSheet
			isVisible={isVisible}
			title={group.name}
			subtitle={t('invite:creatorKey', { fingerprint: group.creatorFingerprint })}
			onDismiss={onDismiss}
		>
			<View>
				<ListRow icon="qrcode" label={t('menu.invite')} onPress={() => openScreen('Invite')} />
				<ListRow
					icon="card-account-details-outline"
					label={t('invite:memberCode.title')}
					onPress={() => openScreen('MemberCode')}
				/>
				<ListRow
					icon="ticket-confirmation-outline"
					label={t('join:credential.title')}
					description={group.hasOwnCredential ? t('menu.holdsCredential') : undefined}
					onPress={() => openScreen('ScanCredential')}
				/>
				{canSetIcon && (
					<ListRow
						icon="image-outline"
						label={t(group.iconUri ? 'groups:icon.change' : 'groups:icon.addLabel')}
						onPress={changeIcon}
					/>
				)}
				{canSetIcon && group.iconUri !== null && (
					<ListRow
						icon="image-off-outline"
						label={t('groups:icon.remove')}
						onPress={() => saveIcon(null)}
					/>
				)}
			</View>
			<Divider />
			<ListRow
				icon="logout"
				label={t('leave.action')}
				isDestructive
				onPress={() => {
					onDismiss();
					return leaveGroup();
				}}
			/>
		</BottomSheet>
	);
}

import type { ReactElement } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Footnote } from '../../components/Footnote';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import type { RootScreenProps } from '../../navigation/routes';
import { useEngine } from '../../providers/EngineProvider';
import { useServices } from '../../providers/ServicesProvider';
import { useAppSelector } from '../../store/hooks';
import { selectGroup } from '../../store/selectors';
import { GroupCodeCard } from './GroupCodeCard';
import { useSharePoster } from './useSharePoster';

export function InviteScreen({
	navigation,
	route,
}: RootScreenProps<'Invite'>): ReactElement | null {
	const { t } = useTranslation(['invite', 'common']);
	const engine = useEngine();
	const { sharing } = useServices();
	const sharePoster = useSharePoster();
	const group = useAppSelector((state) => selectGroup(state, route.params.groupId));
	useKeepAwake();
	if (!group) return null;

	const link = engine.getInviteLink(group.id);
	return (
		<Screen
			title={t('title')}
			headerAccessory={
				<Button label={t('common:done')} variant="text" onPress={() => navigation.goBack()} />
			}
			footer={
				<>
					<Button
						label={t('shareLink')}
						icon="share-variant-outline"
						onPress={() =>
							sharing.shareText(`${t('shareMessage', { groupName: group.name })}\n${link}`)
						}
					/>
					<Button
						label={t('print')}
						icon="printer-outline"
						variant="tonal"
						onPress={() => sharePoster(group.name, link)}
					/>
				</>
			}
		>
			<GroupCodeCard
				group={group}
				subtitle={t('subtitle')}
				code={link}
				codeLabel={t('codeLabel')}
				caption={
					<Trans
						t={t}
						i18nKey="caption"
						components={{ bold: <Text variant="titleSmall" color="onHeader" /> }}
					/>
				}
			/>
			<Notice
				tone="warning"
				title={t('warning.title')}
				message={t(group.credentials ? 'warning.messageWithCredentials' : 'warning.message')}
			/>
			<Footnote icon="key-outline">
				{t('creatorKey', { fingerprint: group.creatorFingerprint })}
			</Footnote>
		</Screen>
	);
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import type { RootScreenProps } from '../../navigation/routes';
import { useEngine } from '../../providers/EngineProvider';
import { useServices } from '../../providers/ServicesProvider';
import { useAppSelector } from '../../store/hooks';
import { selectGroup } from '../../store/selectors';
import { GroupCodeCard } from './GroupCodeCard';

export function MemberCodeScreen({ route }: RootScreenProps<'MemberCode'>): ReactElement | null {
	const { t } = useTranslation('invite', { keyPrefix: 'memberCode' });
	const engine = useEngine();
	const { sharing } = useServices();
	const group = useAppSelector((state) => selectGroup(state, route.params.groupId));
	useKeepAwake();
	if (!group) return null;

	const memberCode = engine.getMemberCode(group.id);
	return (
		<Screen
			title={t('title')}
			footer={
				<Button
					label={t('share')}
					icon="share-variant-outline"
					variant="tonal"
					onPress={() => sharing.shareText(memberCode)}
				/>
			}
		>
			<GroupCodeCard
				group={group}
				subtitle={t('subtitle')}
				code={memberCode}
				codeLabel={t('codeLabel')}
				caption={t('ownKey', { fingerprint: group.ownFingerprint })}
			/>
			<Notice
				tone={group.role === 'admin' ? 'success' : 'info'}
				title={t(`${group.role}.title`)}
				message={t(`${group.role}.message`)}
			/>
		</Screen>
	);
}

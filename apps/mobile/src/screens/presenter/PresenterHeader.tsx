import type { PollView } from '@hallvote/engine';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LogoMark } from '../../components/illustrations/LogoMark';
import { MeshMotif } from '../../components/illustrations/MeshMotif';
import { layoutStyles } from '../../components/layoutStyles';
import { useAppSelector } from '../../store/hooks';
import { selectGroup } from '../../store/selectors';
import { spacing } from '../../theme/theme';
import { useNextPollAction } from '../admin/useNextPollAction';
import { PresenterBadge } from './PresenterBadge';
import { PresenterButton } from './PresenterButton';
import { PresenterText } from './PresenterText';

interface PresenterHeaderProps {
	poll: PollView;
	hasMotif: boolean;
}

export function PresenterHeader({ poll, hasMotif }: PresenterHeaderProps): ReactElement {
	const { t } = useTranslation(['presenter', 'common']);
	const navigation = useNavigation();
	const groupName = useAppSelector((state) => selectGroup(state, poll.groupId)?.name);
	// Offered here, because the other way to these actions would put the tally on the projector.
	const nextAction = useNextPollAction(poll);

	return (
		<View style={styles.header}>
			{hasMotif && <MeshMotif variant="presenter" />}
			<LogoMark size={30} />
			<PresenterText
				size={16}
				color="onBackgroundVariant"
				numberOfLines={1}
				style={layoutStyles.fill}
			>
				{groupName}
			</PresenterText>
			<PresenterBadge
				label={t(`common:pollStatus.${poll.status}`)}
				marker={poll.status === 'open' ? 'dot' : undefined}
			/>
			<View style={styles.actions}>
				{nextAction && (
					<PresenterButton
						icon={nextAction.icon}

						label={nextAction.label}
						onPress={nextAction.confirmAndRun}
					/>
				)}
				<PresenterButton
					icon="fullscreen-exit"

					label={t('exit')}
					onPress={() => navigation.goBack()}
				/>
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	header: {
		flexDirection: 'row',
		alignItems: 'center',
		gap: spacing.small,
		paddingTop: spacing.large,
	},
	actions: { flexDirection: 'row', marginRight: -spacing.extraSmall },
});

import type { PollView } from '@hallvote/engine';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { LogoMark } from '../../components/illustrations/LogoMark';
import { MeshMotif } from '../../components/illustrations/MeshMotif';
import { layoutStyles } from '../../components/layoutStyles';
import { useAppSelector } from '../../store/hooks';
import { selectGroup } from '../../store/selectors';
import { spacing } from '../../theme/theme';
import { useNextPollAction } from '../admin/useNextPollAction';
import { PresenterBadge } from './PresenterBadge';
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
				accentIcon={poll.status === 'open' ? 'circle-medium' : undefined}
			/>
			<View style={styles.actions}>
				{nextAction && (
					<IconButton
						icon={nextAction.icon}
						color="onHeaderVariant"
						label={nextAction.label}
						onPress={nextAction.confirmAndRun}
					/>
				)}
				<IconButton
					icon="fullscreen-exit"
					color="onHeaderVariant"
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
	actions: { flexDirection: 'row', marginRight: -spacing.medium },
});
